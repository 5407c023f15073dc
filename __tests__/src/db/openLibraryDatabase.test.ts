import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { sql } from 'kysely';
import { openNodeLibrary } from '../../../dev/nodeLibrary';
import {
  getUserMessage,
  UserFacingError,
} from '../../../src/core/UserFacingError';
import { getPrompt } from '../../../src/db/prompts';
import { createPrompt } from '../../../src/db/savePrompt';
import { listTags } from '../../../src/db/tags';
import { listTitles, openTestLibrary } from '../../support/testLibrary';

describe('a database file', () => {
  let directory;
  let path;
  beforeEach(() => {
    directory = mkdtempSync(join(tmpdir(), 'cuefolio-test-'));
    path = join(directory, 'library.db');
  });
  afterEach(() => rmSync(directory, { recursive: true }));

  test('keeps its prompts when it is reopened', async () => {
    const db = await openNodeLibrary({ path });
    const promptId = await createPrompt(db, { title: 'Kept', body: 'Text' });
    await db.close();

    const reopened = await openNodeLibrary({ path });
    expect(await getPrompt(reopened, promptId)).toMatchObject({ body: 'Text' });
    await reopened.close();
  });

  test('that is corrupt is refused and left unchanged', async () => {
    const content = 'not a database '.repeat(100);
    writeFileSync(path, content);
    await expect(openNodeLibrary({ path })).rejects.toThrow(UserFacingError);
    expect(readFileSync(path, 'utf8')).toBe(content);
  });

  test('from a newer version is refused and left unchanged', async () => {
    const db = await openNodeLibrary({ path });
    await sql`PRAGMA user_version = 999`.execute(db.read);
    await db.close();
    const content = readFileSync(path);

    await expect(openNodeLibrary({ path })).rejects.toThrow('newer version');
    expect(readFileSync(path).equals(content)).toBe(true);
  });
});

describe('write', () => {
  let db;
  beforeEach(async () => {
    db = await openTestLibrary();
  });
  afterEach(() => db.close());

  function insertTagThenFail() {
    return db.write(['tags'], async tx => {
      await tx.query
        .insertInto('tags')
        .values({ id: 'id', name: 'name', color: 'blue' })
        .execute();
      await new Promise(resolve => setImmediate(resolve));
      throw new Error('injected failure');
    });
  }

  test('notifies subscribers of its topics', async () => {
    const listener = jest.fn();
    db.subscribe(listener);
    await createPrompt(db, { title: '', body: 'Text' });
    expect(listener.mock.calls).toEqual([[['prompts', 'versions']]]);
  });

  test('notifies nobody when it fails', async () => {
    const listener = jest.fn();
    db.subscribe(listener);
    await expect(insertTagThenFail()).rejects.toThrow('injected failure');
    expect(listener).not.toHaveBeenCalled();
  });

  test('rolls back without affecting concurrent reads and writes', async () => {
    const [, tags] = await Promise.all([
      insertTagThenFail().catch(() => {}),
      listTags(db),
      createPrompt(db, { title: 'Concurrent', body: '' }),
    ]);
    expect(tags).toEqual([]);
    expect(await listTitles(db)).toEqual(['Concurrent']);
  });

  test('reports full storage, and works again afterwards', async () => {
    await sql`PRAGMA max_page_count = 100`.execute(db.read);
    const error = await createPrompt(db, {
      title: 'Large',
      body: 'x'.repeat(500_000),
    }).catch(reason => reason);
    expect(getUserMessage(error)).toContain('out of storage');

    await createPrompt(db, { title: 'Small', body: '' });
    expect(await listTitles(db)).toEqual(['Small']);
  });
});
