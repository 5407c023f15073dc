// A new phone restores a backup, and only then signs in to the account that holds the same library.
import fc from 'fast-check';
import { buildTag } from '../../../src/core/tags';
import { movePrompts } from '../../../src/db/bulkActions';
import { renameCategory } from '../../../src/db/categories';
import { deleteCategory } from '../../../src/db/deleteCategory';
import {
  createPreset,
  deletePreset,
  listPresets,
  updatePreset,
} from '../../../src/db/presets';
import { getPrompt } from '../../../src/db/prompts';
import { changePromptTags } from '../../../src/db/promptTags';
import { createPrompt } from '../../../src/db/savePrompt';
import { joinAccount } from '../../../src/db/sync/join';
import { listEveryPromptId } from '../../../src/db/transfer/exportQueries';
import { emptyTrash, trashPrompts } from '../../../src/db/trash';
import { createBackup } from '../../../src/transfer/backup/createBackup';
import { importFile, restoreBackup } from '../../../src/transfer/importFile';
import {
  createSyncAccount,
  editPrompt,
  readHistory,
  syncInOrder,
} from '../../support/syncDevices';
import { addCategoryChain, listCategoryPaths } from '../../support/testLibrary';
import {
  createTemporaryFileStore,
  describeLibrary,
} from '../../support/transfer';

let oldPhone;
let newPhone;
let promptId;
let categoryId;
let presetId;

async function createPhones() {
  const { addDevice } = await createSyncAccount();
  [oldPhone, newPhone] = [await addDevice(), await addDevice()];
  const { db } = oldPhone;
  [, categoryId] = await addCategoryChain(db, ['Work', 'Sales']);
  promptId = await createPrompt(db, { title: 'Mail', body: 'One', categoryId });
  await editPrompt(oldPhone, promptId, { body: 'Two' });
  presetId = (await createPreset(db, { name: 'Mine', text: 'Be brief.' })).id;
}
beforeEach(createPhones);

async function copyLibrary(applyFile = restoreBackup) {
  const files = createTemporaryFileStore();
  await createBackup(oldPhone.db, files, await listEveryPromptId(oldPhone.db));
  const [file] = await files.listFiles('backups');
  await applyFile(newPhone.db, file);
}

async function listOwnPresetTexts({ db }) {
  const presets = await listPresets(db);
  return presets.filter(({ name }) => name === 'Mine').map(({ text }) => text);
}

async function getRestoredCategoryId() {
  return (await getPrompt(newPhone.db, promptId)).categoryId;
}

test.each([
  ['restored', restoreBackup],
  ['imported', importFile],
])(
  'the %s library changes nothing in the account',
  async (_name, applyFile) => {
    await oldPhone.sync();
    await copyLibrary(applyFile);

    await syncInOrder(newPhone, oldPhone);

    expect(await listCategoryPaths(newPhone.db)).toEqual([
      'Work',
      'Work/Sales',
    ]);
    expect(await readHistory(newPhone, promptId)).toEqual([
      'edit: One',
      'edit: Two',
    ]);
    expect(await listOwnPresetTexts(newPhone)).toEqual(['Be brief.']);
  },
);

test('text that the account has edited since the backup is no conflict', async () => {
  await copyLibrary();
  await editPrompt(oldPhone, promptId, { body: 'Three' });

  await syncInOrder(oldPhone, newPhone);

  expect(await readHistory(newPhone, promptId)).toEqual([
    'edit: One',
    'edit: Two',
    'edit: Three',
  ]);
});

test('an edit made after the restore becomes current', async () => {
  await copyLibrary();
  await editPrompt(newPhone, promptId, { body: 'Three' });

  await syncInOrder(oldPhone, newPhone, oldPhone);

  expect((await getPrompt(oldPhone.db, promptId)).body).toBe('Three');
});

test('a prompt that the account has trashed stays in Trash', async () => {
  await copyLibrary();
  await trashPrompts(oldPhone.db, [promptId]);

  await syncInOrder(oldPhone, newPhone);

  expect((await getPrompt(newPhone.db, promptId)).deletedAt).not.toBeNull();
});

test('what the account has deleted forever comes back', async () => {
  await changePromptTags(oldPhone.db, [promptId], { add: [buildTag('email')] });
  await oldPhone.sync();
  await copyLibrary();
  await trashPrompts(oldPhone.db, [promptId]);
  await emptyTrash(oldPhone.db);
  await deleteCategory(oldPhone.db, categoryId);
  await deletePreset(oldPhone.db, presetId);

  await syncInOrder(oldPhone, newPhone, oldPhone);

  expect((await describeLibrary(oldPhone.db)).prompts).toMatchObject([
    {
      categoryPath: ['Work', 'Sales'],
      tags: ['email'],
      versions: [{ body: 'One' }, { body: 'Two' }],
    },
  ]);
  expect(await listOwnPresetTexts(oldPhone)).toEqual(['Be brief.']);
});

test('a child and a prompt added to a restored category go to its renamed original', async () => {
  await copyLibrary();
  await renameCategory(oldPhone.db, categoryId, 'Deals');
  const restoredId = await getRestoredCategoryId();
  await addCategoryChain(newPhone.db, ['Leads'], restoredId);
  const newPromptId = await createPrompt(newPhone.db, {
    title: 'Call',
    body: 'Text',
    categoryId: restoredId,
  });

  await syncInOrder(oldPhone, newPhone);

  expect(await listCategoryPaths(newPhone.db)).toEqual([
    'Work',
    'Work/Deals',
    'Work/Deals/Leads',
  ]);
  expect((await getPrompt(newPhone.db, newPromptId)).categoryId).toBe(
    categoryId,
  );
});

test('a move queued before the first pull reaches the original category', async () => {
  await copyLibrary();
  await newPhone.db.write(['sync'], tx => joinAccount(tx, 'account'));
  const newPromptId = await createPrompt(newPhone.db, { title: '', body: 'a' });
  await movePrompts(newPhone.db, [newPromptId], await getRestoredCategoryId());
  await oldPhone.sync();

  await newPhone.sync({}, { maxBatchItemCount: 1 });

  expect((await getPrompt(newPhone.db, newPromptId)).categoryId).toBe(
    categoryId,
  );
});

test('a preset edited after the restore stays beside its original', async () => {
  await copyLibrary();
  const { id } = (await listPresets(newPhone.db)).at(-1);
  await updatePreset(newPhone.db, id, { name: 'Mine', text: 'Be kind.' });

  await syncInOrder(oldPhone, newPhone);

  expect((await listOwnPresetTexts(newPhone)).sort()).toEqual([
    'Be brief.',
    'Be kind.',
  ]);
});

test('each text is in History once, whichever phone edits or signs in first', async () => {
  const step = fc.record({ isNewPhone: fc.boolean(), isEdit: fc.boolean() });
  await fc.assert(
    fc.asyncProperty(fc.array(step, { maxLength: 6 }), async steps => {
      await createPhones();
      await copyLibrary();
      const expectedBodies = ['One', 'Two'];
      for (const [index, { isNewPhone, isEdit }] of steps.entries()) {
        const device = isNewPhone ? newPhone : oldPhone;
        if (isEdit) {
          expectedBodies.push(`Edit ${index}`);
          await editPrompt(device, promptId, { body: `Edit ${index}` });
        } else {
          await device.sync();
        }
      }
      await syncInOrder(oldPhone, newPhone, oldPhone);

      const library = await describeLibrary(newPhone.db);
      expect(library).toEqual(await describeLibrary(oldPhone.db));
      expect(library.categoryPaths).toEqual([['Work'], ['Work', 'Sales']]);
      expect(
        library.prompts[0].versions.map(({ body }) => body).sort(),
      ).toEqual(expectedBodies.sort());
    }),
    { numRuns: 20 },
  );
});
