import axios from 'axios';
import { startMemoryServer } from '../../dev/sync/memoryServer';
import { createSyncClient, openChannel } from '../support/syncClient';
import { waitUntil } from '../support/waitUntil';

let server;
beforeEach(async () => {
  server = await startMemoryServer();
});
afterEach(() => server.stop());

async function signIn(identityToken) {
  return (await axios.post(`${server.url}/auth/session`, { identityToken }))
    .data;
}

test.each([
  ['ada', ['Text']],
  ['grace', []],
])(
  'after a push by ada, %s pulls %j',
  async (identityToken, expectedBodies) => {
    await createSyncClient(server.url, await signIn('ada')).pushNewPrompt(
      'Text',
    );
    const client = createSyncClient(server.url, await signIn(identityToken));
    expect(await client.pullBodies()).toEqual(expectedBodies);
  },
);

test('an unknown token is refused', async () => {
  const client = createSyncClient(server.url, { accessToken: 'unknown' });
  expect((await client.pull()).status).toBe(401);
});

test('emitChanged reaches the sockets of the account', async () => {
  const session = await signIn('ada');
  const { cursors } = await openChannel(server.url, session);
  server.emitChanged(session.account.id, 42);
  await waitUntil(() => cursors.length > 0);
  expect(cursors).toEqual([42]);
});
