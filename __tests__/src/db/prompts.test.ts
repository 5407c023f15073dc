import { setPromptsFavorite } from '../../../src/db/bulkActions';
import { getPrompts } from '../../../src/db/prompts';
import { savePrompt } from '../../../src/db/savePrompt';
import {
  addPrompts,
  markLibraryJoined,
  openTestLibrary,
} from '../../support/testLibrary';

let db;
let ids;
beforeEach(async () => {
  db = await openTestLibrary();
  ids = await addPrompts(db, [{}, {}, {}]);
});
afterEach(() => db.close());

async function listSyncStates() {
  return (await getPrompts(db, ids)).map(prompt => prompt.syncState);
}

test('returns the prompts that exist, in the requested order', async () => {
  expect(await getPrompts(db, [ids[2], 'unknown', ids[0]])).toMatchObject([
    { id: ids[2] },
    { id: ids[0] },
  ]);
});

test('syncState is local before the library has joined an account', async () => {
  expect(await listSyncStates()).toEqual(['local', 'local', 'local']);
});

test('syncState follows the queue and the merge badge', async () => {
  await savePrompt(db, {
    promptId: ids[2],
    base: { title: 'Outdated', body: '' },
    text: { title: 'Local', body: '' },
  });
  await markLibraryJoined(db);
  await setPromptsFavorite(db, [ids[1]], true);
  expect(await listSyncStates()).toEqual(['synced', 'pending', 'conflict']);
});
