import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../../context/ServicesContext';
import { formatCount } from '../../core/formatCount';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useUndoableAction } from '../../hooks/useUndoableAction';
import { acceptAttempt, discardAttempts } from '../../improve/decisions';
import type { ImproveSession } from '../../improve/ImproveSession';
import { getAcceptError } from '../../improve/reviewMessages';
import { getSelectedAttempt } from '../../improve/sessionState';
import { ButtonRow } from './ButtonRow';

interface DecisionButtonsProps {
  session: ImproveSession;
  hasWarning: boolean;
  onImproveAgain(): void;
  /** Called after Accept or Discard. */
  onFinish(): void;
}

export function DecisionButtons({
  session,
  hasWarning,
  onImproveAgain,
  onFinish,
}: DecisionButtonsProps): ReactElement {
  const { haptics } = useServices();
  const performUndoableAction = useUndoableAction();
  const state = useStore(session.store);

  const accept = useAsyncAction(async (expectedBody?: string) => {
    const result = await acceptAttempt(session, expectedBody);
    if (result) {
      haptics.playFeedback('success');
      await performUndoableAction({
        name: 'improvement',
        perform: async () => result,
        getMessage: () => 'Suggestion accepted',
      });
      onFinish();
    }
  });

  const discard = useAsyncAction(async () => {
    const isDiscarded = await performUndoableAction({
      name: 'discard',
      perform: () => discardAttempts(session),
      getMessage: count => `Discarded ${formatCount(count, 'suggestion')}`,
    });
    if (isDiscarded) {
      onFinish();
    }
  });

  if (state.notice?.kind === 'promptChanged') {
    // The key remounts the row, so the second tap of a double tap on Accept is absorbed.
    return (
      <ButtonRow
        key="promptChanged"
        secondary={{
          label: 'Replace anyway',
          onPress: () => accept.run(state.prompt.body),
        }}
        primary={{ label: 'Improve again', onPress: onImproveAgain }}
      />
    );
  }
  return (
    <ButtonRow
      secondary={{ label: 'Discard', onPress: discard.run }}
      primary={{
        label: hasWarning ? 'Accept anyway' : 'Accept',
        isDisabled: getAcceptError(getSelectedAttempt(state)) !== null,
        onPress: () => accept.run(),
      }}
    />
  );
}
