import { createTemporaryDatabase } from '../../dev/postgres';
import { connectDatabase } from '../../server/db/database';
import { migrateDatabase } from '../../server/db/migrate';

/** A migrated DatabaseConnection, with its `url`. Closing it drops the database. */
export async function openTestDatabase() {
  const { url, drop } = await createTemporaryDatabase();
  const connection = connectDatabase(url);
  await migrateDatabase(connection.db);
  return {
    ...connection,
    url,
    async close() {
      await connection.close();
      await drop();
    },
  };
}

/** Every row of every table, as JSON. */
export async function dumpDatabase(db) {
  const rowsByTable = {};
  for (const { name } of await db.introspection.getTables()) {
    rowsByTable[name] = await db.selectFrom(name).selectAll().execute();
  }
  return JSON.stringify(rowsByTable);
}
