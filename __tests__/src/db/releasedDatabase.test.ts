// The database that release 1.0.0 wrote must open, whole, in every later release.
import { copyFileSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { openNodeLibrary } from '../../../dev/nodeLibrary';
import { DEFAULT_LIBRARY_QUERY } from '../../../src/core/libraryQuery';
import { getCategoryTree } from '../../../src/db/categories';
import { listDrafts } from '../../../src/db/drafts';
import { listAttempts } from '../../../src/db/improveAttempts';
import { listPresets } from '../../../src/db/presets';
import { getLibraryCounts } from '../../../src/db/promptCounts';
import { listPrompts } from '../../../src/db/promptList';
import { getPrompt } from '../../../src/db/prompts';
import { listTags } from '../../../src/db/tags';
import { runSyncCycle } from '../../../src/sync/syncCycle';
import { createSyncAccount, readHistory } from '../../support/syncDevices';

const PROMPT_ID = '0b6f6f5e-3c1d-4f7a-9a52-6d1e8c2b7a10';
const WRITE_TIME = Date.UTC(2027, 0, 8);

let directory;
let db;

beforeEach(async () => {
  directory = mkdtempSync(join(tmpdir(), 'cuefolio-test-'));
  const path = join(directory, 'library.db');
  copyFileSync(join(__dirname, '../../fixtures/phone-1.0.0.db'), path);
  db = await openNodeLibrary({ path, getTime: () => WRITE_TIME });
});

afterEach(async () => {
  await db.close();
  rmSync(directory, { recursive: true });
});

test('the collections keep their counts', async () => {
  expect((await getLibraryCounts(db)).collections).toEqual({
    all: 2,
    favorites: 1,
    aiImproved: 1,
    uncategorized: 1,
    trash: 1,
  });
});

test('a prompt keeps its text and times', async () => {
  expect(await getPrompt(db, PROMPT_ID)).toMatchObject({
    title: 'Greeting 👋',
    body: 'Hello, {{name}}!',
    createdAt: WRITE_TIME,
    lastUsedAt: WRITE_TIME,
  });
});

test('a prompt keeps its category and tags', async () => {
  const { categoryId, tagIds } = await getPrompt(db, PROMPT_ID);

  expect((await getCategoryTree(db)).nodesById.get(categoryId).path).toEqual([
    'Work',
    'Émails',
  ]);
  expect(await listTags(db)).toMatchObject([
    { id: tagIds[0], name: 'Café', color: 'teal' },
  ]);
});

test('a prompt keeps its versions', async () => {
  expect(await readHistory({ db }, PROMPT_ID)).toEqual([
    'edit: Hi {{name}}',
    'ai: Hello, {{name}}!',
  ]);
});

test('the preset, the draft and the pending suggestion keep their text', async () => {
  expect((await listPresets(db)).at(-1).text).toBe('Use a formal tone.');
  expect(await listDrafts(db)).toMatchObject([
    { text: { body: 'Unsaved text' } },
  ]);
  expect(await listAttempts(db, PROMPT_ID)).toMatchObject([
    { suggestion: 'Dear {{name}},' },
  ]);
});

test.each([
  ['an indexed', 'hello', 'Greeting 👋'],
  ['an unindexed', '英文', '翻译'],
])('search finds %s prompt', async (_description, search, title) => {
  expect(
    (await listPrompts(db, { ...DEFAULT_LIBRARY_QUERY, search })).items,
  ).toMatchObject([{ title }]);
});

test('the queued changes reach another device', async () => {
  const otherDevice = await (await createSyncAccount()).addDevice();

  await runSyncCycle({
    db,
    transport: otherDevice.transport,
    signal: new AbortController().signal,
    onConflict: jest.fn(),
  });
  await otherDevice.sync();

  expect(await readHistory(otherDevice, PROMPT_ID)).toHaveLength(2);
  expect((await getLibraryCounts(otherDevice.db)).collections.all).toBe(2);
});
