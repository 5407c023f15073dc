import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useFlushEditor } from '../context/EditorContext';
import { useLibraryDatabase } from '../context/LibraryContext';
import { useServices } from '../context/ServicesContext';
import { useToast } from '../context/ToastContext';
import { hasVariables } from '../core/template';
import { UserFacingError } from '../core/UserFacingError';
import { getPrompt } from '../db/prompts';
import { recordPromptUse } from '../db/quickAccess';

/** Returns a function that copies a prompt's body, records the use and confirms it. It never rejects. */
export function useCopyPrompt(): (promptId: string) => Promise<void> {
  const db = useLibraryDatabase();
  const flushEditor = useFlushEditor();
  const navigation = useNavigation();
  const { clipboard, haptics } = useServices();
  const { showToast, showError } = useToast();

  return useCallback(
    async promptId => {
      try {
        await flushEditor();
        const prompt = await getPrompt(db, promptId);
        if (!prompt?.body) {
          throw new UserFacingError('This prompt has no text to copy.');
        }
        await clipboard.setText(prompt.body);
        haptics.playFeedback('success');
        const fillAction = {
          label: 'Fill in',
          onPress: () => navigation.navigate('TemplateFill', { promptId }),
        };
        showToast('Copied', hasVariables(prompt.body) ? fillAction : undefined);
        await recordPromptUse(db, promptId);
      } catch (error) {
        showError(error);
      }
    },
    [db, flushEditor, navigation, clipboard, haptics, showToast, showError],
  );
}
