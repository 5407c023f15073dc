import { memo, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '../../components/EmptyState';
import { useActivePromptId } from '../../context/EditorContext';
import { PromptEditor } from './PromptEditor';
import { useColumnOffset } from './useColumnOffset';

/** The editor's column in the wide layout. Its parent must reach the bottom of the window. */
export const EditorPane = memo(function EditorPaneContent(): ReactElement {
  const promptId = useActivePromptId();
  const columnRef = useRef<View>(null);
  return promptId === null ? (
    <EmptyState
      icon="document-text-outline"
      message="No prompt open"
      detail="Choose a prompt from the list, or create a new one."
    />
  ) : (
    <View
      ref={columnRef}
      onLayout={() =>
        columnRef.current?.measureInWindow(x => useColumnOffset.setState(x))
      }
      style={styles.column}
    >
      <PromptEditor promptId={promptId} />
    </View>
  );
});

const styles = StyleSheet.create({ column: { flex: 1 } });
