// The app's database in Node, for tests, benchmarks and the sync simulation.
import { createHash, randomUUID } from 'node:crypto';
import { Database } from 'node-sqlite3-wasm';
import type { LibraryDatabase } from '../src/db/LibraryDatabase';
import {
  openLibraryDatabase,
  type LibraryDatabaseOptions,
} from '../src/db/openLibraryDatabase';
import type {
  CryptoService,
  SqlConnection,
} from '../src/device/DeviceServices';

export const nodeCrypto: CryptoService = {
  createUuid: () => randomUUID(),
  computeSha256: text => createHash('sha256').update(text).digest('hex'),
};

export function openNodeConnection(path: string = ':memory:'): SqlConnection {
  const database = new Database(path);
  return {
    async execute(sql, parameters) {
      const rows = database.all(sql, [...parameters]);
      if (/^select\b/i.test(sql)) {
        return { rows, rowsAffected: 0 };
      }
      const changes = database.get('SELECT changes() AS rowCount');
      return { rows, rowsAffected: Number(changes?.rowCount) };
    },
    async close() {
      if (database.isOpen) {
        database.close();
      }
    },
  };
}

export interface NodeLibraryOptions extends Partial<
  Omit<LibraryDatabaseOptions, 'connection'>
> {
  /** Defaults to an in-memory database. */
  path?: string;
}

export function openNodeLibrary({
  path,
  crypto = nodeCrypto,
  identity = { deviceId: 'node-device', deviceName: 'Node' },
  getTime,
}: NodeLibraryOptions = {}): Promise<LibraryDatabase> {
  const connection = openNodeConnection(path);
  return openLibraryDatabase({ connection, crypto, identity, getTime });
}

/** Leaves the library as after a completed first sync: joined, with an empty queue. */
export async function markLibraryJoined(db: LibraryDatabase): Promise<void> {
  await db.write(['sync'], tx =>
    tx.query
      .insertInto('syncState')
      .values({ accountId: 'account', appliedCursor: 0, stagedCursor: 0 })
      .execute(),
  );
}
