import { useMemo } from 'react';
import { useDialogs } from '../../context/DialogContext';
import { useFlushEditor } from '../../context/EditorContext';
import { useLibraryDatabase } from '../../context/LibraryContext';
import { useToast } from '../../context/ToastContext';
import { formatCount } from '../../core/formatCount';
import { duplicatePrompts, setPromptsFavorite } from '../../db/bulkActions';
import {
  deletePromptsForever,
  emptyTrash,
  restorePrompts,
} from '../../db/trash';
import { useTrashPrompts } from '../../hooks/useTrashPrompts';
import { useUndoableAction } from '../../hooks/useUndoableAction';

/** Each reports its own outcome, and resolves to whether it was applied. */
export interface PromptActions {
  setFavorite(promptIds: string[], isFavorite: boolean): Promise<boolean>;
  duplicatePrompts(promptIds: string[]): Promise<boolean>;
  trashPrompts(promptIds: string[], warning?: string): Promise<boolean>;
  restorePrompts(promptIds: string[]): Promise<boolean>;
  deleteForever(promptIds: string[], warning?: string): Promise<boolean>;
  emptyTrash(): Promise<boolean>;
}

/** The actions that rows and the bulk bar share. */
export function usePromptActions(): PromptActions {
  const db = useLibraryDatabase();
  const runUndoableAction = useUndoableAction();
  const trashPrompts = useTrashPrompts();
  const flushEditor = useFlushEditor();
  const { confirmDestructiveAction } = useDialogs();
  const { showToast, showError, showProgress } = useToast();

  return useMemo(() => {
    async function confirmAndPurge(
      title: string,
      warning: string,
      purge: () => Promise<number>,
    ): Promise<boolean> {
      const message =
        `${warning} The text and its history will be erased. This cannot be undone.`.trim();
      if (
        !(await confirmDestructiveAction({
          title,
          message,
          confirmLabel: 'Delete forever',
        }))
      ) {
        return false;
      }
      try {
        const deletedCount = await showProgress(purge());
        showToast(`Deleted ${formatCount(deletedCount, 'prompt')} forever`);
        return true;
      } catch (error) {
        showError(error);
        return false;
      }
    }

    return {
      trashPrompts,
      setFavorite: (promptIds, isFavorite) =>
        runUndoableAction({
          name: isFavorite ? 'favorite' : 'unfavorite',
          perform: () => setPromptsFavorite(db, promptIds, isFavorite),
          getMessage: count =>
            isFavorite
              ? `Added ${formatCount(count, 'prompt')} to Favorites`
              : `Removed ${formatCount(count, 'prompt')} from Favorites`,
        }),
      duplicatePrompts: promptIds =>
        runUndoableAction({
          name: 'duplicate',
          async perform() {
            await flushEditor();
            return duplicatePrompts(db, promptIds);
          },
          getMessage: count => `Duplicated ${formatCount(count, 'prompt')}`,
        }),
      restorePrompts: promptIds =>
        runUndoableAction({
          name: 'restore',
          perform: () => restorePrompts(db, promptIds),
          getMessage: count => `Restored ${formatCount(count, 'prompt')}`,
        }),
      deleteForever: (promptIds, warning = '') =>
        confirmAndPurge(
          `Delete ${formatCount(promptIds.length, 'prompt')} forever?`,
          warning,
          () => deletePromptsForever(db, promptIds),
        ),
      emptyTrash: () =>
        confirmAndPurge(
          'Empty Trash?',
          'This deletes every prompt in Trash.',
          () => emptyTrash(db),
        ),
    };
  }, [
    db,
    runUndoableAction,
    trashPrompts,
    flushEditor,
    confirmDestructiveAction,
    showToast,
    showError,
    showProgress,
  ]);
}
