import { chunk } from 'es-toolkit';
import { MISSING_CATEGORY_MESSAGE } from '../core/categoryTree';
import { createCopyTitleGenerator } from '../core/promptSummary';
import { UserFacingError } from '../core/UserFacingError';
import { findExistingCategoryId } from './categories';
import { buildNewPrompt, insertPrompts } from './insertPrompts';
import type { LibraryDatabase, WriteTransaction } from './LibraryDatabase';
import { updatePromptField, updatePromptFieldWithUndo } from './promptFields';
import { ROWS_PER_STATEMENT } from './promptRows';
import { readPrompts } from './prompts';
import { readValues, toSqlBoolean } from './sqlHelpers';
import { PURGE_TOPICS, purgePrompts } from './trash';
import {
  createIdResolver,
  findUneditedPromptIds,
  type UndoableResult,
} from './undo';

export function setPromptsFavorite(
  db: LibraryDatabase,
  promptIds: readonly string[],
  isFavorite: boolean,
): Promise<UndoableResult> {
  return updatePromptFieldWithUndo(db, {
    promptIds,
    field: 'isFavorite',
    value: toSqlBoolean(isFavorite),
  });
}

/** A null `categoryId` moves the prompts to Uncategorized. */
export async function movePrompts(
  db: LibraryDatabase,
  promptIds: readonly string[],
  categoryId: string | null,
): Promise<UndoableResult> {
  const { changedCount, inverseUpdates } = await db.write(
    ['prompts'],
    async tx => {
      if ((await findExistingCategoryId(tx, categoryId)) !== categoryId) {
        throw new UserFacingError(MISSING_CATEGORY_MESSAGE);
      }
      return updatePromptField(tx, {
        promptIds,
        field: 'categoryId',
        value: categoryId,
      });
    },
  );
  const resolveId = createIdResolver(db);
  return {
    changedCount,
    undo: () =>
      db.write(['prompts'], async tx => {
        for (const update of inverseUpdates) {
          await updatePromptField(tx, {
            ...update,
            value: await findExistingCategoryId(tx, resolveId(update.value)),
            expectedValue: resolveId(update.expectedValue),
          });
        }
      }),
  };
}

/** Returns the ids of the copies' first versions. */
async function insertCopies(
  tx: WriteTransaction,
  promptIds: readonly string[],
): Promise<string[]> {
  const generateCopyTitle = createCopyTitleGenerator(
    await readValues(
      tx.query,
      tx.query
        .selectFrom('prompts')
        .select('title as value')
        .where('title', 'like', '% copy%'),
    ),
  );
  const versionIds: string[] = [];
  for (const batch of chunk(promptIds, ROWS_PER_STATEMENT)) {
    const copies = (await readPrompts(tx.query, batch)).map(original =>
      buildNewPrompt(tx, {
        promptId: tx.crypto.createUuid(),
        text: { title: generateCopyTitle(original.title), body: original.body },
        source: 'edit',
        initialFields: original,
      }),
    );
    await insertPrompts(tx, copies);
    versionIds.push(
      ...copies.flatMap(copy => copy.versions).map(({ id }) => id),
    );
  }
  return versionIds;
}

/** Undo deletes the copies, except those whose text has been edited since. */
export async function duplicatePrompts(
  db: LibraryDatabase,
  promptIds: readonly string[],
): Promise<UndoableResult> {
  const versionIds = await db.write(['prompts', 'versions'], tx =>
    insertCopies(tx, promptIds),
  );
  return {
    changedCount: versionIds.length,
    undo: () =>
      db.write(PURGE_TOPICS, async tx =>
        purgePrompts(tx, await findUneditedPromptIds(tx, versionIds)),
      ),
  };
}
