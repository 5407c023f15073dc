import { useNavigation } from '@react-navigation/native';
import {
  useEffect,
  useEffectEvent,
  useLayoutEffect,
  type ReactElement,
} from 'react';
import { useActivePromptId, useEditor } from '../../context/EditorContext';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { EditorSheets } from './EditorSheets';

/**
 * What must outlast the editor's move between its screen and its column, as when a phone rotates.
 * Mounted once, beside the navigator.
 */
export function EditorHost(): ReactElement | null {
  const navigation = useNavigation();
  const { session, sheetStore } = useEditor();
  const { hasEditorColumn } = useWindowLayout();
  const promptId = useActivePromptId();

  const continueOnScreen = useEffectEvent(() => {
    const isInUse =
      session.store.getState().isInUse || sheetStore.getState() !== null;
    if (
      isInUse &&
      promptId !== null &&
      navigation.getState()?.routes.at(-1)?.name === 'Library'
    ) {
      navigation.navigate('Editor');
    }
  });

  useEffect(() => {
    if (!hasEditorColumn) {
      continueOnScreen();
    }
  }, [hasEditorColumn]);

  // A sheet belongs to the prompt that opened it, except Find, which searches the active tab.
  useLayoutEffect(() => {
    if (promptId === null || sheetStore.getState() !== 'find') {
      sheetStore.setState(null);
    }
  }, [promptId, sheetStore]);

  return promptId === null ? null : <EditorSheets promptId={promptId} />;
}
