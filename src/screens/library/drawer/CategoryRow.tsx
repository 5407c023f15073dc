import type { ReactElement } from 'react';
import { useDialogs } from '../../../context/DialogContext';
import { useLibraryDatabase } from '../../../context/LibraryContext';
import { useToast } from '../../../context/ToastContext';
import {
  getCategoryParentError,
  getChildCategories,
  type CategoryNode,
} from '../../../core/categoryTree';
import { formatCount } from '../../../core/formatCount';
import { UserFacingError } from '../../../core/UserFacingError';
import { renameCategory, reorderCategory } from '../../../db/categories';
import { deleteCategory } from '../../../db/deleteCategory';
import { useCategoryTree } from '../../../hooks/useCategoryTree';
import { useLibraryCounts } from '../../../hooks/useLibraryCounts';
import { useUndoableAction } from '../../../hooks/useUndoableAction';
import { BranchToggle } from '../../organize/BranchToggle';
import { useNewCategoryDialog } from '../../organize/useNewCategoryDialog';
import { useDrawerNavigation } from './DrawerNavigation';
import { DrawerRow } from './DrawerRow';
import { useExpandedCategories } from './useExpandedCategories';

function describeDeletion(category: CategoryNode, promptCount: number): string {
  const sentences = [
    promptCount > 0
      ? `${formatCount(promptCount, 'prompt')} will move to Uncategorized.`
      : 'No prompts will be deleted.',
  ];
  if (category.children.length > 0) {
    sentences.push(
      `${formatCount(category.children.length, 'subcategory', 'subcategories')} will move up one level.`,
    );
  }
  return sentences.join(' ');
}

export function CategoryRow({
  category,
  isCurrent,
}: {
  category: CategoryNode;
  isCurrent: boolean;
}): ReactElement {
  const db = useLibraryDatabase();
  const tree = useCategoryTree();
  const counts = useLibraryCounts();
  const { isExpanded, expandCategory, toggleCategory } =
    useExpandedCategories();
  const { openView, showMoveSheet } = useDrawerNavigation();
  const { requestName, confirmDestructiveAction } = useDialogs();
  const { showError } = useToast();
  const openNewCategoryDialog = useNewCategoryDialog();
  const runUndoableAction = useUndoableAction();
  const { id, name } = category;
  const siblings = getChildCategories(tree, category.parentId);

  function addChild(): void {
    const depthError = getCategoryParentError(tree, null, id);
    if (depthError) {
      showError(new UserFacingError(depthError));
    } else {
      openNewCategoryDialog({
        parent: category,
        onCreated: () => expandCategory(id),
      });
    }
  }

  function requestRename(): void {
    requestName({
      title: 'Rename category',
      initialValue: name,
      submitLabel: 'Rename',
      onSubmit: newName => renameCategory(db, id, newName),
    });
  }

  async function confirmAndDelete(): Promise<void> {
    const message = describeDeletion(category, counts?.categoryLevels[id] ?? 0);
    if (
      await confirmDestructiveAction({
        title: `Delete “${name}”?`,
        message,
        confirmLabel: 'Delete',
      })
    ) {
      await runUndoableAction({
        name: 'delete category',
        perform: () => deleteCategory(db, id),
        getMessage: () => `Deleted “${name}”`,
      });
    }
  }

  return (
    <DrawerRow
      name={name}
      promptCount={counts?.categories[id] ?? 0}
      isCurrent={isCurrent}
      leading={
        <BranchToggle
          category={category}
          isExpanded={isExpanded(id)}
          onToggle={() => toggleCategory(id)}
        />
      }
      onPress={() =>
        openView({ type: 'category', categoryId: id, includeDescendants: true })
      }
      menuItems={[
        { label: 'Add child', onSelect: addChild },
        { label: 'Rename', onSelect: requestRename },
        { label: 'Move', onSelect: () => showMoveSheet(category) },
        {
          label: 'Move up',
          isDisabled: siblings[0]?.id === id,
          onSelect: () => reorderCategory(db, id, 'up').catch(showError),
        },
        {
          label: 'Move down',
          isDisabled: siblings.at(-1)?.id === id,
          onSelect: () => reorderCategory(db, id, 'down').catch(showError),
        },
        { label: 'Delete', isDestructive: true, onSelect: confirmAndDelete },
      ]}
    />
  );
}
