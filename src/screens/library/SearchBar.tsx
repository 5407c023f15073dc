import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { RoundButton } from '../../components/RoundButton';
import { TapGuard } from '../../components/TapGuard';
import { useLibraryCounts } from '../../hooks/useLibraryCounts';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { FLOATING_CONTROL_SIZE } from '../../theme/layout';
import { useLibraryState } from './libraryState';
import { useCurrentScope } from './libraryView';
import { SearchField } from './SearchField';
import { useCreatePromptInView } from './useCreatePromptInView';
import { usePromptActions } from './usePromptActions';

/** Search and the view's main button, within thumb reach. */
export function SearchBar(): ReactElement {
  return (
    <View style={styles.bar}>
      <SearchField height={FLOATING_CONTROL_SIZE} />
      <MainButton />
    </View>
  );
}

function MainButton(): ReactElement | null {
  const hasSearch = useLibraryState(state => state.search !== '');
  const setSearch = useLibraryState(state => state.setSearch);
  const { collection } = useCurrentScope();
  const trashCount = useLibraryCounts()?.collections.trash ?? 0;
  const createPrompt = useCreatePromptInView();

  if (hasSearch) {
    return (
      <RoundButton
        label="Clear search"
        icon="close"
        size={FLOATING_CONTROL_SIZE}
        onPress={() => setSearch('')}
      />
    );
  }
  if (collection === 'trash') {
    return trashCount > 0 ? <EmptyTrashButton /> : null;
  }
  return (
    <RoundButton
      label="New prompt"
      icon="add"
      size={FLOATING_CONTROL_SIZE}
      onPress={createPrompt}
    />
  );
}

/** Guarded, because it replaces Clear search and Delete forever under the finger, and has no Undo. */
function EmptyTrashButton(): ReactElement {
  const { emptyTrash } = usePromptActions();
  const { hasLargeText } = useWindowLayout();
  const buttonProps = {
    label: 'Empty trash',
    variant: 'danger',
    onPress: emptyTrash,
  } as const;
  return (
    <TapGuard>
      {hasLargeText ? (
        <RoundButton
          {...buttonProps}
          icon="trash-outline"
          size={FLOATING_CONTROL_SIZE}
        />
      ) : (
        <Button {...buttonProps} />
      )}
    </TapGuard>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: 10 },
});
