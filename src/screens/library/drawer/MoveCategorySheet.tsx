import type { ReactElement } from 'react';
import { useLibraryDatabase } from '../../../context/LibraryContext';
import type { Category } from '../../../core/records';
import { moveCategory } from '../../../db/categories';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { CategoryPickerSheet } from '../../organize/CategoryPickerSheet';
import { useExpandedCategories } from './useExpandedCategories';

/** Open while `category` is set. */
export function MoveCategorySheet({
  category,
  onClose,
}: {
  category: Category | null;
  onClose(): void;
}): ReactElement {
  const db = useLibraryDatabase();
  const { expandCategory } = useExpandedCategories();
  const move = useAsyncAction(async (parentId: string | null) => {
    if (category) {
      await moveCategory(db, category.id, parentId);
    }
    if (parentId) {
      expandCategory(parentId);
    }
  });

  return (
    <CategoryPickerSheet
      isOpen={category !== null}
      onClose={onClose}
      title={`Move “${category?.name}”`}
      movedCategoryId={category?.id}
      currentId={category?.parentId}
      onSelect={move.run}
    />
  );
}
