// The fixture is a pg_dump of a database that release 1.0.0 wrote. Never regenerate it.
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { Client } from 'pg';
import { startDevServices } from '../../../dev/devServices';
import { openNodeLibrary } from '../../../dev/nodeLibrary';
import { createTemporaryDatabase } from '../../../dev/postgres';
import { syncLibrary } from '../../../dev/sync/nodeTransport';
import { insertTestSession } from '../../../dev/testAccounts';
import { connectDatabase } from '../../../server/db/database';
import { getCategoryTree } from '../../../src/db/categories';
import { listPresets } from '../../../src/db/presets';
import { getPrompt } from '../../../src/db/prompts';
import { listTags } from '../../../src/db/tags';
import { editPrompt, readHistory } from '../../support/syncDevices';

const DUMP_PATH = path.join(__dirname, '../../fixtures/server-1.0.0.sql');
const PROMPT_ID = '00000000-0000-4000-8000-000000000001';

let database;
let services;
let session;
let db;

function syncDevice() {
  return syncLibrary(db, services.addresses.backendUrl, session);
}

beforeAll(async () => {
  database = await createTemporaryDatabase();
  const client = new Client(database.url);
  await client.connect();
  await client
    .query(await readFile(DUMP_PATH, 'utf8'))
    .finally(() => client.end());

  services = await startDevServices({ port: 0, databaseUrl: database.url });
  const connection = connectDatabase(database.url);
  session = await insertTestSession(connection.db, 'ada@example.test').finally(
    connection.close,
  );
  db = await openNodeLibrary();
  await syncDevice();
});
afterAll(async () => {
  await db.close();
  await services.stop();
  await database.drop();
});

test('a new device receives the prompt with its category and tag', async () => {
  const { categoryId, isFavorite } = await getPrompt(db, PROMPT_ID);
  expect(isFavorite).toBe(true);
  expect((await getCategoryTree(db)).nodesById.get(categoryId).path).toEqual([
    'Work',
    'Email',
  ]);
  expect(await listTags(db)).toMatchObject([{ name: 'café', promptCount: 1 }]);
});

test('a new device receives History with its merge version', async () => {
  expect((await readHistory({ db }, PROMPT_ID)).slice(0, 3)).toEqual([
    'edit: Hi {{name}}',
    'edit: 你好 {{name}} 👋',
    'merge: Hello {{name}},\n"welcome"',
  ]);
});

test('a new device receives the preset', async () => {
  expect(await listPresets(db)).toMatchObject([
    { name: 'Formal', text: 'Use a formal tone.' },
  ]);
});

test('an edit of the stored text applies without a conflict', async () => {
  await editPrompt({ db }, PROMPT_ID, { body: 'Edited' });
  await syncDevice();
  expect((await getPrompt(db, PROMPT_ID)).body).toBe('Edited');
});
