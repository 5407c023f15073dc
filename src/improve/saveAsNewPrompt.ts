import { MAX_TITLE_LENGTH } from '../core/limits';
import { truncateText } from '../core/normalizeText';
import { getDisplayTitle } from '../core/promptSummary';
import type { ImproveAttempt } from '../db/improveAttempts';
import type { LibraryDatabase } from '../db/LibraryDatabase';
import { getPrompt } from '../db/prompts';
import { createPrompt } from '../db/savePrompt';

const TITLE_SUFFIX = ' (improved)';

/** Creates a prompt in the original's category and with its tags. Returns the new id. */
export async function saveAsNewPrompt(
  db: LibraryDatabase,
  attempt: ImproveAttempt,
): Promise<string> {
  const original = await getPrompt(db, attempt.promptId);
  const baseTitle = truncateText(
    getDisplayTitle(original?.title ?? ''),
    MAX_TITLE_LENGTH - TITLE_SUFFIX.length,
  );
  return createPrompt(db, {
    title: baseTitle + TITLE_SUFFIX,
    body: attempt.reviewedText,
    categoryId: original?.categoryId,
    tagIds: original?.tagIds,
    source: 'ai',
  });
}
