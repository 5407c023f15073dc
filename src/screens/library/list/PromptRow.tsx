import { isEqual } from 'es-toolkit';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { Checkbox, CHECKBOX_SIZE } from '../../../components/Checkbox';
import { HighlightPressable } from '../../../components/HighlightPressable';
import { createStylesHook } from '../../../context/ThemeContext';
import { getDisplayTitle } from '../../../core/promptSummary';
import { SPACING } from '../../../theme/layout';
import { useLibraryState } from '../libraryState';
import {
  describePrompt,
  PromptSummary,
  type PromptSummaryProps,
} from './PromptSummary';
import { RowButtons } from './RowButtons';
import { SwipeActions } from './SwipeActions';
import type { RowActions } from './useRowActions';

interface PromptRowProps extends Omit<
  PromptSummaryProps,
  'hasButtons' | 'reservedWidth'
> {
  isOpenInEditor: boolean;
  actions: RowActions;
}

const ROW_INSET = 18;
const CHECKBOX_GAP = 14;

/** Compared by value, because each refetch builds new objects for unchanged prompts. */
export const PromptRow = memo(
  ({
    isOpenInEditor,
    actions,
    ...summaryProps
  }: PromptRowProps): ReactElement => {
    const styles = useStyles();
    const { prompt, isCompact } = summaryProps;
    const isSelecting = useLibraryState(state => state.isSelecting);
    const isSelected = useLibraryState(state =>
      state.selectedIds.has(prompt.id),
    );
    const isTrashed = prompt.deletedAt !== null;
    const getPrompt = useLatestCallback(() => prompt);

    return (
      <View role="listitem">
        <SwipeActions
          isEnabled={!isSelecting && !isTrashed}
          isFavorite={prompt.isFavorite}
          onFavorite={() =>
            actions.setFavorite([prompt.id], !prompt.isFavorite)
          }
          onDelete={() => actions.trashPrompts([prompt.id])}
        >
          <HighlightPressable
            role={isSelecting ? 'checkbox' : 'button'}
            aria-label={getDisplayTitle(prompt.title)}
            aria-checked={isSelecting ? isSelected : undefined}
            accessibilityHint={describePrompt(prompt)}
            onPress={() => actions.handlePress(prompt.id)}
            onLongPress={() => actions.handleLongPress(prompt.id)}
            delayLongPress={400}
            style={[
              styles.row,
              isCompact && styles.compactRow,
              isOpenInEditor && !isSelecting && styles.open,
              isSelected && styles.selected,
            ]}
          >
            {isSelecting && <Checkbox checked={isSelected} isRound />}
            <PromptSummary
              {...summaryProps}
              hasButtons={!isSelecting}
              reservedWidth={
                2 * ROW_INSET + (isSelecting ? CHECKBOX_SIZE + CHECKBOX_GAP : 0)
              }
            />
          </HighlightPressable>
          {/* Beside the row's button, not inside it: a screen reader cannot reach nested buttons. */}
          {!isSelecting && (
            <View style={[styles.buttons, isCompact && styles.compactButtons]}>
              <RowButtons
                isTrashed={isTrashed}
                isFavorite={prompt.isFavorite}
                actions={actions}
                getPrompt={getPrompt}
              />
            </View>
          )}
          <View style={styles.separator} />
        </SwipeActions>
      </View>
    );
  },
  isEqual,
);

const useStyles = createStylesHook(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: CHECKBOX_GAP,
    paddingHorizontal: ROW_INSET,
    paddingVertical: SPACING.md,
  },
  compactRow: { paddingVertical: SPACING.sm },
  open: { backgroundColor: colors.activeSurface },
  selected: { backgroundColor: colors.selectedRow },
  buttons: { position: 'absolute', top: 1, right: 6, flexDirection: 'row' },
  compactButtons: { top: 7 },
  separator: {
    position: 'absolute',
    left: ROW_INSET,
    right: ROW_INSET,
    bottom: 0,
    height: 1,
    backgroundColor: colors.skeleton,
  },
}));
