import { sql, type RawBuilder } from 'kysely';
import type { SqlBoolean } from './schema';

export function toSqlBoolean(value: boolean): SqlBoolean {
  return value ? 1 : 0;
}

/**
 * The right-hand side of `IN`, bound as one JSON parameter.
 * A plain array binds one parameter per value and fails past 32,766.
 */
export function selectJsonValues<Value extends string | number>(
  values: readonly Value[],
): RawBuilder<Value> {
  return sql<Value>`(SELECT value FROM json_each(${JSON.stringify(values)}))`;
}
