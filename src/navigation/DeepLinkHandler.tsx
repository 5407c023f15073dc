import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { closeOpenModals } from '../components/ModalBackground';
import { useLibraryDatabase } from '../context/LibraryContext';
import { useServices } from '../context/ServicesContext';
import { useToast } from '../context/ToastContext';
import { getPromptHeaders } from '../db/prompts';
import { useCopyPrompt } from '../hooks/useCopyPrompt';
import { useOpenPrompt } from '../hooks/useOpenPrompt';
import { isValidCopySecret } from '../widget/copySecret';
import { isAppLink, parsePromptLink, type PromptLink } from './linking';

/** Handles the link that launched the app, and each one that arrives while it runs. */
export function DeepLinkHandler(): null {
  const { links, keychain } = useServices();
  const db = useLibraryDatabase();
  const navigation = useNavigation();
  const openPrompt = useOpenPrompt();
  const copyPrompt = useCopyPrompt();
  const { showError } = useToast();

  async function shouldCopyPrompt({
    promptId,
    copySecret,
  }: PromptLink): Promise<boolean> {
    if (!(await isValidCopySecret(keychain, copySecret))) {
      return false;
    }
    // iOS may defer a widget's reload, so its link can name a deleted prompt.
    const [prompt] = await getPromptHeaders(db, [promptId]);
    return prompt?.deletedAt === null;
  }

  async function openLink(link: PromptLink | null): Promise<void> {
    closeOpenModals();
    if (!link) {
      navigation.navigate('PromptNotFound');
    } else if (await shouldCopyPrompt(link)) {
      await copyPrompt(link.promptId);
    } else {
      await openPrompt(link.promptId);
    }
  }

  const handleUrl = useEffectEvent((url: string | null) => {
    if (url && isAppLink(url)) {
      openLink(parsePromptLink(url)).catch(showError);
    }
  });

  useEffect(() => {
    links.getInitialUrl().then(handleUrl);
    return links.subscribe(handleUrl);
  }, [links]);

  return null;
}
