import { QueryClient, type QueryFilters } from '@tanstack/react-query';
import type { ChangeTopic } from '../db/LibraryDatabase';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { topics: readonly ChangeTopic[] };
  }
}

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // Most queries read SQLite: they work offline and stay fresh until a write invalidates them.
      queries: {
        networkMode: 'always',
        staleTime: Infinity,
        gcTime: 0,
        retry: false,
        refetchOnWindowFocus: false,
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

/** Refetches the queries whose `meta.topics` include one of `changedTopics`. */
export async function refetchLibraryQueries(
  queryClient: QueryClient,
  changedTopics: readonly ChangeTopic[],
): Promise<void> {
  const filters: QueryFilters = {
    predicate: query =>
      query.meta?.topics.some(topic => changedTopics.includes(topic)) ?? false,
  };
  // Invalidation alone would keep the result of a first fetch that began before the write.
  await queryClient.cancelQueries(filters);
  await queryClient.invalidateQueries(filters);
}
