import { movePrompts } from '../../../src/db/bulkActions';
import {
  createCategory,
  moveCategory,
  renameCategory,
  reorderCategory,
} from '../../../src/db/categories';
import { deleteCategory } from '../../../src/db/deleteCategory';
import { getPrompt, getPrompts } from '../../../src/db/prompts';
import {
  addCategoryChain,
  addPrompts,
  listCategoryPaths,
  openTestLibrary,
} from '../../support/testLibrary';

let db;
beforeEach(async () => {
  db = await openTestLibrary();
});
afterEach(() => db.close());

test.each([
  ['  ', 'Enter a name.'],
  ['x'.repeat(81), 'Use at most 80 characters.'],
  [' CAFÉ ', 'already a category named “Café”'],
])('refuses the name %j', async (name, message) => {
  await addCategoryChain(db, ['Café']);
  await expect(createCategory(db, { name, parentId: null })).rejects.toThrow(
    message,
  );
});

test('allows a rename that changes only the case', async () => {
  const [id] = await addCategoryChain(db, ['work']);
  await renameCategory(db, id, 'Work');
  expect(await listCategoryPaths(db)).toEqual(['Work']);
});

test('refuses a sixth level', async () => {
  await expect(addCategoryChain(db, [...'ABCDEF'])).rejects.toThrow(
    'at most 5 levels',
  );
  expect(await listCategoryPaths(db)).toHaveLength(5);
});

test('a move counts the height of the branch', async () => {
  const targetIds = await addCategoryChain(db, [...'ABCD']);
  const [branchId] = await addCategoryChain(db, ['X', 'Y']);
  await expect(moveCategory(db, branchId, targetIds[3])).rejects.toThrow(
    'at most 5 levels',
  );
  await moveCategory(db, branchId, targetIds[2]);
  expect(await listCategoryPaths(db)).toContain('A/B/C/X/Y');
});

test('refuses a move under a descendant', async () => {
  const [parentId, childId] = await addCategoryChain(db, ['A', 'B']);
  await expect(moveCategory(db, parentId, childId)).rejects.toThrow(
    'inside itself',
  );
});

test('refuses a move beside a category of the same name', async () => {
  const [, childId] = await addCategoryChain(db, ['A', 'A']);
  await expect(moveCategory(db, childId, null)).rejects.toThrow(
    'already a category',
  );
});

test.each([
  [1, 'up', 'BAC'],
  [1, 'down', 'ACB'],
  [0, 'up', 'ABC'],
  [2, 'down', 'ABC'],
])('moving sibling %i %s gives %s', async (index, direction, expected) => {
  const ids = [];
  for (const name of 'ABC') {
    ids.push(...(await addCategoryChain(db, [name])));
  }
  await reorderCategory(db, ids[index], direction);
  expect(await listCategoryPaths(db)).toEqual([...expected]);
});

describe('deleteCategory', () => {
  test('puts the children in its position', async () => {
    const [id] = await addCategoryChain(db, ['A', 'B', 'C']);
    await addCategoryChain(db, ['Z']);
    await deleteCategory(db, id);
    expect(await listCategoryPaths(db)).toEqual(['B', 'B/C', 'Z']);
  });

  test('uncategorizes its prompts, including those in Trash', async () => {
    const [categoryId] = await addCategoryChain(db, ['A']);
    const ids = await addPrompts(db, [
      { categoryId },
      { categoryId, deletedAt: db.clock.now },
    ]);
    await deleteCategory(db, categoryId);
    expect(await getPrompts(db, ids)).toMatchObject([
      { categoryId: null },
      { categoryId: null },
    ]);
  });

  test('Undo leaves a prompt that was moved since', async () => {
    const [categoryId, otherId] = await addCategoryChain(db, ['A', 'B']);
    const [promptId] = await addPrompts(db, [{ categoryId }]);
    const deletion = await deleteCategory(db, categoryId);
    await movePrompts(db, [promptId], otherId);
    await deletion.undo();
    expect(await getPrompt(db, promptId)).toMatchObject({
      categoryId: otherId,
    });
  });

  test('Undo leaves a child whose branch no longer fits', async () => {
    const [id, childId] = await addCategoryChain(db, ['A', 'B']);
    const deletion = await deleteCategory(db, id);
    await addCategoryChain(db, [...'CDEF'], childId);
    await deletion.undo();
    expect(await listCategoryPaths(db)).toEqual(
      expect.arrayContaining(['A', 'B/C/D/E/F']),
    );
  });

  test('Undo makes it a root if its parent is gone', async () => {
    const [parentId, id] = await addCategoryChain(db, ['A', 'B']);
    const deletion = await deleteCategory(db, id);
    await deleteCategory(db, parentId);
    await deletion.undo();
    expect(await listCategoryPaths(db)).toEqual(['B']);
  });
});
