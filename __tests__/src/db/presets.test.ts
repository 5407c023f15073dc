import { STARTER_PRESETS } from '../../../src/core/starterPresets';
import {
  createPreset,
  deletePreset,
  duplicatePreset,
  listPresets,
  updatePreset,
} from '../../../src/db/presets';
import { openTestLibrary } from '../../support/testLibrary';

const [starter] = STARTER_PRESETS;

let db;
beforeEach(async () => {
  db = await openTestLibrary();
});
afterEach(() => db.close());

test('a new library holds the starters', async () => {
  expect(await listPresets(db)).toEqual(STARTER_PRESETS);
});

test('refuses text over the limit', async () => {
  await expect(
    createPreset(db, { name: 'Long', text: 'x'.repeat(2_001) }),
  ).rejects.toThrow('at most 2,000 characters');
});

test('an edit keeps the id and the position', async () => {
  const input = { name: 'Edited', text: 'Text' };
  await updatePreset(db, starter.id, input);
  expect((await listPresets(db))[0]).toEqual({ id: starter.id, ...input });
});

test('an edit of a deleted preset is kept as a new one', async () => {
  await deletePreset(db, starter.id);
  await updatePreset(db, starter.id, { name: 'Edited', text: 'Text' });
  expect((await listPresets(db)).at(-1)).toMatchObject({ name: 'Edited' });
});

test('an edit from an outdated base keeps both texts', async () => {
  await updatePreset(db, starter.id, { ...starter, text: 'Remote' }, starter);
  await updatePreset(db, starter.id, { ...starter, text: 'Local' }, starter);
  const presets = await listPresets(db);
  expect([presets[0].text, presets.at(-1).text]).toEqual(['Remote', 'Local']);
});

test('a duplicate gets a distinct name', async () => {
  expect(await duplicatePreset(db, starter.id)).toMatchObject({
    name: `${starter.name} copy`,
    text: starter.text,
  });
});

test('Undo of a deletion creates the preset under a new id', async () => {
  await (await deletePreset(db, starter.id)).undo();
  const restored = (await listPresets(db)).at(-1);
  expect(restored).toMatchObject({ name: starter.name, text: starter.text });
  expect(restored.id).not.toBe(starter.id);
});
