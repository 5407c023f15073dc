import { useNavigation } from '@react-navigation/native';
import { memo, useEffect, useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import useLatestCallback from 'use-latest-callback';
import { HeaderText } from '../../../components/HeaderText';
import { RoundButton } from '../../../components/RoundButton';
import { createStylesHook } from '../../../context/ThemeContext';
import type { CategoryNode } from '../../../core/categoryTree';
import type { LibraryScope } from '../../../core/libraryQuery';
import type { Tag } from '../../../core/records';
import { useBottomInset } from '../../../hooks/useBottomInset';
import { usePreference } from '../../../hooks/usePreference';
import { SPACING } from '../../../theme/layout';
import { useLibraryStore } from '../libraryState';
import { SCOPE_PREFERENCE, TAG_FILTER_PREFERENCE } from '../libraryView';
import { DrawerList } from './DrawerList';
import { DrawerNavigationContext } from './DrawerNavigation';
import { MoveCategorySheet } from './MoveCategorySheet';
import { SyncStatusLabel } from './SyncStatusLabel';
import { TagColorSheet } from './TagColorSheet';

interface LibraryDrawerProps {
  isVisible: boolean;
  onNavigate(): void;
}

/** A closed drawer renders its rows after the list, so that it does not slow the launch. */
const HIDDEN_RENDER_DELAY_MS = 1_000;

function isTrashScope(scope: LibraryScope): boolean {
  return scope.type === 'collection' && scope.collection === 'trash';
}

export const LibraryDrawer = memo(
  ({ isVisible, onNavigate }: LibraryDrawerProps): ReactElement => {
    const styles = useStyles();
    const insets = useSafeAreaInsets();
    const bottomInset = useBottomInset();
    const navigation = useNavigation();
    const { setSearch, endSelection } = useLibraryStore().getState();
    const [currentScope, setScope] = usePreference(SCOPE_PREFERENCE);
    const [, setTagFilter] = usePreference(TAG_FILTER_PREFERENCE);
    const [movedCategory, showMoveSheet] = useState<CategoryNode | null>(null);
    const [recoloredTag, showColorSheet] = useState<Tag | null>(null);

    const [isLaunchComplete, setIsLaunchComplete] = useState(false);
    useEffect(() => {
      const timer = setTimeout(
        () => setIsLaunchComplete(true),
        HIDDEN_RENDER_DELAY_MS,
      );
      return () => clearTimeout(timer);
    }, []);

    const openView = useLatestCallback(
      (scope: LibraryScope, tagIds: string[] = []) => {
        // Trash has other bulk actions, so a selection cannot span it and the library.
        if (isTrashScope(scope) !== isTrashScope(currentScope)) {
          endSelection();
        }
        setScope(scope);
        setTagFilter({ mode: 'all', tagIds });
        setSearch('');
        onNavigate();
      },
    );
    const drawerNavigation = useMemo(
      () => ({ openView, showMoveSheet, showColorSheet }),
      [openView],
    );

    function openSettings(): void {
      navigation.navigate('Settings');
      onNavigate();
    }

    return (
      <View
        role="navigation"
        aria-label="Library"
        aria-hidden={!isVisible}
        style={[
          styles.drawer,
          {
            paddingTop: insets.top,
            paddingLeft: insets.left,
            paddingBottom: bottomInset,
          },
        ]}
      >
        <HeaderText variant="wordmark" style={styles.wordmark}>
          Cuefolio
        </HeaderText>
        <DrawerNavigationContext value={drawerNavigation}>
          {(isVisible || isLaunchComplete) && <DrawerList />}
        </DrawerNavigationContext>
        <View style={styles.footer}>
          <SyncStatusLabel />
          <RoundButton
            label="Settings"
            icon="settings-outline"
            onPress={openSettings}
          />
        </View>
        <MoveCategorySheet
          category={movedCategory}
          onClose={() => showMoveSheet(null)}
        />
        <TagColorSheet
          tag={recoloredTag}
          onClose={() => showColorSheet(null)}
        />
      </View>
    );
  },
);

const useStyles = createStylesHook(({ colors }) => ({
  drawer: { flex: 1, backgroundColor: colors.drawer },
  wordmark: {
    paddingHorizontal: 24,
    paddingTop: SPACING.lg,
    paddingBottom: SPACING.md,
  },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    marginHorizontal: SPACING.md,
    paddingTop: SPACING.sm,
    borderTopWidth: 1,
    borderTopColor: colors.drawerSelection,
  },
}));
