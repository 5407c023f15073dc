// Opens the editor. These hooks also work outside a screen: in a sheet, or for a deep link.
import {
  CommonActions,
  useNavigation,
  type NavigationState,
} from '@react-navigation/native';
import { useCallback } from 'react';
import { useEditor } from '../context/EditorContext';
import { useToast } from '../context/ToastContext';
import type { InitialPromptFields } from '../db/insertPrompts';
import { useWindowLayout } from './useWindowLayout';

/** Displays the active tab with only the library beneath it, so that Back leads there. */
function useShowEditor(): () => void {
  const navigation = useNavigation();
  const { hasEditorColumn } = useWindowLayout();
  return useCallback(() => {
    const routeNames = hasEditorColumn ? ['Library'] : ['Library', 'Editor'];
    navigation.dispatch((state: NavigationState) =>
      CommonActions.reset({
        // A route that keeps its key stays mounted.
        routes: routeNames.map(name => ({
          name,
          key: state.routes.find(route => route.name === name)?.key,
        })),
      }),
    );
  }, [navigation, hasEditorColumn]);
}

export function useOpenPrompt(): (promptId: string) => Promise<void> {
  const { session } = useEditor();
  const navigation = useNavigation();
  const showEditor = useShowEditor();
  const { showError } = useToast();
  return useCallback(
    promptId =>
      session
        .openPrompt(promptId)
        .then(exists =>
          exists ? showEditor() : navigation.navigate('PromptNotFound'),
        )
        .catch(showError),
    [session, navigation, showEditor, showError],
  );
}

export function useCreatePrompt(): (fields: InitialPromptFields) => void {
  const { session } = useEditor();
  const showEditor = useShowEditor();
  return useCallback(
    fields => {
      session.createPrompt(fields);
      showEditor();
    },
    [session, showEditor],
  );
}
