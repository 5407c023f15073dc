import { keepPreviousData } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { HeaderRow } from '../../../components/ScreenHeader';
import { useLibraryDatabase } from '../../../context/LibraryContext';
import { formatNumber } from '../../../core/formatCount';
import { listPromptIds } from '../../../db/promptList';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useLibraryQuery } from '../../../hooks/useLibraryQuery';
import { useWindowLayout } from '../../../hooks/useWindowLayout';
import { useLibraryState, useLibraryStore } from '../libraryState';
import { useCurrentQuery } from '../libraryView';
import { LIST_TOPICS } from '../list/usePromptPages';
import { countOutOfView } from './countOutOfView';

export function SelectionHeader(): ReactElement {
  const db = useLibraryDatabase();
  const query = useCurrentQuery();
  const libraryStore = useLibraryStore();
  const { selectedIds, selectPrompts, endSelection } = libraryStore.getState();
  // Only rows in view can be toggled, so this count changes with the query but not with the selection.
  const { data: outOfViewCount = 0 } = useLibraryQuery(
    LIST_TOPICS,
    ['outOfViewCount', query],
    (_db, signal) => countOutOfView(db, query, selectedIds, signal),
    { placeholderData: keepPreviousData },
  );

  const selectAll = useAsyncAction(async () => {
    const promptIds = await listPromptIds(db, query);
    if (libraryStore.getState().isSelecting) {
      selectPrompts(promptIds);
    }
  });

  return (
    <HeaderRow>
      <Button
        label="Cancel"
        variant="floating"
        size="small"
        onPress={endSelection}
      />
      <View style={styles.titles}>
        <SelectedCount />
        {outOfViewCount > 0 && (
          <AppText variant="caption" color="mutedText" style={styles.centered}>
            {formatNumber(outOfViewCount)} out of view
          </AppText>
        )}
      </View>
      <Button
        label="Select all"
        variant="floating"
        size="small"
        onPress={selectAll.run}
      />
    </HeaderRow>
  );
}

function SelectedCount(): ReactElement {
  const selectedCount = useLibraryState(state => state.selectedIds.size);
  const { isNarrow } = useWindowLayout();
  return (
    <AppText
      role="heading"
      aria-live="polite"
      variant={isNarrow ? 'label' : 'title'}
      style={styles.centered}
    >
      {formatNumber(selectedCount)} selected
    </AppText>
  );
}

const styles = StyleSheet.create({
  titles: { flex: 1 },
  centered: { textAlign: 'center' },
});
