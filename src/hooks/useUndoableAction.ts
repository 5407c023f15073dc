import { useCallback } from 'react';
import { useLibraryDatabase } from '../context/LibraryContext';
import { useToast } from '../context/ToastContext';
import { useUndoStack, type UndoEntry } from '../context/UndoContext';
import { UserFacingError } from '../core/UserFacingError';
import type { LibraryDatabase } from '../db/LibraryDatabase';
import type { UndoableResult } from '../db/undo';

interface UndoableAction {
  /** Completes "Undo …", such as "move". */
  name: string;
  perform(db: LibraryDatabase): Promise<UndoableResult>;
  getMessage(changedCount: number): string;
}

const MAX_UNDO_ENTRIES = 10;

/** Returns a function that reverts an entry of the undo stack, at most once. */
export function useUndo(): (entry: UndoEntry) => Promise<void> {
  const undoStack = useUndoStack();
  const { showToast, showError, showProgress } = useToast();

  return useCallback(
    async entry => {
      if (!undoStack.getState().entries.includes(entry)) {
        return;
      }
      undoStack.setState(({ entries }) => ({
        entries: entries.filter(other => other !== entry),
      }));
      try {
        await showProgress(entry.undo());
        showToast(`Undid ${entry.name}`);
      } catch (error) {
        // A refusal is final; any other failure can be retried.
        if (!(error instanceof UserFacingError)) {
          undoStack.setState(({ entries }) => ({
            entries: [...entries, entry],
          }));
        }
        showError(error);
      }
    },
    [undoStack, showToast, showError, showProgress],
  );
}

/**
 * Returns a function that performs an action and reports it in a toast with Undo.
 * It resolves to false, after displaying the error, if the action failed.
 */
export function useUndoableAction(): (
  action: UndoableAction,
) => Promise<boolean> {
  const db = useLibraryDatabase();
  const undoStack = useUndoStack();
  const undoEntry = useUndo();
  const { showToast, showError, showProgress } = useToast();

  return useCallback(
    async ({ name, perform, getMessage }) => {
      try {
        const { changedCount, undo } = await showProgress(perform(db));
        if (changedCount === 0) {
          showToast('Nothing to change');
          return true;
        }
        const entry = { name, undo };
        undoStack.setState(({ entries }) => ({
          entries: [...entries, entry].slice(-MAX_UNDO_ENTRIES),
        }));
        showToast(getMessage(changedCount), {
          label: 'Undo',
          onPress: () => undoEntry(entry),
        });
        return true;
      } catch (error) {
        showError(error);
        return false;
      }
    },
    [db, undoStack, undoEntry, showToast, showError, showProgress],
  );
}
