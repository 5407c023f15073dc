import type { FastifyInstance } from 'fastify';
import { createServer, type ServerOptions } from './createServer';
import { connectDatabase } from './db/database';
import { migrateDatabase } from './db/migrate';

/** Shorter than the 30 seconds after which process managers commonly send SIGKILL. */
const SHUTDOWN_TIMEOUT_MS = 20_000;
const IDLE_CHECK_INTERVAL_MS = 100;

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

async function closeApp(app: FastifyInstance): Promise<void> {
  const { server } = app;
  // A keep-alive connection whose request finishes after close() would stay open.
  const idleTimer = setInterval(
    () => server.closeIdleConnections(),
    IDLE_CHECK_INTERVAL_MS,
  );
  const deadlineTimer = setTimeout(
    () => server.closeAllConnections(),
    SHUTDOWN_TIMEOUT_MS,
  );
  await app.close();
  clearInterval(idleTimer);
  clearTimeout(deadlineTimer);
}

function throwSettingError(name: string, cause: NodeJS.ErrnoException): never {
  // A refused connection to a host with several addresses has a code but no message.
  throw new Error(`Check ${name}: ${cause.message || cause.code}`, { cause });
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

  async function stopServer(): Promise<void> {
    if (app) {
      await closeApp(app);
    }
    await database.close();
  }

  try {
    await migrateDatabase(database.db).catch(error =>
      throwSettingError('DATABASE_URL', error),
    );
    app = await createServer({ ...options, database });
    configureApp?.(app);
    const url = await app
      .listen({ host, port })
      .catch(error => throwSettingError('HOST and PORT', error));
    return { url, stop: stopServer };
  } catch (error) {
    await stopServer();
    throw error;
  }
}
