import { compact, uniq } from 'es-toolkit';
import { parseLinkId } from '../../../src/core/sync/fields';
import type {
  ItemAction,
  ItemEnvelope,
  QueueItem,
} from '../../../src/core/sync/queueItems';
import { getOriginGroupKey, getRecordKey } from '../storedRecords';
import type { ItemOutcome, RecordSelection } from '../SyncStore';
import type { WorkingSet } from '../WorkingSet';
import { createCategory, deleteCategory, updateCategory } from './categories';
import { updateFields } from './lastWriterWins';
import { deletePreset, savePreset } from './presets';
import {
  purgePrompt,
  restorePrompt,
  trashPrompt,
  updatePrompt,
} from './prompts';
import { addVersion } from './promptText';
import type { RuleContext } from './RuleContext';
import {
  createLink,
  createTag,
  deleteLink,
  deleteTag,
  offerLink,
  offerTag,
} from './tags';

type Rule<Action extends ItemAction> = (
  context: RuleContext,
  item: QueueItem<Action>,
) => ItemOutcome | Promise<ItemOutcome>;

const RULES: { [Action in ItemAction]: Rule<Action> } = {
  offerPrompt: addVersion,
  savePrompt: addVersion,
  offerVersion: addVersion,
  updatePrompt,
  trashPrompt,
  restorePrompt,
  purgePrompt,
  createCategory,
  updateCategory,
  deleteCategory,
  createTag,
  offerTag,
  updateTag: (context, item) =>
    updateFields(context, item, item.payload.fields),
  deleteTag,
  createLink,
  offerLink,
  deleteLink,
  savePreset,
  deletePreset,
};

/** The groups of records that deleting the item's record changes. */
function getDependentGroupKeys({ table, recordId }: ItemEnvelope): string[] {
  const recordKey = getRecordKey(table, recordId);
  return table === 'categories' ? [recordKey, table] : [recordKey];
}

function getReferencedKeys({ table, recordId, payload }: QueueItem): string[] {
  if (table === 'links') {
    const { promptId, tagId } = parseLinkId(recordId);
    return [getRecordKey('prompts', promptId), getRecordKey('tags', tagId)];
  }
  if (payload.action === 'deleteTag' && payload.targetTagId) {
    return [getRecordKey('tags', payload.targetTagId)];
  }
  return 'versionId' in payload
    ? [getRecordKey('versions', payload.versionId)]
    : [];
}

function getPromptCategoryId({
  payload,
}: QueueItem): string | null | undefined {
  if (payload.action === 'offerPrompt') {
    return payload.prompt.categoryId;
  }
  return payload.action === 'updatePrompt' ? payload.fields.categoryId : null;
}

function getRequiredGroupKeys(item: QueueItem): string[] {
  switch (item.payload.action) {
    case 'offerPrompt':
    case 'savePrompt':
    case 'offerVersion':
    case 'trashPrompt':
    case 'purgePrompt':
    case 'deleteCategory':
    case 'deleteTag':
      return getDependentGroupKeys(item);
    case 'createCategory':
    case 'updateCategory':
    case 'savePreset':
      return [item.table];
    default:
      return [];
  }
}

/** Everything that a push reads. Items in neither `validItems` nor `invalidItems` are repeats. */
export function selectRequiredRecords(
  items: ItemEnvelope[],
  validItems: QueueItem[],
  invalidItems: ItemEnvelope[],
): RecordSelection {
  const categoryIds = uniq(compact(validItems.map(getPromptCategoryId)));
  const recordKeys = new Set([
    ...items.map(({ table, recordId }) => getRecordKey(table, recordId)),
    ...validItems.flatMap(getReferencedKeys),
    ...categoryIds.map(id => getRecordKey('categories', id)),
  ]);
  const groupKeys = new Set([
    ...validItems.flatMap(getRequiredGroupKeys),
    ...categoryIds.map(getOriginGroupKey),
    ...invalidItems.flatMap(getDependentGroupKeys),
  ]);
  return { recordKeys: [...recordKeys], groupKeys: [...groupKeys] };
}

/** The record gets a new revision whatever the outcome, so the next pull corrects the sender. */
export async function applyItem(
  context: RuleContext,
  item: QueueItem,
): Promise<ItemOutcome> {
  const rule = RULES[item.payload.action] as Rule<ItemAction>;
  const outcome = await rule(context, item);
  context.records.touch(item.table, item.recordId);
  return outcome;
}

/** Resends whatever the item may have changed on its device. */
export function refuseInvalidItem(
  records: WorkingSet,
  item: ItemEnvelope,
): void {
  records.touch(item.table, item.recordId);
  if (item.op === 'delete') {
    getDependentGroupKeys(item).forEach(key => records.touchGroup(key));
  }
}
