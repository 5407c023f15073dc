// What the list displays. The scope, tag filter and sort survive a relaunch.
import { useDeferredValue, useMemo } from 'react';
import type { IconName } from '../../components/Icon';
import { usePreferenceValue } from '../../context/PreferencesContext';
import type { CategoryNode } from '../../core/categoryTree';
import {
  DEFAULT_LIBRARY_QUERY,
  libraryScopeSchema,
  librarySortSchema,
  tagFilterSchema,
  type Collection,
  type LibraryQuery,
  type LibraryScope,
  type TagFilter,
} from '../../core/libraryQuery';
import {
  UNLOADED_CATEGORY_TREE,
  useCategoryTree,
} from '../../hooks/useCategoryTree';
import { useTags } from '../../hooks/useTags';
import { useLibraryState } from './libraryState';

export const SCOPE_PREFERENCE = {
  key: 'library.scope',
  schema: libraryScopeSchema.catch(DEFAULT_LIBRARY_QUERY.scope),
};
export const TAG_FILTER_PREFERENCE = {
  key: 'library.tagFilter',
  schema: tagFilterSchema.catch(DEFAULT_LIBRARY_QUERY.tagFilter),
};
export const SORT_PREFERENCE = {
  key: 'library.sort',
  schema: librarySortSchema.catch(DEFAULT_LIBRARY_QUERY.sort),
};

export const COLLECTION_DETAILS: Record<
  Collection,
  { name: string; icon: IconName; emptyMessage: string }
> = {
  all: {
    name: 'All',
    icon: 'albums-outline',
    emptyMessage: 'No prompts yet — create your first',
  },
  favorites: {
    name: 'Favorites',
    icon: 'star-outline',
    emptyMessage: 'Star a prompt to keep it here',
  },
  aiImproved: {
    name: 'AI Improved',
    icon: 'sparkles-outline',
    emptyMessage: 'Prompts that you improve appear here',
  },
  uncategorized: {
    name: 'Uncategorized',
    icon: 'file-tray-outline',
    emptyMessage: 'Nothing left to sort',
  },
  trash: {
    name: 'Trash',
    icon: 'trash-outline',
    emptyMessage: 'Trash is empty',
  },
};

interface CurrentScope {
  scope: LibraryScope;
  name: string;
  /** Exactly one of `collection` and `category` is set, once the tree has loaded. */
  collection?: Collection;
  category?: CategoryNode;
}

/** A stored category that has since been deleted falls back to All. */
export function useCurrentScope(): CurrentScope {
  const scope = usePreferenceValue(SCOPE_PREFERENCE);
  const tree = useCategoryTree();
  if (scope.type === 'collection') {
    return {
      scope,
      collection: scope.collection,
      name: COLLECTION_DETAILS[scope.collection].name,
    };
  }
  const category = tree.nodesById.get(scope.categoryId);
  if (category || tree === UNLOADED_CATEGORY_TREE) {
    return { scope, category, name: category?.name ?? '' };
  }
  return {
    scope: DEFAULT_LIBRARY_QUERY.scope,
    collection: 'all',
    name: COLLECTION_DETAILS.all.name,
  };
}

export function isTagFilterActive({ mode, tagIds }: TagFilter): boolean {
  return mode === 'none' || tagIds.length > 0;
}

/** The stored filter, without the tags that have since been deleted. */
export function useCurrentTagFilter(): TagFilter {
  const filter = usePreferenceValue(TAG_FILTER_PREFERENCE);
  const tags = useTags();
  return useMemo(() => {
    const tagIds = filter.tagIds.filter(
      tagId => !tags || tags.some(tag => tag.id === tagId),
    );
    return tagIds.length === filter.tagIds.length
      ? filter
      : { ...filter, tagIds };
  }, [filter, tags]);
}

export function useCurrentQuery(): LibraryQuery {
  const { scope } = useCurrentScope();
  const tagFilter = useCurrentTagFilter();
  const sort = usePreferenceValue(SORT_PREFERENCE);
  // Deferred, so that a keystroke paints before the list renders.
  const search = useDeferredValue(
    useLibraryState(state => state.search.trim()),
  );
  return useMemo(
    () => ({ scope, tagFilter, sort, search }),
    [scope, tagFilter, sort, search],
  );
}
