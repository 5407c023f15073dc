import {
  buildCategoryTree,
  getCategoryParentError,
} from '../../../src/core/categoryTree';
import type { QueueItem } from '../../../src/core/sync/queueItems';
import {
  getOriginGroupKey,
  getRecordKey,
  type LiveRecord,
} from '../storedRecords';
import type { ItemOutcome } from '../SyncStore';
import type { WorkingSet } from '../WorkingSet';
import { updateFields } from './lastWriterWins';
import type { RuleContext } from './RuleContext';

/** Returns the id of the live category that `categoryId` names or is a copy of, or else null. */
export function resolveCategoryId(
  records: WorkingSet,
  categoryId: string | null,
): string | null {
  if (categoryId === null || records.findLive('categories', categoryId)) {
    return categoryId;
  }
  return records.listGroup(getOriginGroupKey(categoryId))[0]?.id ?? null;
}

function isValidParent(
  categories: LiveRecord<'categories'>[],
  categoryId: string | null,
  parentId: string | null,
): boolean {
  const tree = buildCategoryTree(
    categories.map(({ id, fields }) => ({ ...fields, id, updatedAt: 0 })),
  );
  return getCategoryParentError(tree, categoryId, parentId) === null;
}

function listPathToRoot(
  records: WorkingSet,
  categoryId: string | null,
): LiveRecord<'categories'>[] {
  const category = records.findLive('categories', categoryId);
  return category
    ? [category, ...listPathToRoot(records, category.fields.parentId)]
    : [];
}

export function createCategory(
  { records }: RuleContext,
  { recordId, payload: { fields } }: QueueItem<'createCategory'>,
): ItemOutcome {
  if (records.find('categories', recordId)) {
    return null;
  }
  const originalId = resolveCategoryId(records, recordId);
  if (originalId) {
    records.discardCopy('categories', recordId, originalId);
    return null;
  }
  const parentId = resolveCategoryId(records, fields.parentId);
  const isValid = isValidParent(
    listPathToRoot(records, parentId),
    null,
    parentId,
  );
  records.write('categories', recordId, {
    fields: { ...fields, parentId: isValid ? parentId : null },
  });
  return null;
}

export function updateCategory(
  context: RuleContext,
  item: QueueItem<'updateCategory'>,
): ItemOutcome {
  const { fields } = item.payload;
  if (fields.parentId !== undefined) {
    const categories = context.records.listLive('categories');
    if (!isValidParent(categories, item.recordId, fields.parentId)) {
      return 'changeRefused';
    }
  }
  return updateFields(context, item, fields);
}

export function deleteCategory(
  { records }: RuleContext,
  { recordId }: QueueItem<'deleteCategory'>,
): ItemOutcome {
  const category = records.findLive('categories', recordId);
  if (!category) {
    return null;
  }
  for (const { id, fields } of records.listLive('categories')) {
    if (fields.parentId === recordId) {
      records.update('categories', id, { parentId: category.fields.parentId });
    }
  }
  for (const { id } of records.listGroup(
    getRecordKey('categories', recordId),
  )) {
    records.update('prompts', id, { categoryId: null });
  }
  records.delete('categories', recordId);
  return null;
}
