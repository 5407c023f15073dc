import { useQuery, useQueryClient } from '@tanstack/react-query';
import {
  useLayoutEffect,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { ErrorState } from '../components/ErrorState';
import { Screen } from '../components/Screen';
import type { LibraryDatabase } from '../db/LibraryDatabase';
import { openLibraryDatabase } from '../db/openLibraryDatabase';
import type { DeviceServices } from '../device/DeviceServices';
import { LibraryContext } from './LibraryContext';
import { refetchLibraryQueries } from './queryClient';
import { useServices } from './ServicesContext';

// Android can remount the app in the same process, where the first connection still holds the file's lock.
const openDatabases = new WeakMap<DeviceServices, Promise<LibraryDatabase>>();

function getLibraryDatabase(
  services: DeviceServices,
): Promise<LibraryDatabase> {
  let database = openDatabases.get(services);
  if (!database) {
    const { crypto, identity } = services;
    database = services
      .openSqlConnection()
      .then(connection =>
        openLibraryDatabase({ connection, crypto, identity }),
      );
    openDatabases.set(services, database);
    database.catch(() => openDatabases.delete(services));
  }
  return database;
}

/** Opens the database, and renders an error screen instead of its children if that fails. */
export function LibraryProvider({ children }: PropsWithChildren): ReactElement {
  const services = useServices();
  const queryClient = useQueryClient();
  const {
    data: db,
    error,
    refetch,
  } = useQuery({
    queryKey: ['libraryDatabase'],
    queryFn: () => getLibraryDatabase(services),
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
