// Reads prompts by id.
import { sql } from 'kysely';
import type { Prompt, SyncState } from '../core/records';
import type { LibraryDatabase, LibraryKysely } from './LibraryDatabase';
import { selectJsonValues } from './sqlHelpers';

export interface StoredPrompt extends Prompt {
  currentVersionId: string;
  tagIds: string[];
}

export type PromptHeader = Pick<
  Prompt,
  'id' | 'title' | 'contentHash' | 'deletedAt'
>;

/** A condition on a row of `prompts`: it has a `merge` version that History has not displayed. */
export const HAS_UNSEEN_MERGE = sql`EXISTS (
  SELECT 1 FROM promptVersions INDEXED BY unseenMergeVersions
  WHERE promptId = prompts.id AND source = 'merge' AND isMergeSeen = 0)`;

// Derived rather than stored, so that it cannot disagree with the queue.
export const SYNC_STATE = sql<SyncState>`CASE
  WHEN NOT EXISTS (SELECT 1 FROM syncState) THEN 'local'
  WHEN EXISTS (SELECT 1 FROM syncQueue WHERE recordId = prompts.id)
    OR prompts.id IN (SELECT recordId FROM syncParkedItems) THEN 'pending'
  WHEN ${HAS_UNSEEN_MERGE} THEN 'conflict'
  ELSE 'synced' END`;

/** Returns `rows` in the order of `ids`. */
export function orderByIds<Row extends { id: string }>(
  rows: readonly Row[],
  ids: readonly string[],
): Row[] {
  const rowsById = new Map(rows.map(row => [row.id, row]));
  return ids.flatMap(id => rowsById.get(id) ?? []);
}

export async function readPrompts(
  kysely: LibraryKysely,
  promptIds: readonly string[],
): Promise<StoredPrompt[]> {
  const rows = await kysely
    .selectFrom('prompts')
    .innerJoin('promptBodies', 'promptRowId', 'prompts.rowId')
    .select([
      'id',
      'title',
      'body',
      'categoryId',
      'isFavorite',
      'aiImproved',
      'contentHash',
      'createdAt',
      'updatedAt',
      'deletedAt',
      'lastUsedAt',
      'revision',
      'currentVersionId',
      SYNC_STATE.as('syncState'),
      sql<string>`(SELECT json_group_array(tagId) FROM promptTags
        WHERE promptTags.promptRowId = prompts.rowId)`.as('tagIds'),
    ])
    .where('id', 'in', selectJsonValues(promptIds))
    .execute();
  return orderByIds(rows, promptIds).map(row => ({
    ...row,
    isFavorite: row.isFavorite === 1,
    aiImproved: row.aiImproved === 1,
    tagIds: JSON.parse(row.tagIds),
  }));
}

/** Returns the prompts that exist, including those in Trash, in the order of `promptIds`. */
export function getPrompts(
  db: LibraryDatabase,
  promptIds: readonly string[],
): Promise<StoredPrompt[]> {
  return readPrompts(db.read, promptIds);
}

export async function getPrompt(
  db: LibraryDatabase,
  promptId: string,
): Promise<StoredPrompt | null> {
  const [prompt] = await getPrompts(db, [promptId]);
  return prompt ?? null;
}

/** Like getPrompts, without reading the bodies. */
export async function getPromptHeaders(
  db: LibraryDatabase,
  promptIds: readonly string[],
): Promise<PromptHeader[]> {
  const rows = await db.read
    .selectFrom('prompts')
    .select(['id', 'title', 'contentHash', 'deletedAt'])
    .where('id', 'in', selectJsonValues(promptIds))
    .execute();
  return orderByIds(rows, promptIds);
}
