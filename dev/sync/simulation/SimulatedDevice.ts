import type { PromptText } from '../../../src/core/records';
import {
  UnknownStampError,
  type PullRequest,
  type PushRequest,
} from '../../../src/core/sync/messages';
import type { LibraryDatabase } from '../../../src/db/LibraryDatabase';
import { joinAccount } from '../../../src/db/sync/join';
import { runSyncCycle, type SyncConflict } from '../../../src/sync/syncCycle';
import type { RestorableConnection } from './RestorableConnection';
import { readDeviceSnapshot, type LibrarySnapshot } from './snapshots';
import { getTextKeys, listTextKeys } from './TextOracle';

class SimulatedNetworkError extends Error {}

export type SyncRequest = { push: PushRequest } | { pull: PullRequest };

/** A request that the device is waiting on. `result` is set once the server has answered. */
interface PendingRequest {
  request: SyncRequest;
  result?: PromiseSettledResult<unknown>;
  settle(result: PromiseSettledResult<unknown>): void;
}

interface Draft {
  promptId: string;
  base: PromptText;
  text: PromptText;
}

/** A real library and the real sync cycle, which pauses at each request until the simulation answers. */
export class SimulatedDevice {
  /** Unsaved editor text. */
  draft: Draft | undefined;
  undoStack: (() => Promise<void>)[] = [];
  pendingRequest: PendingRequest | undefined;
  readonly conflicts: SyncConflict[] = [];
  private cycle: Promise<void> = Promise.resolve();
  private notifyRequest = (): void => {};
  private snapshot: LibrarySnapshot | undefined;

  constructor(
    readonly db: LibraryDatabase,
    readonly connection: RestorableConnection,
    private readonly maxBatchItemCount: number,
  ) {
    db.subscribe(topics => {
      if (topics.some(topic => topic !== 'sync')) {
        this.snapshot = undefined;
      }
    });
  }

  get name(): string {
    return this.db.identity.deviceName;
  }

  /** Returns the same object until the library announces a change. */
  getSnapshot(): LibrarySnapshot {
    return (this.snapshot ??= readDeviceSnapshot(this.connection));
  }

  /** The text of the `merge` versions that are parked or queued, and so not on the server. */
  private listUnsentMergeKeys(): string[] {
    const versions = this.connection.selectRows<
      PromptText & { promptId: string }
    >(`
      SELECT recordId AS promptId, payload ->> '$.version.title' AS title, payload ->> '$.version.body' AS body
      FROM (SELECT recordId, payload FROM syncParkedItems UNION SELECT recordId, payload FROM syncQueue)
      WHERE payload ->> '$.version.source' = 'merge'`);
    return versions.flatMap(getTextKeys);
  }

  listHeldTextKeys(): string[] {
    return [...listTextKeys(this.getSnapshot()), ...this.listUnsentMergeKeys()];
  }

  startCycle(): Promise<void> {
    this.cycle = this.runCycle();
    return this.waitForRequest();
  }

  answerRequest(result: PromiseSettledResult<unknown>): Promise<void> {
    this.pendingRequest?.settle(result);
    this.pendingRequest = undefined;
    return this.waitForRequest();
  }

  failRequest(): Promise<void> {
    return this.answerRequest({
      status: 'rejected',
      reason: new SimulatedNetworkError(),
    });
  }

  /** The draft survives, because the editor stores it. */
  async restart(): Promise<void> {
    await this.failRequest();
    this.undoStack = [];
  }

  async restoreBackup(): Promise<void> {
    await this.restart();
    this.connection.restoreBackup();
    this.draft = undefined;
    this.snapshot = undefined;
  }

  /** Resolves when the cycle sends its next request or ends. */
  private waitForRequest(): Promise<void> {
    return Promise.race([
      this.cycle,
      new Promise<void>(resolve => {
        this.notifyRequest = resolve;
      }),
    ]);
  }

  private sendRequest<Response>(request: SyncRequest): Promise<Response> {
    return new Promise((resolve, reject) => {
      this.pendingRequest = {
        request,
        settle: result =>
          result.status === 'fulfilled'
            ? resolve(result.value as Response)
            : reject(result.reason),
      };
      this.notifyRequest();
    });
  }

  private async runCycle(): Promise<void> {
    await this.db.write(['sync'], tx => joinAccount(tx, 'account'));
    try {
      await runSyncCycle({
        db: this.db,
        transport: {
          push: push => this.sendRequest({ push }),
          pull: pull => this.sendRequest({ pull }),
        },
        signal: new AbortController().signal,
        onConflict: conflict => this.conflicts.push(conflict),
        maxBatchItemCount: this.maxBatchItemCount,
      });
    } catch (error) {
      if (!(
        error instanceof SimulatedNetworkError ||
        error instanceof UnknownStampError
      )) {
        throw error;
      }
    }
  }
}
