import type { WorkingSet } from '../WorkingSet';

export interface RuleContext {
  records: WorkingSet;
  /** The device that sent the item. */
  deviceId: string;
  /** The server's time. */
  now: number;
  maxVersionCount: number;
  createUuid(): string;
  getVersionBody(versionId: string): Promise<string>;
}

/** A device whose clock runs ahead would otherwise stay first in every list sorted by time. */
export function clampTime({ now }: RuleContext, time: number): number {
  return Math.min(time, now);
}
