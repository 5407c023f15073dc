import { milliseconds } from 'date-fns/milliseconds';
import { buildTag } from '../../../src/core/tags';
import { getPrompt } from '../../../src/db/prompts';
import { changePromptTags } from '../../../src/db/promptTags';
import { leaveAccount } from '../../../src/db/sync/syncState';
import { emptyTrash, trashPrompts } from '../../../src/db/trash';
import {
  createSyncedPair,
  editPrompt,
  readHistory,
  syncInOrder,
} from '../../support/syncDevices';

async function deleteForever({ db }, promptId) {
  await trashPrompts(db, [promptId]);
  await emptyTrash(db);
}

async function purgeAfterDays({ clock, server }, days) {
  clock.time += milliseconds({ days });
  await server.service.purgeExpiredTrash();
}

test('Trash is refused for a prompt with text that the device has not received', async () => {
  const { phone, tablet, promptId } = await createSyncedPair();
  await editPrompt(phone, promptId, { body: 'Edited' });
  await trashPrompts(tablet.db, [promptId]);
  await phone.sync();
  expect(await tablet.sync()).toEqual(['deletionRefused']);
  expect(await getPrompt(tablet.db, promptId)).toMatchObject({
    body: 'Edited',
    deletedAt: null,
  });
});

test('a refused Delete forever brings back History and tags', async () => {
  const { phone, tablet, promptId } = await createSyncedPair();
  const tag = buildTag('work');
  await changePromptTags(tablet.db, [promptId], { add: [tag] });
  await tablet.sync();
  await editPrompt(phone, promptId, { body: 'Edited' });
  await deleteForever(tablet, promptId);
  await syncInOrder(phone, tablet);
  expect((await getPrompt(tablet.db, promptId)).tagIds).toEqual([tag.id]);
  expect(await readHistory(tablet, promptId)).toEqual([
    'edit: Original',
    'edit: Edited',
  ]);
});

test('an edit brings a purged prompt back without its purged versions', async () => {
  const { phone, tablet, promptId } = await createSyncedPair();
  await deleteForever(phone, promptId);
  await editPrompt(tablet, promptId, { body: 'Edited' });
  await phone.sync();
  expect(await tablet.sync()).toEqual(['deletionUndone']);
  expect(await readHistory(tablet, promptId)).toEqual(['edit: Edited']);
});

test('editing a prompt that the same device trashed is no conflict', async () => {
  const { phone, promptId } = await createSyncedPair();
  await trashPrompts(phone.db, [promptId]);
  await editPrompt(phone, promptId, { body: 'Edited' });
  expect(await phone.sync()).toEqual([]);
});

test('tombstones are permanent: a device that joins years later revives nothing', async () => {
  const account = await createSyncedPair();
  const { phone, tablet, promptId } = account;
  await leaveAccount(tablet.db);
  await deleteForever(phone, promptId);
  await phone.sync();
  await purgeAfterDays(account, 3_650);
  await syncInOrder(tablet, phone);
  expect(await getPrompt(tablet.db, promptId)).toBeNull();
  expect(await getPrompt(phone.db, promptId)).toBeNull();
});

test.each([
  { days: 29, isPurged: false },
  { days: 31, isPurged: true },
])(
  '$days days after the server receives a deletion from a slow clock, isPurged is $isPurged',
  async ({ days, isPurged }) => {
    const account = await createSyncedPair();
    const device = await account.addDevice({
      clockSkewMs: -milliseconds({ years: 1 }),
    });
    await device.sync();
    await trashPrompts(device.db, [account.promptId]);
    await device.sync();
    await purgeAfterDays(account, days);
    await device.sync();
    expect((await getPrompt(device.db, account.promptId)) === null).toBe(
      isPurged,
    );
  },
);

test('the 30-day purge writes a stamp, so a restore that undoes only the purge is detected', async () => {
  const account = await createSyncedPair();
  const { server, phone, promptId } = account;
  await trashPrompts(phone.db, [promptId]);
  await phone.sync();
  const { writeCount } = server;
  await purgeAfterDays(account, 31);
  await phone.sync();
  await server.restoreBackup(writeCount);
  await phone.sync();
  expect(await readHistory(phone, promptId)).toEqual(['edit: Original']);
});
