import { millisecondsInDay } from 'date-fns/constants';
import { sql, type RawBuilder } from 'kysely';
import { TRASH_RETENTION_DAYS } from '../core/limits';
import type {
  ChangeTopic,
  LibraryDatabase,
  LibraryKysely,
  WriteTransaction,
} from './LibraryDatabase';
import { updatePromptField, updatePromptFieldWithUndo } from './promptFields';
import { deletePromptRows } from './promptRows';
import { readValues, selectJsonValues } from './sqlHelpers';
import { enqueuePurge } from './sync/enqueue';
import { getJoinedAccountId } from './sync/syncState';
import { findUneditedPromptIds, type UndoableResult } from './undo';

export const PURGE_TOPICS: ChangeTopic[] = ['prompts', 'versions'];

/** Prompts deleted at or before the cutoff have expired: no list or count includes them. */
export function getTrashCutoff(now: number): number {
  return now - TRASH_RETENTION_DAYS * millisecondsInDay;
}

export function trashPrompts(
  db: LibraryDatabase,
  promptIds: readonly string[],
): Promise<UndoableResult> {
  return updatePromptFieldWithUndo(db, {
    promptIds,
    field: 'deletedAt',
    value: db.getTime(),
  });
}

/** Undo brings back each deletion date. It spares edited prompts, which an old date could soon purge. */
export async function restorePrompts(
  db: LibraryDatabase,
  promptIds: readonly string[],
): Promise<UndoableResult> {
  const { changedCount, inverseUpdates, versionIds } = await db.write(
    ['prompts'],
    async tx => ({
      ...(await updatePromptField(tx, {
        promptIds,
        field: 'deletedAt',
        value: null,
      })),
      versionIds: await readValues(
        tx.query,
        tx.query
          .selectFrom('prompts')
          .select('currentVersionId as value')
          .where('id', 'in', selectJsonValues(promptIds)),
      ),
    }),
  );
  return {
    changedCount,
    undo: () =>
      db.write(['prompts'], async tx => {
        const uneditedIds = new Set(
          await findUneditedPromptIds(tx, versionIds),
        );
        for (const update of inverseUpdates) {
          await updatePromptField(tx, {
            ...update,
            promptIds: update.promptIds.filter(id => uneditedIds.has(id)),
          });
        }
      }),
  };
}

export async function purgePrompts(
  tx: WriteTransaction,
  promptIds: readonly string[],
): Promise<void> {
  // The server accepts Delete forever only for a prompt in Trash.
  await updatePromptField(tx, { promptIds, field: 'deletedAt', value: tx.now });
  await enqueuePurge(tx, promptIds);
  await deletePromptRows(tx, promptIds);
  await tx.query
    .deleteFrom('drafts')
    .where('promptId', 'in', selectJsonValues(promptIds))
    .execute();
}

function findTrashedIds(
  kysely: LibraryKysely,
  condition: RawBuilder<unknown>,
): Promise<string[]> {
  return readValues<string>(
    kysely,
    sql`SELECT id AS value FROM prompts WHERE deletedAt IS NOT NULL AND ${condition}`,
  );
}

function purgeTrashed(
  db: LibraryDatabase,
  condition: RawBuilder<unknown>,
): Promise<number> {
  return db.write(PURGE_TOPICS, async tx => {
    const promptIds = await findTrashedIds(tx.query, condition);
    await purgePrompts(tx, promptIds);
    return promptIds.length;
  });
}

/** Deletes those of `promptIds` that are in Trash, and returns their number. */
export function deletePromptsForever(
  db: LibraryDatabase,
  promptIds: readonly string[],
): Promise<number> {
  return purgeTrashed(db, sql`id IN ${selectJsonValues(promptIds)}`);
}

/** Deletes only what Trash displays. */
export function emptyTrash(db: LibraryDatabase): Promise<number> {
  return purgeTrashed(db, sql`deletedAt > ${getTrashCutoff(db.getTime())}`);
}

/** Does nothing once the library has joined an account: a wrong device clock must not empty Trash. */
export async function purgeExpiredPrompts(
  db: LibraryDatabase,
): Promise<number> {
  const isExpired = sql`deletedAt <= ${getTrashCutoff(db.getTime())}`;
  // Checking first spares the subscribers a refetch at every launch.
  const isDue =
    (await getJoinedAccountId(db)) === null &&
    (await findTrashedIds(db.read, isExpired)).length > 0;
  return isDue ? purgeTrashed(db, isExpired) : 0;
}
