// Accept and Discard, which end a session's Review.
import { throwIfInvalid } from '../core/normalizeText';
import { UserFacingError } from '../core/UserFacingError';
import { deleteAttempts, saveAttempts } from '../db/improveAttempts';
import { acceptSuggestion } from '../db/savePrompt';
import type { UndoableResult } from '../db/undo';
import type { ImproveSession } from './ImproveSession';
import { getAcceptError } from './reviewMessages';

/**
 * Resolves to null, with a `promptChanged` notice, if the prompt's body is not `expectedBody`.
 * "Replace anyway" passes the body that was read for that notice.
 */
export async function acceptAttempt(
  session: ImproveSession,
  expectedBody: string = session.getAttempt().originalBody,
): Promise<UndoableResult | null> {
  const { db, flushEditor, onStorageError } = session.dependencies;
  const attempt = session.getAttempt();
  throwIfInvalid(getAcceptError(attempt));
  await flushEditor();
  const result = await acceptSuggestion(db, {
    promptId: attempt.promptId,
    body: attempt.reviewedText,
    expectedBody,
  });
  if (!result) {
    await reportChangedPrompt(session);
    return null;
  }
  await deleteAttempts(db, attempt.promptId).catch(onStorageError);
  session.showStep('accepted');

  return {
    changedCount: result.changedCount,
    async undo() {
      await flushEditor();
      await result.undo();
      if ((await session.reloadPrompt())?.body !== expectedBody) {
        throw new UserFacingError(
          'The prompt has changed since. You can restore its earlier text from History.',
        );
      }
      session.showStep('review');
    },
  };
}

async function reportChangedPrompt(session: ImproveSession): Promise<void> {
  if (!(await session.reloadPrompt())) {
    throw new UserFacingError(
      'This prompt was deleted. You can still save the suggestion as a new prompt.',
    );
  }
  session.store.setState({ notice: { kind: 'promptChanged' } });
}

export async function discardAttempts(
  session: ImproveSession,
): Promise<UndoableResult> {
  await deleteAttempts(session.dependencies.db, session.promptId);
  session.showStep('discarded');
  return {
    changedCount: session.store.getState().attempts.length,
    undo: () => restoreAttempts(session),
  };
}

/** Stores a finished session's attempts again, and returns it to Review. */
export async function restoreAttempts(session: ImproveSession): Promise<void> {
  if (await session.reloadPrompt()) {
    await saveAttempts(
      session.dependencies.db,
      session.store.getState().attempts,
    );
    session.showStep('review');
  }
}
