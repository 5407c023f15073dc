// The actions on the selection. A completed action ends the selection.
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useLibraryDatabase } from '../../../context/LibraryContext';
import { useServices } from '../../../context/ServicesContext';
import { createStylesHook } from '../../../context/ThemeContext';
import { formatNumber } from '../../../core/formatCount';
import {
  DEFAULT_LIBRARY_QUERY,
  type LibraryQuery,
} from '../../../core/libraryQuery';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { SPACING } from '../../../theme/layout';
import { BulkImproveSheet } from '../../improve/BulkImproveSheet';
import { MovePromptsSheet } from '../../organize/MovePromptsSheet';
import { TagPromptsSheet } from '../../organize/TagPromptsSheet';
import { LibraryExportSheet } from '../LibraryExportSheet';
import { useLibraryState, useLibraryStore } from '../libraryState';
import { useCurrentQuery, useCurrentScope } from '../libraryView';
import { usePromptActions } from '../usePromptActions';
import { BulkBarButton, BulkBarLabel } from './BulkBarButton';
import { countOutOfView } from './countOutOfView';

type SheetName = 'move' | 'tag' | 'improve' | 'export';

const FAVORITES_QUERY: LibraryQuery = {
  ...DEFAULT_LIBRARY_QUERY,
  scope: { type: 'collection', collection: 'favorites' },
};

export function BulkBar(): ReactElement {
  const styles = useStyles();
  const db = useLibraryDatabase();
  const { Menu } = useServices().views;
  const query = useCurrentQuery();
  const { collection } = useCurrentScope();
  const actions = usePromptActions();
  const { selectedIds, endSelection } = useLibraryStore().getState();
  const isSelectionEmpty = useLibraryState(
    state => state.selectedIds.size === 0,
  );
  const [openSheet, setOpenSheet] = useState<SheetName | null>(null);
  const [sheetPromptIds, setSheetPromptIds] = useState<string[]>([]);

  const bulkAction = useAsyncAction(
    async (apply: (promptIds: string[]) => Promise<boolean>) => {
      if (await apply([...selectedIds])) {
        endSelection();
      }
    },
  );
  const isDisabled = isSelectionEmpty || bulkAction.isPending;

  function showSheet(name: SheetName): void {
    setSheetPromptIds([...selectedIds]);
    setOpenSheet(name);
  }

  function closeSheet(): void {
    setOpenSheet(null);
  }

  async function getOutOfViewWarning(): Promise<string> {
    const count = await countOutOfView(db, query, selectedIds);
    return count === 0
      ? ''
      : `This includes ${formatNumber(count)} out of view.`;
  }

  /** Adds the selection to Favorites, or removes it if all of it is there already. */
  async function toggleFavorite(promptIds: string[]): Promise<boolean> {
    const nonFavoriteCount = await countOutOfView(
      db,
      FAVORITES_QUERY,
      selectedIds,
    );
    return actions.setFavorite(promptIds, nonFavoriteCount > 0);
  }

  if (collection === 'trash') {
    return (
      <View role="toolbar" aria-label="Bulk actions" style={styles.bar}>
        <BulkBarButton
          label="Restore"
          icon="arrow-undo-outline"
          isDisabled={isDisabled}
          onPress={() => bulkAction.run(actions.restorePrompts)}
        />
        <BulkBarButton
          label="Delete forever"
          icon="trash-outline"
          color="danger"
          isDisabled={isDisabled}
          onPress={() =>
            bulkAction.run(async promptIds =>
              actions.deleteForever(promptIds, await getOutOfViewWarning()),
            )
          }
        />
      </View>
    );
  }

  const moreItems = [
    { label: 'Improve', isDisabled, onSelect: () => showSheet('improve') },
    {
      label: 'Duplicate',
      isDisabled,
      onSelect: () => bulkAction.run(actions.duplicatePrompts),
    },
    {
      label: 'Unfavorite',
      isDisabled,
      onSelect: () =>
        bulkAction.run(promptIds => actions.setFavorite(promptIds, false)),
    },
    { label: 'Export', isDisabled, onSelect: () => showSheet('export') },
  ];

  return (
    <View role="toolbar" aria-label="Bulk actions" style={styles.bar}>
      <BulkBarButton
        label="Move"
        icon="folder-outline"
        isDisabled={isDisabled}
        onPress={() => showSheet('move')}
      />
      <BulkBarButton
        label="Tag"
        icon="pricetag-outline"
        isDisabled={isDisabled}
        onPress={() => showSheet('tag')}
      />
      <BulkBarButton
        label="Favorite"
        icon="star-outline"
        isDisabled={isDisabled}
        onPress={() => bulkAction.run(toggleFavorite)}
      />
      <BulkBarButton
        label="Delete"
        icon="trash-outline"
        color="danger"
        isDisabled={isDisabled}
        onPress={() =>
          bulkAction.run(async promptIds =>
            actions.trashPrompts(promptIds, await getOutOfViewWarning()),
          )
        }
      />
      <View style={styles.menu}>
        <Menu label="More" items={moreItems}>
          <BulkBarLabel
            label="More"
            icon="ellipsis-horizontal"
            isDisabled={isDisabled}
          />
        </Menu>
      </View>
      <MovePromptsSheet
        isOpen={openSheet === 'move'}
        onClose={closeSheet}
        promptIds={sheetPromptIds}
        currentId={collection === 'uncategorized' ? null : undefined}
        onApplied={endSelection}
      />
      <TagPromptsSheet
        isOpen={openSheet === 'tag'}
        onClose={closeSheet}
        promptIds={sheetPromptIds}
        onApplied={endSelection}
      />
      <BulkImproveSheet
        isOpen={openSheet === 'improve'}
        onClose={closeSheet}
        promptIds={sheetPromptIds}
      />
      <LibraryExportSheet
        isOpen={openSheet === 'export'}
        onClose={closeSheet}
        selectedIds={sheetPromptIds}
      />
    </View>
  );
}

const useStyles = createStylesHook(({ floatingSurface }) => ({
  bar: {
    ...floatingSurface,
    flexDirection: 'row',
    paddingHorizontal: SPACING.sm,
  },
  menu: { flex: 1 },
}));
