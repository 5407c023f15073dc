import Papa from 'papaparse';
import { openNodeLibrary } from '../../../dev/nodeLibrary';
import { listEveryPromptId } from '../../../src/db/transfer/exportQueries';
import { exportPrompts } from '../../../src/transfer/exportPrompts';
import {
  createRecords,
  createTemporaryFileStore,
  exportText,
  importRecords,
  limitFileStore,
} from '../../support/transfer';

let db;
beforeEach(async () => {
  db = await openNodeLibrary();
});
afterEach(() => db.close());

async function exportAll(files, request = {}) {
  const promptIds = await listEveryPromptId(db);
  return exportPrompts(db, files, {
    format: 'json',
    promptIds,
    includeVersions: false,
    ...request,
  });
}

describe('JSON', () => {
  test('is one valid document in the requested order, across pages', async () => {
    await importRecords(db, createRecords(1100));
    const promptIds = (await listEveryPromptId(db)).reverse();

    const json = JSON.parse(await exportText(db, 'json', { promptIds }));

    expect(json).toMatchObject({ format: 'cuefolio', formatVersion: 1 });
    expect(json.prompts.map(prompt => prompt.id)).toEqual(promptIds);
  });

  test('holds versions only on request', async () => {
    await importRecords(db, createRecords(1));

    expect(await exportText(db, 'json', { includeVersions: true })).toContain(
      '"versions"',
    );
    expect(
      await exportText(db, 'json', { includeVersions: false }),
    ).not.toContain('"versions"');
  });

  test('of a selection names no other category or tag, and no preset', async () => {
    await importRecords(db, [
      { body: 'a', category: 'Work/Mail', tags: ['shared'] },
      { body: 'b', category: 'Private', tags: ['secret'] },
    ]);
    const promptIds = (await listEveryPromptId(db)).slice(0, 1);

    expect(
      JSON.parse(await exportText(db, 'json', { promptIds })),
    ).toMatchObject({
      categories: [{ name: 'Work' }, { name: 'Mail' }],
      tags: [{ name: 'shared' }],
      presets: [],
    });
  });
});

describe('CSV', () => {
  test('starts with a byte-order mark and the eight columns', async () => {
    await importRecords(db, createRecords(1));

    const [header] = (await exportText(db, 'csv')).split('\r\n');

    expect(header).toBe(
      '\ufeffid,title,body,tags,category,favorite,created,updated',
    );
  });

  test('keeps a spreadsheet from evaluating any cell', async () => {
    await importRecords(db, [
      { title: '=1+1', body: '- one\n- two', tags: ['@me'], category: '+1' },
    ]);

    const { data } = Papa.parse(await exportText(db, 'csv'), { header: true });

    expect(data[0]).toMatchObject({
      title: "'=1+1",
      body: "'- one\n- two",
      tags: "'@me",
      category: "'+1",
    });
  });
});

test('HTML escapes the title, body, category and tags', async () => {
  const markup = '<img src=x>';
  await importRecords(db, [
    { title: markup, body: markup, tags: [markup], category: markup },
  ]);

  const html = await exportText(db, 'html');

  expect(html).not.toContain('<img');
  expect(html.match(/&lt;img src=x&gt;/g)).toHaveLength(4);
});

test('text separates prompts with --- and lists their details', async () => {
  await importRecords(db, [
    {
      title: 'Mail',
      body: 'Hi {{name}}',
      category: 'Work/Sales',
      tags: ['a', 'b'],
      favorite: true,
      created: '2024-01-15',
    },
    { body: 'Second', created: '2024-01-15', updated: '2024-02-20' },
  ]);

  expect(await exportText(db, 'text')).toBe(`Mail
Category: Work/Sales
Tags: a, b
Favorite: yes
Created: 2024-01-15
Updated: 2024-01-15

Hi {{name}}

---

Untitled
Created: 2024-01-15
Updated: 2024-02-20

Second
`);
});

test('an empty scope is refused', async () => {
  await expect(exportAll(createTemporaryFileStore())).rejects.toThrow(
    'There are no prompts to export.',
  );
});

describe('the exports directory', () => {
  let files;
  beforeEach(async () => {
    files = createTemporaryFileStore();
    await importRecords(db, createRecords(3));
  });

  test('holds only the latest export', async () => {
    await exportAll(files);
    const { location } = await exportAll(files, { format: 'csv' });

    expect(await files.listFiles('exports')).toMatchObject([
      { name: location.name },
    ]);
  });

  test('holds no partial file after a full disk', async () => {
    await expect(exportAll(limitFileStore(files, 300))).rejects.toThrow(
      'ENOSPC',
    );
    expect(await files.listFiles('exports')).toEqual([]);
  });

  test('holds no file after an abort', async () => {
    const controller = new AbortController();

    const exportedFile = await exportAll(files, {
      signal: controller.signal,
      onProgress: () => controller.abort(),
    });

    expect(exportedFile).toBeNull();
    expect(await files.listFiles('exports')).toEqual([]);
  });
});
