import { useId, type ReactElement } from 'react';
import type { SheetVisibilityProps } from '../../components/Sheet';
import { formatCount } from '../../core/formatCount';
import {
  changePromptTags,
  getTagCoverage,
  type TagChanges,
} from '../../db/promptTags';
import { useLibraryQuery } from '../../hooks/useLibraryQuery';
import { useUndoableAction } from '../../hooks/useUndoableAction';
import { TagPickerSheet } from './TagPickerSheet';

interface TagPromptsSheetProps extends SheetVisibilityProps {
  /** Must not change while the sheet is open. */
  promptIds: readonly string[];
  onApplied?(): void;
}

export function TagPromptsSheet({
  isOpen,
  onClose,
  promptIds,
  onApplied,
}: TagPromptsSheetProps): ReactElement {
  const runUndoableAction = useUndoableAction();
  // Keyed by the opening, because hashing 50,000 ids on each render would be slow.
  const { data: coverage } = useLibraryQuery(
    ['prompts'],
    ['tagCoverage', useId(), isOpen],
    db => getTagCoverage(db, promptIds),
    { enabled: isOpen },
  );

  async function applyChanges(changes: TagChanges): Promise<void> {
    const isApplied = await runUndoableAction({
      name: 'tagging',
      perform: db => changePromptTags(db, promptIds, changes),
      getMessage: count => `Changed tags on ${formatCount(count, 'prompt')}`,
    });
    if (isApplied) {
      onApplied?.();
    }
  }

  return (
    <TagPickerSheet
      isOpen={isOpen}
      onClose={onClose}
      title={`Tag ${formatCount(promptIds.length, 'prompt')}`}
      promptCount={promptIds.length}
      coverage={coverage}
      onApply={applyChanges}
    />
  );
}
