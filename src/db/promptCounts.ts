import { sumBy } from 'es-toolkit';
import { sql } from 'kysely';
import { getSubtreeIds } from '../core/categoryTree';
import type {
  Collection,
  LibraryQuery,
  LibraryScope,
} from '../core/libraryQuery';
import { readCategoryTree } from './categories';
import type { LibraryDatabase } from './LibraryDatabase';
import { countMatchingRows } from './list/findMatchingRows';
import { resolveListView } from './list/listView';
import { buildQueryFilters, HAS_NO_TAGS } from './list/rowFilters';
import { selectJsonValues } from './sqlHelpers';
import { getTrashCutoff } from './trash';

/** Only `collections.trash` counts prompts in Trash. Tags carry their counts in listTags. */
export interface LibraryCounts {
  collections: Record<Collection, number>;
  /** By category id, including descendants. */
  categories: Record<string, number>;
  /** By category id, without descendants. */
  categoryLevels: Record<string, number>;
}

type CountColumn = 'promptCount' | 'untaggedCount';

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

async function readCounts(
  db: LibraryDatabase,
  column: CountColumn,
): Promise<LibraryCounts> {
  const [groups, tree, expiredCount] = await Promise.all([
    db.read
      .selectFrom('promptCounts')
      .selectAll()
      .where(column, '>', 0)
      .execute(),
    readCategoryTree(db.read),
    countExpiredPrompts(db, column),
  ]);

  const categoryIds = [...tree.nodesById.keys()];
  const categoryLevels = Object.fromEntries(categoryIds.map(id => [id, 0]));
  const collections = {
    all: 0,
    favorites: 0,
    aiImproved: 0,
    uncategorized: 0,
    trash: 0,
  };
  for (const group of groups) {
    const { categoryId, [column]: promptCount } = group;
    if (group.isTrashed) {
      collections.trash += promptCount;
      continue;
    }
    collections.all += promptCount;
    collections.favorites += group.isFavorite ? promptCount : 0;
    collections.aiImproved += group.aiImproved ? promptCount : 0;
    if (categoryId === '') {
      collections.uncategorized += promptCount;
    } else {
      categoryLevels[categoryId] =
        (categoryLevels[categoryId] ?? 0) + promptCount;
    }
  }
  collections.trash -= expiredCount;

  const categories = Object.fromEntries(
    categoryIds.map(categoryId => [
      categoryId,
      sumBy(getSubtreeIds(tree, categoryId), id => categoryLevels[id] ?? 0),
    ]),
  );
  return { collections, categories, categoryLevels };
}

/** Reads maintained counts, so its cost does not depend on the number of prompts. */
export function getLibraryCounts(db: LibraryDatabase): Promise<LibraryCounts> {
  return readCounts(db, 'promptCount');
}

function getScopeCount(counts: LibraryCounts, scope: LibraryScope): number {
  if (scope.type === 'collection') {
    return counts.collections[scope.collection];
  }
  const categoryCounts = scope.includeDescendants
    ? counts.categories
    : counts.categoryLevels;
  return categoryCounts[scope.categoryId] ?? 0;
}

/** Returns the tag's id if the query lists exactly that tag's prompts. */
function findSoleTagId({
  scope,
  tagFilter,
  search,
}: LibraryQuery): string | undefined {
  const isTagView =
    scope.type === 'collection' &&
    scope.collection === 'all' &&
    search === '' &&
    tagFilter.mode !== 'none' &&
    tagFilter.tagIds.length === 1;
  return isTagView ? tagFilter.tagIds[0] : undefined;
}

async function countTag(db: LibraryDatabase, tagId: string): Promise<number> {
  const tag = await db.read
    .selectFrom('tags')
    .select('promptCount')
    .where('id', '=', tagId)
    .executeTakeFirst();
  return tag?.promptCount ?? 0;
}

/**
 * The drawer's views and "No tags" have maintained counts. Any other query is counted in
 * short steps, and stops between them once `signal` aborts.
 */
export async function countPrompts(
  db: LibraryDatabase,
  query: LibraryQuery,
  signal?: AbortSignal,
): Promise<number> {
  const tagId = findSoleTagId(query);
  if (tagId !== undefined) {
    return countTag(db, tagId);
  }
  if (query.search === '' && query.tagFilter.mode === 'none') {
    return getScopeCount(await readCounts(db, 'untaggedCount'), query.scope);
  }
  const { combined: filter } = await buildQueryFilters(db.read, query);
  if (!filter) {
    return getScopeCount(await getLibraryCounts(db), query.scope);
  }
  const view = await resolveListView(db, query);
  return countMatchingRows(db.read, { view, filter, signal });
}

/** Returns how many of `promptIds` match `query`. The rest of a selection is out of view. */
export async function countMatchingIds(
  db: LibraryDatabase,
  query: LibraryQuery,
  promptIds: readonly string[],
  signal?: AbortSignal,
): Promise<number> {
  const { combined } = await buildQueryFilters(db.read, query);
  return countMatchingRows(db.read, {
    view: await resolveListView(db, query),
    filter: {
      condition: combined?.condition ?? sql`TRUE`,
      selectCandidates: async () =>
        sql`SELECT rowId FROM prompts WHERE id IN ${selectJsonValues(promptIds)}`,
    },
    signal,
  });
}
