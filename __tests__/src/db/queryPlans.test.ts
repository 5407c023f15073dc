// These reads must not grow with the library. Without statistics, SQLite's plans do not depend on its size.
import { nodeCrypto, openNodeConnection } from '../../../dev/nodeLibrary';
import { COLLECTIONS, SORT_FIELDS } from '../../../src/core/libraryQuery';
import { buildTag } from '../../../src/core/tags';
import { movePrompts, setPromptsFavorite } from '../../../src/db/bulkActions';
import { openLibraryDatabase } from '../../../src/db/openLibraryDatabase';
import { countPrompts } from '../../../src/db/promptCounts';
import { changePromptTags, getTagCoverage } from '../../../src/db/promptTags';
import { getQuickAccessLists } from '../../../src/db/quickAccess';
import {
  deletePromptsForever,
  restorePrompts,
  trashPrompts,
} from '../../../src/db/trash';
import {
  addCategoryChain,
  addPrompts,
  buildQuery,
  readAllPages,
} from '../../support/testLibrary';

const SORTING_STEP = 'USE TEMP B-TREE FOR ORDER BY';

let db;
let promptIds;
let planSteps: string[] | null;

beforeEach(async () => {
  const connection = openNodeConnection();
  planSteps = null;
  db = await openLibraryDatabase({
    crypto: nodeCrypto,
    identity: { deviceId: 'device', deviceName: 'Device' },
    connection: {
      close: connection.close,
      async execute(sql, parameters) {
        if (planSteps) {
          const { rows } = await connection.execute(
            `EXPLAIN QUERY PLAN ${sql}`,
            parameters,
          );
          planSteps.push(...rows.map(row => row.detail));
        }
        return connection.execute(sql, parameters);
      },
    },
  });
  promptIds = await addPrompts(db, [{}, {}]);
  planSteps = [];
});
afterEach(() => db.close());

test.each(COLLECTIONS)(
  'every sort of %s is read in index order',
  async collection => {
    for (const field of SORT_FIELDS) {
      for (const direction of ['asc', 'desc']) {
        await readAllPages(
          db,
          buildQuery({ collection, sort: { field, direction } }),
          1,
        );
      }
    }
    expect(planSteps.filter(step => step.includes('TEMP B-TREE'))).toEqual([]);
  },
);

test('Quick access reads only favorites and used prompts', async () => {
  await getQuickAccessLists(db);
  expect(
    planSteps.filter(
      step => step.includes(' prompts ') || step === SORTING_STEP,
    ),
  ).toEqual([
    expect.stringContaining('list_favorites_titleSortKey'),
    expect.stringContaining('promptsByLastUsedAt'),
  ]);
});

test('bulk actions and their Undo reach prompts and links only by key', async () => {
  const [categoryId] = await addCategoryChain(db, ['Work']);
  await (await movePrompts(db, promptIds, categoryId)).undo();
  await (await setPromptsFavorite(db, promptIds, true)).undo();
  await (
    await changePromptTags(db, promptIds, { add: [buildTag('a')] })
  ).undo();
  await getTagCoverage(db, promptIds);
  await trashPrompts(db, promptIds);
  await (await restorePrompts(db, promptIds)).undo();
  await deletePromptsForever(db, promptIds);
  expect(planSteps.filter(step => step.startsWith('SCAN prompt'))).toEqual([]);
});

// SQLite 3.55 built with OMIT_UTF16, as in node-sqlite3-wasm 0.8.62, reads the whole vocabulary.
test('a short search term reads a range of the vocabulary', async () => {
  await countPrompts(db, buildQuery({ search: '翻译' }));
  // 1537 is fts5vocab's code for the term column with a lower and an upper bound.
  expect(planSteps).toContain('SCAN textIndexTerms VIRTUAL TABLE INDEX 1537:');
});
