// First sign-in and recovery from a server restore both offer the whole library and pull from the start.
import { sql } from 'kysely';
import { STARTER_PRESETS } from '../../core/starterPresets';
import type { WriteTransaction } from '../LibraryDatabase';
import { readValues, selectJsonValues } from '../sqlHelpers';
import { enqueuePresetDeletion, enqueuePresetSave } from './enqueue';
import {
  insertItems,
  selectCategoryItems,
  selectLinkItems,
  selectPromptOffers,
  selectTagItems,
  selectVersionOffers,
} from './itemQueries';
import { clearSyncState, findSyncState, updateSyncState } from './syncState';

const EVERY_ROW = sql`TRUE`;
const INITIAL_POSITION = { appliedCursor: 0, stagedCursor: 0, stamp: null };

/** Every install begins with the starter presets, so their original contents serve as a base. */
async function enqueuePresetOffers(tx: WriteTransaction): Promise<void> {
  const presets = await tx.query
    .selectFrom('presets')
    .select('id')
    .orderBy(sql`rowid`)
    .execute();
  const startersById = new Map(
    STARTER_PRESETS.map(({ id, ...fields }) => [id, fields]),
  );
  for (const { id } of presets) {
    await enqueuePresetSave(tx, id, startersById.get(id) ?? null);
    startersById.delete(id);
  }
  for (const [id, deletedStarter] of startersById) {
    await enqueuePresetDeletion(tx, id, deletedStarter);
  }
}

async function enqueueLibraryOffers(tx: WriteTransaction): Promise<void> {
  // A version that was parked travels in its own item, which takes its prompt out of Trash.
  const queuedVersionIds = await readValues<string>(
    tx.query,
    sql`SELECT payload ->> 'versionId' AS value
      FROM (SELECT payload FROM syncParkedItems UNION ALL SELECT payload FROM syncQueue)
      WHERE value IS NOT NULL`,
  );
  await enqueuePresetOffers(tx);
  await insertItems(
    tx,
    selectCategoryItems(EVERY_ROW),
    selectTagItems('offerTag', EVERY_ROW),
    selectPromptOffers(EVERY_ROW),
    selectVersionOffers(
      sql`promptVersions.id NOT IN ${selectJsonValues(queuedVersionIds)}`,
    ),
    selectLinkItems('offerLink', EVERY_ROW),
  );
}

/** Does nothing if the library has already joined `accountId`. */
export async function joinAccount(
  tx: WriteTransaction,
  accountId: string,
): Promise<void> {
  if ((await findSyncState(tx.query))?.accountId === accountId) {
    return;
  }
  await clearSyncState(tx);
  await tx.query
    .insertInto('syncState')
    .values({ id: 1, accountId, ...INITIAL_POSITION })
    .execute();
  await enqueueLibraryOffers(tx);
}

/** Joins the same account again, keeping the pending items behind the offers. */
export async function rejoinAccount(tx: WriteTransaction): Promise<void> {
  await updateSyncState(tx, INITIAL_POSITION);
  await tx.query.deleteFrom('syncStagedRecords').execute();
  // The offers replace these. With two items for one version, parking one would not keep its mark.
  await sql`
    DELETE FROM syncQueue
    WHERE payload ->> 'versionId' IN (SELECT id FROM promptVersions WHERE source != 'merge')
  `.execute(tx.query);
  const lastPendingPosition = await getLastQueuePosition(tx);
  await enqueueLibraryOffers(tx);
  await tx.query
    .updateTable('syncQueue')
    // The revisions that these items had seen no longer exist.
    .set({
      position: sql`position + ${await getLastQueuePosition(tx)}`,
      revision: 0,
    })
    .where('position', '<=', lastPendingPosition)
    .execute();
}

async function getLastQueuePosition(tx: WriteTransaction): Promise<number> {
  const row = await tx.query
    .selectFrom('syncQueue')
    .select(({ fn }) => fn.max('position').as('position'))
    .executeTakeFirst();
  return row?.position ?? 0;
}
