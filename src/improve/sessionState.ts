// The state of an ImproveSession, and values derived from it.
import { ImproveError } from '../ai/ImproveError';
import type { PromptText } from '../core/records';
import type { ImproveAttempt } from '../db/improveAttempts';
import type { LibraryDatabase } from '../db/LibraryDatabase';
import type { ImproveOptions, ImproveService } from './improveService';

export interface SessionDependencies {
  db: LibraryDatabase;
  service: ImproveService;
  /** Saves any unsaved typing as a version. */
  flushEditor(): Promise<void>;
  /** A write to the attempts table failed. Review continues from memory. */
  onStorageError(error: unknown): void;
}

export type ImproveChoice = Pick<
  ImproveOptions,
  'providerKind' | 'presetText' | 'instruction'
>;

export interface SessionRequest {
  choice: ImproveChoice;
  /** For Refine and Fix: the attempt whose text is sent in place of the prompt's body. */
  baseAttempt?: ImproveAttempt;
}

type SessionNotice =
  | { kind: 'failure'; error: unknown }
  | { kind: 'unchanged' }
  | { kind: 'promptChanged' };

export interface SessionState {
  /** As last read: on loading, before each request and after a refused Accept. */
  prompt: PromptText;
  step: 'choose' | 'wait' | 'review' | 'accepted' | 'discarded';
  /** Complete replies only, oldest first. */
  attempts: readonly ImproveAttempt[];
  attemptIndex: number;
  /** The running or most recent request. */
  request: SessionRequest | null;
  streamedText: string;
  notice: SessionNotice | null;
}

export const INITIAL_SESSION_STATE: SessionState = {
  // A new prompt has no row until its first edit.
  prompt: { title: '', body: '' },
  step: 'choose',
  attempts: [],
  attemptIndex: 0,
  request: null,
  streamedText: '',
  notice: null,
};

export function getSelectedAttempt(state: SessionState): ImproveAttempt {
  const attempt = state.attempts[state.attemptIndex];
  if (!attempt) {
    throw new Error(`No attempt at attemptIndex=${state.attemptIndex}`);
  }
  return attempt;
}

/** The body that the most recent request's reply is compared with. */
export function getSentOriginal({ request, prompt }: SessionState): string {
  return request?.baseAttempt?.originalBody ?? prompt.body;
}

export function getImproveError({ notice }: SessionState): ImproveError | null {
  return notice?.kind === 'failure' && notice.error instanceof ImproveError
    ? notice.error
    : null;
}
