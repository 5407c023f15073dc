import type { Selectable } from 'kysely';
import type {
  LibraryDatabase,
  LibraryKysely,
  WriteTransaction,
} from '../LibraryDatabase';
import type { SyncTables } from './tables';

type SyncStateRow = Selectable<SyncTables['syncState']>;

export function findSyncState(
  query: LibraryKysely,
): Promise<SyncStateRow | undefined> {
  return query.selectFrom('syncState').selectAll().executeTakeFirst();
}

export function getSyncState(db: LibraryDatabase): Promise<SyncStateRow> {
  return db.read.selectFrom('syncState').selectAll().executeTakeFirstOrThrow();
}

export async function updateSyncState(
  tx: WriteTransaction,
  changes: Partial<SyncStateRow>,
): Promise<void> {
  await tx.query.updateTable('syncState').set(changes).execute();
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

/** Keeps the parked items, because one may hold the only copy of a text. */
export async function clearSyncState(tx: WriteTransaction): Promise<void> {
  await tx.query.deleteFrom('syncState').execute();
  await tx.query.deleteFrom('syncQueue').execute();
  await tx.query.deleteFrom('syncStagedRecords').execute();
}

/** Makes the library one that has never joined an account. Its records stay. */
export function leaveAccount(db: LibraryDatabase): Promise<void> {
  return db.write(['sync'], clearSyncState);
}
