import type { Selectable } from 'kysely';
import type {
  LibraryDatabase,
  LibraryKysely,
  WriteTransaction,
} from '../LibraryDatabase';
import type { SyncTables } from './tables';

export type SyncStateRow = Selectable<SyncTables['syncState']>;

export function findSyncState(
  query: LibraryKysely,
): Promise<SyncStateRow | undefined> {
  return query.selectFrom('syncState').selectAll().executeTakeFirst();
}

/** Stays true after signing out. From then on only the server prunes versions and empties Trash. */
export async function hasJoinedAccount(tx: WriteTransaction): Promise<boolean> {
  return (await findSyncState(tx.query)) !== undefined;
}

export async function getJoinedAccountId(
  db: LibraryDatabase,
): Promise<string | null> {
  return (await findSyncState(db.read))?.accountId ?? null;
}

export async function clearSyncTables(tx: WriteTransaction): Promise<void> {
  await tx.query.deleteFrom('syncState').execute();
  await tx.query.deleteFrom('syncQueue').execute();
  await tx.query.deleteFrom('syncParkedItems').execute();
  await tx.query.deleteFrom('syncStagedRecords').execute();
}

/** Makes the library one that has never joined an account. Its records stay. */
export function leaveAccount(db: LibraryDatabase): Promise<void> {
  return db.write(['sync'], clearSyncTables);
}
