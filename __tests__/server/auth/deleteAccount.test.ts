import { insertTestSession } from '../../../dev/testAccounts';
import { dumpDatabase } from '../../support/serverDatabase';
import {
  createBearerConfig,
  createPresetPush,
  startTestServer,
} from '../../support/testServer';

let server;
let deletedSession;

function pushText({ accessToken }, text) {
  return server.http.post(
    '/sync/push',
    createPresetPush(text),
    createBearerConfig(accessToken),
  );
}

beforeAll(async () => {
  server = await startTestServer();
  deletedSession = await insertTestSession(server.db);
  await pushText(deletedSession, 'text of the deleted account');
  await pushText(await insertTestSession(server.db), 'text of another account');

  const { accessToken } = await insertTestSession(
    server.db,
    deletedSession.account.email,
  );
  await server.http.delete('/account', createBearerConfig(accessToken));
});
afterAll(() => server.stop());

test('no table keeps a trace of the account', async () => {
  const dump = await dumpDatabase(server.db);
  expect(dump).not.toContain(deletedSession.account.id);
  expect(dump).not.toContain(deletedSession.account.email);
  expect(dump).not.toContain('text of the deleted account');
});

test('other accounts keep their data', async () => {
  expect(await dumpDatabase(server.db)).toContain('text of another account');
});

test("the account's other devices are signed out", async () => {
  expect((await pushText(deletedSession, 'later text')).status).toBe(401);
});
