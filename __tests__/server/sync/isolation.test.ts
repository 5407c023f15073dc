import { once } from 'node:events';
import Fastify from 'fastify';
import { io } from 'socket.io-client';
import { LOOPBACK_HOST } from '../../../dev/loopback';
import { buildItem, buildSaveItem } from '../../../dev/sync/buildItems';
import { insertTestSession } from '../../../dev/testAccounts';
import { registerChangeChannel } from '../../../server/sync/changeChannel';
import { createSyncClient, openChannel } from '../../support/syncClient';
import { expireRows, startTestServer } from '../../support/testServer';
import { waitUntil } from '../../support/waitUntil';

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

async function createAccount() {
  const session = await insertTestSession(server.db);
  return { session, ...createSyncClient(server.url, session) };
}

describe('another account', () => {
  const save = buildSaveItem({
    promptId: 'prompt',
    text: { title: '', body: 'Private' },
  });
  let owner;
  let other;
  beforeEach(async () => {
    [owner, other] = [await createAccount(), await createAccount()];
    await owner.push([save]);
  });

  test('reads nothing', async () => {
    await other.pushNewPrompt('Own');
    expect(await other.pullBodies()).toEqual(['Own']);
  });

  test('cannot delete a prompt whose ids it knows', async () => {
    const heldVersionIds = [save.payload.versionId];
    const expected = (await owner.pull()).data;
    await other.push([
      buildItem('prompt', { action: 'trashPrompt', heldVersionIds }),
      buildItem('prompt', { action: 'purgePrompt', heldVersionIds }),
    ]);
    expect((await owner.pull()).data).toEqual(expected);
  });

  test('keeps its own text under the same item, prompt and version ids', async () => {
    const version = { ...save.payload.version, body: 'Own' };
    await other.push([{ ...save, payload: { ...save.payload, version } }]);
    expect([await owner.pullBodies(), await other.pullBodies()]).toEqual([
      ['Private'],
      ['Own'],
    ]);
  });

  test('hears nothing', async () => {
    const ownerChannel = await openChannel(server.url, owner.session);
    const otherChannel = await openChannel(server.url, other.session);
    await owner.pushNewPrompt('Second');
    await waitUntil(() => ownerChannel.cursors.length > 0);
    // A leaked event would arrive before this one.
    await other.pushNewPrompt('Own');
    await waitUntil(() => otherChannel.cursors.length > 0);
    expect([ownerChannel.cursors, otherChannel.cursors]).toEqual([[4], [2]]);
  });
});

describe('an install token', () => {
  let installToken;
  beforeAll(async () => {
    ({ installToken } = (await server.http.post('/auth/install', {})).data);
  });

  test('cannot push or pull', async () => {
    const client = createSyncClient(server.url, { accessToken: installToken });
    const responses = [await client.pushNewPrompt('Text'), await client.pull()];
    expect(installToken).toEqual(expect.any(String));
    expect(responses.map(({ status }) => status)).toEqual([401, 401]);
  });

  test('cannot open the socket', async () => {
    const socket = io(server.url, {
      auth: { token: installToken },
      transports: ['websocket'],
    });
    const [error] = await once(socket, 'connect_error');
    socket.disconnect();
    expect(error.message).toBe('unauthorized');
  });
});

test('a socket is closed when its access token expires', async () => {
  const { session } = await createAccount();
  const app = Fastify();
  registerChangeChannel(app, {
    authenticateSocket: async () => ({
      accountId: session.account.id,
      expiresAt: new Date(Date.now() + 50),
    }),
  });
  const url = await app.listen({ host: LOOPBACK_HOST, port: 0 });
  const { closed } = await openChannel(url, session);
  await expect(closed).resolves.toBeUndefined();
  await app.close();
});

test('the app renews an expired access token to open its socket', async () => {
  const { session } = await createAccount();
  await expireRows(server.db, 'token_pairs', 'access_expires_at');
  await expect(openChannel(server.url, session)).resolves.toMatchObject({
    cursors: [],
  });
});
