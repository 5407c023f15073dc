// The one category picker: for the editor, bulk Move, and moving a category.
import { FlashList } from '@shopify/flash-list';
import { xor } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { Sheet, type SheetVisibilityProps } from '../../components/Sheet';
import { SheetContent } from '../../components/SheetContent';
import { TextField } from '../../components/TextField';
import {
  getCategoryMoveError,
  type CategoryNode,
} from '../../core/categoryTree';
import { formatNumber } from '../../core/formatCount';
import type { Category } from '../../core/records';
import { foldText } from '../../core/searchText';
import { useCategoryTree } from '../../hooks/useCategoryTree';
import { useLibraryCounts } from '../../hooks/useLibraryCounts';
import { SPACING } from '../../theme/layout';
import { BranchToggle } from './BranchToggle';
import { CategoryOptionRow } from './CategoryOptionRow';
import { listVisibleCategories } from './listVisibleCategories';
import { useNewCategoryDialog } from './useNewCategoryDialog';

interface CategoryPickerSheetProps extends SheetVisibilityProps {
  title: string;
  /** Marked "Current". Null is Uncategorized, or the top level. */
  currentId?: string | null;
  /** Picks a parent for this category, and disables the invalid ones. */
  movedCategoryId?: string;
  /** The sheet closes itself afterwards. */
  onSelect(categoryId: string | null, name: string): void;
}

export function CategoryPickerSheet(
  props: CategoryPickerSheetProps,
): ReactElement {
  return (
    <Sheet isOpen={props.isOpen} onClose={props.onClose}>
      <CategoryPicker {...props} />
    </Sheet>
  );
}

function CategoryPicker({
  title,
  currentId,
  movedCategoryId,
  onSelect,
  onClose,
}: CategoryPickerSheetProps): ReactElement {
  const tree = useCategoryTree();
  const counts = useLibraryCounts();
  const openNewCategoryDialog = useNewCategoryDialog();
  const [filter, setFilter] = useState('');
  const [collapsedIds, setCollapsedIds] = useState<string[]>([]);

  const rootName = movedCategoryId ? 'Top level' : 'Uncategorized';
  const foldedFilter = foldText(filter.trim());
  const categories = foldedFilter
    ? [...tree.nodesById.values()].filter(category =>
        foldText(category.name).includes(foldedFilter),
      )
    : listVisibleCategories(tree.roots, id => !collapsedIds.includes(id));

  function selectCategory(category: Category | null): void {
    onClose();
    onSelect(category?.id ?? null, category?.name ?? rootName);
  }

  function getDisabledReason(targetId: string | null): string | null {
    return movedCategoryId
      ? getCategoryMoveError(tree, movedCategoryId, targetId)
      : null;
  }

  function getTrailingText(
    targetId: string | null,
    promptCount: number | undefined,
  ): string {
    if (targetId === currentId) {
      return 'Current';
    }
    return promptCount === undefined || movedCategoryId
      ? ''
      : formatNumber(promptCount);
  }

  function renderCategory({
    item: category,
  }: {
    item: CategoryNode;
  }): ReactElement {
    const { id, name, path } = category;
    const branchToggle = (
      <BranchToggle
        category={category}
        isExpanded={!collapsedIds.includes(id)}
        onToggle={() => setCollapsedIds(xor(collapsedIds, [id]))}
      />
    );
    return (
      <CategoryOptionRow
        name={name}
        leading={
          foldedFilter ? (
            <Icon name="folder-outline" size={18} color="mutedText" />
          ) : (
            branchToggle
          )
        }
        parentPath={foldedFilter ? path.slice(0, -1).join(' / ') : undefined}
        trailingText={getTrailingText(id, counts?.categories[id])}
        disabledReason={getDisabledReason(id)}
        onSelect={() => selectCategory(category)}
      />
    );
  }

  const rootRow = (
    <CategoryOptionRow
      name={rootName}
      leading={
        <Icon
          name={movedCategoryId ? 'albums-outline' : 'file-tray-outline'}
          size={18}
          color="mutedText"
        />
      }
      trailingText={getTrailingText(null, counts?.collections.uncategorized)}
      disabledReason={getDisabledReason(null)}
      onSelect={() => selectCategory(null)}
    />
  );

  return (
    <SheetContent
      title={title}
      footer={
        <Button
          label="New category"
          icon="add"
          variant="muted"
          onPress={() =>
            openNewCategoryDialog({
              parent: null,
              initialName: filter,
              onCreated: selectCategory,
            })
          }
        />
      }
    >
      <TextField
        label="Filter categories"
        isLabelHidden
        icon="search-outline"
        autoCorrect={false}
        value={filter}
        onChangeText={setFilter}
        containerStyle={styles.filter}
      />
      {foldedFilter !== '' && categories.length === 0 && (
        <AppText color="mutedText" style={styles.emptyMessage}>
          No category has that name yet.
        </AppText>
      )}
      <FlashList
        data={categories}
        keyExtractor={category => category.id}
        renderItem={renderCategory}
        ListHeaderComponent={foldedFilter ? null : rootRow}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
      />
    </SheetContent>
  );
}

const styles = StyleSheet.create({
  filter: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
  emptyMessage: { padding: SPACING.xl, textAlign: 'center' },
});
