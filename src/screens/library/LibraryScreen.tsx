// Arranges the drawer, the list and, on a wide screen, the editor.
import { useIsFocused } from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';
import { Keyboard, useWindowDimensions, View } from 'react-native';
import { Drawer } from 'react-native-drawer-layout';
import { Screen } from '../../components/Screen';
import { createStylesHook } from '../../context/ThemeContext';
import { useBackButton } from '../../hooks/useBackButton';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { DRAWER_WIDTH, MIN_TOUCH_SIZE } from '../../theme/layout';
import { EditorPane } from '../editor/EditorPane';
import { LibraryDrawer } from './drawer/LibraryDrawer';
import { LibraryPane } from './LibraryPane';
import { createLibraryStore, LibraryStoreContext } from './libraryState';
import { useListLayout } from './useListLayout';

export function LibraryScreen(): ReactElement {
  const styles = useStyles();
  const [libraryStore] = useState(createLibraryStore);
  const [isDrawerRequested, setIsDrawerRequested] = useState(false);
  const { hasEditorColumn, hasDrawerColumn } = useWindowLayout();
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const listWidth = useListLayout().width;
  const drawerWidth = hasDrawerColumn
    ? DRAWER_WIDTH
    : Math.min(
        DRAWER_WIDTH * Math.max(fontScale, 1),
        windowWidth - MIN_TOUCH_SIZE,
      );
  const isDrawerOpen = isDrawerRequested && !hasDrawerColumn;

  const openDrawer = useCallback(() => {
    Keyboard.dismiss();
    setIsDrawerRequested(true);
  }, []);
  const closeDrawer = useCallback(() => setIsDrawerRequested(false), []);
  useBackButton(useIsFocused() && isDrawerOpen, closeDrawer);

  return (
    <LibraryStoreContext value={libraryStore}>
      <Drawer
        open={isDrawerOpen}
        onOpen={openDrawer}
        onClose={closeDrawer}
        drawerType={hasDrawerColumn ? 'permanent' : 'back'}
        drawerStyle={{ width: drawerWidth }}
        overlayStyle={styles.overlay}
        renderDrawerContent={() => (
          <LibraryDrawer
            isVisible={isDrawerOpen || hasDrawerColumn}
            onNavigate={closeDrawer}
          />
        )}
        style={styles.container}
      >
        <Screen>
          <View style={styles.columns}>
            <View
              style={
                hasEditorColumn
                  ? [styles.listColumn, { width: listWidth }]
                  : styles.container
              }
            >
              <LibraryPane
                onOpenDrawer={hasDrawerColumn ? undefined : openDrawer}
              />
            </View>
            {hasEditorColumn && <EditorPane />}
          </View>
        </Screen>
      </Drawer>
    </LibraryStoreContext>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  container: { flex: 1, overflow: 'hidden' },
  overlay: { backgroundColor: colors.drawerOverlay },
  columns: { flex: 1, flexDirection: 'row' },
  listColumn: { borderRightWidth: 1, borderRightColor: colors.border },
}));
