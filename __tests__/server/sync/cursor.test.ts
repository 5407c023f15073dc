import { range } from 'es-toolkit';
import { buildSaveItem } from '../../../dev/sync/buildItems';
import { insertTestSession } from '../../../dev/testAccounts';
import { createPostgresStore } from '../../../server/sync/postgresStore';
import { createSyncService } from '../../../server/sync/syncService';
import { openTestDatabase } from '../../support/serverDatabase';

const WRITER_COUNT = 8;
const PUSHES_PER_WRITER = 20;

let database;
beforeAll(async () => {
  database = await openTestDatabase();
});
afterAll(() => database.close());

/** Rolls back every fifth transaction after its write. */
function createFailingStore() {
  const store = createPostgresStore(database.db);
  let transactionCount = 0;
  return {
    ...store,
    runTransaction: (accountId, operation) =>
      store.runTransaction(accountId, async transaction => {
        const result = await operation(transaction);
        if (++transactionCount % 5 === 0) {
          throw new Error('Rollback');
        }
        return result;
      }),
  };
}

test('a cursor that follows concurrent writers receives each committed prompt once, and no other', async () => {
  const accountId = (await insertTestSession(database.db)).account.id;
  const service = createSyncService({
    store: createFailingStore(),
    onChange() {},
    pageRecordCount: 3,
  });
  const committedIds = [];
  const pulledIds = [];

  async function pushPrompts() {
    for (let index = 0; index < PUSHES_PER_WRITER; index++) {
      const item = buildSaveItem({ text: { title: '', body: 'Text' } });
      await service
        .push(accountId, { deviceId: 'device', stamp: null, items: [item] })
        .then(
          () => committedIds.push(item.recordId),
          error => expect(error.message).toBe('Rollback'),
        );
    }
  }

  let page = { cursor: 0, stamp: null };
  async function pullToEnd() {
    do {
      page = await service.pull(accountId, {
        since: page.cursor,
        stamp: page.stamp,
      });
      pulledIds.push(
        ...page.records
          .filter(({ table }) => table === 'prompts')
          .map(({ id }) => id),
      );
    } while (page.hasMore);
  }

  let isWriting = true;
  const writers = Promise.all(range(WRITER_COUNT).map(pushPrompts)).finally(
    () => (isWriting = false),
  );
  while (isWriting) {
    await pullToEnd();
  }
  await writers;
  await pullToEnd();

  expect(committedIds).toHaveLength(128);
  expect(pulledIds.sort()).toEqual(committedIds.sort());
});
