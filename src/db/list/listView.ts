// A query's scope and sort, as SQL over one of the list indexes.
import { sql } from 'kysely';
import { getSubtreeIds } from '../../core/categoryTree';
import type { LibraryQuery, LibraryScope } from '../../core/libraryQuery';
import { readCategoryTree } from '../categories';
import type { LibraryDatabase } from '../LibraryDatabase';
import { selectJsonValues, type SqlFragment } from '../sqlHelpers';
import { getTrashCutoff } from '../trash';

/** A row's position in the sort order. `rowId` breaks ties. */
export interface ListPosition {
  sortValue: string | number;
  rowId: number;
}

export interface ListView {
  /** `prompts`, through the index that holds the scope's rows in sort order. */
  indexedTable: SqlFragment;
  sortColumn: SqlFragment;
  orderBy: SqlFragment;
  /** Selects the scope's rows that follow `after`, or all of them. */
  buildCondition(after: ListPosition | null): SqlFragment;
}

const SORT_COLUMNS = {
  updated: 'updatedAt',
  created: 'createdAt',
  title: 'titleSortKey',
};

// A partial index applies only if its condition appears here with literal values.
async function resolveScope(
  db: LibraryDatabase,
  scope: LibraryScope,
): Promise<{ indexGroup: string; condition: SqlFragment }> {
  if (scope.type === 'category') {
    const categoryIds = scope.includeDescendants
      ? getSubtreeIds(await readCategoryTree(db.read), scope.categoryId)
      : [scope.categoryId];
    return {
      indexGroup: 'category',
      condition: sql`deletedAt IS NULL AND categoryId IN ${selectJsonValues(categoryIds)}`,
    };
  }
  const conditions = {
    all: sql`deletedAt IS NULL`,
    favorites: sql`deletedAt IS NULL AND isFavorite = 1`,
    aiImproved: sql`deletedAt IS NULL AND aiImproved = 1`,
    uncategorized: sql`deletedAt IS NULL AND categoryId IS NULL`,
    trash: sql`deletedAt > ${getTrashCutoff(db.getTime())}`,
  };
  const { collection } = scope;
  return {
    indexGroup: collection === 'uncategorized' ? 'category' : collection,
    condition: conditions[collection],
  };
}

export async function resolveListView(
  db: LibraryDatabase,
  { scope, sort }: LibraryQuery,
): Promise<ListView> {
  const { indexGroup, condition } = await resolveScope(db, scope);
  const columnName = SORT_COLUMNS[sort.field];
  const sortColumn = sql.ref(columnName);
  const [direction, follows] =
    sort.direction === 'asc' ? [sql`ASC`, sql`>`] : [sql`DESC`, sql`<`];
  return {
    indexedTable: sql`prompts INDEXED BY ${sql.id(`list_${indexGroup}_${columnName}`)}`,
    sortColumn,
    orderBy: sql`ORDER BY ${sortColumn} ${direction}, prompts.rowId ${direction}`,
    buildCondition: after =>
      after
        ? sql`${condition} AND (${sortColumn}, prompts.rowId) ${follows} (${after.sortValue}, ${after.rowId})`
        : condition,
  };
}
