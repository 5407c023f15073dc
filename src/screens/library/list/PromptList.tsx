import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { hashKey } from '@tanstack/react-query';
import {
  memo,
  useCallback,
  useEffect,
  useMemo,
  useRef,
  type ReactElement,
  type Ref,
} from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { EmptyState } from '../../../components/EmptyState';
import { ErrorState } from '../../../components/ErrorState';
import { SkeletonRows } from '../../../components/SkeletonRows';
import { useActivePromptId } from '../../../context/EditorContext';
import { useSettingValue } from '../../../context/PreferencesContext';
import { UserFacingError } from '../../../core/UserFacingError';
import type { PromptListItem } from '../../../db/promptList';
import { useCategoryTree } from '../../../hooks/useCategoryTree';
import { useCurrentMinute } from '../../../hooks/useCurrentMinute';
import { useWindowLayout } from '../../../hooks/useWindowLayout';
import { SPACING } from '../../../theme/layout';
import { useCurrentQuery } from '../libraryView';
import { ListEmptyState } from './ListEmptyState';
import { PromptRow } from './PromptRow';
import { usePromptPages } from './usePromptPages';
import { useRowActions, type RowActions } from './useRowActions';

export function PromptList(): ReactElement {
  const query = useCurrentQuery();
  const actions = useRowActions(query);
  const listRef = useRef<FlashListRef<PromptListItem>>(null);
  const { data, error, isPlaceholderData, refetch, fetchNextPage } =
    usePromptPages(query);
  const prompts = useMemo(
    () => data?.pages.flatMap(page => page.items),
    [data],
  );
  const pageCount = data?.pages.length;
  const displayedScope = data?.pages[0]?.query.scope;
  const queryHash = hashKey([query]);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [queryHash]);

  const loadNextPage = useCallback(async () => {
    // During a refetch, fetchNextPage only waits for it, so it takes a second call.
    const result = await fetchNextPage({ cancelRefetch: false });
    if (result.hasNextPage && result.data?.pages.length === pageCount) {
      await fetchNextPage({ cancelRefetch: false });
    }
  }, [fetchNextPage, pageCount]);

  // A refused search, such as one that is too long, would fail again on Retry.
  if (error instanceof UserFacingError && query.search !== '') {
    return <EmptyState icon="search-outline" message={error.message} />;
  }
  if (error) {
    return <ErrorState error={error} onRetry={refetch} />;
  }
  if (!prompts) {
    return <SkeletonRows />;
  }
  if (prompts.length === 0) {
    return <ListEmptyState isStale={isPlaceholderData} />;
  }
  return (
    <PromptRows
      listRef={listRef}
      prompts={prompts}
      currentCategoryId={
        displayedScope?.type === 'category'
          ? displayedScope.categoryId
          : undefined
      }
      actions={actions}
      onEndReached={loadNextPage}
    />
  );
}

interface PromptRowsProps {
  listRef: Ref<FlashListRef<PromptListItem>>;
  prompts: PromptListItem[];
  currentCategoryId?: string;
  actions: RowActions;
  onEndReached(): void;
}

// Otherwise the list would follow an edited prompt to the top and lose the scroll position.
const FIXED_SCROLL_OFFSET = { disabled: true };

const PromptRows = memo(
  ({
    listRef,
    prompts,
    currentCategoryId,
    actions,
    onEndReached,
  }: PromptRowsProps): ReactElement => {
    const { nodesById } = useCategoryTree();
    const isCompact = useSettingValue('density') === 'compact';
    const activePromptId = useActivePromptId();
    const openPromptId = useWindowLayout().hasEditorColumn
      ? activePromptId
      : null;
    const now = useCurrentMinute();

    const renderRow = useCallback(
      ({ item: prompt }: { item: PromptListItem }) => (
        <PromptRow
          prompt={prompt}
          categoryName={
            prompt.categoryId && prompt.categoryId !== currentCategoryId
              ? nodesById.get(prompt.categoryId)?.name
              : undefined
          }
          isOpenInEditor={prompt.id === openPromptId}
          isCompact={isCompact}
          now={now}
          actions={actions}
        />
      ),
      [nodesById, currentCategoryId, openPromptId, isCompact, now, actions],
    );

    return (
      <View role="list" aria-label="Prompts" style={styles.list}>
        <FlashList
          ref={listRef}
          data={prompts}
          keyExtractor={prompt => prompt.id}
          renderItem={renderRow}
          onEndReached={onEndReached}
          onEndReachedThreshold={2}
          drawDistance={250}
          maintainVisibleContentPosition={FIXED_SCROLL_OFFSET}
          onScrollBeginDrag={Keyboard.dismiss}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        />
      </View>
    );
  },
);

const styles = StyleSheet.create({
  list: { flex: 1 },
  content: { paddingBottom: SPACING.xl },
});
