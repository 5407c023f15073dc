// Fastify's rate limiter does not see WebSocket upgrades, so connections are counted here.
import { millisecondsInMinute } from 'date-fns/constants';
import { incrementCounter } from '../db/counters';
import type { ServerDatabase } from '../db/database';
import { createRateLimitError } from './rateLimits';

const MAX_CONNECTIONS_PER_MINUTE = 60;

/** Counts one connection of the account, and rejects with `rate_limited` past the limit. */
export async function countSocketConnection(
  db: ServerDatabase,
  accountId: string,
): Promise<void> {
  const { count } = await incrementCounter(
    db,
    `/socket.io ${accountId}`,
    millisecondsInMinute,
  );
  if (count > MAX_CONNECTIONS_PER_MINUTE) {
    throw createRateLimitError();
  }
}
