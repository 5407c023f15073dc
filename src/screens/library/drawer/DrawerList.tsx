// The collections, the category tree and the tags, as one virtualized list.
// FlatList does not recycle rows, so focus order follows the tree after a branch expands.
import { memo, type ReactElement } from 'react';
import { FlatList } from 'react-native';
import { shallow } from 'zustand/shallow';
import { Icon } from '../../../components/Icon';
import type { CategoryNode } from '../../../core/categoryTree';
import { COLLECTIONS, type Collection } from '../../../core/libraryQuery';
import type { TagWithCount } from '../../../db/tags';
import { useCategoryTree } from '../../../hooks/useCategoryTree';
import { useLibraryCounts } from '../../../hooks/useLibraryCounts';
import { useTags } from '../../../hooks/useTags';
import { listVisibleCategories } from '../../organize/listVisibleCategories';
import {
  COLLECTION_DETAILS,
  useCurrentScope,
  useCurrentTagFilter,
} from '../libraryView';
import { CategoryRow } from './CategoryRow';
import { CategoriesHeading, TagsHeading } from './DrawerHeadings';
import { useDrawerNavigation } from './DrawerNavigation';
import { DrawerRow } from './DrawerRow';
import { TagRow } from './TagRow';
import { useExpandedCategories } from './useExpandedCategories';

type DrawerItem =
  | { type: 'collection'; key: Collection; isCurrent: boolean }
  | {
      type: 'category';
      key: string;
      isCurrent: boolean;
      category: CategoryNode;
    }
  | { type: 'tag'; key: string; isCurrent: boolean; tag: TagWithCount }
  | { type: 'heading'; key: 'categories' | 'tags' };

function renderItem({ item }: { item: DrawerItem }): ReactElement {
  return <DrawerItemView item={item} />;
}

export const DrawerList = memo((): ReactElement => {
  const tree = useCategoryTree();
  const tags = useTags() ?? [];
  const { isExpanded } = useExpandedCategories();
  const current = useCurrentScope();
  const { tagIds } = useCurrentTagFilter();
  const categories = listVisibleCategories(tree.roots, isExpanded);

  const items: DrawerItem[] = [
    ...COLLECTIONS.map<DrawerItem>(key => ({
      type: 'collection',
      key,
      isCurrent: key === current.collection,
    })),
    { type: 'heading', key: 'categories' },
    ...categories.map<DrawerItem>(category => ({
      type: 'category',
      key: category.id,
      isCurrent: category === current.category,
      category,
    })),
    { type: 'heading', key: 'tags' },
    ...tags.map<DrawerItem>(tag => ({
      type: 'tag',
      key: tag.id,
      isCurrent: tagIds.includes(tag.id),
      tag,
    })),
  ];

  return (
    <FlatList
      data={items}
      keyExtractor={item => item.key}
      renderItem={renderItem}
      initialNumToRender={24}
      windowSize={3}
    />
  );
});

const DrawerItemView = memo(
  ({ item }: { item: DrawerItem }): ReactElement => {
    switch (item.type) {
      case 'collection':
        return (
          <CollectionRow collection={item.key} isCurrent={item.isCurrent} />
        );
      case 'category':
        return (
          <CategoryRow category={item.category} isCurrent={item.isCurrent} />
        );
      case 'tag':
        return <TagRow tag={item.tag} isCurrent={item.isCurrent} />;
      case 'heading':
        return item.key === 'categories' ? (
          <CategoriesHeading />
        ) : (
          <TagsHeading />
        );
    }
  },
  (previous, next) => shallow(previous.item, next.item),
);

function CollectionRow({
  collection,
  isCurrent,
}: {
  collection: Collection;
  isCurrent: boolean;
}): ReactElement {
  const { openView } = useDrawerNavigation();
  const promptCount = useLibraryCounts()?.collections[collection] ?? 0;
  const { name, icon } = COLLECTION_DETAILS[collection];
  return (
    <DrawerRow
      name={name}
      promptCount={promptCount}
      isCurrent={isCurrent}
      icon={<Icon name={icon} size={21} />}
      onPress={() => openView({ type: 'collection', collection })}
    />
  );
}
