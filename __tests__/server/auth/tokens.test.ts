import fc from 'fast-check';
import { insertTestSession } from '../../../dev/testAccounts';
import { findAccountAccess } from '../../../server/auth/sessions';
import { deleteExpiredRows } from '../../../server/db/expiredRows';
import { dumpDatabase } from '../../support/serverDatabase';
import {
  createBearerConfig,
  expireRows,
  IMPROVE_REQUEST,
  startTestServer,
} from '../../support/testServer';

let server;
let session;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());
beforeEach(async () => {
  session = await insertTestSession(server.db);
});

function postRefresh({ refreshToken }) {
  return server.http.post('/auth/refresh', { refreshToken });
}

async function rotateTokens(tokenPair) {
  const { status, data } = await postRefresh(tokenPair);
  expect(status).toBe(200);
  return data;
}

async function findAccountId({ accessToken }) {
  return (await findAccountAccess(server.db, accessToken))?.accountId;
}

async function requestInstallToken() {
  return (await server.http.post('/auth/install', {})).data.installToken;
}

function postImprove(token) {
  return server.http.post(
    '/ai/improve',
    IMPROVE_REQUEST,
    createBearerConfig(token),
  );
}

describe('refresh', () => {
  test('replaces an expired access token', async () => {
    await expireRows(server.db, 'token_pairs', 'access_expires_at');
    expect(await findAccountId(session)).toBeUndefined();
    expect(await findAccountId(await rotateTokens(session))).toBe(
      session.account.id,
    );
  });

  test('can be repeated after a lost response', async () => {
    await rotateTokens(session);
    const receivedPair = await rotateTokens(session);
    expect((await postRefresh(receivedPair)).status).toBe(200);
  });

  test('a delayed duplicate leaves the received pair valid', async () => {
    const receivedPair = await rotateTokens(session);
    await rotateTokens(session);
    expect((await postRefresh(receivedPair)).status).toBe(200);
  });

  test('the session survives whichever of several concurrent responses arrives', async () => {
    const rotations = fc.array(
      fc.record({
        requestCount: fc.integer({ min: 1, max: 3 }),
        receivedIndex: fc.nat(),
      }),
      { minLength: 2, maxLength: 5 },
    );
    await fc.assert(
      fc.asyncProperty(rotations, async steps => {
        let tokenPair = await insertTestSession(server.db);
        for (const { requestCount, receivedIndex } of steps) {
          const issuedPairs = await Promise.all(
            Array(requestCount).fill(tokenPair).map(rotateTokens),
          );
          tokenPair = issuedPairs[receivedIndex % requestCount];
        }
        expect(await findAccountId(tokenPair)).toBeDefined();
      }),
      { numRuns: 15 },
    );
  });

  test('a token whose successor was used ends the session', async () => {
    const latestPair = await rotateTokens(await rotateTokens(session));
    expect((await postRefresh(session)).status).toBe(401);
    expect(await findAccountId(latestPair)).toBeUndefined();
  });

  test('an expired session is refused', async () => {
    await expireRows(server.db, 'sessions');
    expect((await postRefresh(session)).status).toBe(401);
  });

  test.each(['token', 'not-a-uuid.secret', '\u0000.\ud83d'])(
    'the malformed token %j is refused',
    async refreshToken => {
      expect((await postRefresh({ refreshToken })).status).toBe(401);
    },
  );
});

test("signing out ends only that device's session", async () => {
  const otherSession = await insertTestSession(
    server.db,
    session.account.email,
  );

  await server.http.post('/auth/sign-out', {
    refreshToken: session.refreshToken,
  });

  expect(await findAccountId(session)).toBeUndefined();
  expect((await postRefresh(session)).status).toBe(401);
  expect(await findAccountId(otherSession)).toBe(session.account.id);
});

describe('guards', () => {
  test.each([
    ['no token', () => ({})],
    ['a refresh token', () => createBearerConfig(session.refreshToken)],
    [
      'an install token',
      async () => createBearerConfig(await requestInstallToken()),
    ],
  ])('an account route refuses %s', async (_description, createConfig) => {
    const response = await server.http.delete('/account', await createConfig());
    expect(response.status).toBe(401);
  });

  test('an install token works until it expires', async () => {
    const installToken = await requestInstallToken();
    expect((await postImprove(installToken)).status).toBe(200);
    await expireRows(server.db, 'installs');
    expect((await postImprove(installToken)).status).toBe(401);
  });
});

test('a response with tokens forbids caching', async () => {
  const { headers } = await postRefresh(session);
  expect(headers['cache-control']).toBe('no-store');
});

test('the database holds no token', async () => {
  const installToken = await requestInstallToken();
  const dump = await dumpDatabase(server.db);

  expect(dump).toContain(session.account.id);
  expect(dump).not.toContain(installToken);
  expect(dump).not.toContain(session.accessToken);
  expect(dump).not.toContain(session.refreshToken.split('.')[1]);
});

test('cleanup deletes only expired rows', async () => {
  await expireRows(server.db, 'sessions');
  const { account } = await insertTestSession(server.db);

  await deleteExpiredRows(server.db);

  expect(
    await server.db.selectFrom('sessions').select('account_id').execute(),
  ).toEqual([{ account_id: account.id }]);
});
