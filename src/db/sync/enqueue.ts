// What each local write adds to the sync queue, in the write's own transaction.
// Except for enqueuePurge, call these after the write: they read the new values from its rows.
import { sql, type RawBuilder } from 'kysely';
import type {
  CategoryFields,
  PresetFields,
  TagFields,
} from '../../core/sync/fields';
import type { QueueItem, SaveBase } from '../../core/sync/queueItems';
import type { WriteTransaction } from '../LibraryDatabase';
import { selectJsonValues } from '../sqlHelpers';
import {
  buildJsonRow,
  buildJsonValue,
  HELD_VERSION_IDS,
  insertItems,
  selectCategoryItems,
  selectLinkItems,
  selectPromptOffers,
  selectSaveItem,
  selectTagItems,
  selectVersionOffers,
  type ItemQuery,
} from './itemQueries';

type PromptField = keyof QueueItem<'updatePrompt'>['payload']['fields'];

function matchIds(table: string, ids: readonly string[]): RawBuilder<unknown> {
  return sql`${sql.id(table, 'id')} IN ${selectJsonValues(ids)}`;
}

function selectRows(
  table: string,
  ids: readonly string[],
): Pick<ItemQuery, 'recordId' | 'source'> {
  return {
    recordId: sql`id`,
    source: sql`FROM ${sql.id(table)} WHERE ${matchIds(table, ids)}`,
  };
}

/** Queues whole prompts with their versions and tag links: a first save, a duplicate or an import. */
export function enqueueNewPrompts(
  tx: WriteTransaction,
  promptIds: readonly string[],
): Promise<void> {
  const condition = matchIds('prompts', promptIds);
  return insertItems(
    tx,
    selectPromptOffers(condition),
    selectVersionOffers(condition),
    selectLinkItems('createLink', condition),
  );
}

export function enqueueSave(
  tx: WriteTransaction,
  { versionId, base }: { versionId: string; base: SaveBase },
): Promise<void> {
  return insertItems(tx, selectSaveItem(versionId, base));
}

/** Queues versions that were added to History without becoming current. */
export function enqueueHistoryVersions(
  tx: WriteTransaction,
  versionIds: readonly string[],
): Promise<void> {
  return insertItems(
    tx,
    selectVersionOffers(matchIds('promptVersions', versionIds)),
  );
}

export function enqueuePromptField(
  tx: WriteTransaction,
  promptIds: readonly string[],
  field: PromptField,
): Promise<void> {
  return insertItems(tx, {
    action: 'updatePrompt',
    payload: { fields: buildJsonRow('prompts', [field]) },
    ...selectRows('prompts', promptIds),
  });
}

export function enqueueTrash(
  tx: WriteTransaction,
  promptIds: readonly string[],
): Promise<void> {
  return insertItems(tx, {
    action: 'trashPrompt',
    payload: { heldVersionIds: HELD_VERSION_IDS },
    ...selectRows('prompts', promptIds),
  });
}

export function enqueueRestore(
  tx: WriteTransaction,
  promptIds: readonly string[],
): Promise<void> {
  return insertItems(tx, {
    action: 'restorePrompt',
    ...selectRows('prompts', promptIds),
  });
}

/** Call before deleting the rows: the items list the versions that this device holds. */
export async function enqueuePurge(
  tx: WriteTransaction,
  promptIds: readonly string[],
): Promise<void> {
  await tx.query
    .deleteFrom('syncParkedItems')
    .where('recordId', 'in', selectJsonValues(promptIds))
    .execute();
  await insertItems(tx, {
    action: 'purgePrompt',
    payload: { heldVersionIds: HELD_VERSION_IDS },
    ...selectRows('prompts', promptIds),
  });
}

export function enqueueNewTags(
  tx: WriteTransaction,
  tagIds: readonly string[],
): Promise<void> {
  return insertItems(tx, selectTagItems('createTag', matchIds('tags', tagIds)));
}

export function enqueueTagField(
  tx: WriteTransaction,
  tagIds: readonly string[],
  field: keyof TagFields,
): Promise<void> {
  return insertItems(tx, {
    action: 'updateTag',
    payload: { fields: buildJsonRow('tags', [field]) },
    ...selectRows('tags', tagIds),
  });
}

/** The server deletes the tag's links, after copying to `targetTagId` those that this device lacks. */
export function enqueueTagDeletion(
  tx: WriteTransaction,
  tagId: string,
  targetTagId: string | null,
): Promise<void> {
  return insertItems(tx, {
    action: 'deleteTag',
    recordId: sql.val(tagId),
    payload: { targetTagId: sql.val(targetTagId) },
  });
}

export function enqueueLinks(
  tx: WriteTransaction,
  tagId: string,
  promptIds: readonly string[],
): Promise<void> {
  const condition = sql`tags.id = ${tagId} AND ${matchIds('prompts', promptIds)}`;
  return insertItems(tx, selectLinkItems('createLink', condition));
}

export function enqueueLinkDeletions(
  tx: WriteTransaction,
  tagId: string,
  promptIds: readonly string[],
): Promise<void> {
  return insertItems(tx, {
    action: 'deleteLink',
    ...selectRows('prompts', promptIds),
    recordId: sql`id || ':' || ${tagId}`,
  });
}

export function enqueueNewCategories(
  tx: WriteTransaction,
  categoryIds: readonly string[],
): Promise<void> {
  return insertItems(
    tx,
    selectCategoryItems(matchIds('categories', categoryIds)),
  );
}

export function enqueueCategoryField(
  tx: WriteTransaction,
  categoryIds: readonly string[],
  field: keyof CategoryFields,
): Promise<void> {
  return insertItems(tx, {
    action: 'updateCategory',
    payload: { fields: buildJsonRow('categories', [field]) },
    ...selectRows('categories', categoryIds),
  });
}

/** The server moves the category's children up and its prompts to Uncategorized. */
export function enqueueCategoryDeletion(
  tx: WriteTransaction,
  categoryId: string,
): Promise<void> {
  return insertItems(tx, {
    action: 'deleteCategory',
    recordId: sql.val(categoryId),
  });
}

/** `base` is the preset before the save, or null for a new one. */
export function enqueuePresetSave(
  tx: WriteTransaction,
  presetId: string,
  base: PresetFields | null,
): Promise<void> {
  return insertItems(tx, {
    action: 'savePreset',
    payload: {
      fields: buildJsonRow('presets', ['name', 'text']),
      base: buildJsonValue(base),
    },
    ...selectRows('presets', [presetId]),
  });
}

export function enqueuePresetDeletion(
  tx: WriteTransaction,
  presetId: string,
  base: PresetFields,
): Promise<void> {
  return insertItems(tx, {
    action: 'deletePreset',
    recordId: sql.val(presetId),
    payload: { base: buildJsonValue(base) },
  });
}
