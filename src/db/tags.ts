import { throwIfInvalid } from '../core/normalizeText';
import type { Tag, TagColor } from '../core/records';
import {
  buildTag,
  getTagNameError,
  pickTagColor,
  sortTags,
} from '../core/tags';
import { UserFacingError } from '../core/UserFacingError';
import type { LibraryDatabase, WriteTransaction } from './LibraryDatabase';
import { enqueueTagField } from './sync/enqueue';
import {
  findTag,
  insertMissingTags,
  readLinkedPromptIds,
  removeTag,
  updateTagLinks,
  type LinkUpdate,
} from './tagLinks';
import { createIdResolver, recordIdChange, type UndoableResult } from './undo';

export interface TagWithCount extends Tag {
  /** Excludes Trash, so it changes with the `prompts` topic. */
  promptCount: number;
}

interface DeletedTag {
  tag: Tag;
  promptIds: string[];
  /** Removes the links that the deletion added to its target. */
  targetUpdate: LinkUpdate | null;
}

async function requireTag(tx: WriteTransaction, tagId: string): Promise<Tag> {
  const tag = await findTag(tx, tagId);
  if (!tag) {
    throw new UserFacingError('That tag no longer exists.');
  }
  return tag;
}

async function insertUniqueTag(tx: WriteTransaction, tag: Tag): Promise<void> {
  const existingTag = await findTag(tx, tag.id);
  if (existingTag) {
    throw new UserFacingError(
      `There is already a tag named “${existingTag.name}”.`,
    );
  }
  await insertMissingTags(tx, [tag]);
}

async function updateTagField<Field extends 'name' | 'color'>(
  tx: WriteTransaction,
  tagId: string,
  field: Field,
  value: Tag[Field],
): Promise<void> {
  await tx.query
    .updateTable('tags')
    .set({ [field]: value })
    .where('id', '=', tagId)
    .execute();
  await enqueueTagField(tx, [tagId], field);
}

/** Deletes a tag, after giving its prompts the tag `targetTagId` unless that is null. */
async function replaceTag(
  tx: WriteTransaction,
  tagId: string,
  targetTagId: string | null,
): Promise<DeletedTag> {
  const tag = await requireTag(tx, tagId);
  const promptIds = await readLinkedPromptIds(tx, tagId);
  const target =
    targetTagId === null ? null : await requireTag(tx, targetTagId);
  const targetUpdate =
    target &&
    (await updateTagLinks(tx, { tagId: target.id, promptIds, isLinked: true }));
  await removeTag(tx, tagId, targetTagId);
  return { tag, promptIds, targetUpdate };
}

async function replaceTagWithUndo(
  db: LibraryDatabase,
  tagId: string,
  targetTagId: string | null,
): Promise<UndoableResult> {
  const { tag, promptIds, targetUpdate } = await db.write(
    ['tags', 'prompts'],
    tx => replaceTag(tx, tagId, targetTagId),
  );
  const resolveId = createIdResolver(db);
  return {
    changedCount: 1,
    undo: () =>
      db.write(['tags', 'prompts'], async tx => {
        await insertMissingTags(tx, [tag]);
        await updateTagLinks(tx, { tagId, promptIds, isLinked: true });
        if (targetUpdate) {
          await updateTagLinks(tx, {
            ...targetUpdate,
            tagId: resolveId(targetUpdate.tagId),
          });
        }
      }),
  };
}

/** Ordered by name. */
export async function listTags(db: LibraryDatabase): Promise<TagWithCount[]> {
  return sortTags(await db.read.selectFrom('tags').selectAll().execute());
}

export function createTag(
  db: LibraryDatabase,
  name: string,
  color?: TagColor,
): Promise<Tag> {
  return db.write(['tags'], async tx => {
    throwIfInvalid(getTagNameError(name));
    const existingTags = await tx.query
      .selectFrom('tags')
      .select('color')
      .execute();
    const tag = buildTag(name, color ?? pickTagColor(existingTags));
    await insertUniqueTag(tx, tag);
    return tag;
  });
}

/**
 * Returns the renamed tag, whose id changes unless only the case did.
 * Rejects if another tag has the name; mergeTags handles that case.
 */
export async function renameTag(
  db: LibraryDatabase,
  tagId: string,
  name: string,
): Promise<Tag> {
  throwIfInvalid(getTagNameError(name));
  const renamedTag = await db.write(['tags', 'prompts'], async tx => {
    const { color } = await requireTag(tx, tagId);
    const tag = buildTag(name, color);
    if (tag.id === tagId) {
      await updateTagField(tx, tagId, 'name', tag.name);
    } else {
      await insertUniqueTag(tx, tag);
      await replaceTag(tx, tagId, tag.id);
    }
    return tag;
  });
  recordIdChange(db, { oldId: tagId, newId: renamedTag.id });
  return renamedTag;
}

export function setTagColor(
  db: LibraryDatabase,
  tagId: string,
  color: TagColor,
): Promise<void> {
  return db.write(['tags'], tx => updateTagField(tx, tagId, 'color', color));
}

/** Moves every link of `sourceTagId` to `targetTagId`, and deletes the source. */
export async function mergeTags(
  db: LibraryDatabase,
  sourceTagId: string,
  targetTagId: string,
): Promise<UndoableResult> {
  if (sourceTagId === targetTagId) {
    throw new Error(`sourceTagId and targetTagId are both ${sourceTagId}`);
  }
  return replaceTagWithUndo(db, sourceTagId, targetTagId);
}

export function deleteTag(
  db: LibraryDatabase,
  tagId: string,
): Promise<UndoableResult> {
  return replaceTagWithUndo(db, tagId, null);
}
