// Reading the queue for a push, and recording the server's answer.
import { sql, type RawBuilder } from 'kysely';
import { MAX_PUSH_ITEM_COUNT } from '../../core/sync/messages';
import type { InvalidItem, ItemEnvelope } from '../../core/sync/queueItems';
import { takeBatch } from '../../core/sync/takeBatch';
import type {
  LibraryDatabase,
  LibraryKysely,
  WriteTransaction,
} from '../LibraryDatabase';
import { selectJsonValues } from '../sqlHelpers';
import { insertItems, PROMPT_JSON, selectLinkItems } from './itemQueries';

/** Small enough for a slow connection. With the largest item added, under MAX_SYNC_MESSAGE_BYTES. */
const BATCH_TARGET_BYTES = 512 * 1024;

const ITEM_COLUMNS = sql`id, tableName, recordId, op, revision, updatedAt`;

/** Filters by record as well, because only that column is indexed. */
function matchItems(items: readonly ItemEnvelope[]): RawBuilder<boolean> {
  return sql<boolean>`recordId IN ${selectJsonValues(items.map(item => item.recordId))}
    AND id IN ${selectJsonValues(items.map(item => item.id))}`;
}

export async function isQueueEmpty(query: LibraryKysely): Promise<boolean> {
  const rows = await query
    .selectFrom('syncQueue')
    .select('position')
    .limit(1)
    .execute();
  return rows.length === 0;
}

/** Returns the oldest items. */
export async function readQueueBatch(
  db: LibraryDatabase,
  maxItemCount: number = MAX_PUSH_ITEM_COUNT,
): Promise<ItemEnvelope[]> {
  const oldestItems = db.read.selectFrom('syncQueue').orderBy('position');
  const sizes = await oldestItems
    .select(sql<number>`octet_length(payload)`.as('byteCount'))
    .limit(maxItemCount)
    .execute();
  if (sizes.length === 0) {
    return [];
  }
  const rows = await oldestItems
    .select([
      'id',
      'tableName as table',
      'recordId',
      'op',
      'revision',
      'updatedAt',
      'payload',
    ])
    .limit(takeBatch(sizes, BATCH_TARGET_BYTES).length)
    .execute();
  return rows.map(row => ({ ...row, payload: JSON.parse(row.payload) }));
}

export async function removeItems(
  tx: WriteTransaction,
  items: readonly ItemEnvelope[],
): Promise<void> {
  await tx.query.deleteFrom('syncQueue').where(matchItems(items)).execute();
}

export async function incrementAttempts(
  tx: WriteTransaction,
  items: readonly ItemEnvelope[],
): Promise<void> {
  await tx.query
    .updateTable('syncQueue')
    .set({ attempts: sql`attempts + 1` })
    .where(matchItems(items))
    .execute();
}

/**
 * Moves `items` out of the queue, so that they do not block it. A parked version is marked
 * `merge` here and in its payload, because later saves no longer build on it.
 */
export async function parkItems(
  tx: WriteTransaction,
  items: readonly InvalidItem[],
): Promise<void> {
  for (const item of items) {
    await sql`
      UPDATE promptVersions SET source = 'merge'
      WHERE id = (SELECT payload ->> 'versionId' FROM syncQueue WHERE ${matchItems([item])})
    `.execute(tx.query);
    await sql`
      INSERT INTO syncParkedItems (${ITEM_COLUMNS}, errorMessage, payload)
      SELECT ${ITEM_COLUMNS}, ${item.errorMessage}, json_replace(payload, '$.version.source', 'merge')
      FROM syncQueue WHERE ${matchItems([item])}
    `.execute(tx.query);
    await removeItems(tx, [item]);
  }
}

/** The server refuses every change to a prompt that it lacks, so a parked prompt goes as it is now. */
export async function requeueParkedItems(tx: WriteTransaction): Promise<void> {
  // A later deletion is left out: it may come from a device that never received this text.
  await sql`
    UPDATE syncParkedItems SET payload = json_set(payload, '$.prompt', ${PROMPT_JSON},
      '$.prompt.deletedAt', iif(payload ->> '$.prompt.deletedAt' IS NULL, NULL, deletedAt))
    FROM prompts WHERE prompts.id = recordId AND payload ->> 'action' = 'offerPrompt'
  `.execute(tx.query);
  await sql`
    INSERT INTO syncQueue (${ITEM_COLUMNS}, payload)
    SELECT ${ITEM_COLUMNS}, payload FROM syncParkedItems ORDER BY position
  `.execute(tx.query);
  await insertItems(
    tx,
    selectLinkItems(
      'offerLink',
      sql`prompts.id IN (SELECT recordId FROM syncParkedItems)`,
    ),
  );
  await tx.query.deleteFrom('syncParkedItems').execute();
}
