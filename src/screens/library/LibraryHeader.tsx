import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { RoundButton, RoundMenuButton } from '../../components/RoundButton';
import { HeaderRow } from '../../components/ScreenHeader';
import { useStartImport } from '../../context/ImportContext';
import { useUndoStack } from '../../context/UndoContext';
import type { MenuItem } from '../../device/views';
import { useUndo } from '../../hooks/useUndoableAction';
import { HEADER_BUTTON_SIZE, SPACING } from '../../theme/layout';
import { QuickAccessSheet } from '../quickAccess/QuickAccessSheet';
import { LibraryExportSheet } from './LibraryExportSheet';
import { useLibraryState } from './libraryState';
import { LibraryTitle } from './LibraryTitle';
import { SortSheet } from './SortSheet';

/** Without `onOpenDrawer`, the drawer is a permanent column and needs no button. */
export function LibraryHeader({
  onOpenDrawer,
}: {
  onOpenDrawer?(): void;
}): ReactElement {
  const [openSheet, setOpenSheet] = useState<
    'quickAccess' | 'sort' | 'export' | null
  >(null);
  const selectPrompts = useLibraryState(state => state.selectPrompts);
  const lastUndoEntry = useStore(useUndoStack(), state => state.entries.at(-1));
  const undoEntry = useUndo();
  const startImport = useStartImport();
  const closeSheet = (): void => setOpenSheet(null);

  const menuItems: MenuItem[] = [
    { label: 'Sort', onSelect: () => setOpenSheet('sort') },
    { label: 'Select', onSelect: () => selectPrompts([]) },
    { label: 'Import', onSelect: startImport },
    { label: 'Export', onSelect: () => setOpenSheet('export') },
  ];
  if (lastUndoEntry) {
    menuItems.push({
      label: `Undo ${lastUndoEntry.name}`,
      onSelect: () => undoEntry(lastUndoEntry),
    });
  }

  return (
    <HeaderRow>
      {onOpenDrawer && (
        <View style={styles.leading}>
          <RoundButton
            label="Open drawer"
            icon="menu-outline"
            onPress={onOpenDrawer}
          />
        </View>
      )}
      <LibraryTitle isCentered={onOpenDrawer !== undefined} />
      <View style={styles.trailing}>
        <RoundButton
          label="Quick access"
          icon="flash-outline"
          onPress={() => setOpenSheet('quickAccess')}
        />
        <RoundMenuButton label="Library menu" items={menuItems} />
      </View>
      <QuickAccessSheet
        isOpen={openSheet === 'quickAccess'}
        onClose={closeSheet}
      />
      <SortSheet isOpen={openSheet === 'sort'} onClose={closeSheet} />
      <LibraryExportSheet
        isOpen={openSheet === 'export'}
        onClose={closeSheet}
      />
    </HeaderRow>
  );
}

// Equal flex on both sides centers the title for as long as it fits.
const styles = StyleSheet.create({
  leading: { flex: 1, minWidth: HEADER_BUTTON_SIZE, flexDirection: 'row' },
  trailing: {
    flex: 1,
    minWidth: 2 * HEADER_BUTTON_SIZE + SPACING.sm,
    flexDirection: 'row',
    justifyContent: 'flex-end',
    gap: SPACING.sm,
  },
});
