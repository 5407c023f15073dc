import {
  buildCategoryTree,
  getCategoryMoveError,
  getCategoryNameError,
  getCategoryParentError,
  getChildCategories,
  getNextSortOrder,
  MISSING_CATEGORY_MESSAGE,
  type CategoryNode,
  type CategoryTree,
} from '../core/categoryTree';
import { normalizeName, throwIfInvalid } from '../core/normalizeText';
import type { Category } from '../core/records';
import { UserFacingError } from '../core/UserFacingError';
import type {
  LibraryDatabase,
  LibraryKysely,
  WriteTransaction,
} from './LibraryDatabase';
import { enqueueCategoryField, enqueueNewCategories } from './sync/enqueue';

export async function readCategoryTree(
  kysely: LibraryKysely,
): Promise<CategoryTree> {
  return buildCategoryTree(
    await kysely.selectFrom('categories').selectAll().execute(),
  );
}

export function getCategoryTree(db: LibraryDatabase): Promise<CategoryTree> {
  return readCategoryTree(db.read);
}

/** Returns `categoryId`, or null (Uncategorized) if that category is gone. */
export async function findExistingCategoryId(
  tx: WriteTransaction,
  categoryId: string | null,
): Promise<string | null> {
  const category = await tx.query
    .selectFrom('categories')
    .select('id')
    .where('id', '=', categoryId)
    .executeTakeFirst();
  return category?.id ?? null;
}

export function requireCategory(
  tree: CategoryTree,
  categoryId: string,
): CategoryNode {
  const node = tree.nodesById.get(categoryId);
  if (!node) {
    throw new UserFacingError(MISSING_CATEGORY_MESSAGE);
  }
  return node;
}

/** Validates nothing: the caller has checked the name and the parent. */
export async function insertCategory(
  tx: WriteTransaction,
  { id, name, parentId, sortOrder }: Omit<Category, 'updatedAt'>,
): Promise<Category> {
  const category = { id, name, parentId, sortOrder, updatedAt: tx.now };
  await tx.query.insertInto('categories').values(category).execute();
  await enqueueNewCategories(tx, [id]);
  return category;
}

async function updateCategoryField<
  Field extends 'name' | 'parentId' | 'sortOrder',
>(
  tx: WriteTransaction,
  category: Category,
  field: Field,
  value: Category[Field],
): Promise<void> {
  if (category[field] === value) {
    return;
  }
  await tx.query
    .updateTable('categories')
    .set({ [field]: value, updatedAt: tx.now })
    .where('id', '=', category.id)
    .execute();
  await enqueueCategoryField(tx, [category.id], field);
}

/** Makes `children` the children of `parentId`, in that order. */
export async function arrangeCategories(
  tx: WriteTransaction,
  parentId: string | null,
  children: readonly Category[],
): Promise<void> {
  for (const [index, child] of children.entries()) {
    await updateCategoryField(tx, child, 'parentId', parentId);
    await updateCategoryField(tx, child, 'sortOrder', index);
  }
}

export function createCategory(
  db: LibraryDatabase,
  { name, parentId }: Pick<Category, 'name' | 'parentId'>,
): Promise<Category> {
  return db.write(['categories'], async tx => {
    const tree = await readCategoryTree(tx.query);
    throwIfInvalid(
      getCategoryParentError(tree, null, parentId) ??
        getCategoryNameError(tree, { name, parentId }),
    );
    return insertCategory(tx, {
      id: tx.crypto.createUuid(),
      name: normalizeName(name),
      parentId,
      sortOrder: getNextSortOrder(tree, parentId),
    });
  });
}

export function renameCategory(
  db: LibraryDatabase,
  categoryId: string,
  name: string,
): Promise<void> {
  return db.write(['categories'], async tx => {
    const tree = await readCategoryTree(tx.query);
    const category = requireCategory(tree, categoryId);
    throwIfInvalid(getCategoryNameError(tree, { ...category, name }));
    await updateCategoryField(tx, category, 'name', normalizeName(name));
  });
}

/** Places the category last under `parentId`; null makes it a root. */
export function moveCategory(
  db: LibraryDatabase,
  categoryId: string,
  parentId: string | null,
): Promise<void> {
  return db.write(['categories'], async tx => {
    const tree = await readCategoryTree(tx.query);
    const category = requireCategory(tree, categoryId);
    if (category.parentId !== parentId) {
      throwIfInvalid(getCategoryMoveError(tree, categoryId, parentId));
      await arrangeCategories(tx, parentId, [
        ...getChildCategories(tree, parentId),
        category,
      ]);
    }
  });
}

/** Swaps the category with its neighboring sibling, if it has one in that direction. */
export function reorderCategory(
  db: LibraryDatabase,
  categoryId: string,
  direction: 'up' | 'down',
): Promise<void> {
  return db.write(['categories'], async tx => {
    const tree = await readCategoryTree(tx.query);
    const category = requireCategory(tree, categoryId);
    const siblings = [...getChildCategories(tree, category.parentId)];
    const index = siblings.indexOf(category);
    const targetIndex = direction === 'up' ? Math.max(0, index - 1) : index + 1;
    siblings.splice(index, 1);
    siblings.splice(targetIndex, 0, category);
    await arrangeCategories(tx, category.parentId, siblings);
  });
}
