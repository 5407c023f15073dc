// An editing session on a real database, under Jest's fake timers.
import { sql } from 'kysely';
import { openNodeLibrary } from '../../dev/nodeLibrary';
import { upsertPromptRows } from '../../src/db/promptRows';
import { getPrompt } from '../../src/db/prompts';
import { createPrompt } from '../../src/db/savePrompt';
import { loadPreferenceStore } from '../../src/device/preferenceStore';
import { EditorSession } from '../../src/editor/EditorSession';

/** Lets pending database work finish, without advancing the clock. */
export function flushPromises() {
  return jest.advanceTimersByTimeAsync(0);
}

async function startSession(db, storedItems, duringLaunch) {
  const preferences = await loadPreferenceStore({
    getAllItems: async () => storedItems,
    setItem: async (key, value) => {
      storedItems[key] = value;
    },
  });
  const onConflict = jest.fn();
  const session = new EditorSession({ db, preferences, onConflict });
  const unsubscribe = session.subscribeToChanges();
  await Promise.all([session.restoreTabs(), duringLaunch?.(session)]);

  return {
    db,
    session,
    preferences,
    onConflict,
    getTabs: () => session.store.getState().tabs,
    getBody: promptId => session.getDocument(promptId).text.body,
    getStoredBody: async promptId => (await getPrompt(db, promptId)).body,

    /** Oldest first. */
    listVersions: promptId =>
      db.read
        .selectFrom('promptVersions')
        .select(['source', 'body'])
        .where('promptId', '=', promptId)
        .orderBy('sequence')
        .execute(),

    async openStoredPrompt(body) {
      const promptId = await createPrompt(db, { title: 'Title', body });
      await session.openPrompt(promptId);
      return promptId;
    },

    typeText(promptId, text) {
      const previousBody = session.getDocument(promptId).text.body;
      session.editBody(promptId, { previousBody, body: previousBody + text });
    },

    /** Changes the prompt as a pull from another device does. */
    async saveElsewhere(promptId, changes) {
      const prompt = await getPrompt(db, promptId);
      await db.write(['prompts'], tx =>
        upsertPromptRows(tx, [
          { ...prompt, ...changes, contentHash: undefined },
        ]),
      );
      await flushPromises();
    },

    setWritable: isWritable =>
      sql.raw(`PRAGMA query_only = ${!isWritable}`).execute(db.read),

    async close() {
      await flushPromises();
      jest.clearAllTimers();
      await db.close();
    },

    /** Abandons this session without a final save, and starts another on the same storage. */
    killAndRelaunch(duringNextLaunch) {
      unsubscribe();
      jest.clearAllTimers();
      return startSession(db, storedItems, duringNextLaunch);
    },
  };
}

export async function launchEditor() {
  jest.useFakeTimers();
  return startSession(await openNodeLibrary(), {});
}
