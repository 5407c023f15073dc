// Assembles the HTTP server. An entry point passes in the database and the external services.
import Fastify, { type FastifyInstance } from 'fastify';
import { sql } from 'kysely';
import { registerTokenRoutes } from './auth/tokenRoutes';
import type { DatabaseConnection } from './db/database';
import { handleError } from './http/errorHandler';
import { HttpError } from './http/HttpError';
import { createLoggerOptions, type LogOptions } from './http/logging';
import { registerRateLimits } from './http/rateLimits';

export interface ServerOptions {
  /** Already migrated. The caller closes it after the server. */
  database: DatabaseConnection;
  log: LogOptions;
  /** Addresses or CIDR ranges of the proxies whose X-Forwarded-For header is believed. */
  trustedProxies: string[];
  rateLimitExemptAddresses: string[];
}

/** Routes that accept more set their own `bodyLimit`. */
const DEFAULT_BODY_LIMIT_BYTES = 32 * 1024;
const REQUEST_TIMEOUT_MS = 300_000;

export async function createServer(
  options: ServerOptions,
): Promise<FastifyInstance> {
  const { db } = options.database;
  const app = Fastify({
    logger: createLoggerOptions(options.log),
    bodyLimit: DEFAULT_BODY_LIMIT_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy: options.trustedProxies,
  });
  app.decorateRequest('accountId', '');
  app.decorateRequest('installId', '');
  app.setErrorHandler(handleError);
  // The default handler would log the requested URL.
  app.setNotFoundHandler(() => {
    throw new HttpError(404, 'not_found', 'No such route.');
  });
  await registerRateLimits(app, db, options.rateLimitExemptAddresses);

  app.get('/health', { config: { rateLimit: false } }, async () => {
    await sql`select 1`.execute(db).catch(() => {
      throw new HttpError(503, 'unavailable', 'The database is unreachable.');
    });
    return { status: 'ok' };
  });
  registerTokenRoutes(app, db);
  return app;
}
