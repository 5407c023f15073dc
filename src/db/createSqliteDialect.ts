import { Mutex } from 'es-toolkit';
import {
  SqliteAdapter,
  SqliteIntrospector,
  SqliteQueryCompiler,
  type CompiledQuery,
  type DatabaseConnection,
  type Dialect,
  type Driver,
  type QueryResult,
} from 'kysely';
import type { SqlConnection, SqlValue } from '../device/DeviceServices';

function createDriver(connection: SqlConnection): Driver {
  // One connection serves every caller; without the mutex their transactions would interleave.
  const mutex = new Mutex();
  const kyselyConnection: DatabaseConnection = {
    async executeQuery<Row>(query: CompiledQuery): Promise<QueryResult<Row>> {
      const { rows, rowsAffected } = await connection.execute(
        query.sql,
        query.parameters as SqlValue[],
      );
      return { rows: rows as Row[], numAffectedRows: BigInt(rowsAffected) };
    },
    streamQuery() {
      throw new Error('SqlConnection does not support streaming queries');
    },
  };

  return {
    async init() {},
    async acquireConnection() {
      await mutex.acquire();
      return kyselyConnection;
    },
    async releaseConnection() {
      mutex.release();
    },
    async beginTransaction() {
      await connection.execute('BEGIN IMMEDIATE', []);
    },
    async commitTransaction() {
      await connection.execute('COMMIT', []);
    },
    async rollbackTransaction() {
      // After SQLITE_FULL or an I/O error SQLite has already rolled back, and
      // ROLLBACK's own failure would replace the error that explains why.
      await connection.execute('ROLLBACK', []).catch(() => {});
    },
    async destroy() {
      await mutex.acquire();
      await connection.close().finally(() => mutex.release());
    },
  };
}

export function createSqliteDialect(connection: SqlConnection): Dialect {
  return {
    createDriver: () => createDriver(connection),
    createAdapter: () => new SqliteAdapter(),
    createQueryCompiler: () => new SqliteQueryCompiler(),
    createIntrospector: kysely => new SqliteIntrospector(kysely),
  };
}
