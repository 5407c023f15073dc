// Adds whole prompts to the library: a first save, a duplicate or an import.
import { omit, partition } from 'es-toolkit';
import { sql } from 'kysely';
import type { PromptText, PromptVersion, VersionSource } from '../core/records';
import { isSameText } from '../core/saveRule';
import type { WriteTransaction } from './LibraryDatabase';
import {
  upsertPromptRows,
  upsertVersionRows,
  type PromptRow,
  type VersionRow,
} from './promptRows';
import { enqueueNewPrompts } from './sync/enqueue';

export type NewVersion = Omit<PromptVersion, 'promptId'>;

export interface NewPrompt extends Omit<
  PromptRow,
  'revision' | 'currentVersionId'
> {
  /** Ids of tags that do not exist are ignored. */
  tagIds: readonly string[];
  /** Oldest first. One of them holds the prompt's title and body. */
  versions: readonly NewVersion[];
}

export type InitialPromptFields = Partial<
  Pick<NewPrompt, 'categoryId' | 'tagIds' | 'isFavorite' | 'aiImproved'>
>;

export function buildNewVersion(
  tx: WriteTransaction,
  { title, body }: PromptText,
  source: VersionSource,
): NewVersion {
  return {
    id: tx.crypto.createUuid(),
    title,
    body,
    source,
    createdAt: tx.now,
    ...tx.identity,
  };
}

/** A prompt created now on this device, with its first version. */
export function buildNewPrompt(
  tx: WriteTransaction,
  input: {
    promptId: string;
    text: PromptText;
    source: VersionSource;
    initialFields: InitialPromptFields;
  },
): NewPrompt {
  const { promptId, text, source, initialFields } = input;
  return {
    id: promptId,
    title: text.title,
    body: text.body,
    categoryId: initialFields.categoryId ?? null,
    tagIds: initialFields.tagIds ?? [],
    isFavorite: initialFields.isFavorite ?? false,
    aiImproved: initialFields.aiImproved ?? source === 'ai',
    createdAt: tx.now,
    updatedAt: tx.now,
    deletedAt: null,
    lastUsedAt: null,
    versions: [buildNewVersion(tx, text, source)],
  };
}

function getCurrentVersionId(prompt: NewPrompt): string {
  const currentVersion = prompt.versions
    .filter(version => isSameText(version, prompt))
    .at(-1);
  if (!currentVersion) {
    throw new Error(`No version holds the text of prompt id=${prompt.id}`);
  }
  return currentVersion.id;
}

/** Copies the text inside SQLite, since binding every body a second time slows an import by a fifth. */
async function insertCurrentVersions(
  tx: WriteTransaction,
  versions: readonly VersionRow[],
): Promise<void> {
  const metadata = versions.map(version => omit(version, ['title', 'body']));
  await sql`INSERT INTO promptVersions (id, promptId, sequence, source, deviceId, deviceName, createdAt, title, body)
    SELECT currentVersionId, prompts.id, value ->> 'sequence', value ->> 'source',
      value ->> 'deviceId', value ->> 'deviceName', value ->> 'createdAt', title, body
    FROM json_each(${JSON.stringify(metadata)})
    CROSS JOIN prompts ON prompts.id = value ->> 'promptId'
    CROSS JOIN promptBodies ON promptRowId = prompts.rowId`.execute(tx.query);
}

/** The ids must be new, the text normalized and the categories present. */
export async function insertPrompts(
  tx: WriteTransaction,
  prompts: readonly NewPrompt[],
): Promise<void> {
  const promptRows = prompts.map(prompt => ({
    ...prompt,
    revision: 0,
    currentVersionId: getCurrentVersionId(prompt),
  }));
  await upsertPromptRows(tx, promptRows);

  const currentVersionIds = new Set(
    promptRows.map(row => row.currentVersionId),
  );
  const [currentVersions, otherVersions] = partition(
    prompts.flatMap(({ id: promptId, versions }) =>
      versions.map((version, index) => ({
        ...version,
        promptId,
        sequence: index + 1,
      })),
    ),
    version => currentVersionIds.has(version.id),
  );
  await upsertVersionRows(tx, otherVersions);
  await insertCurrentVersions(tx, currentVersions);

  const links = prompts.flatMap(({ id, tagIds }) =>
    tagIds.map(tagId => [id, tagId]),
  );
  await sql`INSERT OR IGNORE INTO promptTags (promptRowId, tagId)
    SELECT prompts.rowId, tags.id FROM json_each(${JSON.stringify(links)}) AS link
    CROSS JOIN prompts ON prompts.id = link.value ->> 0
    CROSS JOIN tags ON tags.id = link.value ->> 1`.execute(tx.query);

  await enqueueNewPrompts(
    tx,
    prompts.map(prompt => prompt.id),
  );
}
