import type { ReactElement } from 'react';
import { RoundMenuButton } from '../../components/RoundButton';
import { useLibraryDatabase } from '../../context/LibraryContext';
import { useToast } from '../../context/ToastContext';
import type { ImproveAttempt } from '../../db/improveAttempts';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { saveAsNewPrompt } from '../../improve/saveAsNewPrompt';
import { MIN_TOUCH_SIZE } from '../../theme/layout';
import { useCopyText } from './useCopyText';

interface SuggestionMenuProps {
  attempt: ImproveAttempt;
  onTryAgain(): void;
}

export function SuggestionMenu({
  attempt,
  onTryAgain,
}: SuggestionMenuProps): ReactElement {
  const db = useLibraryDatabase();
  const { showToast } = useToast();
  const copyText = useCopyText();
  const save = useAsyncAction(async () => {
    await saveAsNewPrompt(db, attempt);
    showToast('Saved as a new prompt');
  });
  const isEmpty = attempt.reviewedText.trim() === '';

  return (
    <RoundMenuButton
      label="Suggestion menu"
      variant="muted"
      size={MIN_TOUCH_SIZE}
      items={[
        { label: 'Try again', onSelect: onTryAgain },
        {
          label: 'Copy',
          isDisabled: isEmpty,
          onSelect: () => copyText(attempt.reviewedText),
        },
        {
          label: 'Save as new prompt',
          isDisabled: isEmpty,
          onSelect: save.run,
        },
      ]}
    />
  );
}
