import { getPrompt } from '../../../src/db/prompts';
import { trashPrompts } from '../../../src/db/trash';
import { startSyncEngine } from '../../../src/sync/syncEngine';
import { createSyncedPair, editPrompt } from '../../support/syncDevices';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** The library and the in-memory server use only microtasks, so this lets all their work finish. */
function finishPendingWork() {
  return jest.advanceTimersByTimeAsync(0);
}

function hangUntilAborted(_request, signal) {
  return new Promise((_resolve, reject) =>
    signal.addEventListener('abort', () => reject(new Error('Aborted'))),
  );
}

/** Runs an engine on the phone of a synced pair. */
async function startEngine() {
  const pair = await createSyncedPair();
  const transport = {
    push: jest.fn(pair.phone.transport.push),
    pull: jest.fn(pair.phone.transport.pull),
    listen: jest.fn(hangUntilAborted),
  };
  const network = {
    isOnline: jest.fn(() => true),
    subscribe: jest.fn(() => () => {}),
  };
  const onStatus = jest.fn();
  const onNotice = jest.fn();
  const engine = startSyncEngine({
    db: pair.phone.db,
    accountId: 'account',
    transport,
    network,
    onStatus,
    onNotice,
  });
  await finishPendingWork();
  return {
    ...pair,
    engine,
    transport,
    onNotice,
    channel: transport.listen.mock.calls[0][0],
    getStatus: () => onStatus.mock.lastCall[0],
    async setOnline(isOnline) {
      network.isOnline.mockReturnValue(isOnline);
      network.subscribe.mock.calls[0][0]();
      await finishPendingWork();
    },
    async editOnPhone(body) {
      await editPrompt(pair.phone, pair.promptId, { body });
      await finishPendingWork();
    },
    async pushFromTablet(body) {
      await editPrompt(pair.tablet, pair.promptId, { body });
      await pair.tablet.sync();
    },
    readPhoneBody: async () =>
      (await getPrompt(pair.phone.db, pair.promptId)).body,
  };
}

test('a local change is pushed at once', async () => {
  const { editOnPhone, tablet, promptId } = await startEngine();
  await editOnPhone('Edited');
  await tablet.sync();
  expect((await getPrompt(tablet.db, promptId)).body).toBe('Edited');
});

test('offline, changes wait without a request', async () => {
  const { setOnline, editOnPhone, transport, getStatus } = await startEngine();
  await setOnline(false);
  await editOnPhone('Edited');
  expect(transport.push).not.toHaveBeenCalled();
  expect(getStatus()).toMatchObject({ state: 'offline', waitingCount: 1 });
});

test('the queue drains on reconnect, even if a request from before is hanging', async () => {
  const { setOnline, editOnPhone, transport, getStatus } = await startEngine();
  transport.push.mockImplementationOnce(hangUntilAborted);
  await editOnPhone('Edited');
  await setOnline(false);
  await setOnline(true);
  expect(getStatus()).toMatchObject({ state: 'synced', waitingCount: 0 });
});

test('a hanging server does not block saving', async () => {
  const { editOnPhone, transport, readPhoneBody } = await startEngine();
  transport.push.mockImplementation(hangUntilAborted);
  await editOnPhone('First');
  await editOnPhone('Second');
  expect(await readPhoneBody()).toBe('Second');
});

test('after a failure, further changes wait for the retry', async () => {
  const { editOnPhone, transport, getStatus } = await startEngine();
  transport.push.mockRejectedValueOnce(new Error('Service unavailable'));
  await editOnPhone('First');
  await editOnPhone('Second');
  expect(getStatus()).toMatchObject({ state: 'retrying', waitingCount: 2 });
  await jest.advanceTimersByTimeAsync(5_000);
  expect(getStatus()).toMatchObject({ state: 'synced', waitingCount: 0 });
});

test.each([
  ['a changed event', ({ channel }) => channel.onChanged(1_000)],
  ['a new socket connection', ({ channel }) => channel.onConnect()],
  ['requestSync', ({ engine }) => engine.requestSync()],
])('%s causes a pull', async (_name, trigger) => {
  const fixture = await startEngine();
  await fixture.pushFromTablet('Remote');
  trigger(fixture);
  await finishPendingWork();
  expect(await fixture.readPhoneBody()).toBe('Remote');
});

test('a changed event for the applied cursor causes no pull', async () => {
  const { channel, transport } = await startEngine();
  const { cursor } = await transport.pull.mock.results[0].value;
  await channel.onChanged(cursor);
  expect(transport.pull).toHaveBeenCalledTimes(1);
});

test('a closed socket is opened again', async () => {
  const { setOnline, transport } = await startEngine();
  await setOnline(false);
  transport.listen.mockClear().mockResolvedValueOnce();
  await setOnline(true);
  await jest.advanceTimersByTimeAsync(5_000);
  expect(transport.listen).toHaveBeenCalledTimes(2);
});

test('Sync now retries parked items', async () => {
  const { engine, phone, editOnPhone, transport, getStatus } =
    await startEngine();
  transport.push.mockImplementationOnce(({ items: [item], ...request }) =>
    phone.transport.push({ ...request, items: [{ ...item, payload: {} }] }),
  );
  await editOnPhone('Edited');
  expect(getStatus().parkedCount).toBe(1);
  await engine.syncNow();
  expect(getStatus()).toMatchObject({ parkedCount: 0, waitingCount: 0 });
});

test('a refused deletion is explained', async () => {
  const { phone, promptId, pushFromTablet, onNotice } = await startEngine();
  await pushFromTablet('Remote');
  await trashPrompts(phone.db, [promptId]);
  await finishPendingWork();
  expect(onNotice.mock.calls).toEqual([
    ['“Title” was changed on another device, so it was not deleted.'],
  ]);
});

test('an edit that undoes a deletion is explained', async () => {
  const { tablet, promptId, editOnPhone, onNotice } = await startEngine();
  await trashPrompts(tablet.db, [promptId]);
  await tablet.sync();
  await editOnPhone('Edited');
  expect(onNotice.mock.calls).toEqual([
    ['“Title” was deleted on another device. Your edit brought it back.'],
  ]);
});

test('a response that arrives after stop is ignored', async () => {
  const { engine, phone, transport, pushFromTablet, readPhoneBody } =
    await startEngine();
  await pushFromTablet('Remote');
  transport.pull.mockImplementationOnce(request => {
    engine.stop();
    return phone.transport.pull(request);
  });
  await engine.requestSync();
  expect(await readPhoneBody()).toBe('Original');
});
