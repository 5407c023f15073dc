import fc from 'fast-check';
import { MAX_CATEGORY_DEPTH } from '../../../src/core/limits';
import { getCategoryTree } from '../../../src/db/categories';
import { countPrompts, getLibraryCounts } from '../../../src/db/promptCounts';
import { listTags } from '../../../src/db/tags';
import {
  actionArbitrary,
  runAction,
  seedLibrary,
  undoableActionArbitrary,
} from '../../support/libraryActions';
import {
  buildQuery,
  DAY_MS,
  readAllPrompts,
  withTestLibrary,
} from '../../support/testLibrary';

const actionsArbitrary = fc.array(actionArbitrary, {
  maxLength: 25,
  size: 'max',
});

function createInvariantProperty(expectInvariant) {
  return fc.asyncProperty(actionsArbitrary, actions =>
    withTestLibrary(async db => {
      await seedLibrary(db);
      for (const action of actions) {
        await runAction(db, action);
        await expectInvariant(db);
      }
    }),
  );
}

async function expectValidTree(db) {
  const rows = await db.read.selectFrom('categories').selectAll().execute();
  const nodes = [...(await getCategoryTree(db)).nodesById.values()];
  // A cycle or a dangling parent would make rows unreachable from the roots.
  expect(nodes).toHaveLength(rows.length);
  expect(nodes.filter(node => node.depth > MAX_CATEGORY_DEPTH)).toEqual([]);
}

async function expectCountsEqualRecount(db) {
  const prompts = await readAllPrompts(db);
  const nodes = [...(await getCategoryTree(db)).nodesById.values()];
  const countLive = predicate =>
    prompts.filter(prompt => prompt.deletedAt === null && predicate(prompt))
      .length;
  const countLevel = node => countLive(prompt => prompt.categoryId === node.id);
  const countSubtree = node =>
    node.children.reduce(
      (sum, child) => sum + countSubtree(child),
      countLevel(node),
    );

  expect(await getLibraryCounts(db)).toEqual({
    collections: {
      all: countLive(() => true),
      favorites: countLive(prompt => prompt.isFavorite),
      aiImproved: countLive(prompt => prompt.aiImproved),
      uncategorized: countLive(prompt => prompt.categoryId === null),
      trash: prompts.filter(
        prompt => prompt.deletedAt > db.clock.now - 30 * DAY_MS,
      ).length,
    },
    categories: Object.fromEntries(
      nodes.map(node => [node.id, countSubtree(node)]),
    ),
    categoryLevels: Object.fromEntries(
      nodes.map(node => [node.id, countLevel(node)]),
    ),
  });
  const tagFilter = { mode: 'none', tagIds: [] };
  expect(await countPrompts(db, buildQuery({ tagFilter }))).toBe(
    countLive(prompt => prompt.tagIds.length === 0),
  );
  for (const tag of await listTags(db)) {
    expect(tag.promptCount).toBe(
      countLive(prompt => prompt.tagIds.includes(tag.id)),
    );
  }
}

/** Identifies categories by their position in the tree, because Undo gives a deleted one a new id. */
async function readSnapshot(db) {
  const nodes = [...(await getCategoryTree(db)).nodesById.values()];
  return {
    categoryPaths: nodes.map(node => node.path),
    tags: await listTags(db),
    prompts: (await readAllPrompts(db)).map(prompt => ({
      ...prompt,
      categoryId: nodes.findIndex(node => node.id === prompt.categoryId),
    })),
  };
}

test('the category tree is valid after every action', async () => {
  await fc.assert(createInvariantProperty(expectValidTree), { numRuns: 40 });
});

test('every count equals a recount after every action', async () => {
  await fc.assert(createInvariantProperty(expectCountsEqualRecount), {
    numRuns: 25,
  });
});

test('undoing actions in reverse order restores each earlier state', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(actionArbitrary),
      fc.array(undoableActionArbitrary, { minLength: 1, maxLength: 10 }),
      (setupActions, actions) =>
        withTestLibrary(async db => {
          await seedLibrary(db);
          for (const action of setupActions) {
            await runAction(db, action);
          }
          const steps = [];
          for (const action of actions) {
            const snapshot = await readSnapshot(db);
            steps.unshift({ snapshot, result: await runAction(db, action) });
          }
          for (const { snapshot, result } of steps) {
            await result?.undo();
            expect(await readSnapshot(db)).toEqual(snapshot);
          }
        }),
    ),
    { numRuns: 60 },
  );
});
