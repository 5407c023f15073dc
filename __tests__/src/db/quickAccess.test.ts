import { getPrompt } from '../../../src/db/prompts';
import {
  getQuickAccessLists,
  recordPromptUse,
} from '../../../src/db/quickAccess';
import { addPrompts, openTestLibrary } from '../../support/testLibrary';

let db;
beforeEach(async () => {
  db = await openTestLibrary();
});
afterEach(() => db.close());

test('Recent holds the 10 prompts that were copied last', async () => {
  const ids = await addPrompts(db, Array(12).fill({}));
  for (const [index, id] of ids.entries()) {
    await recordPromptUse(db, id, index + 1);
  }
  const { recent } = await getQuickAccessLists(db);
  expect(recent.map(prompt => prompt.id)).toEqual(ids.slice(2).reverse());
});

test('neither list includes Trash', async () => {
  const fields = { isFavorite: true, lastUsedAt: 1 };
  const [id] = await addPrompts(db, [
    fields,
    { ...fields, deletedAt: db.clock.now },
  ]);
  expect(await getQuickAccessLists(db)).toMatchObject({
    favorites: [{ id }],
    recent: [{ id }],
  });
});

test('a copy that is reported late does not move lastUsedAt backwards', async () => {
  const [id] = await addPrompts(db, [{ lastUsedAt: 20 }]);
  await recordPromptUse(db, id, 10);
  expect(await getPrompt(db, id)).toMatchObject({ lastUsedAt: 20 });
});
