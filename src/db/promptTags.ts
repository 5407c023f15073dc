// The tags of one prompt or of a selection.
import { throwIfInvalid } from '../core/normalizeText';
import type { Tag } from '../core/records';
import { getTagNameError } from '../core/tags';
import type { LibraryDatabase } from './LibraryDatabase';
import { selectJsonValues } from './sqlHelpers';
import {
  insertMissingTags,
  readLinkedPromptIds,
  removeTag,
  updateTagLinks,
  type LinkUpdate,
} from './tagLinks';
import { createIdResolver, type UndoableResult } from './undo';

export interface TagChanges {
  /** Existing tags, or new ones from buildTag, which are created. */
  add?: readonly Tag[];
  removeIds?: readonly string[];
}

/** Returns, by tag id, how many of `promptIds` have the tag. Tags that none has are absent. */
export async function getTagCoverage(
  db: LibraryDatabase,
  promptIds: readonly string[],
): Promise<Record<string, number>> {
  const rows = await db.read
    .selectFrom('prompts')
    .crossJoin('promptTags')
    .select(eb => ['tagId', eb.fn.countAll<number>().as('promptCount')])
    .where('prompts.id', 'in', selectJsonValues(promptIds))
    .whereRef('promptRowId', '=', 'prompts.rowId')
    .groupBy('tagId')
    .execute();
  return Object.fromEntries(rows.map(row => [row.tagId, row.promptCount]));
}

/** Undo also deletes the tags that the action created, unless other prompts have them by then. */
export async function changePromptTags(
  db: LibraryDatabase,
  promptIds: readonly string[],
  { add = [], removeIds = [] }: TagChanges,
): Promise<UndoableResult> {
  add.forEach(tag => throwIfInvalid(getTagNameError(tag.name)));
  const updates = [
    ...removeIds.map(tagId => ({ tagId, promptIds, isLinked: false })),
    ...add.map(tag => ({ tagId: tag.id, promptIds, isLinked: true })),
  ];
  const inverseUpdates: LinkUpdate[] = [];
  const createdTagIds = await db.write(['prompts', 'tags'], async tx => {
    const tagIds = await insertMissingTags(tx, add);
    for (const update of updates) {
      inverseUpdates.unshift(await updateTagLinks(tx, update));
    }
    return tagIds;
  });

  const resolveId = createIdResolver(db);
  return {
    changedCount: new Set(inverseUpdates.flatMap(update => update.promptIds))
      .size,
    undo: () =>
      db.write(['prompts', 'tags'], async tx => {
        for (const update of inverseUpdates) {
          await updateTagLinks(tx, {
            ...update,
            tagId: resolveId(update.tagId),
          });
        }
        for (const tagId of createdTagIds) {
          if ((await readLinkedPromptIds(tx, tagId)).length === 0) {
            await removeTag(tx, tagId);
          }
        }
      }),
  };
}
