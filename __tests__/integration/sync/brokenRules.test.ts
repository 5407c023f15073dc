// Shows that the simulation can fail: each case breaks one rule, and some seed must detect it.
import { InvariantError } from '../../../dev/sync/simulation/invariants';
import { openSimulator } from '../../../dev/sync/simulation/simulator';
import * as itemRules from '../../../server/sync/rules/applyItem';
import * as versionRules from '../../../server/sync/rules/versions';
import { WorkingSet } from '../../../server/sync/WorkingSet';
import * as saveRule from '../../../src/core/saveRule';
import * as join from '../../../src/db/sync/join';
import * as queue from '../../../src/db/sync/queue';
import { updateSyncState } from '../../../src/db/sync/syncState';

const MAX_SEED = 300;
const { applyItem } = itemRules;
const { selectPrunedVersionIds } = saveRule;
const { find: findRecord } = WorkingSet.prototype;

let simulator;
beforeAll(async () => {
  simulator = await openSimulator();
});
afterAll(() => simulator.close());
afterEach(() => jest.restoreAllMocks());

function replaceFunction(owner, name, implementation) {
  return () => jest.spyOn(owner, name).mockImplementation(implementation);
}

/** Runs `prepare(context, item)` before the server applies each item of `action`. */
function interceptAction(action, prepare) {
  return replaceFunction(itemRules, 'applyItem', (context, item) => {
    if (item.payload.action === action) {
      prepare(context, item);
    }
    return applyItem(context, item);
  });
}

const BROKEN_RULES = [
  {
    defect: 'a save ignores its base',
    invariant: 'no silent overwrite',
    install: interceptAction(
      'savePrompt',
      ({ records }, { recordId, payload }) => {
        const prompt = records.findLive('prompts', recordId);
        if (prompt) {
          const { title, body } = versionRules.getHashedText(
            records,
            prompt.fields.currentVersionId,
          );
          payload.base = { title, bodyHash: body };
        }
      },
    ),
  },
  {
    defect: 'conflicting text is not marked',
    invariant: 'no silent overwrite',
    install: replaceFunction(versionRules, 'setMergeMark', () => {}),
  },
  {
    defect: 'every body edit conflicts',
    invariant: 'no false conflict',
    install: interceptAction('savePrompt', (_context, { payload }) => {
      payload.base.bodyHash = '';
    }),
  },
  {
    defect: 'pruning takes merge versions',
    invariant: 'no loss',
    install: replaceFunction(
      saveRule,
      'selectPrunedVersionIds',
      (versions, ...rest) =>
        selectPrunedVersionIds(
          versions.map(version => ({ ...version, source: 'edit' })),
          ...rest,
        ),
    ),
  },
  {
    defect: 'pruning takes the current version',
    invariant: 'current is versioned',
    install: replaceFunction(
      saveRule,
      'selectPrunedVersionIds',
      (versions, _currentId, maxCount) =>
        selectPrunedVersionIds(versions, '', maxCount),
    ),
  },
  {
    defect: 'Trash takes versions that the device never held',
    invariant: 'no loss',
    install: interceptAction(
      'trashPrompt',
      ({ records }, { recordId, payload }) => {
        payload.heldVersionIds = versionRules
          .listVersions(records, recordId)
          .map(({ id }) => id);
      },
    ),
  },
  {
    defect: 'the server forgets deleted versions',
    invariant: 'no resurrection',
    install: replaceFunction(
      WorkingSet.prototype,
      'find',
      function (table, id) {
        const record = findRecord.call(this, table, id);
        return table === 'versions' && !record?.fields ? undefined : record;
      },
    ),
  },
  {
    defect: 'the server accepts any category move',
    invariant: 'valid structure',
    install: interceptAction(
      'updateCategory',
      ({ records }, { recordId, payload }) =>
        records.update('categories', recordId, payload.fields),
    ),
  },
  {
    defect: 'a deletion leaves its dependent records',
    invariant: 'valid structure',
    install: replaceFunction(WorkingSet.prototype, 'deleteGroup', () => {}),
  },
  {
    defect: 'a refused change is not corrected',
    invariant: 'convergence',
    install: replaceFunction(WorkingSet.prototype, 'touch', () => {}),
  },
  {
    defect: 'a pull is applied over queued changes',
    invariant: 'no false conflict',
    install: replaceFunction(queue, 'isQueueEmpty', async () => true),
  },
  {
    defect: 'items are acknowledged by record',
    invariant: 'convergence',
    install: replaceFunction(queue, 'removeItems', (tx, items) =>
      tx.query
        .deleteFrom('syncQueue')
        .where(
          'recordId',
          'in',
          items.map(item => item.recordId),
        )
        .execute(),
    ),
  },
  {
    defect: 'an invalid item is dropped',
    invariant: 'convergence',
    install: replaceFunction(queue, 'parkItems', async () => {}),
  },
  {
    defect: 'a device offers nothing to a restored server',
    invariant: 'convergence',
    install: replaceFunction(join, 'rejoinAccount', tx =>
      updateSyncState(tx, { stamp: null, stagedCursor: 0 }),
    ),
  },
];

/** A defect can break several invariants, and other errors end a run too. */
async function findViolation(invariant) {
  for (let seed = 1; seed <= MAX_SEED; seed++) {
    const outcome = await simulator.runSeed(seed).catch(error => error);
    if (outcome.invariant === invariant) {
      return outcome;
    }
  }
}

test.each(BROKEN_RULES)(
  '$invariant fails when $defect',
  async ({ invariant, install }) => {
    install();
    expect(await findViolation(invariant)).toBeInstanceOf(InvariantError);
  },
);
