import type { ReactElement } from 'react';
import type { SheetVisibilityProps } from '../../components/Sheet';
import { formatCount } from '../../core/formatCount';
import { movePrompts } from '../../db/bulkActions';
import { useUndoableAction } from '../../hooks/useUndoableAction';
import { CategoryPickerSheet } from './CategoryPickerSheet';

interface MovePromptsSheetProps extends SheetVisibilityProps {
  promptIds: readonly string[];
  currentId?: string | null;
  onApplied?(): void;
}

export function MovePromptsSheet({
  promptIds,
  onApplied,
  ...pickerProps
}: MovePromptsSheetProps): ReactElement {
  const runUndoableAction = useUndoableAction();

  async function moveToCategory(
    categoryId: string | null,
    categoryName: string,
  ): Promise<void> {
    const isApplied = await runUndoableAction({
      name: 'move',
      perform: db => movePrompts(db, promptIds, categoryId),
      getMessage: count =>
        `Moved ${formatCount(count, 'prompt')} to ${categoryName}`,
    });
    if (isApplied) {
      onApplied?.();
    }
  }

  return (
    <CategoryPickerSheet
      {...pickerProps}
      title={`Move ${formatCount(promptIds.length, 'prompt')}`}
      onSelect={moveToCategory}
    />
  );
}
