// Carries requests between the devices and the server, reliably or with faults.
import {
  pullResponseSchema,
  pushRequestSchema,
  UnknownStampError,
  type PushRequest,
} from '../../../src/core/sync/messages';
import {
  assertInvariant,
  checkCurrentText,
  checkEqualSnapshots,
  checkStructure,
  omitServerAdjustments,
} from './invariants';
import type { SimulatedDevice, SyncRequest } from './SimulatedDevice';
import type { SimulationState } from './SimulationState';

const MAX_REQUESTS_PER_CYCLE = 1_000;
const REJECTION_PROBABILITY = 0.08;

async function sendToServer(
  { server: { service, accountId } }: SimulationState,
  request: SyncRequest,
): Promise<PromiseSettledResult<unknown>> {
  try {
    const value =
      'push' in request
        ? await service.push(accountId, pushRequestSchema.parse(request.push))
        : pullResponseSchema.parse(await service.pull(accountId, request.pull));
    return { status: 'fulfilled', value };
  } catch (reason) {
    if (reason instanceof UnknownStampError) {
      return { status: 'rejected', reason };
    }
    throw reason;
  }
}

/** Makes the server's validator reject some items. */
function corruptPayloads(
  { random }: SimulationState,
  request: PushRequest,
): PushRequest {
  const items = request.items.map(item =>
    random.nextBoolean(REJECTION_PROBABILITY) ? { ...item, payload: {} } : item,
  );
  return { ...request, items };
}

/** Delivers `result`, and checks the library if the device then applies a pull. */
async function deliverResponse(
  { profile }: SimulationState,
  device: SimulatedDevice,
  result: PromiseSettledResult<unknown>,
): Promise<void> {
  const before = device.getSnapshot();
  await device.answerRequest(result);
  const after = device.getSnapshot();
  if (after === before) {
    return;
  }
  checkStructure(after, device.name);
  checkCurrentText(device.connection, device.name);
  if (profile.isSingleWriter && device.name === 'device 0') {
    checkEqualSnapshots(
      'no false conflict',
      {
        actual: omitServerAdjustments(after),
        expected: omitServerAdjustments(before),
      },
      device.name,
    );
  }
}

/** Advances the device's sync by one event: it starts, a request arrives, or a response does. */
export async function advanceSync(
  state: SimulationState,
  device: SimulatedDevice,
  canRejectItems: boolean = state.profile.canRejectItems,
): Promise<void> {
  const pending = device.pendingRequest;
  if (!pending) {
    await device.startCycle();
  } else if (pending.result) {
    await deliverResponse(state, device, pending.result);
  } else {
    const { request } = pending;
    pending.result = await sendToServer(
      state,
      canRejectItems && 'push' in request
        ? { push: corruptPayloads(state, request.push) }
        : request,
    );
  }
}

export async function completeSync(
  state: SimulationState,
  device: SimulatedDevice,
  canRejectItems?: boolean,
): Promise<void> {
  let eventCount = 0;
  do {
    await advanceSync(state, device, canRejectItems);
    assertInvariant(
      'convergence',
      ++eventCount < 2 * MAX_REQUESTS_PER_CYCLE,
      `${device.name} never finishes its sync`,
    );
  } while (device.pendingRequest);
}

/** Loses the request or its response. A lost push may still arrive later, even for a second time. */
export async function dropMessage(
  { random, delayedPushes }: SimulationState,
  device: SimulatedDevice,
): Promise<void> {
  const request = device.pendingRequest?.request;
  if (request && 'push' in request && random.nextBoolean()) {
    delayedPushes.push(request.push);
  }
  await device.failRequest();
}

export async function deliverDelayedPush(
  state: SimulationState,
): Promise<void> {
  const push = state.random.pickItem(state.delayedPushes);
  if (push) {
    await sendToServer(state, { push });
  }
}
