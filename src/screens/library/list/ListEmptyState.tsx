import type { ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { SkeletonRows } from '../../../components/SkeletonRows';
import { useStartImport } from '../../../context/ImportContext';
import { DEFAULT_LIBRARY_QUERY } from '../../../core/libraryQuery';
import { usePreference } from '../../../hooks/usePreference';
import {
  COLLECTION_DETAILS,
  isTagFilterActive,
  SCOPE_PREFERENCE,
  TAG_FILTER_PREFERENCE,
  useCurrentQuery,
  useCurrentScope,
} from '../libraryView';
import { useCreatePromptInView } from '../useCreatePromptInView';

interface ListEmptyStateProps {
  /** The empty result belongs to the previous query, and the current one is still loading. */
  isStale: boolean;
}

export function ListEmptyState({ isStale }: ListEmptyStateProps): ReactElement {
  const query = useCurrentQuery();
  const { name, collection } = useCurrentScope();
  const [, setScope] = usePreference(SCOPE_PREFERENCE);
  const [, setTagFilter] = usePreference(TAG_FILTER_PREFERENCE);
  const createPrompt = useCreatePromptInView();
  const startImport = useStartImport();
  const hasTagFilter = isTagFilterActive(query.tagFilter);

  function clearTagFilter(): void {
    setTagFilter(DEFAULT_LIBRARY_QUERY.tagFilter);
  }

  function showAllPrompts(): void {
    setScope(DEFAULT_LIBRARY_QUERY.scope);
    clearTagFilter();
  }

  if (query.search !== '') {
    const canWiden = collection !== 'all' || hasTagFilter;
    return (
      <EmptyState
        icon="search-outline"
        message={collection === 'all' ? 'No results' : `No results in ${name}`}
        detail={
          canWiden ? undefined : 'Check the spelling, or try fewer words.'
        }
      >
        {canWiden && (
          <Button label="Search all prompts" onPress={showAllPrompts} />
        )}
      </EmptyState>
    );
  }
  if (isStale) {
    return <SkeletonRows />;
  }
  if (hasTagFilter) {
    return (
      <EmptyState
        icon="pricetag-outline"
        message="No prompts match this tag filter"
      >
        <Button label="Clear filter" onPress={clearTagFilter} />
      </EmptyState>
    );
  }
  if (collection && collection !== 'all') {
    return (
      <EmptyState
        icon={COLLECTION_DETAILS[collection].icon}
        message={COLLECTION_DETAILS[collection].emptyMessage}
      >
        <Button
          label="Show all prompts"
          variant="floating"
          onPress={showAllPrompts}
        />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon={collection ? COLLECTION_DETAILS.all.icon : 'folder-open-outline'}
      message={
        collection ? COLLECTION_DETAILS.all.emptyMessage : 'No prompts here yet'
      }
    >
      <Button label="Create prompt" icon="add" onPress={createPrompt} />
      {collection && (
        <Button label="Import" variant="quiet" onPress={startImport} />
      )}
    </EmptyState>
  );
}
