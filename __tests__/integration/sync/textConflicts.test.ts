import {
  MAX_BODY_LENGTH,
  MAX_SYNC_MESSAGE_BYTES,
} from '../../../src/core/limits';
import { setPromptsFavorite } from '../../../src/db/bulkActions';
import { getPrompt } from '../../../src/db/prompts';
import { leaveAccount } from '../../../src/db/sync/syncState';
import { getPromptSyncState } from '../../../src/db/sync/syncSummary';
import { markMergeVersionsSeen } from '../../../src/db/versions';
import {
  createSyncedPair,
  editPrompt,
  readHistory,
  syncInOrder,
} from '../../support/syncDevices';

test('in a conflict, the text that arrived first stays current and the other becomes a merge version', async () => {
  const { phone, tablet, promptId } = await createSyncedPair();
  await editPrompt(tablet, promptId, { body: 'Tablet' });
  await editPrompt(phone, promptId, { body: 'Phone' });
  await syncInOrder(phone, tablet, phone);
  for (const device of [phone, tablet]) {
    expect((await getPrompt(device.db, promptId)).body).toBe('Phone');
    expect(await readHistory(device, promptId)).toEqual([
      'edit: Original',
      'edit: Phone',
      'merge: Tablet',
    ]);
  }
});

test('syncState follows a prompt through an edit, a conflict and its review', async () => {
  const { phone, tablet, promptId } = await createSyncedPair();
  await editPrompt(phone, promptId, { body: 'Phone' });
  const states = [];
  for (const performStep of [
    () => editPrompt(tablet, promptId, { body: 'Tablet' }),
    () => syncInOrder(phone, tablet),
    () => markMergeVersionsSeen(tablet.db, promptId),
    () => leaveAccount(tablet.db),
  ]) {
    await performStep();
    states.push(await getPromptSyncState(tablet.db, promptId));
  }
  expect(states).toEqual(['pending', 'conflict', 'synced', 'local']);
});

test('a run of offline edits yields one merge version', async () => {
  const { phone, tablet, promptId } = await createSyncedPair();
  await editPrompt(phone, promptId, { body: 'Phone' });
  await editPrompt(tablet, promptId, { body: 'First' });
  await editPrompt(tablet, promptId, { body: 'Second' });
  await syncInOrder(phone, tablet);
  expect((await readHistory(tablet, promptId)).slice(2)).toEqual([
    'edit: First',
    'merge: Second',
  ]);
});

test.each([
  ['rename', { title: 'New title' }, { body: 'New body' }],
  ['body edit', { body: 'New body' }, { title: 'New title' }],
])(
  'a rename and a body edit combine when the %s arrives first',
  async (_name, firstEdit, secondEdit) => {
    const { phone, tablet, promptId } = await createSyncedPair();
    await editPrompt(phone, promptId, firstEdit);
    await editPrompt(tablet, promptId, secondEdit);
    await phone.sync();
    expect(await tablet.sync()).toEqual([]);
    expect(await getPrompt(tablet.db, promptId)).toMatchObject({
      title: 'New title',
      body: 'New body',
    });
  },
);

test('a favorite does not conflict with an edit', async () => {
  const { phone, tablet, promptId } = await createSyncedPair();
  await setPromptsFavorite(phone.db, [promptId], true);
  await editPrompt(tablet, promptId, { body: 'Edited' });
  await syncInOrder(phone, tablet);
  expect(await getPrompt(tablet.db, promptId)).toMatchObject({
    isFavorite: true,
    body: 'Edited',
  });
});

test('pruning spares the current version and the merge version', async () => {
  const { phone, tablet, promptId } = await createSyncedPair({
    maxVersionCount: 2,
  });
  await editPrompt(phone, promptId, { body: 'Phone' });
  for (const body of ['First', 'Second', 'Third']) {
    await editPrompt(tablet, promptId, { body });
  }
  await syncInOrder(phone, tablet);
  expect(await readHistory(tablet, promptId)).toEqual([
    'edit: Phone',
    'merge: Third',
  ]);
});

test('an edit saved during a pull is pushed before the pull is applied', async () => {
  const { phone, tablet, promptId } = await createSyncedPair();
  await editPrompt(phone, promptId, { body: 'Phone' });
  await phone.sync();
  const pull = jest
    .fn(tablet.transport.pull)
    .mockImplementationOnce(async request => {
      await editPrompt(tablet, promptId, { body: 'Tablet' });
      return tablet.transport.pull(request);
    });
  await tablet.sync({ pull });
  expect((await readHistory(tablet, promptId)).at(-1)).toBe('merge: Tablet');
});

test('the largest bodies travel in messages under the size limit', async () => {
  const { phone, tablet, promptId } = await createSyncedPair();
  // JSON spends six bytes on each control character.
  const bodies = ['\x01', '\x02', '\x03'].map(character =>
    character.repeat(MAX_BODY_LENGTH),
  );
  for (const body of bodies) {
    await editPrompt(phone, promptId, { body });
  }
  const push = jest.fn(phone.transport.push);
  const pull = jest.fn(tablet.transport.pull);
  await phone.sync({ push });
  await tablet.sync({ pull });

  const pages = await Promise.all(pull.mock.results.map(({ value }) => value));
  const messages = [...push.mock.calls.map(([request]) => request), ...pages];
  const sizes = messages.map(message => JSON.stringify(message).length);
  expect(Math.max(...sizes)).toBeLessThan(MAX_SYNC_MESSAGE_BYTES);
  expect((await getPrompt(tablet.db, promptId)).body).toBe(bodies.at(-1));
});
