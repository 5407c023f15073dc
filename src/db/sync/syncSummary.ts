// What the app displays about sync.
import { sql } from 'kysely';
import { getDisplayTitle } from '../../core/promptSummary';
import type { SyncState } from '../../core/records';
import { parseLinkId, type SyncTable } from '../../core/sync/fields';
import { REQUEST_TOO_LARGE_MESSAGE } from '../../core/sync/messages';
import type { LibraryDatabase } from '../LibraryDatabase';
import { SYNC_STATE } from '../prompts';

const MAX_LISTED_PARKED_ITEMS = 50;

export interface ParkedItem {
  id: string;
  description: string;
  reason: string;
}

export interface SyncSummary {
  lastSyncAt: number | null;
  waitingCount: number;
  parkedCount: number;
  /** The oldest of the parked items. */
  parkedItems: ParkedItem[];
}

/** Names a record for the user, such as `The category “Work”`. */
export async function describeRecord(
  db: LibraryDatabase,
  table: SyncTable,
  recordId: string,
): Promise<string> {
  if (table === 'categories' || table === 'tags' || table === 'presets') {
    const noun = { categories: 'category', tags: 'tag', presets: 'preset' }[
      table
    ];
    const row = await db.read
      .selectFrom(table)
      .select('name')
      .where('id', '=', recordId)
      .executeTakeFirst();
    return row ? `The ${noun} “${row.name}”` : `A deleted ${noun}`;
  }
  const promptId =
    table === 'links' ? parseLinkId(recordId).promptId : recordId;
  const prompt = await db.read
    .selectFrom('prompts')
    .select('title')
    .where('id', '=', promptId)
    .executeTakeFirst();
  return prompt ? `“${getDisplayTitle(prompt.title)}”` : 'A deleted prompt';
}

async function listParkedItems(db: LibraryDatabase): Promise<ParkedItem[]> {
  const rows = await db.read
    .selectFrom('syncParkedItems')
    .select(['id', 'tableName', 'recordId', 'errorMessage'])
    .orderBy('position')
    .limit(MAX_LISTED_PARKED_ITEMS)
    .execute();
  return Promise.all(
    rows.map(async row => ({
      id: row.id,
      description: await describeRecord(db, row.tableName, row.recordId),
      reason:
        row.errorMessage === REQUEST_TOO_LARGE_MESSAGE
          ? 'This change is too large for the server.'
          : 'The server doesn’t accept this change.',
    })),
  );
}

export async function readSyncSummary(
  db: LibraryDatabase,
): Promise<SyncSummary> {
  const counts = await db.read
    .selectNoFrom([
      sql<number | null>`(SELECT lastSyncAt FROM syncState)`.as('lastSyncAt'),
      sql<number>`(SELECT count(*) FROM syncQueue)`.as('waitingCount'),
      sql<number>`(SELECT count(*) FROM syncParkedItems)`.as('parkedCount'),
    ])
    .executeTakeFirstOrThrow();
  const parkedItems = counts.parkedCount > 0 ? await listParkedItems(db) : [];
  return { ...counts, parkedItems };
}

/** Null if the prompt is not stored. */
export async function getPromptSyncState(
  db: LibraryDatabase,
  promptId: string,
): Promise<SyncState | null> {
  const prompt = await db.read
    .selectFrom('prompts')
    .select(SYNC_STATE.as('syncState'))
    .where('id', '=', promptId)
    .executeTakeFirst();
  return prompt?.syncState ?? null;
}
