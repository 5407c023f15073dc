import { listAttempts } from '../../../src/db/improveAttempts';
import { getPrompt } from '../../../src/db/prompts';
import { createPrompt } from '../../../src/db/savePrompt';
import { deletePromptsForever, trashPrompts } from '../../../src/db/trash';
import { acceptAttempt, discardAttempts } from '../../../src/improve/decisions';
import { ImproveSession } from '../../../src/improve/ImproveSession';
import { splitIntoPassages } from '../../../src/text/passages';
import {
  createImproveFixture,
  editPromptBody,
  flushPromises,
  listVersionSources,
} from '../../support/improveFixture';

const ORIGINAL = 'Write to {{who}}.\nKeep it short.';
const SUGGESTION = 'Write a letter to {{who}}.\nKeep it concise.';
const CHOICE = { providerKind: 'openai', presetText: 'Clarify.' };

let db, requests, dependencies, promptId, session;

beforeEach(async () => {
  ({ db, requests, dependencies } = await createImproveFixture());
  promptId = await createPrompt(db, { title: 'Letter', body: ORIGINAL });
  session = await ImproveSession.load(dependencies, promptId);
});
afterEach(() => db.close());

const getState = () => session.store.getState();
const getBody = async () => (await getPrompt(db, promptId)).body;

async function getLatestRequest() {
  await flushPromises();
  return requests.at(-1);
}

function startRequest() {
  session.improvePrompt(CHOICE);
  return getLatestRequest();
}

async function receiveSuggestion(text = SUGGESTION) {
  await (await startRequest()).resolveWith(text);
}

async function deletePrompt() {
  await trashPrompts(db, [promptId]);
  await deletePromptsForever(db, [promptId]);
}

describe('requests', () => {
  test('unsaved typing is saved and then sent', async () => {
    dependencies.flushEditor.mockImplementationOnce(() =>
      editPromptBody(db, promptId, 'Typed just now'),
    );
    expect(await startRequest()).toMatchObject({
      ...CHOICE,
      body: 'Typed just now',
    });
  });

  test('nothing is sent if unsaved typing cannot be saved', async () => {
    dependencies.flushEditor.mockRejectedValueOnce(new Error('SQLITE_FULL'));
    expect(await startRequest()).toBeUndefined();
    expect(getState()).toMatchObject({
      step: 'choose',
      notice: { kind: 'failure' },
    });
  });

  test('a second request is ignored while one is running', async () => {
    await startRequest();
    await startRequest();
    expect(requests).toHaveLength(1);
  });

  test('a reply opens Review and leaves the prompt unchanged', async () => {
    await receiveSuggestion();
    expect(getState()).toMatchObject({
      step: 'review',
      attempts: [{ reviewedText: SUGGESTION, model: 'test-model' }],
    });
    expect(await getBody()).toBe(ORIGINAL);
  });

  test('an unchanged reply creates no attempt', async () => {
    await receiveSuggestion(ORIGINAL);
    expect(getState()).toMatchObject({
      step: 'choose',
      attempts: [],
      notice: { kind: 'unchanged' },
    });
  });

  test('a cut-off reply creates no attempt', async () => {
    await (await startRequest()).rejectWith('truncated', 'Write a');
    expect(getState()).toMatchObject({
      attempts: [],
      notice: { error: { partialText: 'Write a' } },
    });
  });

  test('Stop aborts the request and keeps the streamed text', async () => {
    const request = await startRequest();
    request.onText('Write a');
    session.stopRequest();
    expect(request.signal.aborted).toBe(true);
    expect(getState().notice.error).toMatchObject({
      code: 'cancelled',
      partialText: 'Write a',
    });
  });

  test.each([
    ['reply', request => request.resolveWith('Late')],
    ['error', request => request.rejectWith('busy')],
    ['stream update', request => request.onText('Late')],
  ])(
    'a late %s of a stopped request does not affect the next one',
    async (_name, settleRequest) => {
      const stoppedRequest = await startRequest();
      session.stopRequest();
      await startRequest();
      await settleRequest(stoppedRequest);
      expect(getState()).toMatchObject({
        step: 'wait',
        attempts: [],
        streamedText: '',
        notice: null,
      });
    },
  );

  test('Refine sends the reviewed text and compares the reply with the original', async () => {
    await receiveSuggestion();
    session.editSuggestion('Edited');
    session.refineAttempt('Warmer');
    const request = await getLatestRequest();
    await request.resolveWith('Refined');
    expect(request).toMatchObject({
      providerKind: 'openai',
      body: 'Edited',
      instruction: 'Warmer',
    });
    expect(getState().attempts[1]).toMatchObject({
      originalBody: ORIGINAL,
      reviewedText: 'Refined',
    });
  });

  test('a failed Refine returns to Review, and Retry repeats it', async () => {
    await receiveSuggestion();
    session.refineAttempt('Warmer');
    await (await getLatestRequest()).rejectWith('busy');
    expect(getState().step).toBe('review');
    session.retryRequest();
    await flushPromises();
    expect(requests[2]).toMatchObject({
      body: SUGGESTION,
      instruction: 'Warmer',
    });
  });

  test('Fix asks for the lost variable', async () => {
    await receiveSuggestion('Write a letter.');
    session.fixVariables();
    expect((await getLatestRequest()).instruction).toContain('{{who}}');
  });
});

describe('stored attempts', () => {
  beforeEach(() => receiveSuggestion());

  test('a new session resumes Review at the latest attempt, with edits', async () => {
    session.editSuggestion('Edited');
    await receiveSuggestion('Second');
    session = await ImproveSession.load(dependencies, promptId);
    expect(getState()).toMatchObject({
      step: 'review',
      attemptIndex: 1,
      attempts: [{ reviewedText: 'Edited' }, { reviewedText: 'Second' }],
    });
  });

  test.each([
    ['Accept', () => acceptAttempt(session)],
    ['Discard', () => discardAttempts(session)],
    ['Delete forever', deletePrompt],
  ])('%s deletes them', async (_name, performAction) => {
    await performAction();
    expect(await listAttempts(db, promptId)).toEqual([]);
  });

  test('undoing Discard restores them', async () => {
    await (await discardAttempts(session)).undo();
    expect(await listAttempts(db, promptId)).toMatchObject([
      { suggestion: SUGGESTION },
    ]);
  });

  test('a failed write is reported, and Review continues', async () => {
    jest.spyOn(db, 'write').mockRejectedValueOnce(new Error('SQLITE_FULL'));
    await receiveSuggestion('Second');
    expect(dependencies.onStorageError).toHaveBeenCalledTimes(1);
    expect(getState()).toMatchObject({ step: 'review', attemptIndex: 1 });
  });
});

describe('Accept', () => {
  beforeEach(() => receiveSuggestion());

  test('writes one ai version and sets the flag', async () => {
    await acceptAttempt(session);
    expect(await getPrompt(db, promptId)).toMatchObject({
      body: SUGGESTION,
      aiImproved: true,
    });
    expect(await listVersionSources(db, promptId)).toEqual(['ai', 'edit']);
  });

  test('is undone by a restore version and the earlier flag', async () => {
    await (await acceptAttempt(session)).undo();
    expect(await getPrompt(db, promptId)).toMatchObject({
      body: ORIGINAL,
      aiImproved: false,
    });
    expect(await listVersionSources(db, promptId)).toEqual([
      'restore',
      'ai',
      'edit',
    ]);
  });

  test('is not undone over a later edit', async () => {
    const result = await acceptAttempt(session);
    await editPromptBody(db, promptId, 'Newer');
    await expect(result.undo()).rejects.toThrow('has changed since');
    expect(await getBody()).toBe('Newer');
  });

  test('saves the selected attempt', async () => {
    await receiveSuggestion('Second');
    session.selectAttempt(0);
    await acceptAttempt(session);
    expect(await getBody()).toBe(SUGGESTION);
  });

  test('omits dropped changes', async () => {
    const passages = splitIntoPassages(ORIGINAL, SUGGESTION);
    session.dropChanges(passages, [passages[1].id]);
    await acceptAttempt(session);
    expect(await getBody()).toBe('Write a letter to {{who}}.\nKeep it short.');
  });

  test.each([
    [' \n', 'The suggestion is empty'],
    [ORIGINAL, 'Same as the original'],
  ])('refuses the text %j', async (text, message) => {
    session.editSuggestion(text);
    await expect(acceptAttempt(session)).rejects.toThrow(message);
    expect(await listVersionSources(db, promptId)).toEqual(['edit']);
  });

  test('does not replace newer text', async () => {
    dependencies.flushEditor.mockImplementationOnce(() =>
      editPromptBody(db, promptId, 'Newer'),
    );
    expect(await acceptAttempt(session)).toBeNull();
    expect(getState().notice).toEqual({ kind: 'promptChanged' });
    expect(await getBody()).toBe('Newer');
  });

  test('replaces newer text once it has been reported', async () => {
    await editPromptBody(db, promptId, 'Newer');
    await acceptAttempt(session);
    await acceptAttempt(session, getState().prompt.body);
    expect(await getBody()).toBe(SUGGESTION);
    expect(await listVersionSources(db, promptId)).toEqual([
      'ai',
      'edit',
      'edit',
    ]);
  });

  test('reports a deleted prompt', async () => {
    await deletePrompt();
    await expect(acceptAttempt(session)).rejects.toThrow(
      'This prompt was deleted',
    );
  });
});
