import { sumBy } from 'es-toolkit';
import { getSubtreeIds } from '../core/categoryTree';
import type { Collection, LibraryQuery } from '../core/libraryQuery';
import { readCategoryTree } from './categories';
import type { LibraryDatabase } from './LibraryDatabase';
import { findMatchingRows } from './list/findMatchingRows';
import { resolveListView } from './list/listView';
import { buildQueryFilters } from './list/rowFilters';
import { getTrashCutoff } from './trash';

/** Only `collections.trash` counts prompts in Trash. Tags carry their counts in listTags. */
export interface LibraryCounts {
  collections: Record<Collection, number>;
  /** By category id, including descendants. */
  categories: Record<string, number>;
  /** By category id, without descendants. */
  categoryLevels: Record<string, number>;
}

async function countExpiredPrompts(db: LibraryDatabase): Promise<number> {
  const { promptCount } = await db.read
    .selectFrom('prompts')
    .select(eb => eb.fn.countAll<number>().as('promptCount'))
    .where('deletedAt', '<=', getTrashCutoff(db.getTime()))
    .executeTakeFirstOrThrow();
  return promptCount;
}

/** Reads maintained counts, so its cost does not depend on the number of prompts. */
export async function getLibraryCounts(
  db: LibraryDatabase,
): Promise<LibraryCounts> {
  const [groups, tree, expiredCount] = await Promise.all([
    db.read
      .selectFrom('promptCounts')
      .selectAll()
      .where('promptCount', '>', 0)
      .execute(),
    readCategoryTree(db.read),
    countExpiredPrompts(db),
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
  for (const { categoryId, promptCount, ...group } of groups) {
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

/** A search is counted in short steps, and stops between them once `signal` aborts. */
export async function countPrompts(
  db: LibraryDatabase,
  query: LibraryQuery,
  signal?: AbortSignal,
): Promise<number> {
  const { combined: filter } = await buildQueryFilters(db.read, query);
  if (filter) {
    const rowIds = await findMatchingRows(db.read, {
      view: await resolveListView(db, query),
      filter,
      after: null,
      limit: Infinity,
      signal,
    });
    return rowIds.length;
  }

  const { scope } = query;
  const counts = await getLibraryCounts(db);
  if (scope.type === 'collection') {
    return counts.collections[scope.collection];
  }
  const categoryCounts = scope.includeDescendants
    ? counts.categories
    : counts.categoryLevels;
  return categoryCounts[scope.categoryId] ?? 0;
}
