import { QueryClient, type Query } from '@tanstack/react-query';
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

async function refetchAfterWrite(
  queryClient: QueryClient,
  query: Query,
): Promise<void> {
  const filters = { predicate: (other: Query) => other === query };
  // A running fetch may predate the write. Cancelling it would let a stream of writes starve
  // the screen, so this call waits for it and the next one reads again.
  if (query.state.fetchStatus === 'fetching') {
    await queryClient.invalidateQueries(filters, { cancelRefetch: false });
  }
  await queryClient.invalidateQueries(filters, { cancelRefetch: false });
}

/** Refetches the queries whose `meta.topics` include one of `changedTopics`. */
export function refetchLibraryQueries(
  queryClient: QueryClient,
  changedTopics: readonly ChangeTopic[],
): void {
  for (const query of queryClient.getQueryCache().getAll()) {
    if (query.meta?.topics.some(topic => changedTopics.includes(topic))) {
      refetchAfterWrite(queryClient, query);
    }
  }
}
