import { useMemo } from 'react';
import { useThrottledCallback } from 'use-debounce';
import useLatestCallback from 'use-latest-callback';
import { useOpenPrompt } from '../../../hooks/useOpenPrompt';
import { useLibraryDatabase } from '../../../context/LibraryContext';
import { useServices } from '../../../context/ServicesContext';
import { useToast } from '../../../context/ToastContext';
import type { LibraryQuery } from '../../../core/libraryQuery';
import { setPromptsFavorite } from '../../../db/bulkActions';
import { listPromptIds, type PromptListItem } from '../../../db/promptList';
import { useCopyPrompt } from '../../../hooks/useCopyPrompt';
import { useLibraryStore } from '../libraryState';
import { useCurrentScope } from '../libraryView';
import { usePromptActions, type PromptActions } from '../usePromptActions';

export interface RowActions extends PromptActions {
  handlePress(promptId: string): void;
  handleLongPress(promptId: string): void;
  toggleFavorite(prompt: PromptListItem): void;
  copyPrompt(promptId: string): void;
  /** For an action that removes its row: the second tap would act on the row that takes its position. */
  ignoreDoubleTap(action: () => void): void;
}

const DOUBLE_TAP_INTERVAL_MS = 500;

/** The returned object does not change with `query`, so memoized rows skip rendering. */
export function useRowActions(query: LibraryQuery): RowActions {
  const db = useLibraryDatabase();
  const libraryStore = useLibraryStore();
  const { collection } = useCurrentScope();
  const promptActions = usePromptActions();
  const openPrompt = useOpenPrompt();
  const copyPrompt = useCopyPrompt();
  const { haptics } = useServices();
  const { showError } = useToast();

  async function selectRangeTo(promptId: string): Promise<void> {
    const { anchorId, selectPrompts } = libraryStore.getState();
    selectPrompts([promptId], promptId);
    if (anchorId === null) {
      return;
    }
    const promptIds = await listPromptIds(db, query);
    const indexes = [promptIds.indexOf(anchorId), promptIds.indexOf(promptId)];
    if (!indexes.includes(-1) && libraryStore.getState().isSelecting) {
      selectPrompts(
        promptIds.slice(Math.min(...indexes), Math.max(...indexes) + 1),
        promptId,
      );
    }
  }

  const handlePress = useLatestCallback((promptId: string) => {
    const { isSelecting, togglePrompt } = libraryStore.getState();
    if (isSelecting) {
      togglePrompt(promptId);
    } else {
      openPrompt(promptId);
    }
  });
  const handleLongPress = useLatestCallback((promptId: string) => {
    haptics.playFeedback('selection');
    selectRangeTo(promptId).catch(showError);
  });
  const ignoreDoubleTap = useThrottledCallback(
    (action: () => void) => action(),
    DOUBLE_TAP_INTERVAL_MS,
    { trailing: false },
  );
  const toggleFavorite = useLatestCallback((prompt: PromptListItem) => {
    if (collection === 'favorites') {
      // The row leaves this view, so the toast offers Undo.
      ignoreDoubleTap(() => promptActions.setFavorite([prompt.id], false));
    } else {
      // No toast: the star itself is the feedback, and tapping it again is the undo.
      setPromptsFavorite(db, [prompt.id], !prompt.isFavorite).catch(showError);
    }
  });

  return useMemo(
    () => ({
      ...promptActions,
      handlePress,
      handleLongPress,
      toggleFavorite,
      copyPrompt,
      ignoreDoubleTap,
    }),
    [
      promptActions,
      handlePress,
      handleLongPress,
      toggleFavorite,
      copyPrompt,
      ignoreDoubleTap,
    ],
  );
}
