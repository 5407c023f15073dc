// Assembles the HTTP server. An entry point passes in the database and the external services.
import { milliseconds } from 'date-fns/milliseconds';
import Fastify, { type FastifyInstance } from 'fastify';
import { sql } from 'kysely';
import { registerAiRoutes, type AiOptions } from './ai/aiRoutes';
import { registerAccountRoutes } from './auth/accountRoutes';
import { createAuthGuards } from './auth/guards';
import type { Mailer } from './auth/mailer';
import type { IdentityProviders } from './auth/signIn';
import { registerTokenRoutes } from './auth/tokenRoutes';
import type { DatabaseConnection, ServerDatabase } from './db/database';
import { deleteExpiredRows } from './db/expiredRows';
import { handleError } from './http/errorHandler';
import { HttpError } from './http/HttpError';
import { createLoggerOptions, type LogOptions } from './http/logging';
import { registerRateLimits } from './http/rateLimits';
import { registerPostgresSync } from './sync/registerPostgresSync';

export interface ServerOptions {
  /** Already migrated. The caller closes it after the server. */
  database: DatabaseConnection;
  mailer: Mailer;
  identityProviders: IdentityProviders;
  ai: AiOptions;
  log: LogOptions;
  /** Addresses or CIDR ranges of the proxies whose X-Forwarded-For header is believed. */
  trustedProxies: string[];
  rateLimitExemptAddresses: string[];
}

/** Routes that accept more set their own `bodyLimit`. */
const DEFAULT_BODY_LIMIT_BYTES = 32 * 1024;
const REQUEST_TIMEOUT_MS = 300_000;
const CLEANUP_INTERVAL_MS = milliseconds({ minutes: 10 });

function scheduleCleanup(app: FastifyInstance, db: ServerDatabase): void {
  const timer = setInterval(() => {
    deleteExpiredRows(db).catch(error =>
      app.log.error({ err: error }, 'deleting expired rows failed'),
    );
  }, CLEANUP_INTERVAL_MS);
  app.addHook('onClose', async () => clearInterval(timer));
}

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
  // No cache may keep a token or prompt text.
  app.addHook('onRequest', async (_request, reply) => {
    reply.header('Cache-Control', 'no-store');
  });
  await registerRateLimits(app, db, options.rateLimitExemptAddresses);

  app.get('/health', { config: { rateLimit: false } }, async () => {
    await sql`select 1`.execute(db).catch(() => {
      throw new HttpError(503, 'unavailable', 'The database is unreachable.');
    });
    return { status: 'ok' };
  });

  const guards = createAuthGuards(db);
  registerTokenRoutes(app, db);
  registerAccountRoutes(app, {
    db,
    guards,
    mailer: options.mailer,
    identityProviders: options.identityProviders,
  });
  registerPostgresSync(app, options.database, guards);
  registerAiRoutes(app, db, guards, options.ai);
  scheduleCleanup(app, db);
  return app;
}
