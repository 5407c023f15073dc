import { setTimeout as delay } from 'node:timers/promises';

const POLL_INTERVAL_MS = 20;
const TIMEOUT_MS = 60_000;

/** Polls `condition` until it returns a truthy value. */
export async function waitUntil(condition) {
  const deadline = Date.now() + TIMEOUT_MS;
  while (!(await condition())) {
    if (Date.now() > deadline) {
      throw new Error(`Timed out waiting for ${condition}`);
    }
    await delay(POLL_INTERVAL_MS);
  }
}
