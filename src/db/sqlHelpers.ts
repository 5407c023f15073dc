import { sql, type Expression, type RawBuilder } from 'kysely';
import type { LibraryKysely } from './LibraryDatabase';
import type { SqlBoolean } from './schema';

export type SqlFragment = RawBuilder<unknown>;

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

/**
 * `query` returns one row, whose `json` column holds an array. That crosses from
 * SQLite's thread faster than one object per row.
 */
export async function readJsonArray<Item>(
  kysely: LibraryKysely,
  query: RawBuilder<{ json: string }>,
): Promise<Item[]> {
  const { rows } = await query.execute(kysely);
  return JSON.parse(rows[0]?.json ?? '[]');
}

/** Returns the `value` column of `subquery` in order. */
export function readValues<Value>(
  kysely: LibraryKysely,
  subquery: Expression<{ value: Value }>,
): Promise<Value[]> {
  return readJsonArray(
    kysely,
    sql`SELECT json_group_array(value) AS json FROM (${subquery})`,
  );
}

/** The assignments of an upsert that overwrites every column of `rows` except `keyColumn`. */
export function buildUpsertAssignments(
  rows: readonly object[],
  keyColumn: string,
): Record<string, RawBuilder<never>> {
  return Object.fromEntries(
    Object.keys(rows[0] ?? {})
      .filter(column => column !== keyColumn)
      .map(column => [column, sql.ref<never>(`excluded.${column}`)]),
  );
}
