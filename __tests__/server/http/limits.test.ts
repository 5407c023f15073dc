import { countBy, range } from 'es-toolkit';
import { generateEmail } from '../../../dev/testAccounts';
import { expireRows, startTestServer } from '../../support/testServer';

const INSTALLS_PER_HOUR = 30;

let server;
let directInstance;
let proxiedInstance;

beforeAll(async () => {
  server = await startTestServer();
  directInstance = await server.startInstance({ rateLimitExemptAddresses: [] });
  proxiedInstance = await server.startInstance({
    rateLimitExemptAddresses: [],
    trustedProxies: ['127.0.0.1'],
  });
});
afterAll(async () => {
  await Promise.all([directInstance.stop(), proxiedInstance.stop()]);
  await server.stop();
});
beforeEach(() => server.db.deleteFrom('counters').execute());

function createForwardedConfig(address) {
  return { headers: { 'X-Forwarded-For': address } };
}

function postInstall(instance, forwardedAddress) {
  return instance.http.post(
    '/auth/install',
    {},
    createForwardedConfig(forwardedAddress),
  );
}

async function countStatuses(requestCount, sendRequest) {
  const responses = [];
  for (const index of range(requestCount)) {
    responses.push(await sendRequest(index));
  }
  return countBy(responses, ({ status }) => status);
}

describe('rate limits', () => {
  test.each([
    [
      'is shared between instances',
      index => postInstall(index % 2 ? directInstance : proxiedInstance),
    ],
    [
      'ignores X-Forwarded-For from an untrusted peer',
      index => postInstall(directInstance, `192.0.2.${index}`),
    ],
    [
      'treats an IPv6 /64 as one client',
      index => postInstall(proxiedInstance, `2001:db8::${index}`),
    ],
  ])('the count %s', async (_description, sendRequest) => {
    expect(await countStatuses(INSTALLS_PER_HOUR + 1, sendRequest)).toEqual({
      200: INSTALLS_PER_HOUR,
      429: 1,
    });
  });

  test.each([
    [
      'clients behind a trusted proxy count separately',
      index => postInstall(proxiedInstance, `192.0.2.${index}`),
    ],
    ['an exempt address is not limited', () => postInstall(server)],
  ])('%s', async (_description, sendRequest) => {
    expect(await countStatuses(INSTALLS_PER_HOUR + 1, sendRequest)).toEqual({
      200: INSTALLS_PER_HOUR + 1,
    });
  });

  test('requests succeed again after the window', async () => {
    await countStatuses(INSTALLS_PER_HOUR + 1, () =>
      postInstall(directInstance),
    );
    await expireRows(server.db, 'counters');
    expect((await postInstall(directInstance)).status).toBe(200);
  });

  test('one recipient gets five codes an hour, whoever requests them', async () => {
    const email = generateEmail();
    const statusCounts = await countStatuses(6, index =>
      proxiedInstance.http.post(
        '/auth/email-code',
        { email: index % 2 ? email : email.toUpperCase() },
        createForwardedConfig(`192.0.2.${index}`),
      ),
    );
    expect(statusCounts).toEqual({ 204: 5, 429: 1 });
  });
});

test.each([
  ['malformed JSON', '{"email":', 400],
  ['null', 'null', 400],
  ['an unknown method', '{"method":"password"}', 400],
  ['more than 32 KB', JSON.stringify({ email: 'a'.repeat(33_000) }), 413],
])('a body of %s is refused', async (_description, body, status) => {
  const response = await fetch(`${server.url}/auth/session`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body,
  });
  expect(response.status).toBe(status);
  expect(await response.json()).toMatchObject({ code: 'invalid_request' });
});
