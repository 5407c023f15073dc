import { sql } from 'kysely';
import { insertTestSession } from '../../../dev/testAccounts';
import {
  createBearerConfig,
  createPresetPush,
  startTestServer,
} from '../../support/testServer';

const PRIVATE_TEXT = 'private-text';

let server;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

async function captureLog(overrides, sendRequests) {
  const lines = [];
  const log = { level: 'info', stream: { write: line => lines.push(line) } };
  await server.runWithInstance({ ...overrides, log }, sendRequests);
  return lines.join('');
}

test('a push logs its route, but no text or token', async () => {
  const { accessToken } = await insertTestSession(server.db);
  const log = await captureLog({}, ({ http }) =>
    http.post(
      '/sync/push',
      createPresetPush(PRIVATE_TEXT),
      createBearerConfig(accessToken),
    ),
  );
  expect(log).toContain('/sync/push');
  expect(log).not.toContain(PRIVATE_TEXT);
  expect(log).not.toContain(accessToken);
});

test.each([`/${PRIVATE_TEXT}`, `/health?token=${PRIVATE_TEXT}`])(
  'the URL %s is not logged',
  async url => {
    const log = await captureLog({}, ({ http }) => http.get(url));
    expect(log).toContain('request completed');
    expect(log).not.toContain(PRIVATE_TEXT);
  },
);

test('a database error logs its code, but not the value that it quotes', async () => {
  const configureApp = app =>
    app.get('/failure', () =>
      sql`select ${PRIVATE_TEXT}::integer`.execute(server.db),
    );
  const log = await captureLog({ configureApp }, ({ http }) =>
    http.get('/failure'),
  );
  expect(log).toContain('22P02');
  expect(log).not.toContain(PRIVATE_TEXT);
});
