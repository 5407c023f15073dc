import { union, xor } from 'es-toolkit';
import { z } from 'zod';
import { usePreference } from '../../../hooks/usePreference';

const EXPANDED_CATEGORIES_PREFERENCE = {
  key: 'library.expandedCategoryIds',
  schema: z.array(z.string()).catch([]),
};

interface ExpandedCategories {
  isExpanded(categoryId: string): boolean;
  expandCategory(categoryId: string): void;
  toggleCategory(categoryId: string): void;
}

/** The drawer's open branches, which survive a relaunch. */
export function useExpandedCategories(): ExpandedCategories {
  const [expandedIds, setExpandedIds] = usePreference(
    EXPANDED_CATEGORIES_PREFERENCE,
  );
  return {
    isExpanded: id => expandedIds.includes(id),
    expandCategory: id => setExpandedIds(union(expandedIds, [id])),
    toggleCategory: id => setExpandedIds(xor(expandedIds, [id])),
  };
}
