// Runs three devices and a server through seeded actions and faults, and checks sync's invariants.
import { randomUUID } from 'node:crypto';
import { range } from 'es-toolkit';
import { readSyncSummary } from '../../../src/db/sync/syncSummary';
import { createMemoryStore } from '../memoryStore';
import { assertInvariant, checkEqualSnapshots } from './invariants';
import { completeSync } from './network';
import { saveDraft } from './promptActions';
import { RestorableConnection } from './RestorableConnection';
import type { SimulationBackend } from './SimulatedServer';
import { SimulationState } from './SimulationState';
import { readDeviceSnapshot } from './snapshots';
import { listSteps, retryParkedItems } from './steps';

const DEVICE_COUNT = 3;
const STEP_COUNT = 120;
const MAX_STEP_DURATION_MS = 60_000;

interface RunOptions {
  /** Defaults to a new in-memory store. */
  backend?: SimulationBackend;
  onStep?(description: string, state: SimulationState): void;
}

interface RunResult {
  /** The saved titles, bodies and presets that had to survive, and did. */
  checkedTextCount: number;
  conflictCount: number;
}

interface Simulator {
  /** Rejects with InvariantError if the run breaks an invariant. Runs must not overlap. */
  runSeed(seed: number, options?: RunOptions): Promise<RunResult>;
  close(): Promise<void>;
}

async function runSteps(
  state: SimulationState,
  { onStep }: RunOptions,
): Promise<void> {
  const { random, devices } = state;
  const steps = listSteps(state.profile);
  for (let index = 0; index < STEP_COUNT; index++) {
    state.time += random.nextInteger(0, MAX_STEP_DURATION_MS);
    const step = random.pickWeighted(steps);
    const device = random.pickItem(devices);
    if (step && device) {
      await step.perform(state, device);
      onStep?.(`${index} ${device.name} ${step.name}`, state);
    }
  }
}

/** The first round uploads everything, and the second delivers it to every device. */
async function syncWithoutFaults(state: SimulationState): Promise<void> {
  for (const device of [...state.devices, ...state.devices]) {
    await device.restart();
    await saveDraft(state, device);
    await retryParkedItems(state, device);
    await completeSync(state, device, false);
  }
}

async function checkFinalState(state: SimulationState): Promise<RunResult> {
  const { server, devices, oracle, profile } = state;
  const expected = server.readSnapshot();
  for (const { db, connection, name } of devices) {
    const { waitingCount, parkedCount } = await readSyncSummary(db);
    assertInvariant(
      'convergence',
      waitingCount + parkedCount === 0,
      `${name} has unsent items`,
    );
    checkEqualSnapshots(
      'convergence',
      { actual: readDeviceSnapshot(connection), expected },
      name,
    );
  }
  const conflicts = devices.flatMap(device => device.conflicts);
  assertInvariant(
    'no false conflict',
    !profile.isSingleWriter || conflicts.length === 0,
    JSON.stringify(conflicts[0]),
  );
  return {
    checkedTextCount: oracle.checkFinalState(expected, profile.canPrune),
    conflictCount: conflicts.length,
  };
}

export async function openSimulator(): Promise<Simulator> {
  const connections = await Promise.all(
    range(DEVICE_COUNT).map(() => RestorableConnection.open()),
  );
  const freshInstallConnection = await RestorableConnection.open();

  return {
    async runSeed(seed, options = {}) {
      const backend = options.backend ?? {
        store: createMemoryStore(),
        createAccount: async () => randomUUID(),
      };
      const state = new SimulationState(seed, backend);
      await state.server.restoreBackup(0);
      for (const connection of connections) {
        await state.addDevice(connection);
      }
      await runSteps(state, options);
      await state.addDevice(freshInstallConnection);
      await syncWithoutFaults(state);
      return checkFinalState(state);
    },
    async close() {
      for (const connection of [...connections, freshInstallConnection]) {
        await connection.close();
      }
    },
  };
}
