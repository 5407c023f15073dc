import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useDialogs } from '../../context/DialogContext';

/**
 * Asks before the screen is left with unsaved input, by button, gesture or link.
 * Returns a function that goes back without asking, for use after a save.
 */
export function useDiscardConfirmation(
  hasUnsavedInput: boolean,
  question: { title: string; message: string },
): () => void {
  const navigation = useNavigation();
  const { requestConfirmation } = useDialogs();
  const isConfirmationSkipped = useRef(false);

  usePreventRemove(hasUnsavedInput, async ({ data }) => {
    const canLeave =
      isConfirmationSkipped.current ||
      (await requestConfirmation({
        ...question,
        confirmLabel: 'Discard',
        isDestructive: true,
      }));
    if (canLeave) {
      navigation.dispatch(data.action);
    }
  });

  return function goBackWithoutConfirmation() {
    isConfirmationSkipped.current = true;
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  };
}
