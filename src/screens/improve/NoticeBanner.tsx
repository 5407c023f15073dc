import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { Banner } from '../../components/Banner';
import { getUserMessage } from '../../core/UserFacingError';
import type { ImproveSession } from '../../improve/ImproveSession';
import { PROMPT_CHANGED_MESSAGE } from '../../improve/reviewMessages';
import { getImproveError } from '../../improve/sessionState';

interface NoticeBannerProps {
  session: ImproveSession;
  /** Defaults to repeating the failed request. */
  onRetry?(): void;
}

/** The session's notice, with the action that resolves it. */
export function NoticeBanner({
  session,
  onRetry = () => session.retryRequest(),
}: NoticeBannerProps): ReactElement | null {
  const navigation = useNavigation();
  const state = useStore(session.store);
  const { notice, request, step } = state;

  if (!notice) {
    return null;
  }
  if (notice.kind === 'unchanged') {
    return (
      <Banner
        tone="info"
        message="No changes suggested. Try a different instruction."
      />
    );
  }
  if (notice.kind === 'promptChanged') {
    return (
      <Banner
        tone="danger"
        message={`${PROMPT_CHANGED_MESSAGE}. If you replace it, the newer text stays in History.`}
      />
    );
  }

  function openSettings(): void {
    const kind = request?.choice.providerKind ?? 'builtin';
    session.dismissNotice();
    if (kind === 'builtin') {
      navigation.navigate('AiSettings');
    } else {
      navigation.navigate('ProviderSettings', { kind });
    }
  }

  const error = getImproveError(state);
  const isChooseVisible = step === 'choose' && !error?.partialText;
  const actions = {
    retry: { label: 'Retry', onPress: onRetry },
    openSettings: { label: 'Open Settings', onPress: openSettings },
    changeRequest: isChooseVisible
      ? undefined
      : { label: 'Try again', onPress: () => session.showStep('choose') },
  };
  const actionName = error ? error.action : 'retry';
  return (
    <Banner
      tone={error?.code === 'cancelled' ? 'info' : 'danger'}
      message={getUserMessage(notice.error)}
      action={actionName ? actions[actionName] : undefined}
    />
  );
}
