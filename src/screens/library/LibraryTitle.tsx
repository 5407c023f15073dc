import { keepPreviousData } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { HeaderText } from '../../components/HeaderText';
import { formatNumber } from '../../core/formatCount';
import { countPrompts } from '../../db/promptCounts';
import { useLibraryQuery } from '../../hooks/useLibraryQuery';
import { useCurrentQuery, useCurrentScope } from './libraryView';
import { LIST_TOPICS, usePromptPages } from './list/usePromptPages';
import { useListLayout } from './useListLayout';

/** The view's name and its number of prompts, under the path of a nested category. */
export function LibraryTitle({
  isCentered,
}: {
  isCentered: boolean;
}): ReactElement {
  const { name, category } = useCurrentScope();
  const { isNarrow } = useListLayout();
  const query = useCurrentQuery();
  const pages = usePromptPages(query);
  // Counting begins after the first page has arrived, so that it never delays that page.
  const { data: promptCount } = useLibraryQuery(
    LIST_TOPICS,
    ['promptCount', query],
    (db, signal) => countPrompts(db, query, signal),
    {
      enabled: pages.isSuccess && !pages.isPlaceholderData,
      placeholderData: keepPreviousData,
    },
  );
  const parentPath = category?.path.slice(0, -1).join(' / ');
  const countText = promptCount === undefined ? '' : formatNumber(promptCount);

  return (
    <View style={[styles.container, isCentered && styles.centered]}>
      {parentPath ? (
        <HeaderText
          variant="caption"
          color="mutedText"
          numberOfLines={1}
          ellipsizeMode="head"
          style={styles.shrinkable}
        >
          {parentPath}
        </HeaderText>
      ) : null}
      <View
        accessible
        role="heading"
        aria-label={`${name} ${countText}`}
        style={[styles.shrinkable, isNarrow ? styles.centered : styles.inline]}
      >
        <HeaderText variant="title" numberOfLines={1} style={styles.shrinkable}>
          {name}
        </HeaderText>
        <HeaderText
          variant={isNarrow ? 'caption' : 'secondary'}
          color="mutedText"
        >
          {countText}
        </HeaderText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexShrink: 1, alignItems: 'flex-start' },
  centered: { alignItems: 'center' },
  inline: { flexDirection: 'row', alignItems: 'baseline', gap: 6 },
  shrinkable: { flexShrink: 1, maxWidth: '100%' },
});
