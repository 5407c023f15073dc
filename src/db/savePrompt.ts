// Every change of a prompt's text: typing, Restore and Accept.
import {
  normalizePromptText,
  normalizeText,
  throwIfInvalid,
} from '../core/normalizeText';
import type { PromptText, VersionSource } from '../core/records';
import {
  getPromptTextError,
  isSameText,
  resolveSave,
  TEXT_FIELDS,
} from '../core/saveRule';
import { UserFacingError } from '../core/UserFacingError';
import { findExistingCategoryId } from './categories';
import {
  buildNewPrompt,
  buildNewVersion,
  insertPrompts,
  type InitialPromptFields,
} from './insertPrompts';
import type {
  ChangeTopic,
  LibraryDatabase,
  WriteTransaction,
} from './LibraryDatabase';
import { updatePromptField } from './promptFields';
import { upsertPromptRows } from './promptRows';
import { readPrompts, type StoredPrompt } from './prompts';
import { enqueueSave } from './sync/enqueue';
import type { UndoableResult } from './undo';
import { appendVersion, pruneVersions, readVersion } from './versions';

export interface SaveInput {
  promptId: string;
  text: PromptText;
  /** The text that the editor started from. */
  base: PromptText;
  /** Applied only if the save creates the prompt. */
  initialFields?: InitialPromptFields;
}

export interface SaveResult {
  /** The prompt's text after the save, which is the editor's next base. */
  text: PromptText;
  /** The stored text stayed current, and the saved text became a `merge` version. */
  isConflict: boolean;
}

const SAVE_TOPICS: ChangeTopic[] = ['prompts', 'versions'];

function parsePromptText(text: PromptText): PromptText {
  const normalizedText = normalizePromptText(text);
  throwIfInvalid(getPromptTextError(normalizedText));
  return normalizedText;
}

async function insertPrompt(
  tx: WriteTransaction,
  input: Parameters<typeof buildNewPrompt>[1],
): Promise<void> {
  const prompt = buildNewPrompt(tx, input);
  const categoryId = await findExistingCategoryId(tx, prompt.categoryId);
  await insertPrompts(tx, [{ ...prompt, categoryId }]);
}

async function updatePromptText(
  tx: WriteTransaction,
  stored: StoredPrompt,
  save: { text: PromptText; base: PromptText; source: VersionSource },
): Promise<SaveResult> {
  // A field that the user did not touch takes the stored value, as its text and as its base.
  const incoming = { title: save.text.title, body: save.text.body };
  const base = { title: save.base.title, body: save.base.body };
  for (const field of TEXT_FIELDS) {
    if (incoming[field] === base[field]) {
      incoming[field] = base[field] = stored[field];
    }
  }
  const result = resolveSave({ stored, base, incoming });
  if (isSameText(incoming, stored)) {
    return result;
  }

  const source = result.isConflict ? 'merge' : save.source;
  const version = buildNewVersion(tx, incoming, source);
  await appendVersion(tx, stored.id, version);
  // A new version takes the prompt out of Trash.
  const prompt = { ...stored, ...result.text, deletedAt: null };
  if (!result.isConflict) {
    prompt.currentVersionId = version.id;
    prompt.updatedAt = tx.now;
  }
  await upsertPromptRows(tx, [{ ...prompt, contentHash: undefined }]);
  await enqueueSave(tx, {
    versionId: version.id,
    base: { title: base.title, bodyHash: tx.crypto.computeSha256(base.body) },
  });
  await pruneVersions(tx, prompt);
  return result;
}

/** Writes a version if the text changed, and deletes the draft. Creates the prompt if it is new or was purged. */
export function savePrompt(
  db: LibraryDatabase,
  { promptId, initialFields = {}, ...input }: SaveInput,
): Promise<SaveResult> {
  return db.write(SAVE_TOPICS, async tx => {
    const text = parsePromptText(input.text);
    const base = normalizePromptText(input.base);
    await tx.query
      .deleteFrom('drafts')
      .where('promptId', '=', promptId)
      .execute();
    const [stored] = await readPrompts(tx.query, [promptId]);
    if (stored) {
      return updatePromptText(tx, stored, { text, base, source: 'edit' });
    }
    if (!isSameText(text, base)) {
      await insertPrompt(tx, { promptId, text, source: 'edit', initialFields });
    }
    return { text, isConflict: false };
  });
}

/** Returns the new prompt's id. The source `ai` also sets the AI Improved flag. */
export function createPrompt(
  db: LibraryDatabase,
  input: PromptText & InitialPromptFields & { source?: VersionSource },
): Promise<string> {
  return db.write(SAVE_TOPICS, async tx => {
    const promptId = tx.crypto.createUuid();
    await insertPrompt(tx, {
      promptId,
      text: parsePromptText(input),
      source: input.source ?? 'edit',
      initialFields: input,
    });
    return promptId;
  });
}

/** Copies the version's text into a new `restore` version, unless it is already current. */
export function restoreVersion(
  db: LibraryDatabase,
  versionId: string,
): Promise<void> {
  return db.write(SAVE_TOPICS, async tx => {
    const version = await readVersion(tx.query, versionId);
    const [stored] = await readPrompts(
      tx.query,
      version ? [version.promptId] : [],
    );
    if (!version || !stored) {
      throw new UserFacingError('That version no longer exists.');
    }
    await updatePromptText(tx, stored, {
      text: version,
      base: stored,
      source: 'restore',
    });
  });
}

interface BodyReplacement {
  promptId: string;
  body: string;
  /** The body that is being replaced. */
  expectedBody: string;
}

/** Returns false, and writes nothing, if the prompt is gone or its body is not `expectedBody`. */
async function replaceBody(
  tx: WriteTransaction,
  { promptId, body, expectedBody }: BodyReplacement,
  source: VersionSource,
): Promise<boolean> {
  const [stored] = await readPrompts(tx.query, [promptId]);
  if (stored?.body !== normalizeText(expectedBody)) {
    return false;
  }
  const text = parsePromptText({ title: stored.title, body });
  await updatePromptText(tx, stored, { text, base: stored, source });
  return true;
}

/**
 * Writes one `ai` version and sets the AI Improved flag; an unchanged body writes nothing.
 * Resolves to null if the prompt is gone or its body is no longer `expectedBody`.
 */
export async function acceptSuggestion(
  db: LibraryDatabase,
  replacement: BodyReplacement,
): Promise<UndoableResult | null> {
  const { promptId, body, expectedBody } = replacement;
  const promptIds = normalizeText(body) === expectedBody ? [] : [promptId];
  const flagUpdate = await db.write(SAVE_TOPICS, async tx =>
    (await replaceBody(tx, replacement, 'ai'))
      ? updatePromptField(tx, { promptIds, field: 'aiImproved', value: 1 })
      : null,
  );
  if (!flagUpdate) {
    return null;
  }
  return {
    changedCount: promptIds.length,
    undo: () =>
      db.write(SAVE_TOPICS, async tx => {
        const inverse = { promptId, body: expectedBody, expectedBody: body };
        if (await replaceBody(tx, inverse, 'restore')) {
          for (const update of flagUpdate.inverseUpdates) {
            await updatePromptField(tx, update);
          }
        }
      }),
  };
}
