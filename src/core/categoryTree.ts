// The category tree's rules, shared by the app and the server.
import { sortBy } from 'es-toolkit';
import { MAX_CATEGORY_DEPTH, MAX_CATEGORY_NAME_LENGTH } from './limits';
import { getNameError, getNameKey } from './normalizeText';
import type { Category } from './records';

export interface CategoryNode extends Category {
  /** 1 for a root. */
  depth: number;
  /** Names from the root down to this category. */
  path: string[];
  children: CategoryNode[];
}

export interface CategoryTree {
  roots: CategoryNode[];
  /** Iterates in display order: each category, then its descendants. */
  nodesById: ReadonlyMap<string, CategoryNode>;
}

export const MISSING_CATEGORY_MESSAGE = 'That category no longer exists.';

export function buildCategoryTree(
  categories: readonly Category[],
): CategoryTree {
  const childrenByParentId = new Map<string | null, Category[]>();
  for (const category of sortBy(categories, ['sortOrder', 'id'])) {
    const siblings = childrenByParentId.get(category.parentId) ?? [];
    siblings.push(category);
    childrenByParentId.set(category.parentId, siblings);
  }

  const nodesById = new Map<string, CategoryNode>();
  function buildChildren(parent: CategoryNode | null): CategoryNode[] {
    return (childrenByParentId.get(parent?.id ?? null) ?? []).map(category => {
      const path = [...(parent?.path ?? []), category.name];
      const node: CategoryNode = {
        ...category,
        depth: path.length,
        path,
        children: [],
      };
      nodesById.set(node.id, node);
      node.children = buildChildren(node);
      return node;
    });
  }
  return { roots: buildChildren(null), nodesById };
}

export function getChildCategories(
  tree: CategoryTree,
  parentId: string | null,
): CategoryNode[] {
  return parentId === null
    ? tree.roots
    : (tree.nodesById.get(parentId)?.children ?? []);
}

/** Returns `categoryId` followed by its descendants' ids. */
export function getSubtreeIds(
  tree: CategoryTree,
  categoryId: string,
): string[] {
  return [
    categoryId,
    ...getChildCategories(tree, categoryId).flatMap(child =>
      getSubtreeIds(tree, child.id),
    ),
  ];
}

/** The sort order that places a category after its future siblings. */
export function getNextSortOrder(
  tree: CategoryTree,
  parentId: string | null,
): number {
  return (getChildCategories(tree, parentId).at(-1)?.sortOrder ?? -1) + 1;
}

function getSubtreeHeight(node: CategoryNode): number {
  return 1 + Math.max(0, ...node.children.map(getSubtreeHeight));
}

/**
 * Returns why a category cannot go under `parentId`, or null if it can.
 * `categoryId` is null for a new category.
 */
export function getCategoryParentError(
  tree: CategoryTree,
  categoryId: string | null,
  parentId: string | null,
): string | null {
  if (parentId === null) {
    return null;
  }
  const parent = tree.nodesById.get(parentId);
  if (!parent) {
    return MISSING_CATEGORY_MESSAGE;
  }
  const node = categoryId === null ? null : tree.nodesById.get(categoryId);
  if (node && getSubtreeIds(tree, node.id).includes(parentId)) {
    return 'A category cannot go inside itself.';
  }
  const height = node ? getSubtreeHeight(node) : 1;
  return parent.depth + height > MAX_CATEGORY_DEPTH
    ? `Categories go at most ${MAX_CATEGORY_DEPTH} levels deep.`
    : null;
}

/** Returns the message to display at the name field. `id` is omitted for a new category. */
export function getCategoryNameError(
  tree: CategoryTree,
  category: { id?: string; name: string; parentId: string | null },
): string | null {
  const nameKey = getNameKey(category.name);
  const duplicate = getChildCategories(tree, category.parentId).find(
    sibling =>
      sibling.id !== category.id && getNameKey(sibling.name) === nameKey,
  );
  return duplicate
    ? `There is already a category named “${duplicate.name}” here.`
    : getNameError(category.name, MAX_CATEGORY_NAME_LENGTH);
}

/** Returns why the user cannot move a category under `parentId`, or null if they can. */
export function getCategoryMoveError(
  tree: CategoryTree,
  categoryId: string,
  parentId: string | null,
): string | null {
  const node = tree.nodesById.get(categoryId);
  if (!node) {
    return MISSING_CATEGORY_MESSAGE;
  }
  return (
    getCategoryParentError(tree, categoryId, parentId) ??
    getCategoryNameError(tree, { ...node, parentId })
  );
}
