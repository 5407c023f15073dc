// Finds a view's matching rows in order. Frequent matches are found fastest by testing rows in
// list order, rare ones by starting from an index. Both proceed in short statements, so that
// another query never waits long for the connection.
import { sql } from 'kysely';
import type { LibraryKysely } from '../LibraryDatabase';
import type { SqlBoolean } from '../schema';
import { readValues } from '../sqlHelpers';
import type { ListPosition, ListView } from './listView';
import type { RowFilter } from './rowFilters';

interface RowRequest {
  view: ListView;
  filter: RowFilter | null;
  after: ListPosition | null;
  /** Infinity for every match. */
  limit: number;
  signal?: AbortSignal;
}

type FilteredRequest = RowRequest & { filter: RowFilter };

/** Below this share of matching rows, the scan gives way to the index. */
const MIN_SCAN_HIT_RATE = 0.1;
const MAX_ROWS_PER_STATEMENT = 300;

function throwIfCanceled(signal: AbortSignal | undefined): void {
  if (signal?.aborted) {
    throw new Error('The list query was aborted through its signal');
  }
}

/** `resumeAfter` is null when no further matches are needed or none can exist. */
async function scanWhileFrequent(
  kysely: LibraryKysely,
  { view, filter, after, limit, signal }: FilteredRequest,
): Promise<{ rowIds: number[]; resumeAfter: ListPosition | null }> {
  const rowIds: number[] = [];
  let position = after;
  let hitRate = 1;
  while (hitRate >= MIN_SCAN_HIT_RATE) {
    throwIfCanceled(signal);
    const rowCount = Math.min(
      Math.ceil(limit / hitRate),
      MAX_ROWS_PER_STATEMENT,
    );
    // The subquery limits the rows first; SQLite would test every row that enters a sort.
    const { rows } = await sql<ListPosition & { isMatch: SqlBoolean }>`
      SELECT rowId, sortValue, ${filter.condition} AS isMatch FROM (
        SELECT rowId, ${view.sortColumn} AS sortValue, foldedTitle FROM ${view.indexedTable}
        WHERE ${view.buildCondition(position)} ${view.orderBy} LIMIT ${rowCount}
      ) AS prompts`.execute(kysely);
    const matches = rows.filter(row => row.isMatch);
    rowIds.push(...matches.map(row => row.rowId));
    if (rowIds.length >= limit || rows.length < rowCount) {
      return { rowIds: rowIds.slice(0, limit), resumeAfter: null };
    }
    position = rows.at(-1) ?? null;
    hitRate = matches.length / rowCount;
  }
  return { rowIds, resumeAfter: position };
}

async function confirmCandidates(
  kysely: LibraryKysely,
  { view, filter, limit, signal }: FilteredRequest,
  candidateIds: readonly number[],
): Promise<number[]> {
  const rowIds: number[] = [];
  for (
    let offset = 0;
    offset < candidateIds.length && rowIds.length < limit;
    offset += MAX_ROWS_PER_STATEMENT
  ) {
    throwIfCanceled(signal);
    const batch = candidateIds.slice(offset, offset + MAX_ROWS_PER_STATEMENT);
    // CROSS JOIN fixes the join order, which preserves the order of `batch`.
    const matches = await readValues<number>(
      kysely,
      sql`SELECT candidate.value FROM json_each(${JSON.stringify(batch)}) AS candidate
        CROSS JOIN prompts NOT INDEXED ON prompts.rowId = candidate.value
        WHERE ${view.buildCondition(null)} AND ${filter.condition}
        LIMIT ${Math.min(limit - rowIds.length, batch.length)}`,
    );
    rowIds.push(...matches);
  }
  return rowIds;
}

async function findAmongCandidates(
  kysely: LibraryKysely,
  request: FilteredRequest,
): Promise<number[]> {
  const { view, filter, after, signal } = request;
  throwIfCanceled(signal);
  const candidates = await filter.selectCandidates();
  const source = candidates
    ? sql`prompts NOT INDEXED WHERE rowId IN (${candidates}) AND`
    : sql`${view.indexedTable} WHERE`;
  const candidateIds = await readValues<number>(
    kysely,
    sql`SELECT rowId AS value FROM ${source} ${view.buildCondition(after)} ${view.orderBy}`,
  );
  return confirmCandidates(kysely, request, candidateIds);
}

export async function countMatchingRows(
  kysely: LibraryKysely,
  { view, filter, signal }: Pick<FilteredRequest, 'view' | 'filter' | 'signal'>,
): Promise<number> {
  const candidates =
    (await filter.selectCandidates()) ??
    sql`SELECT rowId FROM ${view.indexedTable} WHERE ${view.buildCondition(null)}`;
  throwIfCanceled(signal);
  // Row id order reads each page of the file once.
  const candidateIds = await readValues<number>(
    kysely,
    sql`WITH candidates (value) AS (${candidates})
      SELECT DISTINCT value FROM candidates ORDER BY value`,
  );
  const request = { view, filter, after: null, limit: Infinity, signal };
  return (await confirmCandidates(kysely, request, candidateIds)).length;
}

export async function findMatchingRows(
  kysely: LibraryKysely,
  request: RowRequest,
): Promise<number[]> {
  const { view, filter, after, limit } = request;
  if (!filter) {
    return readValues<number>(
      kysely,
      sql`SELECT rowId AS value FROM ${view.indexedTable} WHERE ${view.buildCondition(after)}
        ${view.orderBy} LIMIT ${limit === Infinity ? -1 : limit}`,
    );
  }
  if (limit === Infinity) {
    return findAmongCandidates(kysely, { ...request, filter });
  }
  const { rowIds, resumeAfter } = await scanWhileFrequent(kysely, {
    ...request,
    filter,
  });
  if (!resumeAfter) {
    return rowIds;
  }
  return rowIds.concat(
    await findAmongCandidates(kysely, {
      ...request,
      filter,
      after: resumeAfter,
      limit: limit - rowIds.length,
    }),
  );
}
