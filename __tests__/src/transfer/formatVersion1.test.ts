// Release 1.0 wrote this fixture. Every later release must read it, so it is never regenerated.
import { join } from 'node:path';
import { openNodeFile } from '../../../dev/nodeFiles';
import { openNodeLibrary } from '../../../dev/nodeLibrary';
import { listPresets } from '../../../src/db/presets';
import { importFile, restoreBackup } from '../../../src/transfer/importFile';
import { describeLibrary } from '../../support/transfer';

const FIXTURE_PATH = join(__dirname, 'fixtures/export-v1.json');
const [CREATED_AT, IMPROVED_AT, LAST_ACTION_AT] = [10, 11, 12].map(day =>
  Date.UTC(2026, 0, day, 9),
);

let db;
beforeEach(async () => {
  db = await openNodeLibrary({ getTime: () => LAST_ACTION_AT + 1000 });
});
afterEach(() => db.close());

test('a format version 1 file imports whole', async () => {
  await importFile(db, await openNodeFile(FIXTURE_PATH));

  const improvedBody = 'Write a "short" email\nto {{audience}}.';
  expect(await describeLibrary(db)).toMatchObject({
    categoryPaths: [['Work'], ['Work', 'UI/UX'], ['Empty']],
    tags: [
      { name: 'email, long', color: 'pink' },
      { name: 'unused', color: 'teal' },
    ],
    prompts: [
      {
        id: 'b5b9faec-9adb-4c8a-a937-ae9a820bd6cf',
        title: 'Launch email',
        body: improvedBody,
        categoryPath: ['Work', 'UI/UX'],
        tags: ['email, long'],
        isFavorite: true,
        aiImproved: true,
        createdAt: CREATED_AT,
        updatedAt: IMPROVED_AT,
        lastUsedAt: LAST_ACTION_AT,
        deletedAt: null,
        versions: [
          {
            body: 'Write to {{audience}}.',
            source: 'edit',
            deviceId: 'device-1',
            deviceName: 'Phone',
            createdAt: CREATED_AT,
          },
          { body: improvedBody, source: 'ai', createdAt: IMPROVED_AT },
        ],
      },
      { title: '翻译 😀', body: '', deletedAt: LAST_ACTION_AT },
    ],
  });
});

test('a format version 1 file restores its presets', async () => {
  await restoreBackup(db, await openNodeFile(FIXTURE_PATH));

  expect((await listPresets(db)).at(-1)).toMatchObject({
    name: 'Terse',
    text: 'Cut it down.',
  });
});
