import { keepPreviousData } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { HeaderText } from '../../../components/HeaderText';
import type { IconName } from '../../../components/Icon';
import { RoundButton } from '../../../components/RoundButton';
import { HeaderRow } from '../../../components/ScreenHeader';
import { useLibraryDatabase } from '../../../context/LibraryContext';
import { formatNumber } from '../../../core/formatCount';
import { listPromptIds } from '../../../db/promptList';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useLibraryQuery } from '../../../hooks/useLibraryQuery';
import { useLibraryState, useLibraryStore } from '../libraryState';
import { useCurrentQuery } from '../libraryView';
import { LIST_TOPICS } from '../list/usePromptPages';
import { useListLayout } from '../useListLayout';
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
      <HeaderButton label="Cancel" icon="close" onPress={endSelection} />
      <View style={styles.titles}>
        <SelectedCount />
        {outOfViewCount > 0 && (
          <HeaderText
            variant="caption"
            color="mutedText"
            style={styles.centered}
          >
            {formatNumber(outOfViewCount)} out of view
          </HeaderText>
        )}
      </View>
      <HeaderButton
        label="Select all"
        icon="checkmark-done"
        onPress={selectAll.run}
      />
    </HeaderRow>
  );
}

interface HeaderButtonProps {
  label: string;
  /** Replaces the label where two labels would leave no room for the count. */
  icon: IconName;
  onPress(): void;
}

function HeaderButton({
  icon,
  ...buttonProps
}: HeaderButtonProps): ReactElement {
  return useListLayout().isNarrow ? (
    <RoundButton {...buttonProps} icon={icon} />
  ) : (
    <Button {...buttonProps} variant="floating" size="small" />
  );
}

function SelectedCount(): ReactElement {
  const selectedCount = useLibraryState(state => state.selectedIds.size);
  return (
    <HeaderText
      role="heading"
      aria-live="polite"
      variant="title"
      style={styles.centered}
    >
      {formatNumber(selectedCount)} selected
    </HeaderText>
  );
}

const styles = StyleSheet.create({
  titles: { flex: 1 },
  centered: { textAlign: 'center' },
});
