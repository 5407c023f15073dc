import { countBy, range } from 'es-toolkit';
import { once } from 'node:events';
import { io } from 'socket.io-client';
import { insertTestSession } from '../../../dev/testAccounts';
import { createSyncClient, openChannel } from '../../support/syncClient';
import { expireRows, startTestServer } from '../../support/testServer';

const MAX_OPEN_SOCKETS = 20;
const CONNECTIONS_PER_MINUTE = 60;

let server;
let session;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());
beforeEach(async () => {
  session = await insertTestSession(server.db);
});

/** `outcome` is 'connected', or the message of the refusal. */
async function connectSocket({ accessToken }, serverUrl = server.url) {
  const socket = io(serverUrl, {
    auth: { token: accessToken },
    transports: ['websocket'],
    reconnection: false,
    forceNew: true,
  });
  const outcome = await new Promise(resolve => {
    socket.once('connect', () => resolve('connected'));
    socket.once('connect_error', error => resolve(error.message));
  });
  return { socket, outcome };
}

function connectSockets(count) {
  return Promise.all(range(count).map(() => connectSocket(session)));
}

describe('open sockets', () => {
  test('concurrent connections do not exceed the limit', async () => {
    const connections = await connectSockets(MAX_OPEN_SOCKETS + 5);
    expect(countBy(connections, ({ outcome }) => outcome)).toEqual({
      connected: MAX_OPEN_SOCKETS,
      too_many_sockets: 5,
    });
  });

  test('a closed socket no longer counts', async () => {
    const [{ socket }] = await connectSockets(MAX_OPEN_SOCKETS);
    socket.disconnect();
    expect((await connectSocket(session)).outcome).toBe('connected');
  });

  test('a refused device stays signed in and can sync', async () => {
    await connectSockets(MAX_OPEN_SOCKETS);
    await expect(openChannel(server.url, session)).rejects.toThrow(
      'too_many_sockets',
    );
    const response = await createSyncClient(server.url, session).pull();
    expect(response.status).toBe(200);
  });
});

describe('after a minute’s limit of connections', () => {
  beforeEach(() => connectSockets(CONNECTIONS_PER_MINUTE));

  test('every instance refuses the account', async () => {
    const { outcome } = await server.runWithInstance({}, ({ url }) =>
      connectSocket(session, url),
    );
    expect(outcome).toBe('rate_limited');
  });

  test('another account connects', async () => {
    const otherSession = await insertTestSession(server.db);
    expect((await connectSocket(otherSession)).outcome).toBe('connected');
  });

  test('the account connects again when the window ends', async () => {
    await expireRows(server.db, 'counters');
    const { outcome } = await server.runWithInstance({}, ({ url }) =>
      connectSocket(session, url),
    );
    expect(outcome).toBe('connected');
  });
});

test('the server closes the connection of a refused socket', async () => {
  const socket = io(server.url, {
    transports: ['websocket'],
    reconnection: false,
    forceNew: true,
    autoConnect: false,
  });
  // A raw CONNECT packet, because the library's client closes a refused connection itself.
  const { engine } = socket.io.open();
  const packets = [];
  engine.on('packet', ({ type }) => packets.push(type));
  engine.send('0{"token":"unknown"}');

  await once(engine, 'message');
  engine.send('0{"token":"unknown"}');
  await once(engine, 'close');

  expect(packets).toEqual(['open', 'message']);
});
