import { RequestTooLargeError } from '../../../src/core/sync/messages';
import { deriveTagId } from '../../../src/core/tags';
import { setPromptsFavorite } from '../../../src/db/bulkActions';
import { getPrompt, getPrompts } from '../../../src/db/prompts';
import { createPrompt, savePrompt } from '../../../src/db/savePrompt';
import { joinAccount } from '../../../src/db/sync/join';
import { requeueParkedItems } from '../../../src/db/sync/queue';
import { readSyncSummary } from '../../../src/db/sync/syncSummary';
import { trashPrompts } from '../../../src/db/trash';
import {
  createSyncAccount,
  createSyncedPair,
  editPrompt,
  readHistory,
  syncInOrder,
} from '../../support/syncDevices';
import { addPrompts } from '../../support/testLibrary';

const NETWORK_ERROR = new Error('Network error');

describe('joining', () => {
  test('a library that never joined queues nothing', async () => {
    const { db } = await (await createSyncAccount()).addDevice();
    await createPrompt(db, { title: 'Local', body: 'Text' });
    expect((await readSyncSummary(db)).waitingCount).toBe(0);
  });

  test('the first sign-in combines the libraries of both sides', async () => {
    const { phone, promptId, addDevice } = await createSyncedPair();
    const newDevice = await addDevice();
    const localId = await createPrompt(newDevice.db, {
      title: 'Local',
      body: 'First',
    });
    await editPrompt(newDevice, localId, { body: 'Second' });
    await syncInOrder(newDevice, phone);
    expect(await readHistory(phone, localId)).toEqual([
      'edit: First',
      'edit: Second',
    ]);
    expect(await readHistory(newDevice, promptId)).toEqual(['edit: Original']);
  });

  test('joining another account copies the library into it', async () => {
    const { phone, promptId } = await createSyncedPair();
    const otherDevice = await (await createSyncAccount()).addDevice();
    await phone.db.write(['sync'], tx => joinAccount(tx, 'other account'));
    await phone.sync(otherDevice.transport);
    await otherDevice.sync();
    expect(await readHistory(otherDevice, promptId)).toEqual([
      'edit: Original',
    ]);
  });
});

describe('a restored server', () => {
  test('receives the text that it lost, even after its counter has caught up', async () => {
    const { server, phone, tablet, promptId } = await createSyncedPair();
    const { writeCount } = server;
    await editPrompt(phone, promptId, { body: 'Lost by the server' });
    await phone.sync();
    await server.restoreBackup(writeCount);
    for (const body of ['One', 'Two', 'Three']) {
      await createPrompt(tablet.db, { title: '', body });
    }
    await syncInOrder(tablet, phone, tablet);
    expect((await getPrompt(tablet.db, promptId)).body).toBe(
      'Lost by the server',
    );
  });

  test('deletes nothing when it is empty', async () => {
    const { server, phone, promptId } = await createSyncedPair();
    await server.restoreBackup(0);
    await phone.sync();
    expect(await readHistory(phone, promptId)).toEqual(['edit: Original']);
  });
});

describe('a failed request', () => {
  test('leaves its items queued, with one more attempt', async () => {
    const { phone, promptId } = await createSyncedPair();
    await editPrompt(phone, promptId, { body: 'Edited' });
    await expect(
      phone.sync({ push: () => Promise.reject(NETWORK_ERROR) }),
    ).rejects.toBe(NETWORK_ERROR);
    expect(
      await phone.db.read.selectFrom('syncQueue').select('attempts').execute(),
    ).toEqual([{ attempts: 1 }]);
  });

  test('changes nothing when it arrives a second time', async () => {
    const { phone, promptId } = await createSyncedPair();
    const push = jest.fn(phone.transport.push);
    await setPromptsFavorite(phone.db, [promptId], true);
    await phone.sync({ push });
    await setPromptsFavorite(phone.db, [promptId], false);
    await phone.sync();
    await phone.transport.push(push.mock.calls[0][0]);
    await phone.sync();
    expect((await getPrompt(phone.db, promptId)).isFavorite).toBe(false);
  });

  test('applies no part of a pull, and the next pull resumes after the staged page', async () => {
    const { phone, tablet, promptId } = await createSyncedPair({
      pageRecordCount: 1,
    });
    await editPrompt(phone, promptId, { body: 'Edited' });
    await phone.sync();
    const pull = jest
      .fn(tablet.transport.pull)
      .mockImplementationOnce(tablet.transport.pull)
      .mockRejectedValueOnce(NETWORK_ERROR);
    await expect(tablet.sync({ pull })).rejects.toBe(NETWORK_ERROR);
    expect(await readHistory(tablet, promptId)).toEqual(['edit: Original']);

    await tablet.sync({ pull });
    expect(pull).toHaveBeenCalledTimes(3);
    expect(await readHistory(tablet, promptId)).toEqual([
      'edit: Original',
      'edit: Edited',
    ]);
  });
});

describe('an invalid item', () => {
  /** The server receives the items of `action` with an invalid payload. */
  function createRejectingPush({ transport }, action) {
    return jest.fn(request =>
      transport.push({
        ...request,
        items: request.items.map(item =>
          item.payload.action === action ? { ...item, payload: {} } : item,
        ),
      }),
    );
  }

  async function parkEdit() {
    const pair = await createSyncedPair();
    const push = createRejectingPush(pair.phone, 'savePrompt');
    await editPrompt(pair.phone, pair.promptId, { body: 'Parked' });
    await pair.phone.sync({ push });
    return { ...pair, request: push.mock.calls[0][0] };
  }

  test('is marked on other devices through the next save that holds its text', async () => {
    const { phone, tablet, promptId } = await createSyncedPair();
    await editPrompt(phone, promptId, { body: 'Parked' });
    await editPrompt(phone, promptId, { title: 'Renamed' });
    const push = ({ items: [first, ...others], ...request }) =>
      phone.transport.push({
        ...request,
        items: [{ ...first, payload: {} }, ...others],
      });

    await phone.sync({ push });
    await tablet.sync();

    expect(await readHistory(tablet, promptId)).toContain('merge: Parked');
  });

  test('that holds a new prompt delivers its tags and later changes when it is sent again', async () => {
    const { phone, tablet } = await createSyncedPair();
    const [promptId] = await addPrompts(phone.db, [
      { body: 'New', tags: ['email'] },
    ]);
    await setPromptsFavorite(phone.db, [promptId], true);
    await phone.sync({ push: createRejectingPush(phone, 'offerPrompt') });

    await phone.db.write(['sync'], requeueParkedItems);
    await syncInOrder(phone, tablet);

    expect(await getPrompt(tablet.db, promptId)).toMatchObject({
      isFavorite: true,
      tagIds: [deriveTagId('email')],
    });
  });

  test('that is accepted after a lost response keeps its prompt’s tags', async () => {
    const { phone, tablet } = await createSyncedPair();
    const [promptId] = await addPrompts(phone.db, [{ tags: ['email'] }]);
    const rejectOffer = createRejectingPush(phone, 'offerPrompt');
    const push = request =>
      rejectOffer(request).then(() => Promise.reject(NETWORK_ERROR));
    await expect(phone.sync({ push })).rejects.toBe(NETWORK_ERROR);

    await syncInOrder(phone, tablet);

    expect((await getPrompt(tablet.db, promptId)).tagIds).toEqual([
      deriveTagId('email'),
    ]);
  });

  test('is parked and listed', async () => {
    const { phone } = await parkEdit();
    expect(await readSyncSummary(phone.db)).toMatchObject({
      waitingCount: 0,
      parkedItems: [
        {
          description: '“Title”',
          reason: 'The server doesn’t accept this change.',
        },
      ],
    });
  });

  test('keeps its text as a merge version', async () => {
    const { phone, promptId } = await parkEdit();
    expect(await readHistory(phone, promptId)).toEqual([
      'edit: Original',
      'merge: Parked',
    ]);
  });

  test('stays marked after a successful retry', async () => {
    const { phone, tablet, promptId } = await parkEdit();
    await phone.db.write(['sync'], requeueParkedItems);
    await syncInOrder(phone, tablet);
    expect(await readHistory(tablet, promptId)).toEqual([
      'edit: Original',
      'merge: Parked',
    ]);
  });

  test('stays marked when the server has also received a valid copy', async () => {
    const { phone, promptId, request } = await parkEdit();
    await phone.transport.push({
      ...request,
      items: [{ ...request.items[0], id: 'copy' }],
    });
    await phone.db.write(['sync'], requeueParkedItems);
    await phone.sync();
    expect(await readHistory(phone, promptId)).toContain('merge: Parked');
  });

  test('stays marked when it offers a pending save to a restored server', async () => {
    const { server, phone, promptId } = await createSyncedPair();
    await editPrompt(phone, promptId, { title: 'Renamed' });
    await editPrompt(phone, promptId, { body: 'Parked' });
    await server.restoreBackup(0);
    await phone.sync({ push: createRejectingPush(phone, 'offerPrompt') });
    expect(await readHistory(phone, promptId)).toContain('merge: Parked');
  });

  test('takes its prompt out of Trash when it is retried on a restored server', async () => {
    const { server, phone, tablet, promptId } = await parkEdit();
    await trashPrompts(tablet.db, [promptId]);
    await syncInOrder(tablet, phone);
    await server.restoreBackup(0);
    await phone.db.write(['sync'], requeueParkedItems);
    await phone.sync();
    expect((await getPrompt(phone.db, promptId)).deletedAt).toBeNull();
  });

  test('with a malformed id is parked without a request', async () => {
    const { phone } = await createSyncedPair();
    const push = jest.fn();
    await savePrompt(phone.db, {
      promptId: 'not an id',
      base: { title: '', body: '' },
      text: { title: '', body: 'Text' },
    });
    await phone.sync({ push });
    expect(push).not.toHaveBeenCalled();
    expect((await readSyncSummary(phone.db)).parkedCount).toBe(1);
  });

  test('that is too large for a proxy does not block the items around it', async () => {
    const { phone, tablet } = await createSyncedPair();
    const promptIds = [];
    for (const body of ['Before', 'x'.repeat(10_000), 'After']) {
      promptIds.push(await createPrompt(phone.db, { title: '', body }));
    }
    await phone.sync({
      push: request =>
        JSON.stringify(request).length > 5_000
          ? Promise.reject(new RequestTooLargeError())
          : phone.transport.push(request),
    });
    await tablet.sync();
    expect(
      (await getPrompts(tablet.db, promptIds)).map(({ body }) => body),
    ).toEqual(['Before', 'After']);
    expect((await readSyncSummary(phone.db)).parkedCount).toBe(1);
  });
});
