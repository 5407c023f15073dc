import { getPrompts } from '../../../src/db/prompts';
import { createPrompt } from '../../../src/db/savePrompt';
import { BulkRun } from '../../../src/improve/BulkRun';
import { formatBulkPlan } from '../../../src/improve/bulkStatus';
import { discardAttempts } from '../../../src/improve/decisions';
import {
  createImproveFixture,
  editPromptBody,
  flushPromises,
} from '../../support/improveFixture';

const BODIES = ['One {{a}}', 'Two {{b}}', 'Three {{c}}'];

let db, requests, dependencies, promptIds, run;

beforeEach(async () => {
  ({ db, requests, dependencies } = await createImproveFixture());
});
afterEach(() => db.close());

const getItems = () => run.store.getState().items;
const getStatusKinds = () => getItems().map(item => item.kind);
const getBodies = async () =>
  (await getPrompts(db, promptIds)).map(prompt => prompt.body);

async function loadRun(bodies) {
  promptIds = await Promise.all(
    bodies.map(body => createPrompt(db, { title: 'Prompt', body })),
  );
  run = await BulkRun.load(dependencies, promptIds);
}

async function sendRequests() {
  run.sendRequests({ providerKind: 'builtin' });
  await flushPromises();
}

test('more than 50 prompts are refused', async () => {
  await expect(loadRun(Array(51).fill('Text'))).rejects.toThrow(
    'up to 50 prompts',
  );
});

test('an empty or over-long prompt makes no request', async () => {
  await loadRun(['', 'x'.repeat(32_001), 'Text']);
  expect(formatBulkPlan(getItems())).toBe('2 empty or too long');
  await sendRequests();
  expect(requests).toMatchObject([{ body: 'Text' }]);
});

describe('while running', () => {
  beforeEach(async () => {
    await loadRun(BODIES);
    await sendRequests();
  });

  test('two requests run at a time', async () => {
    expect(getStatusKinds()).toEqual(['running', 'running', 'queued']);
    await requests[1].resolveWith('Better {{b}}');
    expect(getStatusKinds()).toEqual(['running', 'ready', 'running']);
  });

  test('starting again adds no request', async () => {
    await sendRequests();
    expect(requests).toHaveLength(2);
  });

  test('one failure does not end the rest', async () => {
    await requests[0].rejectWith('busy');
    expect(getStatusKinds()).toEqual(['failed', 'running', 'running']);
  });

  test('Stop aborts the running requests and sends no more', async () => {
    run.stopRequests();
    await requests[0].rejectWith('cancelled');
    expect(requests.map(request => request.signal.aborted)).toEqual([
      true,
      true,
    ]);
    expect(getStatusKinds()).toEqual(['stopped', 'stopped', 'unsent']);
  });

  test('a retry sends only the failed prompts', async () => {
    await requests[0].resolveWith('Better {{a}}');
    await requests[1].rejectWith('busy');
    await requests[2].resolveWith(BODIES[2]);
    await sendRequests();
    expect(getStatusKinds()).toEqual(['ready', 'running', 'unchanged']);
  });

  test('a later run keeps the suggestions that are waiting', async () => {
    await requests[0].resolveWith('Better {{a}}');
    run = await BulkRun.load(dependencies, promptIds);
    expect(getStatusKinds()).toEqual(['ready', 'unsent', 'unsent']);
  });
});

describe('after the replies', () => {
  beforeEach(async () => {
    await loadRun(BODIES);
    await sendRequests();
    await requests[1].resolveWith('Without the variable');
    await requests[2].resolveWith('Better {{c}}');
    await requests[0].resolveWith('Better {{a}}');
  });

  test('no prompt has changed', async () => {
    expect(await getBodies()).toEqual(BODIES);
  });

  test('accepting all skips a suggestion with a variable warning', async () => {
    expect((await run.acceptReadyItems()).changedCount).toBe(2);
    expect(await getBodies()).toEqual([
      'Better {{a}}',
      BODIES[1],
      'Better {{c}}',
    ]);
  });

  test('accepting all skips a prompt that has changed', async () => {
    await editPromptBody(db, promptIds[0], 'Newer');
    await run.acceptReadyItems();
    expect((await getBodies())[0]).toBe('Newer');
    expect(getStatusKinds()).toEqual(['warning', 'warning', 'accepted']);
  });

  test('Undo restores the prompts and their suggestions', async () => {
    await (await run.acceptReadyItems()).undo();
    run = await BulkRun.load(dependencies, promptIds);
    expect(await getBodies()).toEqual(BODIES);
    expect(getStatusKinds()).toEqual(['ready', 'warning', 'ready']);
  });

  test('Skip passes over finished prompts and ends at the list', async () => {
    const [first, second, third] = getItems().map(item => item.session);
    await discardAttempts(second);
    run.openSession(first);
    run.openNextReviewable();
    expect(run.store.getState().activeSession).toBe(third);
    run.openNextReviewable();
    expect(run.store.getState().activeSession).toBeNull();
  });
});
