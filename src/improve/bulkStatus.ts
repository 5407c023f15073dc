// The state of each prompt in a bulk run, and summaries of those states.
import { ImproveError } from '../ai/ImproveError';
import { checkVariables } from '../ai/variableCheck';
import { getUserMessage } from '../core/UserFacingError';
import { findInputError } from './improveService';
import {
  formatVariableWarning,
  getAcceptError,
  PROMPT_CHANGED_MESSAGE,
} from './reviewMessages';
import {
  getImproveError,
  getSelectedAttempt,
  type SessionState,
} from './sessionState';

export interface BulkStatus {
  kind:
    | 'unsent'
    | 'unsendable'
    | 'queued'
    | 'running'
    | 'stopped'
    | 'failed'
    | 'unchanged'
    | 'ready'
    | 'warning'
    | 'accepted'
    | 'discarded';
  message: string;
}

const STEP_STATUSES = {
  wait: { kind: 'running', message: 'Improving…' },
  accepted: { kind: 'accepted', message: 'Accepted' },
  discarded: { kind: 'discarded', message: 'Discarded' },
} as const;

function getReviewStatus(state: SessionState): BulkStatus {
  const attempt = getSelectedAttempt(state);
  const { originalBody, reviewedText } = attempt;
  const warning =
    state.prompt.body === originalBody
      ? (getAcceptError(attempt) ??
        formatVariableWarning(checkVariables(originalBody, reviewedText)))
      : PROMPT_CHANGED_MESSAGE;
  return warning
    ? { kind: 'warning', message: warning }
    : { kind: 'ready', message: 'Ready to review' };
}

export function getBulkStatus(
  state: SessionState,
  isQueued: boolean,
): BulkStatus {
  const { step, attempts, notice, prompt } = state;
  if (isQueued) {
    return { kind: 'queued', message: 'Waiting' };
  }
  if (step !== 'choose' && step !== 'review') {
    return STEP_STATUSES[step];
  }
  if (attempts.length > 0) {
    return getReviewStatus(state);
  }
  const inputError = findInputError({ body: prompt.body });
  if (inputError) {
    return {
      kind: 'unsendable',
      message: new ImproveError(inputError).message,
    };
  }
  if (notice?.kind === 'failure') {
    return {
      kind: getImproveError(state)?.code === 'cancelled' ? 'stopped' : 'failed',
      message: getUserMessage(notice.error),
    };
  }
  return notice
    ? { kind: 'unchanged', message: 'No changes suggested' }
    : { kind: 'unsent', message: 'Not sent' };
}

export function isInProgress({ kind }: BulkStatus): boolean {
  return kind === 'queued' || kind === 'running';
}

export function isReviewable({ kind }: BulkStatus): boolean {
  return kind === 'ready' || kind === 'warning';
}

export function needsRequest({ kind }: BulkStatus): boolean {
  return kind === 'unsent' || kind === 'stopped' || kind === 'failed';
}

function formatGroups(groups: Record<string, readonly BulkStatus[]>): string {
  return Object.entries(groups)
    .filter(([, statuses]) => statuses.length > 0)
    .map(([label, statuses]) => `${statuses.length} ${label}`)
    .join(' · ');
}

/** Explains, before sending, why there may be fewer requests than prompts. */
export function formatBulkPlan(statuses: readonly BulkStatus[]): string {
  return (
    formatGroups({
      'already awaiting review': statuses.filter(isReviewable),
      'empty or too long': statuses.filter(({ kind }) => kind === 'unsendable'),
    }) || 'Nothing changes until you accept it.'
  );
}

/** "3 of 50 done" while requests run, then "47 to review · 3 failed". */
export function formatBulkProgress(statuses: readonly BulkStatus[]): string {
  const remainingCount = statuses.filter(isInProgress).length;
  if (remainingCount > 0) {
    return `${statuses.length - remainingCount} of ${statuses.length} done`;
  }
  return (
    formatGroups({
      'to review': statuses.filter(isReviewable),
      accepted: statuses.filter(({ kind }) => kind === 'accepted'),
      failed: statuses.filter(({ kind }) => kind === 'failed'),
      stopped: statuses.filter(({ kind }) => kind === 'stopped'),
      'not sent': statuses.filter(({ kind }) => kind === 'unsent'),
    }) || 'Nothing to review'
  );
}
