import { Kysely } from 'kysely';
import { UserFacingError } from '../core/UserFacingError';
import type {
  CryptoService,
  DeviceIdentity,
  SqlConnection,
} from '../device/DeviceServices';
import { createSqliteDialect } from './createSqliteDialect';
import type { ChangeListener, LibraryDatabase } from './LibraryDatabase';
import { migrateDatabase } from './migrate';
import type { LibrarySchema } from './schema';

export interface LibraryDatabaseOptions {
  connection: SqlConnection;
  crypto: CryptoService;
  identity: DeviceIdentity;
  getTime?: () => number;
}

const UNREADABLE_MESSAGE =
  'Cuefolio could not open your library. Nothing has been changed or deleted.';

const PRAGMAS = [
  // The app is the file's only user, and exclusive locking lets WAL work without shared memory.
  'locking_mode = EXCLUSIVE',
  'journal_mode = WAL',
  // "Saved" must survive a power loss.
  'synchronous = FULL',
  'foreign_keys = ON',
  // Android gives SQLite no writable directory for temporary files.
  'temp_store = MEMORY',
  // In KiB. The list rows of 50,000 prompts fit.
  'cache_size = -32768',
  // In bytes. Without it the log keeps the size of the largest transaction.
  'journal_size_limit = 8388608',
];

/** Rejects with a UserFacingError if the file is unreadable or too new; it is never recreated. */
export async function openLibraryDatabase({
  connection,
  crypto,
  identity,
  getTime = Date.now,
}: LibraryDatabaseOptions): Promise<LibraryDatabase> {
  const kysely = new Kysely<LibrarySchema>({
    dialect: createSqliteDialect(connection),
  });
  try {
    for (const pragma of PRAGMAS) {
      await connection.execute(`PRAGMA ${pragma}`, []);
    }
    await migrateDatabase(kysely);
  } catch (error) {
    await connection.close();
    throw error instanceof UserFacingError
      ? error
      : Object.assign(new UserFacingError(UNREADABLE_MESSAGE), {
          cause: error,
        });
  }

  const listeners = new Set<ChangeListener>();
  return {
    read: kysely,
    async write(topics, operation) {
      const result = await kysely
        .transaction()
        .execute(query =>
          operation({ query, now: getTime(), crypto, identity }),
        );
      if (topics.length > 0) {
        listeners.forEach(listener => listener(topics));
      }
      return result;
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    close: () => kysely.destroy(),
    crypto,
    identity,
    getTime,
  };
}
