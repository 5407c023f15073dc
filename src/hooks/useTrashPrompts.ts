import { useCallback } from 'react';
import { useDialogs } from '../context/DialogContext';
import { useFlushEditor } from '../context/EditorContext';
import { formatCount } from '../core/formatCount';
import { TRASH_RETENTION_DAYS } from '../core/limits';
import { trashPrompts } from '../db/trash';
import { useUndoableAction } from './useUndoableAction';

/**
 * Returns a function that asks, moves prompts to Trash and offers Undo. It resolves to whether
 * they were moved. `warning` opens the confirmation's message.
 */
export function useTrashPrompts(): (
  promptIds: readonly string[],
  warning?: string,
) => Promise<boolean> {
  const { confirmDestructiveAction } = useDialogs();
  const flushEditor = useFlushEditor();
  const runUndoableAction = useUndoableAction();

  return useCallback(
    async (promptIds, warning = '') => {
      const isConfirmed = await confirmDestructiveAction({
        title: `Delete ${formatCount(promptIds.length, 'prompt')}?`,
        message:
          `${warning} Deleted prompts stay in Trash for ${TRASH_RETENTION_DAYS} days.`.trim(),
        confirmLabel: 'Delete',
      });
      return (
        isConfirmed &&
        runUndoableAction({
          name: 'delete',
          async perform(db) {
            // A later save of unsaved text would bring the prompt back.
            await flushEditor();
            return trashPrompts(db, promptIds);
          },
          getMessage: count => `Moved ${formatCount(count, 'prompt')} to Trash`,
        })
      );
    },
    [confirmDestructiveAction, flushEditor, runUndoableAction],
  );
}
