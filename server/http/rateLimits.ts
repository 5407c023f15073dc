import rateLimit, {
  normalizeIP,
  type CreateRateLimitOptions,
  type FastifyRateLimitStore,
  type FastifyRateLimitStoreCtor,
} from '@fastify/rate-limit';
import type {
  FastifyInstance,
  FastifyRequest,
  preHandlerAsyncHookHandler,
} from 'fastify';
import { incrementCounter } from '../db/counters';
import type { ServerDatabase } from '../db/database';
import { HttpError } from './HttpError';

const DEFAULT_REQUESTS_PER_MINUTE = 600;

/** An IPv6 client counts as its /64 network, all of which it typically controls. */
export function getClientAddress(request: FastifyRequest): string {
  return normalizeIP(request.ip);
}

export function createRateLimitError(): HttpError {
  return new HttpError(429, 'rate_limited', 'Too many requests.');
}

function createStoreClass(db: ServerDatabase): FastifyRateLimitStoreCtor {
  return class PostgresStore implements FastifyRateLimitStore {
    incr: FastifyRateLimitStore['incr'] = (key, callback, windowMs) => {
      incrementCounter(db, key, windowMs).then(
        ({ count, remainingMs }) =>
          callback(null, { current: count, ttl: remainingMs }),
        callback,
      );
    };

    /** Keys include the route, so all routes share one store. */
    child(): FastifyRateLimitStore {
      return this;
    }
  };
}

/**
 * Limits each route per account, or per client address where there is no account.
 * A route overrides the default in its `config.rateLimit`.
 */
export async function registerRateLimits(
  app: FastifyInstance,
  db: ServerDatabase,
  exemptAddresses: readonly string[],
): Promise<void> {
  await app.register(rateLimit, {
    store: createStoreClass(db),
    max: DEFAULT_REQUESTS_PER_MINUTE,
    timeWindow: '1 minute',
    keyGenerator: request =>
      `${request.routeOptions.url} ${request.accountId || getClientAddress(request)}`,
    allowList: request => exemptAddresses.includes(request.ip),
    errorResponseBuilder: createRateLimitError,
  });
}

/** An additional limit for a route; the plugin's own hook applies only one per request. */
export function createRateLimitHook(
  app: FastifyInstance,
  options: CreateRateLimitOptions,
): preHandlerAsyncHookHandler {
  const countRequest = app.createRateLimit(options);
  return async (request, reply) => {
    const result = await countRequest(request);
    if (!result.isAllowed && result.isExceeded) {
      reply.header('retry-after', result.ttlInSeconds);
      throw createRateLimitError();
    }
  };
}
