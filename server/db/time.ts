// Expiry uses the database's clock, so that all server instances agree.
import { sql, type RawBuilder } from 'kysely';

export const NOW = sql<Date>`now()`;

export function getTimeAfter(durationMs: number): RawBuilder<Date> {
  return sql<Date>`${NOW} + ${durationMs} * interval '1 millisecond'`;
}
