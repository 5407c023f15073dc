import { useQuery, useQueryClient } from '@tanstack/react-query';
import {
  useLayoutEffect,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { ErrorState } from '../components/ErrorState';
import { Screen } from '../components/Screen';
import { openLibraryDatabase } from '../db/openLibraryDatabase';
import { LibraryContext } from './LibraryContext';
import { refetchLibraryQueries } from './queryClient';
import { useServices } from './ServicesContext';

/** Opens the database, and renders an error screen instead of its children if that fails. */
export function LibraryProvider({ children }: PropsWithChildren): ReactElement {
  const { openSqlConnection, crypto, identity } = useServices();
  const queryClient = useQueryClient();
  const {
    data: db,
    error,
    refetch,
  } = useQuery({
    queryKey: ['libraryDatabase'],
    queryFn: async () =>
      openLibraryDatabase({
        connection: await openSqlConnection(),
        crypto,
        identity,
      }),
    // The connection holds an exclusive lock, so a remount must reuse it.
    gcTime: Infinity,
    structuralSharing: false,
  });

  // A layout effect subscribes before any child's effect can write.
  useLayoutEffect(
    () => db?.subscribe(topics => refetchLibraryQueries(queryClient, topics)),
    [db, queryClient],
  );

  if (!db) {
    return (
      <Screen>{error && <ErrorState error={error} onRetry={refetch} />}</Screen>
    );
  }
  return <LibraryContext value={db}>{children}</LibraryContext>;
}
