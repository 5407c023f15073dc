// A real library, and an ImproveService whose requests the test settles.
import { setImmediate as waitForImmediate } from 'node:timers/promises';
import { openNodeLibrary } from '../../dev/nodeLibrary';
import { ImproveError } from '../../src/ai/ImproveError';
import { getPrompt } from '../../src/db/prompts';
import { savePrompt } from '../../src/db/savePrompt';
import { listVersions } from '../../src/db/versions';

/** The in-memory database resolves in microtasks, so one macrotask completes all pending work. */
export const flushPromises = () => waitForImmediate();

export async function createImproveFixture() {
  let time = 0;
  const db = await openNodeLibrary({ getTime: () => (time += 1) });
  const requests = [];
  const improvePrompt = options =>
    new Promise((resolve, reject) => {
      requests.push({
        ...options,
        resolveWith(text) {
          resolve({
            text,
            providerKind: options.providerKind,
            model: 'test-model',
            isUnchanged: text === options.body,
          });
          return flushPromises();
        },
        rejectWith(code, partialText) {
          reject(new ImproveError(code, partialText));
          return flushPromises();
        },
      });
    });
  const dependencies = {
    db,
    service: { improvePrompt },
    flushEditor: jest.fn(async () => {}),
    onStorageError: jest.fn(),
  };
  return { db, requests, dependencies };
}

export async function editPromptBody(db, promptId, body) {
  const base = await getPrompt(db, promptId);
  await savePrompt(db, { promptId, base, text: { title: base.title, body } });
}

/** Newest first. */
export async function listVersionSources(db, promptId) {
  return (await listVersions(db, promptId)).map(version => version.source);
}
