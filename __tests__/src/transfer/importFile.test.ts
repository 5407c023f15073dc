import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { createMemoryFile } from '../../../dev/memoryFiles';
import { openNodeLibrary } from '../../../dev/nodeLibrary';
import { DEFAULT_LIBRARY_QUERY } from '../../../src/core/libraryQuery';
import { getUserMessage } from '../../../src/core/UserFacingError';
import { createCategory } from '../../../src/db/categories';
import { countPrompts, getLibraryCounts } from '../../../src/db/promptCounts';
import { createPrompt } from '../../../src/db/savePrompt';
import { createTag } from '../../../src/db/tags';
import { trashPrompts } from '../../../src/db/trash';
import { importFile } from '../../../src/transfer/importFile';
import {
  formatImportNotes,
  formatImportSummary,
} from '../../../src/transfer/importResult';
import { CHUNK_BYTES } from '../../../src/transfer/read/readText';
import {
  createRecords,
  describeLibrary,
  exportText,
  importRecords,
} from '../../support/transfer';

let db;
beforeEach(async () => {
  db = await openNodeLibrary();
});
afterEach(() => db.close());

describe('duplicates', () => {
  test('a second import of one file adds nothing', async () => {
    await importRecords(db, createRecords(3));

    const result = await importRecords(db, createRecords(3));

    expect(formatImportSummary(result)).toBe('0 added · 3 skipped · 0 errors');
  });

  test('a repeated text or id within one file is skipped', async () => {
    const id = randomUUID();

    const result = await importRecords(db, [
      { id, body: 'a' },
      { body: 'a' },
      { id: id.toUpperCase(), body: 'b' },
    ]);

    expect(result).toMatchObject({ addedCount: 1, skippedCount: 2 });
  });

  test('a known id leaves the library unchanged', async () => {
    const id = await createPrompt(db, { title: 'Mine', body: 'My text' });
    const libraryBefore = await describeLibrary(db);

    await importRecords(db, [
      { id, body: 'Other', tags: ['new'], category: 'New', favorite: true },
    ]);

    expect(await describeLibrary(db)).toEqual(libraryBefore);
  });

  test('an equal hash with another title and body is not a duplicate', async () => {
    await createPrompt(db, { title: 'ab', body: 'c' });

    expect(
      (await importRecords(db, [{ title: 'a', body: 'bc' }])).addedCount,
    ).toBe(1);
  });

  test('two files that both number their prompts from 1 are not duplicates', async () => {
    await importRecords(db, [{ id: '1', body: 'a' }]);

    expect((await importRecords(db, [{ id: '1', body: 'b' }])).addedCount).toBe(
      1,
    );
  });

  test('the result says when a duplicate is in Trash', async () => {
    const record = { title: 'A', body: 'a' };
    await trashPrompts(db, [await createPrompt(db, record)]);

    expect(formatImportNotes(await importRecords(db, [record]))).toContain(
      '1 of them is in Trash.',
    );
  });
});

test('an imported prompt has one import version and can be searched at once', async () => {
  await importRecords(db, [{ title: 'A', body: 'Review my code' }]);

  expect((await describeLibrary(db)).prompts[0].versions).toMatchObject([
    { source: 'import', body: 'Review my code' },
  ]);
  expect(
    await countPrompts(db, { ...DEFAULT_LIBRARY_QUERY, search: 'review' }),
  ).toBe(1);
});

test('existing categories and tags are reused, whatever their case', async () => {
  await createCategory(db, { name: 'Équipe', parentId: null });
  await createTag(db, 'Émail', 'pink');

  await importRecords(db, [
    { body: 'a', category: 'ÉQUIPE/Mail', tags: ['émail', 'ÉMAIL'] },
  ]);

  expect(await describeLibrary(db)).toMatchObject({
    categoryPaths: [['Équipe'], ['Équipe', 'Mail']],
    tags: [{ name: 'Émail', color: 'pink', promptCount: 1 }],
  });
});

test('long names are shortened and deep paths folded, and the result says so', async () => {
  const result = await importRecords(db, [
    {
      title: 't'.repeat(201),
      body: 'a',
      tags: ['g'.repeat(41)],
      category: 'c'.repeat(81),
    },
    { body: 'b', category: '1/2/3/4/5/6/7' },
  ]);

  expect((await describeLibrary(db)).prompts).toMatchObject([
    {
      title: 't'.repeat(200),
      tags: ['g'.repeat(40)],
      categoryPath: ['c'.repeat(80)],
    },
    { categoryPath: ['1', '2', '3', '4', '5'] },
  ]);
  expect(formatImportNotes(result)).toEqual([
    'A title, tag or category name was too long in 1 prompt and was shortened.',
    'Categories go 5 levels deep, so 1 prompt moved up to the last level.',
  ]);
});

test('a prompt that was deleted long ago arrives in Trash', async () => {
  const result = await importRecords(db, [
    { body: 'a', deletedAt: '2020-01-01' },
  ]);

  expect(result.addedToTrashCount).toBe(1);
  expect((await getLibraryCounts(db)).collections.trash).toBe(1);
});

test('invalid bytes late in a file refuse it before anything is added', async () => {
  const bytes = Buffer.from(
    `body\na\n${' '.repeat(CHUNK_BYTES)}\nCafé\n`,
    'latin1',
  );

  await expect(
    importFile(db, createMemoryFile('a.csv', bytes)),
  ).rejects.toThrow('isn’t UTF-8');
  expect((await describeLibrary(db)).prompts).toEqual([]);
});

test('progress rises in steps to 1', async () => {
  const fractions = [];

  await importRecords(db, createRecords(1200), {
    onProgress: fraction => fractions.push(fraction),
  });

  expect(fractions.length).toBeGreaterThan(3);
  expect(fractions).toEqual([...fractions].sort());
  expect(fractions.at(-1)).toBe(1);
});

test('a file long enough for commits of several pages is imported whole', async () => {
  await importRecords(db, createRecords(3700));

  expect((await getLibraryCounts(db)).collections.all).toBe(3700);
});

test('subscribers are notified once, not for each page', async () => {
  const listener = jest.fn();
  db.subscribe(listener);

  await importRecords(db, createRecords(600));

  expect(listener).toHaveBeenCalledTimes(1);
});

describe('an interrupted import', () => {
  const records = createRecords(1200).map(record => ({
    ...record,
    category: 'Work/Mail',
  }));

  async function expectSecondRunToComplete() {
    const result = await importRecords(db, records);
    const library = await describeLibrary(db);

    expect(result.addedCount).toBeGreaterThan(0);
    expect(result.skippedCount).toBeGreaterThan(0);
    expect(library.prompts.map(prompt => prompt.body)).toEqual(
      records.map(record => record.body),
    );
    expect(library.categoryPaths).toEqual([['Work'], ['Work', 'Mail']]);
  }

  test('completes without duplicates after it was stopped', async () => {
    const controller = new AbortController();
    await importRecords(db, records, {
      signal: controller.signal,
      onProgress: fraction => fraction > 0.3 && controller.abort(),
    });

    await expectSecondRunToComplete();
  });

  test('completes without duplicates after the disk was full', async () => {
    await sql`PRAGMA max_page_count = 250`.execute(db.read);
    const message = await importRecords(db, records).catch(getUserMessage);
    await sql`PRAGMA max_page_count = 100000`.execute(db.read);

    expect(message).toContain('out of storage');
    await expectSecondRunToComplete();
  });
});

describe('an altered export', () => {
  async function importAlteredExport(alterText) {
    const sourceDb = await openNodeLibrary();
    await importRecords(
      sourceDb,
      createRecords(3).map(record => ({ ...record, category: 'Work' })),
    );
    const text = await exportText(sourceDb, 'json');
    await sourceDb.close();
    return importFile(db, createMemoryFile('export.json', alterText(text)));
  }

  test.each([
    ['indented', text => JSON.stringify(JSON.parse(text), null, 2)],
    ['minified', text => JSON.stringify(JSON.parse(text))],
    ['saved on Windows', text => `\ufeff${text.replaceAll('\n', '\r\n')}`],
  ])('still imports when %s', async (_change, alterText) => {
    expect(await importAlteredExport(alterText)).toMatchObject({
      addedCount: 3,
      errors: [],
    });
  });

  test('is refused when cut off after a complete record', async () => {
    await expect(
      importAlteredExport(text => text.replace('\n]}\n', '')),
    ).rejects.toThrow('cut off');
  });

  test('loses only the prompt whose line is damaged', async () => {
    const result = await importAlteredExport(text =>
      text.replace('"Text 2"', '"Text 2'),
    );

    expect(result).toMatchObject({ addedCount: 2, errors: [{ rowNumber: 2 }] });
  });

  test('rebuilds a damaged category from its prompts’ paths', async () => {
    const result = await importAlteredExport(text =>
      text.replace('"name":"Work"', '"name":null'),
    );

    expect(result).toMatchObject({ addedCount: 3, damagedEntryCount: 1 });
    expect((await describeLibrary(db)).categoryPaths).toEqual([['Work']]);
  });
});
