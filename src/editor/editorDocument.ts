// An open prompt's text, and how it follows edits and saves.
import { normalizePromptText, normalizeText } from '../core/normalizeText';
import type { PromptText } from '../core/records';
import { isSameText } from '../core/saveRule';
import type { InitialPromptFields } from '../db/insertPrompts';
import type { StoredPrompt } from '../db/prompts';
import type { SaveInput } from '../db/savePrompt';

/** `initialFields` is set only while the prompt has not been stored. */
export interface EditorDocument extends SaveInput {
  /** The prompt's `contentHash` when it was read; unknown after a save. */
  storedHash?: string;
  isInTrash?: boolean;
  hasSaveFailed?: boolean;
}

export interface BodyEdit {
  /** The text that the user edited. */
  previousBody: string;
  body: string;
}

export function createNewDocument(
  promptId: string,
  initialFields: InitialPromptFields,
): EditorDocument {
  const text = { title: '', body: '' };
  return { promptId, text, base: text, initialFields };
}

export function createStoredDocument(prompt: StoredPrompt): EditorDocument {
  const text = { title: prompt.title, body: prompt.body };
  return {
    promptId: prompt.id,
    text,
    base: text,
    storedHash: prompt.contentHash,
    isInTrash: prompt.deletedAt !== null,
  };
}

export function isDirty({ text, base }: EditorDocument): boolean {
  return !isSameText(text, base);
}

export function isUntouchedNewPrompt(document: EditorDocument): boolean {
  return document.initialFields !== undefined && !isDirty(document);
}

/** Returns null for a new prompt that has nothing to save yet. */
export function getSaveState(
  document: EditorDocument,
): 'editing' | 'failed' | 'saved' | null {
  if (isDirty(document)) {
    return document.hasSaveFailed ? 'failed' : 'editing';
  }
  return document.initialFields ? null : 'saved';
}

/**
 * `previousBody` differs from the document's body if a reload happened while the keystroke was
 * on the bridge. The user never saw the reloaded text, so it must not become the base.
 */
export function applyBodyEdit(
  document: EditorDocument,
  { previousBody, body }: BodyEdit,
): EditorDocument {
  const { text, base } = document;
  return {
    ...document,
    text: { ...text, body },
    base:
      previousBody === text.body
        ? base
        : { ...base, body: normalizeText(previousBody) },
  };
}

/** Adopts the stored text, except in a field that was edited while `submitted` was being saved. */
export function applySaveResult(
  document: EditorDocument,
  submitted: PromptText,
  stored: PromptText,
): EditorDocument {
  if (document.initialFields && isSameText(submitted, document.base)) {
    // An empty new prompt is not stored.
    return document;
  }
  const text = { ...document.text };
  const base = normalizePromptText(submitted);
  for (const field of ['title', 'body'] as const) {
    if (text[field] === submitted[field]) {
      text[field] = stored[field];
      base[field] = stored[field];
    }
  }
  return { promptId: document.promptId, text, base };
}
