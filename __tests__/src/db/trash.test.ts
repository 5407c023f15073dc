import { sql } from 'kysely';
import { saveDraft } from '../../../src/db/drafts';
import { countPrompts } from '../../../src/db/promptCounts';
import { savePrompt } from '../../../src/db/savePrompt';
import {
  deletePromptsForever,
  emptyTrash,
  purgeExpiredPrompts,
  restorePrompts,
  trashPrompts,
} from '../../../src/db/trash';
import {
  addPrompts,
  buildQuery,
  DAY_MS,
  indexAllPrompts,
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

test('Delete forever spares a prompt that is not in Trash', async () => {
  const ids = await addPrompts(db, [
    { title: 'Live' },
    { deletedAt: db.clock.now },
  ]);
  expect(await deletePromptsForever(db, ids)).toBe(1);
  expect(await readAllPrompts(db)).toMatchObject([{ title: 'Live' }]);
});

test.each([
  'promptBodies',
  'promptVersions',
  'promptTags',
  'drafts',
  'titleIndex',
  'textIndex',
])('emptying Trash deletes the rows in %s', async table => {
  const text = { title: 'Title', body: 'Body' };
  const [promptId] = await addPrompts(db, [{ ...text, tags: ['a'] }]);
  await saveDraft(db, { promptId, text, base: text });
  await indexAllPrompts(db);
  await trashPrompts(db, [promptId]);
  const selectRows = sql`SELECT 1 FROM ${sql.table(table)}`;
  expect((await selectRows.execute(db.read)).rows).toHaveLength(1);

  await emptyTrash(db);
  expect((await selectRows.execute(db.read)).rows).toHaveLength(0);
});

test('Undo of Restore leaves a prompt that was edited since', async () => {
  const base = { title: 'Old', body: '' };
  const ids = await addPrompts(
    db,
    Array(2).fill({ ...base, deletedAt: db.clock.now }),
  );
  const result = await restorePrompts(db, ids);
  await savePrompt(db, {
    promptId: ids[0],
    base,
    text: { ...base, title: 'Edited' },
  });
  await result.undo();
  expect(await listTitles(db)).toEqual(['Edited']);
});

describe('after 30 days', () => {
  beforeEach(() =>
    addPrompts(db, [
      { title: 'Expired', deletedAt: db.clock.now - 30 * DAY_MS },
      { title: 'Recent', deletedAt: db.clock.now - 30 * DAY_MS + 1 },
    ]),
  );

  test('a prompt is no longer listed or counted', async () => {
    expect(await listTitles(db, { collection: 'trash' })).toEqual(['Recent']);
    expect(await countPrompts(db, buildQuery({ collection: 'trash' }))).toBe(1);
  });

  test('a local library purges it', async () => {
    await purgeExpiredPrompts(db);
    expect(await readAllPrompts(db)).toMatchObject([{ title: 'Recent' }]);
  });

  test('a joined library leaves the purge to the server', async () => {
    await markLibraryJoined(db);
    await purgeExpiredPrompts(db);
    expect(await readAllPrompts(db)).toHaveLength(2);
  });
});
