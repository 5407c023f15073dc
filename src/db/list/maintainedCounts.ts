// Reads the counts that triggers maintain. The cost does not depend on the number of prompts.
import { sql } from 'kysely';
import type { Collection } from '../../core/libraryQuery';
import { MAX_CATEGORY_DEPTH } from '../../core/limits';
import type { LibraryDatabase } from '../LibraryDatabase';
import type { SqlBoolean } from '../schema';
import { readJsonArray } from '../sqlHelpers';
import { getTrashCutoff } from '../trash';
import { HAS_NO_TAGS } from './rowFilters';

/** Only `collections.trash` counts prompts in Trash. Tags carry their counts in listTags. */
export interface LibraryCounts {
  collections: Record<Collection, number>;
  /** By category id, including descendants. */
  categories: Record<string, number>;
  /** By category id, without descendants. */
  categoryLevels: Record<string, number>;
}

type CountColumn = 'promptCount' | 'untaggedCount';

type CountGroup = [
  categoryId: string | null,
  isFavorite: SqlBoolean,
  aiImproved: SqlBoolean,
  isTrashed: SqlBoolean,
  promptCount: number,
];

async function countExpiredPrompts(
  db: LibraryDatabase,
  column: CountColumn,
): Promise<number> {
  const { promptCount } = await db.read
    .selectFrom('prompts')
    .select(eb => eb.fn.countAll<number>().as('promptCount'))
    .where('deletedAt', '<=', getTrashCutoff(db.getTime()))
    .$if(column === 'untaggedCount', builder => builder.where(HAS_NO_TAGS))
    .executeTakeFirstOrThrow();
  return promptCount;
}

export async function readCounts(
  db: LibraryDatabase,
  column: CountColumn,
): Promise<LibraryCounts> {
  const [groups, parentLinks] = await Promise.all([
    readJsonArray<CountGroup>(
      db.read,
      sql`SELECT json_group_array(
        json_array(nullif(categoryId, ''), isFavorite, aiImproved, isTrashed, ${sql.ref(column)})
      ) AS json FROM promptCounts WHERE ${sql.ref(column)} > 0`,
    ),
    readJsonArray<[id: string, parentId: string | null]>(
      db.read,
      sql`SELECT json_group_array(json_array(id, parentId)) AS json FROM categories`,
    ),
  ]);

  const parentIdsById = new Map(parentLinks);
  const categories = Object.fromEntries(parentLinks.map(([id]) => [id, 0]));
  const categoryLevels = { ...categories };
  const collections = {
    all: 0,
    favorites: 0,
    aiImproved: 0,
    uncategorized: 0,
    trash: 0,
  };
  for (const [categoryId, isFavorite, aiImproved, isTrashed, count] of groups) {
    if (isTrashed) {
      collections.trash += count;
      continue;
    }
    collections.all += count;
    collections.favorites += isFavorite ? count : 0;
    collections.aiImproved += aiImproved ? count : 0;
    if (categoryId === null) {
      collections.uncategorized += count;
    } else {
      categoryLevels[categoryId] = (categoryLevels[categoryId] ?? 0) + count;
    }
    let ancestorId = categoryId;
    for (
      let depth = 0;
      ancestorId !== null && depth < MAX_CATEGORY_DEPTH;
      depth++
    ) {
      categories[ancestorId] = (categories[ancestorId] ?? 0) + count;
      ancestorId = parentIdsById.get(ancestorId) ?? null;
    }
  }
  if (collections.trash > 0) {
    collections.trash -= await countExpiredPrompts(db, column);
  }
  return { collections, categories, categoryLevels };
}
