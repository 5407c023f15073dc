import { union } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useLibraryDatabase } from '../../../context/LibraryContext';
import type { Category } from '../../../core/records';
import { moveCategory } from '../../../db/categories';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { usePreference } from '../../../hooks/usePreference';
import { CategoryPickerSheet } from '../../organize/CategoryPickerSheet';
import { EXPANDED_CATEGORIES_PREFERENCE } from './CategoryRow';

/** Open while `category` is set. */
export function MoveCategorySheet({
  category,
  onClose,
}: {
  category: Category | null;
  onClose(): void;
}): ReactElement {
  const db = useLibraryDatabase();
  const [expandedIds, setExpandedIds] = usePreference(
    EXPANDED_CATEGORIES_PREFERENCE,
  );
  const move = useAsyncAction(async (parentId: string | null) => {
    if (category) {
      await moveCategory(db, category.id, parentId);
    }
    if (parentId) {
      setExpandedIds(union(expandedIds, [parentId]));
    }
  });

  return (
    <CategoryPickerSheet
      isOpen={category !== null}
      onClose={onClose}
      title={`Move ${category?.name}`}
      movedCategoryId={category?.id}
      currentId={category?.parentId}
      onSelect={move.run}
    />
  );
}
