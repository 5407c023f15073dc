import { noop } from 'es-toolkit';
import { Kysely, PostgresDialect } from 'kysely';
import { Pool } from 'pg';
import type { ServerSchema } from './schema';

export type ServerDatabase = Kysely<ServerSchema>;

export interface DatabaseConnection {
  db: ServerDatabase;
  /** The pool behind `db`, for libraries that use pg directly. */
  pool: Pool;
  close(): Promise<void>;
}

const CONNECTION_TIMEOUT_MS = 15_000;

export function connectDatabase(databaseUrl: string): DatabaseConnection {
  const pool = new Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
  });
  // A dropped connection emits 'error' on the pool when idle and on the client when checked out.
  // Unhandled, either ends the process. Pending queries still reject, and the pool reconnects.
  pool.on('error', noop);
  pool.on('connect', client => client.on('error', noop));

  return {
    db: new Kysely({ dialect: new PostgresDialect({ pool }) }),
    pool,
    close: () => pool.end(),
  };
}
