import type { SyncTable } from '../../../src/core/sync/fields';
import type { SimulatedDevice } from './SimulatedDevice';
import type { RunProfile, SimulationState } from './SimulationState';

export interface UserAction {
  name: string;
  /** The action's relative frequency. */
  weight: number;
  /** Runs with this focus perform the action more often. */
  focus?: RunProfile['focus'];
  perform(state: SimulationState, device: SimulatedDevice): Promise<unknown>;
}

/** An action on a random record of `table`. It does nothing if the device has none. */
export function defineRecordAction(
  table: SyncTable,
  performOnRecord: (
    state: SimulationState,
    device: SimulatedDevice,
    recordId: string,
  ) => Promise<unknown>,
  weight: number,
  focus?: RunProfile['focus'],
): UserAction {
  return {
    name: performOnRecord.name,
    weight,
    focus,
    async perform(state, device) {
      const recordId = state.random.pickItem(
        Object.keys(device.getSnapshot()[table]),
      );
      if (recordId) {
        await performOnRecord(state, device, recordId);
      }
    },
  };
}
