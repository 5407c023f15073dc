import { range, sumBy } from 'es-toolkit';
import { openSimulator } from '../../../dev/sync/simulation/simulator';
import { insertTestSession } from '../../../dev/testAccounts';
import { createPostgresStore } from '../../../server/sync/postgresStore';
import { openTestDatabase } from '../../support/serverDatabase';

let simulator;
beforeAll(async () => {
  simulator = await openSimulator();
});
afterAll(() => simulator.close());

async function runSeeds(seeds, options) {
  const results = [];
  for (const seed of seeds) {
    const result = await simulator.runSeed(seed, options).catch(cause => {
      throw new Error(`Seed ${seed} failed: ${cause}`, { cause });
    });
    results.push(result);
  }
  return results;
}

test('every invariant holds on the in-memory store', async () => {
  const results = await runSeeds(range(1, 31));
  expect(sumBy(results, result => result.checkedTextCount)).toBeGreaterThan(
    200,
  );
});

test('every invariant holds on PostgreSQL', async () => {
  const { db, close } = await openTestDatabase();
  const backend = {
    store: createPostgresStore(db),
    createAccount: async () => (await insertTestSession(db)).account.id,
  };
  const results = await runSeeds(range(31, 41), { backend }).finally(close);
  expect(sumBy(results, result => result.checkedTextCount)).toBeGreaterThan(50);
});

test('a seed reproduces its run', async () => {
  async function recordRun() {
    const steps = [];
    await simulator.runSeed(7, {
      onStep: (description, { server }) =>
        steps.push([description, server.readSnapshot()]),
    });
    return steps;
  }
  expect(await recordRun()).toEqual(await recordRun());
});
