import { countPrompts } from '../../../src/db/promptCounts';
import { listPrompts } from '../../../src/db/promptList';
import { indexPendingPrompts } from '../../../src/db/searchIndex';
import {
  addPrompts,
  buildQuery,
  indexAllPrompts,
  listTitles,
  openTestLibrary,
  readAllPages,
} from '../../support/testLibrary';

let db;
beforeEach(async () => {
  db = await openTestLibrary();
});
afterEach(() => db.close());

describe.each([
  ['before indexing', false],
  ['after indexing', true],
])('%s', (_name, isIndexed) => {
  beforeEach(async () => {
    // The fillers sort first, so that the search gives up scanning and uses the index.
    await addPrompts(db, [
      ...Array(60).fill({ title: 'A filler' }),
      { title: 'Compiler', body: 'An engineer writes C++ for GPT-4' },
      { title: 'Letter', body: 'A résumé in a {{tone}}', tags: ['career'] },
      { title: 'Quote', body: 'Say "hello" to 100% of snake_case' },
      { title: 'Software engineer', body: 'Writes an essay' },
      { title: 'Translator', body: '请帮我翻译' },
    ]);
    if (isIndexed) {
      await indexAllPrompts(db);
    }
  });

  test.each([
    ['ngineer', ['Software engineer', 'Compiler']],
    ['RESUME', ['Letter']],
    ['翻译', ['Translator']],
    ['译', ['Translator']],
    ['c++ gpt-4', ['Compiler']],
    ['{{tone}}', ['Letter']],
    ['%', ['Quote']],
    ['_', ['Quote']],
    ['"', ['Quote']],
    ['"engineer writes"', ['Compiler']],
    ['letter career tone', ['Letter']],
    ['zq', []],
  ])('%s finds %j', async (search, expected) => {
    expect(await listTitles(db, { search })).toEqual(expected);
  });
});

test.each(['plain ', 'Größe ', 'e\u0301e\u0301 ', '😀 '])(
  'the preview highlights a match that follows a long run of %j',
  async filler => {
    await addPrompts(db, [
      { body: `${filler.repeat(500)}CAFÉ ${filler.repeat(500)}` },
    ]);
    const [{ preview }] = await readAllPages(
      db,
      buildQuery({ search: 'cafe' }),
    );
    expect(
      preview.highlights.map(({ start, end }) =>
        preview.text.slice(start, end),
      ),
    ).toEqual(['CAFÉ']);
  },
);

test('a match in the title alone previews the first line', async () => {
  await addPrompts(db, [{ title: 'My plan', body: '# First\nSecond' }]);
  expect(await readAllPages(db, buildQuery({ search: 'plan' }))).toMatchObject([
    {
      titleHighlights: [{ start: 3, end: 7 }],
      preview: { text: 'First', highlights: [] },
    },
  ]);
});

test('a search over the length limit is refused', async () => {
  await expect(listTitles(db, { search: 'x'.repeat(501) })).rejects.toThrow(
    'at most 500 characters',
  );
});

test('the longest allowed search stays within the limits of SQLite', async () => {
  const characters = Array.from({ length: 250 }, (_, index) =>
    String.fromCharCode(0x4e00 + index),
  );
  await addPrompts(db, [{ tags: characters }]);
  const query = buildQuery({ search: characters.join(' ') });
  expect(await readAllPages(db, query)).toHaveLength(1);
  expect(await countPrompts(db, query)).toBe(1);
});

test('an indexing batch ends after one very long body', async () => {
  await addPrompts(db, [{ body: 'word '.repeat(50_000) }, {}, {}]);
  expect(await indexPendingPrompts(db)).toBe(1);
  expect(await indexPendingPrompts(db)).toBe(2);
  expect(await indexPendingPrompts(db)).toBe(0);
});

describe('a long count', () => {
  const query = buildQuery({ search: 'common' });
  beforeEach(() => addPrompts(db, Array(3_000).fill({ body: 'common' })));

  test('lets a later page finish first', async () => {
    const count = countPrompts(db, query);
    const page = listPrompts(db, buildQuery());
    expect(await Promise.race([count, page])).toHaveProperty('items');
    expect(await count).toBe(3_000);
  });

  test('stops when its signal aborts', async () => {
    const controller = new AbortController();
    const count = countPrompts(db, query, controller.signal);
    controller.abort();
    await expect(count).rejects.toThrow('aborted');
  });
});
