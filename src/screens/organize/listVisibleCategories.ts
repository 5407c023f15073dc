import type { CategoryNode } from '../../core/categoryTree';

/** Flattens the tree in display order, omitting the descendants of collapsed categories. */
export function listVisibleCategories(
  categories: readonly CategoryNode[],
  isExpanded: (categoryId: string) => boolean,
): CategoryNode[] {
  return categories.flatMap(category =>
    isExpanded(category.id)
      ? [category, ...listVisibleCategories(category.children, isExpanded)]
      : [category],
  );
}
