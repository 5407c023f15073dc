// The list column: header, chips, list and the floating bar.
import { useIsFocused } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStylesHook } from '../../context/ThemeContext';
import { useBackButton } from '../../hooks/useBackButton';
import { useBottomInset } from '../../hooks/useBottomInset';
import { SPACING } from '../../theme/layout';
import { FilterChips } from './FilterChips';
import { LibraryHeader } from './LibraryHeader';
import { useLibraryState, useLibraryStore } from './libraryState';
import { PromptList } from './list/PromptList';
import { SearchBar } from './SearchBar';
import { BulkBar } from './selection/BulkBar';
import { SelectionHeader } from './selection/SelectionHeader';

export const LibraryPane = memo(
  ({ onOpenDrawer }: { onOpenDrawer?(): void }): ReactElement => {
    const styles = useStyles();
    const topInset = useSafeAreaInsets().top;
    const bottomInset = useBottomInset();
    const isSelecting = useLibraryState(state => state.isSelecting);

    return (
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={topInset + SPACING.sm - bottomInset}
        style={styles.fill}
      >
        <BackButtonHandler />
        {isSelecting ? (
          <SelectionHeader />
        ) : (
          <LibraryHeader onOpenDrawer={onOpenDrawer} />
        )}
        <FilterChips />
        <PromptList />
        <View style={[styles.bottomBar, { paddingBottom: bottomInset }]}>
          {isSelecting ? <BulkBar /> : <SearchBar />}
        </View>
      </KeyboardAvoidingView>
    );
  },
);

/** Back ends the selection, then clears the search. A component, so that focus changes do not render the list. */
function BackButtonHandler(): null {
  const libraryStore = useLibraryStore();
  const isEnabled = useLibraryState(
    state => state.isSelecting || state.search !== '',
  );
  useBackButton(useIsFocused() && isEnabled, () => {
    const { isSelecting, endSelection, setSearch } = libraryStore.getState();
    if (isSelecting) {
      endSelection();
    } else {
      setSearch('');
    }
  });
  return null;
}

const useStyles = createStylesHook(({ colors }) => ({
  fill: { flex: 1 },
  // A shadow in the canvas color fades the rows out above the bar.
  bottomBar: {
    paddingHorizontal: SPACING.lg,
    backgroundColor: colors.canvas,
    boxShadow: `0 -12px 12px ${colors.canvas}`,
  },
}));
