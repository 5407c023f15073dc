import { sql } from 'kysely';
import type { LibraryDatabase } from './LibraryDatabase';
import { selectJsonValues } from './sqlHelpers';

/** Returns bodies by prompt id. A body longer than `maxLength` is omitted without being loaded. */
export async function getShortPromptBodies(
  db: LibraryDatabase,
  promptIds: readonly string[],
  maxLength: number,
): Promise<Map<string, string>> {
  const rows = await db.read
    .selectFrom('prompts')
    .innerJoin('promptBodies', 'promptRowId', 'prompts.rowId')
    .select(['id', 'body'])
    .where('id', 'in', selectJsonValues(promptIds))
    .where(sql`length(body)`, '<=', maxLength)
    .execute();
  return new Map(rows.map(({ id, body }) => [id, body]));
}
