import { range } from 'es-toolkit';
import { sql } from 'kysely';
import { openNodeLibrary } from '../../../dev/nodeLibrary';
import { startServerProcess } from '../../../dev/serverProcess';
import { syncLibrary } from '../../../dev/sync/nodeTransport';
import { insertTestSession } from '../../../dev/testAccounts';
import { createPrompt } from '../../../src/db/savePrompt';
import { createSyncClient, openChannel } from '../../support/syncClient';
import { editPrompt, readHistory } from '../../support/syncDevices';
import { startTestServer } from '../../support/testServer';
import { waitUntil } from '../../support/waitUntil';

const IS_LISTENING = sql`query like 'LISTEN%' and state = 'idle'`;

let server;
let session;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());
beforeEach(async () => {
  session = await insertTestSession(server.db);
});

async function listBackendIds(condition) {
  const { rows } = await sql`
    select pid from pg_stat_activity where datname = current_database() and ${condition}`.execute(
    server.db,
  );
  return rows.map(({ pid }) => pid);
}

function waitForTwoListeners(excludedIds = []) {
  const condition = sql`${IS_LISTENING} and pid <> all(${excludedIds})`;
  return waitUntil(async () => (await listBackendIds(condition)).length === 2);
}

async function expectChangeToReach(otherInstance) {
  const { cursors } = await openChannel(otherInstance.url, session);
  await createSyncClient(server.url, session).pushNewPrompt('Text');
  await waitUntil(() => cursors.length > 0);
  expect(
    await createSyncClient(otherInstance.url, session).pullBodies(),
  ).toEqual(['Text']);
}

describe('with two instances', () => {
  let otherInstance;
  beforeAll(async () => {
    otherInstance = await server.startInstance();
    await waitForTwoListeners();
  });
  afterAll(() => otherInstance.stop());

  test('a change pushed to one is announced by the other', () =>
    expectChangeToReach(otherInstance));

  test('announcements resume after PostgreSQL drops the listening connections', async () => {
    const droppedIds = await listBackendIds(IS_LISTENING);
    await sql`select pg_terminate_backend(unnest(${droppedIds}::int[]))`.execute(
      server.db,
    );
    await waitForTwoListeners(droppedIds);
    await expectChangeToReach(otherInstance);
  });
});

describe('an interrupted push loses nothing', () => {
  /** Calls `interrupt` while the push to `serverUrl` is blocked in its write statement. */
  async function expectRecovery(serverUrl, interrupt) {
    const [phone, tablet] = await Promise.all(
      range(2).map(async () => ({ db: await openNodeLibrary() })),
    );
    const promptId = await createPrompt(phone.db, {
      title: '',
      body: 'Original',
    });
    await syncLibrary(phone.db, serverUrl, session);
    await editPrompt(phone, promptId, { body: 'Edited' });

    const isBlocked = sql`wait_event_type = 'Lock'`;
    await server.db.transaction().execute(async transaction => {
      await sql`lock sync_stamps in share mode`.execute(transaction);
      await Promise.all([
        expect(syncLibrary(phone.db, serverUrl, session)).rejects.toThrow(),
        waitUntil(
          async () => (await listBackendIds(isBlocked)).length > 0,
        ).then(async () => interrupt(await listBackendIds(isBlocked))),
      ]);
    });

    await syncLibrary(phone.db, server.url, session);
    await syncLibrary(tablet.db, server.url, session);
    expect(await readHistory(tablet, promptId)).toEqual([
      'edit: Original',
      'edit: Edited',
    ]);
    await Promise.all([phone.db.close(), tablet.db.close()]);
  }

  test('when the server is killed', async () => {
    const serverProcess = await startServerProcess(server.databaseUrl);
    await expectRecovery(serverProcess.url, () =>
      serverProcess.stop('SIGKILL'),
    ).finally(serverProcess.stop);
  });

  test('when its database connection drops', () =>
    expectRecovery(server.url, ([backendId]) =>
      sql`select pg_terminate_backend(${backendId})`.execute(server.db),
    ));
});
