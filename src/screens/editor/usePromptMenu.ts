import { StackActions, useNavigation } from '@react-navigation/native';
import {
  useDocumentValue,
  useEditor,
  useFlushEditor,
} from '../../context/EditorContext';
import { useServices } from '../../context/ServicesContext';
import { useToast } from '../../context/ToastContext';
import { createPromptLink } from '../../core/promptLink';
import { UserFacingError } from '../../core/UserFacingError';
import type { MenuItem } from '../../device/views';
import { isUntouchedNewPrompt } from '../../editor/editorDocument';
import { setDocumentFavorite } from '../../editor/organizeDocument';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useCopyPrompt } from '../../hooks/useCopyPrompt';
import { useTrashPrompts } from '../../hooks/useTrashPrompts';
import { usePromptFields } from './usePromptFields';

interface PromptMenu {
  menuItems: MenuItem[];
  openImprove(): void;
}

export function usePromptMenu(
  promptId: string,
  isInTrash: boolean,
): PromptMenu {
  const navigation = useNavigation();
  const { clipboard } = useServices();
  const { session, sheetStore } = useEditor();
  const { showToast } = useToast();
  const flushEditor = useFlushEditor();
  const copyPrompt = useCopyPrompt();
  const trashPrompts = useTrashPrompts();
  const isFavorite = usePromptFields(promptId)?.isFavorite ?? false;
  const isUntouched = useDocumentValue(promptId, isUntouchedNewPrompt);
  // These actions read the prompt from the library, which must have the editor's text first.
  const { run: runAfterSave } = useAsyncAction(
    async (action: () => unknown) => {
      await flushEditor();
      await action();
    },
  );

  function openImprove(): void {
    runAfterSave(() => {
      if (session.getDocument(promptId)?.initialFields) {
        throw new UserFacingError('Write a prompt first, then improve it.');
      }
      sheetStore.setState('improve');
    });
  }

  async function toggleFavorite(): Promise<void> {
    await setDocumentFavorite(session, promptId, !isFavorite);
    showToast(isFavorite ? 'Removed from Favorites' : 'Added to Favorites');
  }

  async function copyLink(): Promise<void> {
    await clipboard.setText(createPromptLink(promptId));
    showToast('Link copied');
  }

  async function deletePrompt(): Promise<void> {
    if (isUntouched || (await trashPrompts([promptId]))) {
      navigation.dispatch(StackActions.popTo('Library'));
      await session.closeTab(promptId);
    }
  }

  const menuItems: MenuItem[] = [
    { label: 'Find/Replace', onSelect: () => sheetStore.setState('find') },
    {
      label: 'Improve',
      isDisabled: isInTrash || isUntouched,
      onSelect: openImprove,
    },
    {
      label: 'History',
      isDisabled: isUntouched,
      onSelect: () =>
        runAfterSave(() => navigation.navigate('History', { promptId })),
    },
    {
      label: 'Use template',
      isDisabled: isUntouched,
      onSelect: () =>
        runAfterSave(() => navigation.navigate('TemplateFill', { promptId })),
    },
    {
      label: isFavorite ? 'Unfavorite' : 'Favorite',
      isDisabled: isInTrash,
      onSelect: () => runAfterSave(toggleFavorite),
    },
    {
      label: 'Category',
      isDisabled: isInTrash,
      onSelect: () => sheetStore.setState('category'),
    },
    {
      label: 'Tags',
      isDisabled: isInTrash,
      onSelect: () => sheetStore.setState('tags'),
    },
    {
      label: 'Copy',
      isDisabled: isUntouched,
      onSelect: () => copyPrompt(promptId),
    },
    {
      label: 'Copy link',
      isDisabled: isUntouched,
      onSelect: () => runAfterSave(copyLink),
    },
    {
      label: 'Delete',
      isDestructive: true,
      isDisabled: isInTrash,
      onSelect: () => runAfterSave(deletePrompt),
    },
  ];
  return { menuItems, openImprove };
}
