import type { FastifyInstance } from 'fastify';
import { createServer, type ServerOptions } from './createServer';
import { connectDatabase } from './db/database';
import { migrateDatabase } from './db/migrate';

/** Shorter than the 30 seconds after which process managers commonly send SIGKILL. */
const SHUTDOWN_TIMEOUT_MS = 20_000;

export interface StartOptions extends Omit<ServerOptions, 'database'> {
  databaseUrl: string;
  host: string;
  port: number;
  /** Registers the entry point's own plugins. */
  configureApp?(app: FastifyInstance): void;
}

export interface RunningServer {
  url: string;
  /** Lets requests in progress finish, then closes the database. */
  stop(): Promise<void>;
}

/** Migrates the database, then listens. */
export async function startServer({
  databaseUrl,
  host,
  port,
  configureApp,
  ...options
}: StartOptions): Promise<RunningServer> {
  const database = connectDatabase(databaseUrl);
  let app: FastifyInstance | undefined;

  async function stop(): Promise<void> {
    const timer = setTimeout(
      () => app?.server.closeAllConnections(),
      SHUTDOWN_TIMEOUT_MS,
    );
    await app?.close();
    clearTimeout(timer);
    await database.close();
  }

  try {
    await migrateDatabase(database.db);
    app = await createServer({ ...options, database });
    configureApp?.(app);
    return { url: await app.listen({ host, port }), stop };
  } catch (error) {
    await stop();
    throw error;
  }
}
