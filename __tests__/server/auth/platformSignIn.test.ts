import { decodeJwt, UnsecuredJWT } from 'jose';
import { randomUUID } from 'node:crypto';
import { startIdentityStandIn } from '../../../dev/identityStandIn';
import {
  createBearerConfig,
  expireRows,
  startTestServer,
} from '../../support/testServer';

const INVALID_IDENTITY = { status: 401, data: { code: 'invalid_identity' } };
const PROVIDER_FAILED = { status: 502, data: { code: 'provider_failed' } };

let server;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

async function createRequest(method, claims = {}, issuer = server.identity) {
  const { nonce } = (await server.http.post('/auth/nonce', {})).data;
  return {
    method,
    nonce,
    ...(await issuer.issueCredential(method, nonce, claims)),
  };
}

function postSession(request, http = server.http) {
  return http.post('/auth/session', request);
}

async function signIn(method, claims) {
  return postSession(await createRequest(method, claims));
}

describe.each(['apple', 'google'])('%s', method => {
  test('a valid token signs in', async () => {
    const { data } = await signIn(method);
    expect(data.account).toMatchObject({
      method,
      email: `${method}-tester@example.test`,
    });
  });

  test('a subject keeps its account when its address changes', async () => {
    const sub = randomUUID();
    const first = await signIn(method, { sub });
    const second = await signIn(method, { sub, email: 'new@example.test' });
    expect(second.data.account).toEqual({
      ...first.data.account,
      email: 'new@example.test',
    });
  });

  test.each([
    ['another issuer', { iss: 'https://issuer.example.test' }],
    ['another audience', { aud: 'another-app' }],
    ['a past expiry', { exp: 1 }],
    ['no expiry', { exp: undefined }],
    ['another nonce', { nonce: 'another-nonce' }],
    ['no nonce', { nonce: undefined }],
    ['an empty subject', { sub: '' }],
  ])('a token with %s is refused', async (_description, claims) => {
    expect(await signIn(method, claims)).toMatchObject(INVALID_IDENTITY);
  });

  test('a provider without settings is refused', async () => {
    const request = await createRequest(method);
    const response = await server.runWithInstance(
      { identityProviders: {} },
      ({ http }) => postSession(request, http),
    );
    expect(response.data.code).toBe('method_disabled');
  });
});

test('a token signed with another key is refused', async () => {
  const otherIssuer = await startIdentityStandIn();
  const request = await createRequest('google', {}, otherIssuer);
  await otherIssuer.stop();
  expect(await postSession(request)).toMatchObject(INVALID_IDENTITY);
});

test('an unsigned token is refused', async () => {
  const request = await createRequest('google');
  const identityToken = new UnsecuredJWT(
    decodeJwt(request.identityToken),
  ).encode();
  expect(await postSession({ ...request, identityToken })).toMatchObject(
    INVALID_IDENTITY,
  );
});

test('a token signs in only once', async () => {
  const request = await createRequest('google');
  await postSession(request);
  expect(await postSession(request)).toMatchObject(INVALID_IDENTITY);
});

test('an expired nonce is refused', async () => {
  const request = await createRequest('google');
  await expireRows(server.db, 'nonces');
  expect(await postSession(request)).toMatchObject(INVALID_IDENTITY);
});

test('unreachable provider keys are a server failure, not a refusal', async () => {
  const issuer = await startIdentityStandIn();
  const request = await createRequest('google', {}, issuer);
  const response = await server.runWithInstance(
    { identityProviders: issuer.providers },
    async ({ http }) => {
      await issuer.stop();
      return postSession(request, http);
    },
  );
  expect(response).toMatchObject(PROVIDER_FAILED);
});

test('the same subject and address at two providers are two accounts', async () => {
  const claims = { sub: randomUUID() };
  const apple = await signIn('apple', claims);
  const google = await signIn('google', claims);
  expect(google.data.account.id).not.toBe(apple.data.account.id);
});

test.each([
  ['true', 'name@example.test'],
  ['false', null],
  [false, null],
  [undefined, null],
])('email_verified %j stores the address %j', async (isVerified, expected) => {
  const { data } = await signIn('apple', {
    sub: randomUUID(),
    email: 'name@example.test',
    email_verified: isVerified,
  });
  expect(data.account.email).toBe(expected);
});

describe("Apple's grant", () => {
  test("Android's code is exchanged with its redirect URI", async () => {
    const aud = server.identity.providers.apple.webClient.clientId;
    expect((await signIn('apple', { aud })).status).toBe(200);
  });

  test('an unknown authorization code is refused', async () => {
    const request = await createRequest('apple');
    expect(
      await postSession({ ...request, authorizationCode: 'unknown' }),
    ).toMatchObject(INVALID_IDENTITY);
  });

  test("another user's authorization code is refused", async () => {
    const request = await createRequest('apple');
    const { authorizationCode } = await createRequest('apple', {
      sub: 'other',
    });
    expect(await postSession({ ...request, authorizationCode })).toMatchObject(
      INVALID_IDENTITY,
    );
  });

  test('deleting the account revokes it', async () => {
    const sub = randomUUID();
    const { data } = await signIn('apple', { sub });
    await server.http.delete('/account', createBearerConfig(data.accessToken));
    expect(server.identity.revokedSubjects).toContain(sub);
  });

  test('a failed revocation keeps the account for a retry', async () => {
    const { data } = await signIn('apple', { sub: randomUUID() });
    const config = createBearerConfig(data.accessToken);
    const apple = { ...server.identity.providers.apple, teamId: 'wrong-team' };

    const response = await server.runWithInstance(
      { identityProviders: { apple } },
      ({ http }) => http.delete('/account', config),
    );

    expect(response).toMatchObject(PROVIDER_FAILED);
    expect((await server.http.delete('/account', config)).status).toBe(204);
  });
});
