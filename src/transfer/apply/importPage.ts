import type { WriteTransaction } from '../../db/LibraryDatabase';
import type { PromptHeader } from '../../db/prompts';
import { findPromptsBy } from '../../db/transfer/importQueries';
import { countSkippedPrompt } from '../importResult';
import {
  addPrompts,
  applyOutline,
  type ImportRun,
  type IncomingPage,
  type IncomingPrompt,
} from './addPrompts';

/** "ab" + "c" and "a" + "bc" share a hash. With equal titles too, the bodies are equal. */
function getTextKey({ contentHash, title }: PromptHeader): string {
  return contentHash + title;
}

/** Adds the prompts whose id and text are both new. It changes no existing prompt. */
export async function importPage(
  tx: WriteTransaction,
  { prompts, outline }: IncomingPage,
  run: ImportRun,
): Promise<void> {
  const knownPrompts = new Map<string, PromptHeader>();
  function registerPrompt(prompt: PromptHeader): void {
    knownPrompts.set(prompt.id, prompt);
    // Of several prompts with this text, one outside Trash is reported.
    if (knownPrompts.get(getTextKey(prompt))?.deletedAt !== null) {
      knownPrompts.set(getTextKey(prompt), prompt);
    }
  }
  for (const column of ['id', 'contentHash'] as const) {
    const values = prompts.map(prompt => prompt[column]);
    (await findPromptsBy(tx, column, values)).forEach(registerPrompt);
  }

  const newPrompts: IncomingPrompt[] = [];
  for (const prompt of prompts) {
    const match =
      knownPrompts.get(prompt.id) ?? knownPrompts.get(getTextKey(prompt));
    if (match) {
      countSkippedPrompt(run.result, match);
    } else {
      newPrompts.push(prompt);
      registerPrompt(prompt);
    }
  }

  if (newPrompts.length > 0) {
    await addPrompts(tx, newPrompts, await applyOutline(tx, outline, run), run);
  }
}
