import { useDialogs } from '../../context/DialogContext';
import { useLibraryDatabase } from '../../context/LibraryContext';
import type { Category } from '../../core/records';
import { createCategory } from '../../db/categories';

interface NewCategoryRequest {
  parent: Category | null;
  initialName?: string;
  onCreated?(category: Category): void;
}

export function useNewCategoryDialog(): (request: NewCategoryRequest) => void {
  const db = useLibraryDatabase();
  const { requestName } = useDialogs();

  return ({ parent, initialName, onCreated }) =>
    requestName({
      title: parent ? `New category in “${parent.name}”` : 'New category',
      initialValue: initialName,
      submitLabel: 'Create',
      async onSubmit(name) {
        const category = await createCategory(db, {
          name,
          parentId: parent?.id ?? null,
        });
        onCreated?.(category);
      },
    });
}
