// Reads prompts in full, for exports and backups.
import { groupBy } from 'es-toolkit';
import { sql } from 'kysely';
import type { Prompt, PromptVersion } from '../../core/records';
import type { LibraryDatabase, LibraryKysely } from '../LibraryDatabase';
import { orderByIds } from '../prompts';
import { readValues, selectJsonValues } from '../sqlHelpers';

export interface FullPrompt extends Omit<Prompt, 'syncState'> {
  tags: string[];
  /** Oldest first; undefined unless requested. */
  versions?: PromptVersion[];
}

/** Includes Trash. */
export function listEveryPromptId(db: LibraryDatabase): Promise<string[]> {
  return readValues(
    db.read,
    db.read.selectFrom('prompts').select('id as value').orderBy('rowId'),
  );
}

/** Maps each id to the byte count of its text. `octet_length` does not load the text. */
export async function measurePrompts(
  db: LibraryDatabase,
  promptIds: readonly string[],
  includeVersions: boolean,
): Promise<Map<string, number>> {
  const versionByteCount = includeVersions
    ? sql`(SELECT total(octet_length(body)) FROM promptVersions WHERE promptId = prompts.id)`
    : sql`0`;
  const rows = await db.read
    .selectFrom('prompts')
    .innerJoin('promptBodies', 'promptRowId', 'prompts.rowId')
    .select([
      'id',
      sql<number>`octet_length(body) + ${versionByteCount}`.as('byteCount'),
    ])
    .where('id', 'in', selectJsonValues(promptIds))
    .execute();
  return new Map(rows.map(row => [row.id, row.byteCount]));
}

function readVersions(
  query: LibraryKysely,
  promptIds: readonly string[],
): Promise<PromptVersion[]> {
  return query
    .selectFrom('promptVersions')
    .select(['id', 'promptId', 'title', 'body', 'source'])
    .select(['deviceId', 'deviceName', 'createdAt'])
    .where('promptId', 'in', selectJsonValues(promptIds))
    .orderBy('promptId')
    .orderBy('sequence')
    .orderBy('createdAt')
    .orderBy('id')
    .execute();
}

/** Returns the prompts that still exist, in the order of `promptIds`. */
export async function readFullPrompts(
  query: LibraryKysely,
  promptIds: readonly string[],
  includeVersions: boolean,
): Promise<FullPrompt[]> {
  const rows = await query
    .selectFrom('prompts')
    .innerJoin('promptBodies', 'promptRowId', 'prompts.rowId')
    .select(['id', 'title', 'body', 'categoryId', 'isFavorite', 'aiImproved'])
    .select(['contentHash', 'revision'])
    .select(['createdAt', 'updatedAt', 'deletedAt', 'lastUsedAt'])
    .select(
      sql<string>`(
        SELECT json_group_array(name ORDER BY name) FROM promptTags JOIN tags ON tags.id = tagId
        WHERE promptTags.promptRowId = prompts.rowId
      )`.as('tags'),
    )
    .where('id', 'in', selectJsonValues(promptIds))
    .execute();
  const versionsByPromptId = groupBy(
    includeVersions ? await readVersions(query, promptIds) : [],
    version => version.promptId,
  );

  return orderByIds(rows, promptIds).map(row => ({
    ...row,
    isFavorite: row.isFavorite === 1,
    aiImproved: row.aiImproved === 1,
    tags: JSON.parse(row.tags),
    versions: versionsByPromptId[row.id],
  }));
}

/** Whether `promptIds` holds every prompt outside Trash. */
export async function coversWholeLibrary(
  db: LibraryDatabase,
  promptIds: readonly string[],
): Promise<boolean> {
  const otherPrompt = await db.read
    .selectFrom('prompts')
    .select('id')
    .where('deletedAt', 'is', null)
    .where('id', 'not in', selectJsonValues(promptIds))
    .limit(1)
    .executeTakeFirst();
  return otherPrompt === undefined;
}

export async function listUsedCategoriesAndTags(
  db: LibraryDatabase,
  promptIds: readonly string[],
): Promise<{ categoryIds: Set<string | null>; tagNames: Set<string> }> {
  const prompts = db.read
    .selectFrom('prompts')
    .distinct()
    .where('prompts.id', 'in', selectJsonValues(promptIds));
  const categoryIds = await readValues(
    db.read,
    prompts.select('categoryId as value'),
  );
  const tagNames = await readValues(
    db.read,
    prompts
      .innerJoin('promptTags', 'promptRowId', 'prompts.rowId')
      .innerJoin('tags', 'tags.id', 'tagId')
      .select('name as value'),
  );
  return { categoryIds: new Set(categoryIds), tagNames: new Set(tagNames) };
}
