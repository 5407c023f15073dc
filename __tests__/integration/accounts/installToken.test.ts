import { launchAccountDevice } from '../../support/accountDevice';
import {
  createBearerConfig,
  expireRows,
  IMPROVE_REQUEST,
  startTestServer,
} from '../../support/testServer';

let server;
let device;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());
beforeEach(async () => {
  device = await launchAccountDevice(server);
});

async function requestImproveStatus({ client } = device) {
  const response = await client.sendWithInstallToken(token =>
    client.http.post('/ai/improve', IMPROVE_REQUEST, createBearerConfig(token)),
  );
  return response.status;
}

test('concurrent first requests share one token', async () => {
  await Promise.all([requestImproveStatus(), requestImproveStatus()]);
  expect(device.countRequests('/auth/install')).toBe(1);
});

test('the token survives a relaunch', async () => {
  await requestImproveStatus();
  device = await device.relaunch();
  await requestImproveStatus();
  expect(device.countRequests('/auth/install')).toBe(0);
});

test('an expired token is replaced', async () => {
  await requestImproveStatus();
  await expireRows(server.db, 'installs');
  expect(await requestImproveStatus()).toBe(200);
});

test('an unusable keychain does not prevent the request', async () => {
  jest.spyOn(device.keychain, 'getSecret').mockRejectedValue(new Error());
  jest.spyOn(device.keychain, 'setSecret').mockRejectedValue(new Error());
  expect(await requestImproveStatus()).toBe(200);
});
