// How many prompts match a LibraryQuery.
import { sql } from 'kysely';
import type { LibraryQuery, LibraryScope } from '../core/libraryQuery';
import type { LibraryDatabase } from './LibraryDatabase';
import { countMatchingRows } from './list/findMatchingRows';
import { resolveListView } from './list/listView';
import { readCounts, type LibraryCounts } from './list/maintainedCounts';
import { buildQueryFilters } from './list/rowFilters';
import { selectJsonValues } from './sqlHelpers';

export type { LibraryCounts };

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
