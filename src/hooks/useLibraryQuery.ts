import {
  useQuery,
  type QueryKey,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useLibraryDatabase } from '../context/LibraryContext';
import type { ChangeTopic, LibraryDatabase } from '../db/LibraryDatabase';

/** Reads from the library, and reads again after each write to one of `topics`. */
export function useLibraryQuery<Result>(
  topics: readonly ChangeTopic[],
  queryKey: QueryKey,
  read: (db: LibraryDatabase, signal: AbortSignal) => Promise<Result>,
  options?: Pick<UseQueryOptions<Result>, 'enabled' | 'placeholderData'>,
): UseQueryResult<Result> {
  const db = useLibraryDatabase();
  return useQuery({
    ...options,
    queryKey,
    queryFn: ({ signal }) => read(db, signal),
    meta: { topics },
  });
}
