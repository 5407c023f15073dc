import {
  keepPreviousData,
  useInfiniteQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { useLibraryDatabase } from '../../../context/LibraryContext';
import type { LibraryQuery } from '../../../core/libraryQuery';
import type { ChangeTopic } from '../../../db/LibraryDatabase';
import {
  DEFAULT_PAGE_SIZE,
  listPrompts,
  type PageCursor,
  type PromptPage,
} from '../../../db/promptList';

/** A page stays on screen while the next query loads, so it names the query that produced it. */
interface QueriedPage extends PromptPage {
  query: LibraryQuery;
}

export const LIST_TOPICS: ChangeTopic[] = [
  'prompts',
  'categories',
  'tags',
  'versions',
];

// The first page only has to fill the screen; larger ones keep up with fast scrolling.
const LATER_PAGE_SIZE = 100;

/** Pages are cached by query, so a slow earlier search can never replace a newer one. */
export function usePromptPages(
  query: LibraryQuery,
): UseInfiniteQueryResult<InfiniteData<QueriedPage>> {
  const db = useLibraryDatabase();
  return useInfiniteQuery({
    queryKey: ['promptPages', query],
    queryFn: async ({ pageParam: cursor, signal }) => ({
      ...(await listPrompts(db, query, {
        cursor,
        signal,
        pageSize: cursor ? LATER_PAGE_SIZE : DEFAULT_PAGE_SIZE,
      })),
      query,
    }),
    initialPageParam: null as PageCursor | null,
    getNextPageParam: page => page.nextCursor,
    placeholderData: keepPreviousData,
    meta: { topics: LIST_TOPICS },
  });
}
