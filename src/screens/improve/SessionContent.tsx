import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import type { ImproveSession } from '../../improve/ImproveSession';
import { getImproveError } from '../../improve/sessionState';
import { ChooseStep } from './ChooseStep';
import { NoticeBanner } from './NoticeBanner';
import { ReviewStep } from './ReviewStep';
import { PromptSummaryCard } from './SummaryCard';
import type { ChoiceForm } from './useChoiceForm';
import { useThrottledSessionState } from './useThrottledSessionState';
import { WaitStep } from './WaitStep';

interface SessionContentProps {
  title: string;
  session: ImproveSession;
  form: ChoiceForm;
  /** Present in a bulk run. */
  onSkip?(): void;
  /** Called after Accept or Discard. */
  onFinish(): void;
}

/** Displays the session's current step inside a sheet. */
export function SessionContent({
  title,
  session,
  form,
  onSkip,
  onFinish,
}: SessionContentProps): ReactElement {
  const state = useThrottledSessionState(session);

  if (state.step === 'wait' || getImproveError(state)?.partialText) {
    return <WaitStep title={title} session={session} />;
  }
  if (state.step === 'choose') {
    const submitChoice = (): Promise<void> =>
      session.improvePrompt(form.choice);
    return (
      <ChooseStep
        title={title}
        action={
          state.attempts.length > 0 && (
            <Button
              label="Review"
              variant="muted"
              size="small"
              onPress={() => session.showStep('review')}
            />
          )
        }
        form={form}
        summary={<PromptSummaryCard prompt={state.prompt} />}
        notice={<NoticeBanner session={session} onRetry={submitChoice} />}
        onSubmit={submitChoice}
      />
    );
  }
  return (
    <ReviewStep
      key={session.promptId}
      title={title}
      onSkip={onSkip}
      session={session}
      onImproveAgain={providerKind =>
        session.improvePrompt({ ...form.choice, providerKind })
      }
      onFinish={onFinish}
    />
  );
}
