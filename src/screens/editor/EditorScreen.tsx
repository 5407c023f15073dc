import { CommonActions } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { Screen } from '../../components/Screen';
import { useActivePromptId, useEditor } from '../../context/EditorContext';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import type { ScreenProps } from '../../navigation/routes';
import { PromptEditor } from './PromptEditor';

/** The editor where the window is too narrow for it to stand beside the list. */
export function EditorScreen({
  navigation,
  route,
}: ScreenProps<'Editor'>): ReactElement {
  const { session, sheetStore } = useEditor();
  const { hasEditorColumn } = useWindowLayout();
  const promptId = useActivePromptId();
  const isNeeded = promptId !== null && !hasEditorColumn;

  useEffect(() => {
    if (isNeeded) {
      return navigation.addListener('beforeRemove', () => {
        sheetStore.setState(null);
        session.leaveEditor();
      });
    }
    // Removes only this route, so that a screen above it, such as History, stays.
    navigation.dispatch(state => {
      const routes = state.routes.filter(({ key }) => key !== route.key);
      return CommonActions.reset({
        ...state,
        routes,
        index: routes.length - 1,
      });
    });
    return undefined;
  }, [isNeeded, navigation, route.key, session, sheetStore]);

  return <Screen>{isNeeded && <PromptEditor promptId={promptId} />}</Screen>;
}
