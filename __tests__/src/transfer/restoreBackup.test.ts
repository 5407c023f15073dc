import { createMemoryFile } from '../../../dev/memoryFiles';
import { openNodeLibrary } from '../../../dev/nodeLibrary';
import { createCategory, renameCategory } from '../../../src/db/categories';
import { deleteCategory } from '../../../src/db/deleteCategory';
import {
  createPreset,
  deletePreset,
  listPresets,
} from '../../../src/db/presets';
import { getPrompt } from '../../../src/db/prompts';
import { createPrompt, savePrompt } from '../../../src/db/savePrompt';
import { createTag, deleteTag } from '../../../src/db/tags';
import { listEveryPromptId } from '../../../src/db/transfer/exportQueries';
import { emptyTrash, trashPrompts } from '../../../src/db/trash';
import { listBackups } from '../../../src/transfer/backup/backupFiles';
import { createBackup } from '../../../src/transfer/backup/createBackup';
import { restoreBackup } from '../../../src/transfer/importFile';
import {
  createTemporaryFileStore,
  describeLibrary,
} from '../../support/transfer';

const TEXT = { title: 'Mail', body: 'Original' };

let db;
let category;
let tag;
let preset;
let promptId;
let backupFile;
let backedUpLibrary;

beforeEach(async () => {
  db = await openNodeLibrary();
  await createCategory(db, { name: 'Empty', parentId: null });
  category = await createCategory(db, { name: 'Work', parentId: null });
  tag = await createTag(db, 'email', 'pink');
  preset = await createPreset(db, { name: 'Terse', text: 'Cut it down.' });
  promptId = await createPrompt(db, {
    ...TEXT,
    categoryId: category.id,
    tagIds: [tag.id],
  });
  // Its text equals the first prompt's, so matching by text would lose it.
  await trashPrompts(db, [await createPrompt(db, TEXT)]);

  const files = createTemporaryFileStore();
  await createBackup(db, files, await listEveryPromptId(db));
  backupFile = (await listBackups(files))[0].file;
  backedUpLibrary = await describeLibrary(db);
});
afterEach(() => db.close());

test('a new device gets everything, including Trash, empty categories and presets', async () => {
  const newDb = await openNodeLibrary();

  await restoreBackup(newDb, backupFile);

  expect(await describeLibrary(newDb)).toEqual(backedUpLibrary);
  expect((await listPresets(newDb)).map(({ text }) => text)).toEqual(
    (await listPresets(db)).map(({ text }) => text),
  );
  await newDb.close();
});

test('newer prompts stay, and nothing is added twice', async () => {
  await createPrompt(db, { title: 'Newer', body: 'Text' });
  const libraryBefore = await describeLibrary(db);

  const result = await restoreBackup(db, backupFile);

  expect(result).toMatchObject({ addedCount: 0, skippedCount: 2 });
  expect(await describeLibrary(db)).toEqual(libraryBefore);
});

test('a purged prompt returns under its id, with new version ids', async () => {
  const { currentVersionId } = await getPrompt(db, promptId);
  await trashPrompts(db, [promptId]);
  await emptyTrash(db);

  await restoreBackup(db, backupFile);

  const prompt = await getPrompt(db, promptId);
  expect(prompt).toMatchObject({ ...TEXT, deletedAt: null });
  expect(prompt.currentVersionId).not.toBe(currentVersionId);
});

test('edited text stays current, and the backup’s text becomes one import version', async () => {
  await savePrompt(db, {
    promptId,
    base: TEXT,
    text: { ...TEXT, body: 'Edited' },
  });

  const result = await restoreBackup(db, backupFile);
  await restoreBackup(db, backupFile);

  expect(result.differingTextCount).toBe(1);
  expect((await describeLibrary(db)).prompts[0]).toMatchObject({
    body: 'Edited',
    versions: [
      { body: 'Original' },
      { body: 'Edited' },
      { body: 'Original', source: 'import' },
    ],
  });
});

test('a deleted category returns once, under a new id, with its prompts', async () => {
  await deleteCategory(db, category.id);

  await restoreBackup(db, backupFile);
  await restoreBackup(db, backupFile);

  expect(await describeLibrary(db)).toEqual(backedUpLibrary);
  expect((await getPrompt(db, promptId)).categoryId).not.toBe(category.id);
});

test('a renamed category is matched by id', async () => {
  await renameCategory(db, category.id, 'Office');

  await restoreBackup(db, backupFile);

  expect((await describeLibrary(db)).categoryPaths).toEqual([
    ['Empty'],
    ['Office'],
  ]);
});

test('a deleted tag returns with its color and its prompts', async () => {
  await deleteTag(db, tag.id);

  await restoreBackup(db, backupFile);

  expect(await describeLibrary(db)).toEqual(backedUpLibrary);
});

test('a deleted preset returns once, under a new id', async () => {
  await deletePreset(db, preset.id);

  await restoreBackup(db, backupFile);
  await restoreBackup(db, backupFile);

  const restoredPresets = (await listPresets(db)).filter(
    ({ name }) => name === 'Terse',
  );
  expect(restoredPresets).toHaveLength(1);
  expect(restoredPresets[0].id).not.toBe(preset.id);
});

test.each([
  ['prompts.json', '[{"body":"a"}]'],
  ['prompts.csv', 'body\na'],
])('%s from another app is not accepted as a backup', async (name, content) => {
  await expect(
    restoreBackup(db, createMemoryFile(name, content)),
  ).rejects.toThrow('isn’t a Cuefolio backup');
});
