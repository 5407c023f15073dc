import { buildCategoryTree, type CategoryTree } from '../core/categoryTree';
import { getCategoryTree } from '../db/categories';
import { useLibraryQuery } from './useLibraryQuery';

/** Returned until the first read completes. */
export const UNLOADED_CATEGORY_TREE = buildCategoryTree([]);

export function useCategoryTree(): CategoryTree {
  return (
    useLibraryQuery(['categories'], ['categoryTree'], getCategoryTree).data ??
    UNLOADED_CATEGORY_TREE
  );
}
