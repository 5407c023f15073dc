// Fixed-window counters that every server instance shares.
import { sql } from 'kysely';
import type { ServerDatabase } from './database';
import { getTimeAfter, NOW } from './time';

interface CounterState {
  count: number;
  remainingMs: number;
}

/** Adds one to the counter. Its window starts at the first increment. */
export function incrementCounter(
  db: ServerDatabase,
  key: string,
  windowMs: number,
): Promise<CounterState> {
  const isExpired = sql`counters.expires_at <= ${NOW}`;
  return db
    .insertInto('counters')
    .values({ key, count: 1, expires_at: getTimeAfter(windowMs) })
    .onConflict(conflict =>
      conflict.column('key').doUpdateSet({
        count: sql`case when ${isExpired} then 1 else counters.count + 1 end`,
        expires_at: sql`case when ${isExpired} then excluded.expires_at else counters.expires_at end`,
      }),
    )
    .returning([
      'count',
      sql<number>`extract(epoch from expires_at - ${NOW})::float8 * 1000`.as(
        'remainingMs',
      ),
    ])
    .executeTakeFirstOrThrow();
}
