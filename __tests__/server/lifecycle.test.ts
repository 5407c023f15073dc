import { sql } from 'kysely';
import { createTemporaryDatabase } from '../../dev/postgres';
import { insertTestSession } from '../../dev/testAccounts';
import {
  createBearerConfig,
  createPresetPush,
  startTestServer,
} from '../support/testServer';

const APPLICATION_NAME = 'instance_under_test';

let server;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

/** Waits until the instance's connections have ended. */
function terminateConnections() {
  return sql`
    select pg_terminate_backend(pid, 30000) from pg_stat_activity
    where datname = current_database() and application_name = ${APPLICATION_NAME}
  `.execute(server.db);
}

async function waitForBlockedQuery() {
  const query = sql`
    select 1 from pg_stat_activity
    where datname = current_database() and wait_event_type = 'Lock'
  `;
  let isBlocked = false;
  while (!isBlocked) {
    isBlocked = (await query.execute(server.db)).rows.length > 0;
  }
}

describe('a dropped database connection', () => {
  let instance;
  let session;

  beforeEach(async () => {
    const databaseUrl = new URL(server.databaseUrl);
    databaseUrl.searchParams.set('application_name', APPLICATION_NAME);
    instance = await server.startInstance({ databaseUrl: databaseUrl.href });
    session = await insertTestSession(server.db);
  });
  afterEach(() => instance.stop());

  function postPush() {
    return instance.http.post(
      '/sync/push',
      createPresetPush('text'),
      createBearerConfig(session.accessToken),
    );
  }

  function postRefresh() {
    return instance.http.post('/auth/refresh', {
      refreshToken: session.refreshToken,
    });
  }

  test('is replaced when it was idle', async () => {
    await postPush();
    await terminateConnections();
    expect((await postPush()).status).toBe(200);
  });

  test('fails only the request in progress, and not with a 401', async () => {
    const response = await server.db
      .transaction()
      .execute(async transaction => {
        await sql`lock table sessions`.execute(transaction);
        const pendingResponse = postRefresh();
        await waitForBlockedQuery();
        await terminateConnections();
        return pendingResponse;
      });

    expect(response).toMatchObject({
      status: 500,
      data: { code: 'internal_error' },
    });
    expect((await postRefresh()).status).toBe(200);
  });
});

test('/health answers 503 without the database', async () => {
  const database = await createTemporaryDatabase();
  const response = await server.runWithInstance(
    { databaseUrl: database.url },
    async ({ http }) => {
      await database.drop();
      return http.get('/health');
    },
  );
  expect(response.status).toBe(503);
});

test('stopping lets a request in progress finish', async () => {
  const { refreshToken } = await insertTestSession(server.db);
  const instance = await server.startInstance();
  const transaction = await server.db.startTransaction().execute();
  await sql`lock table sessions`.execute(transaction);
  const pendingResponse = instance.http.post('/auth/refresh', { refreshToken });
  await waitForBlockedQuery();

  await Promise.all([instance.stop(), transaction.commit().execute()]);

  expect((await pendingResponse).status).toBe(200);
});
