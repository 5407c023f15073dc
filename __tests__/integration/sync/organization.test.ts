import { milliseconds } from 'date-fns/milliseconds';
import { STARTER_PRESETS } from '../../../src/core/starterPresets';
import { buildTag } from '../../../src/core/tags';
import { movePrompts } from '../../../src/db/bulkActions';
import {
  createCategory,
  getCategoryTree,
  moveCategory,
  renameCategory,
} from '../../../src/db/categories';
import { deleteCategory } from '../../../src/db/deleteCategory';
import {
  deletePreset,
  listPresets,
  updatePreset,
} from '../../../src/db/presets';
import { getPrompt } from '../../../src/db/prompts';
import { changePromptTags } from '../../../src/db/promptTags';
import { recordPromptUse } from '../../../src/db/quickAccess';
import {
  createTag,
  deleteTag,
  listTags,
  renameTag,
} from '../../../src/db/tags';
import {
  createSyncAccount,
  createSyncedPair,
  syncInOrder,
} from '../../support/syncDevices';

const YEAR_MS = milliseconds({ years: 1 });

async function createSharedCategory({ phone, tablet }, name) {
  const { id } = await createCategory(phone.db, { name, parentId: null });
  await syncInOrder(phone, tablet);
  return id;
}

async function listPaths({ db }) {
  const { nodesById } = await getCategoryTree(db);
  return [...nodesById.values()].map(node => node.path.join('/'));
}

describe('last writer wins', () => {
  test('the later of two concurrent changes stays, even if it arrives first', async () => {
    const { phone, tablet } = await createSyncedPair();
    const categoryId = await createSharedCategory({ phone, tablet }, 'Work');
    await renameCategory(tablet.db, categoryId, 'Earlier');
    await renameCategory(phone.db, categoryId, 'Later');
    await syncInOrder(phone, tablet);
    expect(await listPaths(tablet)).toEqual(['Later']);
  });

  test('a slow clock does not block a change to a value that the device has seen', async () => {
    const { phone, tablet, addDevice } = await createSyncedPair();
    const slowDevice = await addDevice({ clockSkewMs: -YEAR_MS });
    const categoryId = await createSharedCategory({ phone, tablet }, 'Work');
    await renameCategory(phone.db, categoryId, 'Seen');
    await syncInOrder(phone, slowDevice);
    await renameCategory(slowDevice.db, categoryId, 'Deliberate');
    await syncInOrder(slowDevice, phone);
    expect(await listPaths(phone)).toEqual(['Deliberate']);
  });

  test('lastUsedAt takes the maximum', async () => {
    const { phone, tablet, promptId } = await createSyncedPair();
    await recordPromptUse(phone.db, promptId, 2_000);
    await recordPromptUse(tablet.db, promptId, 1_000);
    await syncInOrder(phone, tablet);
    expect((await getPrompt(tablet.db, promptId)).lastUsedAt).toBe(2_000);
  });

  test('a time in the future becomes the time of the server', async () => {
    const { clock, phone, promptId } = await createSyncedPair();
    await recordPromptUse(phone.db, promptId, clock.time + YEAR_MS);
    await phone.sync();
    expect(
      (await getPrompt(phone.db, promptId)).lastUsedAt,
    ).toBeLessThanOrEqual(clock.time);
  });
});

describe('categories', () => {
  test('the second of two moves that would form a cycle is refused', async () => {
    const { phone, tablet } = await createSyncedPair();
    const firstId = await createSharedCategory({ phone, tablet }, 'A');
    const secondId = await createSharedCategory({ phone, tablet }, 'B');
    await moveCategory(phone.db, firstId, secondId);
    await moveCategory(tablet.db, secondId, firstId);
    await syncInOrder(phone, tablet);
    expect(await listPaths(tablet)).toEqual(['B', 'B/A']);
  });

  test('a new category whose parent was deleted becomes a root', async () => {
    const { phone, tablet } = await createSyncedPair();
    const parentId = await createSharedCategory({ phone, tablet }, 'Parent');
    await deleteCategory(phone.db, parentId);
    await createCategory(tablet.db, { name: 'Child', parentId });
    await syncInOrder(phone, tablet);
    expect(await listPaths(tablet)).toEqual(['Child']);
  });

  test.each(['move', 'deletion'])(
    'a prompt moved into a deleted category is Uncategorized when the %s arrives first',
    async first => {
      const { phone, tablet, promptId } = await createSyncedPair();
      const categoryId = await createSharedCategory({ phone, tablet }, 'Work');
      await deleteCategory(phone.db, categoryId);
      await movePrompts(tablet.db, [promptId], categoryId);
      await syncInOrder(first === 'move' ? tablet : phone, phone, tablet);
      expect((await getPrompt(tablet.db, promptId)).categoryId).toBeNull();
    },
  );
});

describe('tags', () => {
  test('the same name on two devices is one tag', async () => {
    const { phone, tablet } = await createSyncedPair();
    await createTag(phone.db, 'café');
    await createTag(tablet.db, 'CAFÉ');
    await syncInOrder(phone, tablet);
    expect(await listTags(tablet.db)).toMatchObject([{ name: 'café' }]);
  });

  test('a rename keeps a link that its device had not received', async () => {
    const { phone, tablet, promptId } = await createSyncedPair();
    const tag = await createTag(phone.db, 'work');
    await syncInOrder(phone, tablet);
    await changePromptTags(tablet.db, [promptId], { add: [tag] });
    await renameTag(phone.db, tag.id, 'office');
    await syncInOrder(tablet, phone, tablet);
    expect(await listTags(tablet.db)).toMatchObject([
      { name: 'office', promptCount: 1 },
    ]);
  });

  test('a new link brings back a deleted tag', async () => {
    const { phone, tablet, promptId } = await createSyncedPair();
    const { id } = await createTag(phone.db, 'work');
    await syncInOrder(phone, tablet);
    await deleteTag(phone.db, id);
    await changePromptTags(tablet.db, [promptId], { add: [buildTag('work')] });
    await syncInOrder(phone, tablet, phone);
    expect(await listTags(phone.db)).toMatchObject([
      { name: 'work', promptCount: 1 },
    ]);
  });
});

describe('presets', () => {
  const [firstStarter, secondStarter] = STARTER_PRESETS;

  test('a run of conflicting edits becomes one second preset', async () => {
    const { phone, tablet } = await createSyncedPair();
    await updatePreset(phone.db, firstStarter.id, {
      name: 'Mine',
      text: 'Phone',
    });
    await updatePreset(tablet.db, firstStarter.id, {
      name: 'Mine',
      text: 'First',
    });
    await updatePreset(tablet.db, firstStarter.id, {
      name: 'Mine',
      text: 'Second',
    });
    await syncInOrder(phone, tablet);
    const presets = (await listPresets(tablet.db)).filter(
      ({ name }) => name === 'Mine',
    );
    expect(presets.map(({ text }) => text)).toEqual(['Phone', 'Second']);
  });

  test.each(['first', 'second'])(
    'starter presets stay edited and deleted when their device joins %s',
    async order => {
      const { addDevice } = await createSyncAccount();
      const [phone, tablet] = [await addDevice(), await addDevice()];
      await updatePreset(phone.db, firstStarter.id, {
        name: 'Mine',
        text: 'Edited',
      });
      await deletePreset(phone.db, secondStarter.id);
      const expected = await listPresets(phone.db);
      await syncInOrder(order === 'first' ? phone : tablet, phone, tablet);
      expect(await listPresets(tablet.db)).toEqual(expected);
    },
  );
});
