import { buildTag } from '../../../src/core/tags';
import {
  duplicatePrompts,
  movePrompts,
  setPromptsFavorite,
} from '../../../src/db/bulkActions';
import { deleteCategory } from '../../../src/db/deleteCategory';
import { getPrompts } from '../../../src/db/prompts';
import { changePromptTags } from '../../../src/db/promptTags';
import { savePrompt } from '../../../src/db/savePrompt';
import { trashPrompts } from '../../../src/db/trash';
import {
  addCategoryChain,
  addPrompts,
  listTitles,
  markLibraryJoined,
  openTestLibrary,
  readAllPrompts,
} from '../../support/testLibrary';

let db;
beforeEach(async () => {
  db = await openTestLibrary();
});
afterEach(() => db.close());

describe.each([
  ['move', (ids, categoryId) => movePrompts(db, ids, categoryId)],
  ['favorite', ids => setPromptsFavorite(db, ids, true)],
  ['tag', ids => changePromptTags(db, ids, { add: [buildTag('a')] })],
  ['duplicate', ids => duplicatePrompts(db, ids)],
  ['trash', ids => trashPrompts(db, ids)],
])('%s', (_name, runAction) => {
  let ids;
  let categoryId;
  beforeEach(async () => {
    ids = await addPrompts(db, [{ updatedAt: 1 }]);
    [categoryId] = await addCategoryChain(db, ['Work']);
  });

  function readQueue() {
    return db.read.selectFrom('syncQueue').selectAll().execute();
  }

  test('accepts more ids than SQLite has parameters, and ignores unknown ones', async () => {
    const unknownIds = Array.from({ length: 50_000 }, (_, index) => `${index}`);
    const result = await runAction([...unknownIds, ...ids], categoryId);
    expect(result.changedCount).toBe(1);
  });

  test('does not change the updated time', async () => {
    await runAction(ids, categoryId);
    expect(await getPrompts(db, ids)).toMatchObject([{ updatedAt: 1 }]);
  });

  test('queues nothing before the library has joined an account', async () => {
    await runAction(ids, categoryId);
    expect(await readQueue()).toEqual([]);
  });

  test('is queued for sync, and so is its Undo', async () => {
    await markLibraryJoined(db);
    const result = await runAction(ids, categoryId);
    const itemCount = (await readQueue()).length;
    await result.undo();
    expect(itemCount).toBeGreaterThan(0);
    expect((await readQueue()).length).toBeGreaterThan(itemCount);
  });
});

describe('movePrompts', () => {
  test('refuses a deleted category', async () => {
    const ids = await addPrompts(db, [{}]);
    await expect(movePrompts(db, ids, 'deleted')).rejects.toThrow(
      'no longer exists',
    );
  });

  test('Undo returns each prompt to its own category, unless it has moved again', async () => {
    const [first, second, third] = await addCategoryChain(db, ['A', 'B', 'C']);
    const ids = await addPrompts(db, [{ categoryId: first }, {}, {}]);
    const result = await movePrompts(db, ids, second);
    await movePrompts(db, [ids[2]], third);
    await result.undo();
    expect(
      (await getPrompts(db, ids)).map(prompt => prompt.categoryId),
    ).toEqual([first, null, third]);
  });

  test('Undo uses Uncategorized if the earlier category is gone', async () => {
    const [first, second] = await addCategoryChain(db, ['A', 'B']);
    const ids = await addPrompts(db, [{ categoryId: first }]);
    const result = await movePrompts(db, ids, second);
    await deleteCategory(db, first);
    await result.undo();
    expect(await getPrompts(db, ids)).toMatchObject([{ categoryId: null }]);
  });
});

describe('duplicatePrompts', () => {
  test('copies the body, category and tags under a distinct title', async () => {
    const [categoryId] = await addCategoryChain(db, ['Work']);
    const ids = await addPrompts(db, [
      { title: 'Plan', body: 'Text', categoryId, tags: ['a'] },
    ]);
    await duplicatePrompts(db, ids);
    await duplicatePrompts(db, ids);
    expect(await readAllPrompts(db)).toMatchObject(
      ['Plan', 'Plan copy', 'Plan copy 2'].map(title => ({
        title,
        body: 'Text',
        categoryId,
        tagIds: [buildTag('a').id],
      })),
    );
  });

  test('Undo keeps a copy that has been edited', async () => {
    const ids = await addPrompts(db, [{ title: 'A' }, { title: 'B' }]);
    const result = await duplicatePrompts(db, ids);
    const copy = (await readAllPrompts(db)).at(-1);
    await savePrompt(db, {
      promptId: copy.id,
      base: copy,
      text: { ...copy, body: 'New' },
    });
    await result.undo();
    expect(await listTitles(db)).toEqual(['A', 'B', 'B copy']);
  });
});
