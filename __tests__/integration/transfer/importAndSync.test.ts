import { createMemoryFile } from '../../../dev/memoryFiles';
import { deleteCategory } from '../../../src/db/deleteCategory';
import { getPrompt } from '../../../src/db/prompts';
import { deleteTag } from '../../../src/db/tags';
import { emptyTrash, trashPrompts } from '../../../src/db/trash';
import { importFile, restoreBackup } from '../../../src/transfer/importFile';
import {
  createSyncedPair,
  editPrompt,
  readHistory,
  syncInOrder,
} from '../../support/syncDevices';
import {
  describeLibrary,
  exportText,
  importRecords,
} from '../../support/transfer';

const RECORD = {
  id: '0f8c2a6e-3b1d-4c57-9e40-7a5d1b2c3e4f',
  title: 'Mail',
  body: 'Imported',
  tags: ['email'],
  categoryPath: ['Work', 'Sales'],
};

let phone;
let tablet;
let promptId;
let exportedFile;

async function findRecord({ db }) {
  return (await describeLibrary(db)).prompts.find(({ id }) => id === RECORD.id);
}

beforeEach(async () => {
  ({ phone, tablet, promptId } = await createSyncedPair());
  await importRecords(phone.db, [RECORD]);
  await syncInOrder(phone, tablet);
  exportedFile = createMemoryFile(
    'export.json',
    await exportText(phone.db, 'json'),
  );
});

test('an imported prompt reaches another device with its tags and category', async () => {
  expect(await findRecord(tablet)).toMatchObject(RECORD);
});

test.each([
  ['import', importFile],
  ['restore', restoreBackup],
])(
  '%s brings back a prompt, category and tag that the server knows as deleted',
  async (_operation, applyFile) => {
    const { categoryId, tagIds } = await getPrompt(phone.db, RECORD.id);
    await trashPrompts(phone.db, [RECORD.id]);
    await emptyTrash(phone.db);
    await deleteCategory(phone.db, categoryId);
    await deleteTag(phone.db, tagIds[0]);
    await syncInOrder(phone, tablet);

    await applyFile(phone.db, exportedFile);
    await syncInOrder(phone, tablet);

    expect(await findRecord(tablet)).toMatchObject({
      ...RECORD,
      deletedAt: null,
    });
    expect(await findRecord(phone)).toEqual(await findRecord(tablet));
  },
);

test('a backup’s older text syncs as history, and the edit stays current', async () => {
  await editPrompt(phone, promptId, { body: 'Edited' });

  await restoreBackup(phone.db, exportedFile);
  await syncInOrder(phone, tablet);

  expect((await getPrompt(tablet.db, promptId)).body).toBe('Edited');
  expect(await readHistory(tablet, promptId)).toEqual([
    'edit: Original',
    'edit: Edited',
    'import: Original',
  ]);
});
