import { countBy, range } from 'es-toolkit';
import { startAiStandIn } from '../../../dev/ai/startAiStandIn';
import { createInstallToken } from '../../../server/auth/installs';
import { expireRows, startTestServer } from '../../support/testServer';

const QUOTAS = { perInstall: 2, perAddress: 3, total: 4 };

let server;
let standIn;
let instances;
beforeAll(async () => {
  [server, standIn] = await Promise.all([startTestServer(), startAiStandIn()]);
  const options = {
    ai: { model: standIn.builtinModel, quotas: QUOTAS },
    trustedProxies: ['127.0.0.1'],
  };
  instances = [
    await server.startInstance(options),
    await server.startInstance(options),
  ];
});
beforeEach(() => server.db.deleteFrom('counters').execute());
afterAll(async () => {
  await Promise.all([...instances, standIn].map(service => service.stop()));
  await server.stop();
});

/** Uses a new install unless `token` is given. */
async function postImprove({
  token,
  address = '192.0.2.1',
  trigger = 'delay=0',
  instance = instances[0],
} = {}) {
  const response = await instance.http.post(
    '/ai/improve',
    { instruction: 'Edit it.', body: `Hi [stand-in:${trigger}]` },
    {
      headers: {
        Authorization: `Bearer ${token ?? (await createInstallToken(server.db))}`,
        'X-Forwarded-For': address,
      },
    },
  );
  return response.data.code ?? 'ok';
}

async function postConcurrently(count, getOptions) {
  const codes = await Promise.all(
    range(count).map(index => postImprove(getOptions(index))),
  );
  return countBy(codes, code => code);
}

test('the install quota holds for concurrent requests to two instances', async () => {
  const token = await createInstallToken(server.db);
  expect(
    await postConcurrently(6, index => ({
      token,
      instance: instances[index % 2],
    })),
  ).toEqual({ ok: 2, dailyLimit: 4 });
});

test('new installs share their address’s quota', async () => {
  expect(await postConcurrently(5, () => ({}))).toEqual({
    ok: 3,
    dailyLimit: 2,
  });
});

test('the addresses of one IPv6 network share a quota', async () => {
  expect(
    await postConcurrently(5, index => ({ address: `2001:db8::${index + 1}` })),
  ).toEqual({ ok: 3, dailyLimit: 2 });
});

test('all clients share the total quota', async () => {
  expect(
    await postConcurrently(6, index => ({ address: `192.0.2.${index + 1}` })),
  ).toEqual({ ok: 4, dailyLimit: 2 });
});

test('rejected requests do not use up other clients’ quota', async () => {
  const token = await createInstallToken(server.db);
  await postConcurrently(6, () => ({ token }));
  expect(await postImprove()).toBe('ok');
});

test.each([
  ['overloaded', 'ok'],
  ['bad-key', 'ok'],
  ['cut-off', 'dailyLimit'],
])(
  'after a quota of %s failures, the next request is %s',
  async (trigger, expectedCode) => {
    const token = await createInstallToken(server.db);
    await postConcurrently(2, () => ({ token, trigger }));
    expect(await postImprove({ token })).toBe(expectedCode);
  },
);

test('a quota resets when its window ends', async () => {
  const token = await createInstallToken(server.db);
  await postConcurrently(2, () => ({ token }));
  await expireRows(server.db, 'counters');
  expect(await postImprove({ token })).toBe('ok');
});
