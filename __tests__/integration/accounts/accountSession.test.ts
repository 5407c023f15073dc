import { AxiosError } from 'axios';
import { range } from 'es-toolkit';
import { SignedOutError } from '../../../src/api/accountAuthorizer';
import { signOut } from '../../../src/api/accountRequests';
import { ACCESS_TOKEN_LIFETIME_MS } from '../../../src/core/authContract';
import { launchAccountDevice } from '../../support/accountDevice';
import { expireRows, startTestServer } from '../../support/testServer';

const EXPIRED_STATE = { account: null, isExpired: true };
const SIGNED_OUT_STATE = { account: null, isExpired: false };

let server;
let device;
let session;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());
beforeEach(async () => {
  device = await launchAccountDevice(server);
  session = await device.signIn();
});
afterEach(() => jest.restoreAllMocks());

async function requestPullStatus({ client } = device) {
  const response = await client.requestAsAccount(session.account.id, {
    url: '/sync/pull',
    params: { since: 0 },
  });
  return response.status;
}

function expireAccessTokens() {
  return expireRows(server.db, 'token_pairs', 'access_expires_at');
}

describe('an expired access token', () => {
  beforeEach(expireAccessTokens);

  test('is refreshed once for concurrent requests', async () => {
    const statuses = await Promise.all(range(3).map(() => requestPullStatus()));
    expect(statuses).toEqual([200, 200, 200]);
    expect(device.countRequests('/auth/refresh')).toBe(1);
  });

  test('is replaced in the keychain', async () => {
    await requestPullStatus();
    const relaunchedDevice = await device.relaunch();
    expect(await requestPullStatus(relaunchedDevice)).toBe(200);
    expect(relaunchedDevice.countRequests('/auth/refresh')).toBe(0);
  });

  test('is refreshed again after a lost response', async () => {
    device.interceptResponse('/auth/refresh', () => {
      throw new AxiosError('Network Error');
    });
    await expect(requestPullStatus()).rejects.toThrow('Network Error');
    expect(await requestPullStatus()).toBe(200);
  });

  test('is refreshed again if the app was suspended until its successor expired', async () => {
    device.interceptResponse('/auth/refresh', async () => {
      await expireAccessTokens();
      jest
        .spyOn(Date, 'now')
        .mockReturnValue(Date.now() + ACCESS_TOKEN_LIFETIME_MS);
    });
    await expect(requestPullStatus()).rejects.toThrow('401');
    expect(await requestPullStatus()).toBe(200);
  });

  test('is refreshed even if the keychain write fails', async () => {
    jest.spyOn(device.keychain, 'setSecret').mockRejectedValue(new Error());
    expect(await requestPullStatus()).toBe(200);
  });

  test('stays signed out when the user signs out during the refresh', async () => {
    device.interceptResponse('/auth/refresh', () => signOut(device.client));
    await expect(requestPullStatus()).rejects.toThrow(SignedOutError);
    expect(device.getAccountState()).toEqual(SIGNED_OUT_STATE);
    expect(await device.keychain.getSecret('backend.session')).toBeNull();
  });

  test("is not retried with another account's token", async () => {
    device.interceptResponse('/auth/refresh', () => device.signIn());
    await expect(requestPullStatus()).rejects.toThrow(SignedOutError);
    expect(device.countRequests('/sync/pull')).toBe(1);
    expect(device.getAccountState().account).not.toBeNull();
  });
});

describe('the session expires', () => {
  test('when the refresh is refused', async () => {
    await server.db.deleteFrom('sessions').execute();
    await expect(requestPullStatus()).rejects.toThrow(SignedOutError);
    expect(device.getAccountState()).toEqual(EXPIRED_STATE);
  });

  test('when the refreshed token is refused too', async () => {
    await expireAccessTokens();
    device.interceptResponse('/auth/refresh', expireAccessTokens);
    await expect(requestPullStatus()).rejects.toThrow(SignedOutError);
    expect(device.getAccountState()).toEqual(EXPIRED_STATE);
  });

  test('when preferences were restored without the keychain', async () => {
    await device.keychain.deleteAllSecrets();
    device = await device.relaunch();
    await expect(requestPullStatus()).rejects.toThrow(SignedOutError);
    expect(device.getAccountState()).toEqual(EXPIRED_STATE);
  });
});

test('a locked keychain does not end the session', async () => {
  device = await device.relaunch();
  jest
    .spyOn(device.keychain, 'getSecret')
    .mockRejectedValueOnce(new Error('locked'));
  await expect(requestPullStatus()).rejects.toThrow('locked');
  expect(await requestPullStatus()).toBe(200);
});

test('preferences hold no token', () => {
  const storedText = JSON.stringify(device.storedItems);
  expect(storedText).toContain(session.account.id);
  expect(storedText).not.toContain(session.accessToken);
  expect(storedText).not.toContain(session.refreshToken);
});

describe('signing out', () => {
  test('revokes the session on the server', async () => {
    const revocation = new Promise(resolve =>
      device.interceptResponse('/auth/sign-out', resolve),
    );
    await signOut(device.client);
    await revocation;
    const { refreshToken } = session;
    const response = await server.http.post('/auth/refresh', { refreshToken });
    expect(response.status).toBe(401);
  });

  test('does not wait for the server', async () => {
    device.interceptResponse('/auth/sign-out', () => new Promise(() => {}));
    await signOut(device.client);
    expect((await device.relaunch()).getAccountState()).toEqual(
      SIGNED_OUT_STATE,
    );
  });
});
