import { memo, type ReactElement } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { useActivePromptId } from '../../context/EditorContext';
import { PromptEditor } from './PromptEditor';

/** The editor's column in the wide layout. Its parent must reach the bottom of the window. */
export const EditorPane = memo(function EditorPaneContent(): ReactElement {
  const promptId = useActivePromptId();
  return promptId === null ? (
    <EmptyState
      icon="document-text-outline"
      message="No prompt open"
      detail="Choose a prompt from the list, or create a new one."
    />
  ) : (
    <PromptEditor promptId={promptId} />
  );
});
