import { range } from 'es-toolkit';
import { sql } from 'kysely';
import { buildSaveItem } from '../../../dev/sync/buildItems';
import { insertTestSession } from '../../../dev/testAccounts';
import { connectDatabase } from '../../../server/db/database';
import { createPostgresStore } from '../../../server/sync/postgresStore';
import { createSyncService } from '../../../server/sync/syncService';
import { openTestDatabase } from '../../support/serverDatabase';
import { waitUntil } from '../../support/waitUntil';

let database;
beforeAll(async () => {
  database = await openTestDatabase();
});
afterAll(() => database.close());

async function readRowCounts() {
  const { rows } = await sql`
    select sum(n_tup_ins)::int as inserted, sum(seq_tup_read + idx_tup_fetch)::int as read
    from pg_stat_user_tables where relname in ('sync_records', 'sync_receipts')`.execute(
    database.db,
  );
  return rows[0];
}

test('an account far larger than the statistics suggest is not scanned', async () => {
  const { db, close } = connectDatabase(database.url);
  const service = createSyncService({
    store: createPostgresStore(db),
    onChange() {},
    pageRecordCount: 10,
  });
  async function pushPrompts(accountId, promptCount) {
    const items = range(promptCount).map(() =>
      buildSaveItem({ text: { title: '', body: 'Text' } }),
    );
    await service.push(accountId, { deviceId: 'device', stamp: null, items });
  }

  await sql`
    alter table sync_records set (autovacuum_enabled = false);
    alter table sync_receipts set (autovacuum_enabled = false)`.execute(db);
  let accountId;
  for (let index = 0; index < 100; index++) {
    accountId = (await insertTestSession(db)).account.id;
    await pushPrompts(accountId, 5);
  }
  await sql`analyze sync_records, sync_receipts`.execute(db);
  await pushPrompts(accountId, 1_499);
  await service.pull(accountId, { since: 0, stamp: null });
  await pushPrompts(accountId, 1);
  // A connection reports its counts when it closes. Each prompt is two records and a receipt.
  await close();
  await waitUntil(async () => (await readRowCounts()).inserted === 3 * 2_000);

  expect((await readRowCounts()).read).toBeLessThan(100);
});
