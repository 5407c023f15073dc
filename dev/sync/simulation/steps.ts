// One step of a run: a user action, a network event or a fault.
import { milliseconds } from 'date-fns/milliseconds';
import { sumBy } from 'es-toolkit';
import { TRASH_RETENTION_DAYS } from '../../../src/core/limits';
import { UserFacingError } from '../../../src/core/UserFacingError';
import { requeueParkedItems } from '../../../src/db/sync/queue';
import { purgeExpiredPrompts } from '../../../src/db/trash';
import {
  advanceSync,
  completeSync,
  deliverDelayedPush,
  dropMessage,
} from './network';
import { ORGANIZATION_ACTIONS } from './organizationActions';
import { PROMPT_ACTIONS } from './promptActions';
import type { SimulatedDevice } from './SimulatedDevice';
import type { RunProfile, SimulationState } from './SimulationState';
import { listTextKeys } from './TextOracle';
import type { UserAction } from './UserAction';

const FOCUS_FACTOR = 6;
/** The weights of all user actions are scaled to this total. */
const USER_ACTION_WEIGHT = 50;

type Step = Omit<UserAction, 'focus'>;

function recordRestore({ oracle, server, devices }: SimulationState): void {
  oracle.recordRestore(
    new Set([
      ...listTextKeys(server.readSnapshot()),
      ...devices.flatMap(device => device.listHeldTextKeys()),
    ]),
  );
}

async function restoreServer(state: SimulationState): Promise<void> {
  const { server, random } = state;
  const lostWriteCount = random.nextInteger(
    1,
    random.nextBoolean() ? 3 : server.writeCount,
  );
  await server.restoreBackup(Math.max(0, server.writeCount - lostWriteCount));
  recordRestore(state);
}

async function backUpDevice(
  _state: SimulationState,
  device: SimulatedDevice,
): Promise<void> {
  device.connection.createBackup();
}

async function restoreDevice(
  state: SimulationState,
  device: SimulatedDevice,
): Promise<void> {
  await device.restoreBackup();
  recordRestore(state);
}

async function restartDevice(
  _state: SimulationState,
  device: SimulatedDevice,
): Promise<void> {
  await device.restart();
  await purgeExpiredPrompts(device.db);
}

function expireTrash(state: SimulationState): Promise<void> {
  state.time += milliseconds({ days: TRASH_RETENTION_DAYS + 1 });
  return state.server.service.purgeExpiredTrash();
}

export function retryParkedItems(
  _state: SimulationState,
  device: SimulatedDevice,
): Promise<void> {
  return device.db.write(['sync'], requeueParkedItems);
}

/** The app refuses some random actions, such as a move into a descendant. */
function ignoreRefusal(error: unknown): void {
  if (!(error instanceof UserFacingError)) {
    throw error;
  }
}

function listUserSteps({ focus, isSingleWriter }: RunProfile): Step[] {
  const actions = [...PROMPT_ACTIONS, ...ORGANIZATION_ACTIONS];
  const getWeight = (action: UserAction): number =>
    action.weight * (action.focus === focus ? FOCUS_FACTOR : 1);
  const totalWeight = sumBy(actions, getWeight);
  return actions.map(action => ({
    name: action.name,
    weight: (USER_ACTION_WEIGHT * getWeight(action)) / totalWeight,
    perform: (state, device) =>
      action
        .perform(state, (isSingleWriter && state.devices[0]) || device)
        .catch(ignoreRefusal),
  }));
}

export function listSteps(profile: RunProfile): Step[] {
  const weightedEvents: [Step['perform'], number][] = [
    [advanceSync, 30],
    [completeSync, 12],
    [dropMessage, 4],
    [deliverDelayedPush, 1],
    [restartDevice, 1],
    [expireTrash, profile.isSingleWriter ? 0 : 1],
    [retryParkedItems, profile.canRejectItems ? 2 : 0],
    [restoreServer, profile.canRestoreServer ? 1.5 : 0],
    [backUpDevice, profile.canRestoreDevices ? 4 : 0],
    [restoreDevice, profile.canRestoreDevices ? 2 : 0],
  ];
  return [
    ...listUserSteps(profile),
    ...weightedEvents.map(([perform, weight]) => ({
      name: perform.name,
      weight,
      perform,
    })),
  ];
}
