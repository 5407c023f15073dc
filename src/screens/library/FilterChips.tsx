// The row under the header: the tag filter, then the current category's children.
import { without } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Chip } from '../../components/Chip';
import { IconButton } from '../../components/IconButton';
import type { CategoryNode } from '../../core/categoryTree';
import { usePreference } from '../../hooks/usePreference';
import { useTags } from '../../hooks/useTags';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme/layout';
import { useExpandedCategories } from './drawer/useExpandedCategories';
import { useLibraryState } from './libraryState';
import {
  SCOPE_PREFERENCE,
  TAG_FILTER_PREFERENCE,
  useCurrentScope,
  useCurrentTagFilter,
} from './libraryView';
import { SearchField } from './SearchField';
import { TagFilterSheet } from './TagFilterSheet';

export function FilterChips(): ReactElement {
  const isSelecting = useLibraryState(state => state.isSelecting);
  const { category } = useCurrentScope();
  return (
    <View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.chips}
      >
        {isSelecting && <SelectionSearchField />}
        <TagChips
          isCrowded={isSelecting || Boolean(category?.children.length)}
        />
        {category && <CategoryChips category={category} />}
      </ScrollView>
    </View>
  );
}

function SelectionSearchField(): ReactElement {
  const hasSearch = useLibraryState(state => state.search !== '');
  const setSearch = useLibraryState(state => state.setSearch);
  return (
    <View style={styles.search}>
      <SearchField
        height={MIN_TOUCH_SIZE + 2}
        trailing={
          hasSearch && (
            <IconButton
              label="Clear search"
              icon="close"
              onPress={() => setSearch('')}
            />
          )
        }
      />
    </View>
  );
}

function TagChips({ isCrowded }: { isCrowded: boolean }): ReactElement | null {
  const tags = useTags() ?? [];
  const { mode, tagIds } = useCurrentTagFilter();
  const [, setTagFilter] = usePreference(TAG_FILTER_PREFERENCE);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (tags.length === 0 && mode !== 'none') {
    return null;
  }

  return (
    <>
      <Chip
        label="Filter by tag"
        icon="pricetag-outline"
        isLabelHidden={isCrowded || mode === 'none' || tagIds.length > 0}
        onPress={() => setIsSheetOpen(true)}
      />
      {mode === 'none' && (
        <Chip
          label="No tags"
          accessibleName="Remove filter No tags"
          trailingIcon="close"
          onPress={() => setTagFilter({ mode: 'all', tagIds: [] })}
        />
      )}
      {mode === 'any' && tagIds.length > 1 && (
        <Chip label="Any of" onPress={() => setIsSheetOpen(true)} />
      )}
      {tags
        .filter(tag => tagIds.includes(tag.id))
        .map(tag => (
          <Chip
            key={tag.id}
            label={tag.name}
            accessibleName={`Remove filter ${tag.name}`}
            tagColor={tag.color}
            trailingIcon="close"
            onPress={() =>
              setTagFilter({ mode, tagIds: without(tagIds, tag.id) })
            }
          />
        ))}
      <TagFilterSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}

function CategoryChips({ category }: { category: CategoryNode }): ReactElement {
  const [scope, setScope] = usePreference(SCOPE_PREFERENCE);
  const { expandCategory } = useExpandedCategories();
  const isOnlyThisLevel =
    scope.type === 'category' && !scope.includeDescendants;
  const { id, parentId, path, children } = category;

  function openCategory(
    categoryId: string,
    includeDescendants: boolean = true,
  ): void {
    setScope({ type: 'category', categoryId, includeDescendants });
  }

  function openChild(childId: string): void {
    // Keeps the current category visible in the drawer.
    expandCategory(id);
    openCategory(childId);
  }

  return (
    <>
      {parentId !== null && (
        <Chip
          label={`Up to ${path.at(-2)}`}
          icon="arrow-up"
          isLabelHidden
          onPress={() => openCategory(parentId)}
        />
      )}
      {children.length > 0 && (
        <Chip
          label="Only this level"
          role="checkbox"
          isSelected={isOnlyThisLevel}
          onPress={() => openCategory(id, isOnlyThisLevel)}
        />
      )}
      {children.map(child => (
        <Chip
          key={child.id}
          label={child.name}
          icon="folder-outline"
          onPress={() => openChild(child.id)}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  chips: {
    flexGrow: 1,
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 2,
  },
  search: { flexGrow: 1, width: 200, flexDirection: 'row' },
});
