import {
  getCategoryParentError,
  getChildCategories,
} from '../core/categoryTree';
import {
  arrangeCategories,
  insertCategory,
  readCategoryTree,
  requireCategory,
} from './categories';
import type { LibraryDatabase, WriteTransaction } from './LibraryDatabase';
import { updatePromptField } from './promptFields';
import { readValues } from './sqlHelpers';
import { enqueueCategoryDeletion } from './sync/enqueue';
import { createIdResolver, recordIdChange, type UndoableResult } from './undo';

interface DeletedCategory {
  name: string;
  parentId: string | null;
  siblingIndex: number;
  childIds: string[];
  promptIds: string[];
}

async function removeCategory(
  tx: WriteTransaction,
  categoryId: string,
): Promise<DeletedCategory> {
  const tree = await readCategoryTree(tx.query);
  const category = requireCategory(tree, categoryId);
  const { name, parentId, children } = category;
  const siblings = getChildCategories(tree, parentId);
  const promptIds = await readValues(
    tx.query,
    tx.query
      .selectFrom('prompts')
      .select('id as value')
      .where('categoryId', '=', categoryId),
  );

  await arrangeCategories(
    tx,
    parentId,
    siblings.flatMap(sibling => (sibling === category ? children : sibling)),
  );
  // The foreign key moves the category's prompts to Uncategorized.
  await tx.query
    .deleteFrom('categories')
    .where('id', '=', categoryId)
    .execute();
  await enqueueCategoryDeletion(tx, categoryId);

  return {
    name,
    parentId,
    siblingIndex: siblings.indexOf(category),
    childIds: children.map(child => child.id),
    promptIds,
  };
}

/** Returns the category's new id. It cannot keep the old one, because sync's tombstones are permanent. */
async function recreateCategory(
  tx: WriteTransaction,
  deleted: DeletedCategory,
): Promise<string> {
  const parentError = getCategoryParentError(
    await readCategoryTree(tx.query),
    null,
    deleted.parentId,
  );
  const category = await insertCategory(tx, {
    id: tx.crypto.createUuid(),
    name: deleted.name,
    parentId: parentError ? null : deleted.parentId,
    sortOrder: deleted.siblingIndex,
  });

  const tree = await readCategoryTree(tx.query);
  const siblings = getChildCategories(tree, category.parentId);
  // Children that have been moved since, or have grown too deep, stay where they are.
  const children = siblings.filter(
    ({ id }) =>
      deleted.childIds.includes(id) &&
      !getCategoryParentError(tree, id, category.id),
  );
  const otherSiblings = siblings.filter(
    sibling => sibling.id !== category.id && !children.includes(sibling),
  );
  await arrangeCategories(tx, category.id, children);
  await arrangeCategories(tx, category.parentId, [
    ...otherSiblings.slice(0, deleted.siblingIndex),
    category,
    ...otherSiblings.slice(deleted.siblingIndex),
  ]);
  await updatePromptField(tx, {
    promptIds: deleted.promptIds,
    field: 'categoryId',
    value: category.id,
    expectedValue: null,
  });
  return category.id;
}

/** Its prompts, including those in Trash, become Uncategorized, and its children take its place. */
export async function deleteCategory(
  db: LibraryDatabase,
  categoryId: string,
): Promise<UndoableResult> {
  const deleted = await db.write(['categories', 'prompts'], tx =>
    removeCategory(tx, categoryId),
  );
  const resolveId = createIdResolver(db);
  return {
    changedCount: 1,
    async undo() {
      const newId = await db.write(['categories', 'prompts'], tx =>
        recreateCategory(tx, {
          ...deleted,
          parentId: resolveId(deleted.parentId),
          childIds: deleted.childIds.map(resolveId),
        }),
      );
      recordIdChange(db, { oldId: categoryId, newId });
    },
  };
}
