// The library list: pages and ids of the prompts that match a LibraryQuery.
import { sql } from 'kysely';
import type { LibraryQuery } from '../core/libraryQuery';
import type { LibraryDatabase } from './LibraryDatabase';
import { findMatchingRows } from './list/findMatchingRows';
import { resolveListView, type ListPosition } from './list/listView';
import { readListItems, type PromptListItem } from './list/readListItems';
import { buildQueryFilters } from './list/rowFilters';
import { readValues } from './sqlHelpers';

export type { PromptListItem };

export interface PageCursor {
  sectionIndex: number;
  position: ListPosition;
}

export interface PromptPage {
  items: PromptListItem[];
  /** Null on the last page. */
  nextCursor: PageCursor | null;
}

interface PageOptions {
  cursor?: PageCursor | null;
  pageSize?: number;
  signal?: AbortSignal;
}

/** Four screens on a phone, and more than one on a tablet. */
export const DEFAULT_PAGE_SIZE = 30;

export async function listPrompts(
  db: LibraryDatabase,
  query: LibraryQuery,
  { cursor, pageSize = DEFAULT_PAGE_SIZE, signal }: PageOptions = {},
): Promise<PromptPage> {
  const view = await resolveListView(db, query);
  const { terms, sections } = await buildQueryFilters(db.read, query);

  // One row beyond the page shows whether another page follows.
  const sectionIndexesByRowId = new Map<number, number>();
  for (
    let sectionIndex = cursor?.sectionIndex ?? 0;
    sectionIndex < sections.length && sectionIndexesByRowId.size <= pageSize;
    sectionIndex++
  ) {
    const rowIds = await findMatchingRows(db.read, {
      view,
      filter: sections[sectionIndex] ?? null,
      after: cursor?.sectionIndex === sectionIndex ? cursor.position : null,
      limit: pageSize + 1 - sectionIndexesByRowId.size,
      signal,
    });
    rowIds.forEach(rowId => sectionIndexesByRowId.set(rowId, sectionIndex));
  }

  const pageRowIds = [...sectionIndexesByRowId.keys()].slice(0, pageSize);
  const entries = await readListItems(db.read, view, pageRowIds, terms);
  const position = entries.at(-1)?.position;
  return {
    items: entries.map(entry => entry.item),
    nextCursor:
      position && sectionIndexesByRowId.size > pageSize
        ? {
            position,
            sectionIndex: sectionIndexesByRowId.get(position.rowId) ?? 0,
          }
        : null,
  };
}

/** Returns the id of every match, loaded or not, in list order. */
export async function listPromptIds(
  db: LibraryDatabase,
  query: LibraryQuery,
  signal?: AbortSignal,
): Promise<string[]> {
  const view = await resolveListView(db, query);
  const { sections } = await buildQueryFilters(db.read, query);
  const rowIds = await Promise.all(
    sections.map(filter =>
      findMatchingRows(db.read, {
        view,
        filter,
        after: null,
        limit: Infinity,
        signal,
      }),
    ),
  );
  return readValues<string>(
    db.read,
    sql`SELECT prompts.id AS value FROM json_each(${JSON.stringify(rowIds.flat())}) AS matches
      CROSS JOIN prompts ON prompts.rowId = matches.value`,
  );
}
