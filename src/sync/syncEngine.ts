// Decides when to sync: after a local change, on `changed`, on reconnect, and on request.
import { isEqual, noop } from 'es-toolkit';
import type { SyncTransport } from '../api/syncTransport';
import type { ChangeTopic, LibraryDatabase } from '../db/LibraryDatabase';
import { joinAccount } from '../db/sync/join';
import { requeueParkedItems } from '../db/sync/queue';
import { getSyncState } from '../db/sync/syncState';
import { readSyncSummary, type SyncSummary } from '../db/sync/syncSummary';
import type { NetworkMonitor } from '../device/DeviceServices';
import { formatDeletionNotice, isUndoneDeletion } from './deletionNotice';
import { RetryingTask, type TaskState } from './RetryingTask';
import { runSyncCycle, type SyncConflict } from './syncCycle';

export interface SyncStatus extends SyncSummary {
  /** `off` means signed out. */
  state: 'off' | 'syncing' | 'synced' | 'offline' | 'retrying';
}

export const SYNC_OFF_STATUS: SyncStatus = {
  state: 'off',
  lastSyncAt: null,
  waitingCount: 0,
  parkedCount: 0,
  parkedItems: [],
};

const STATES_BY_TASK_STATE: Record<TaskState, SyncStatus['state']> = {
  idle: 'synced',
  running: 'syncing',
  waitingToRetry: 'retrying',
};

interface SyncEngineOptions {
  db: LibraryDatabase;
  accountId: string;
  transport: SyncTransport;
  network: NetworkMonitor;
  onStatus(status: SyncStatus): void;
  onNotice(message: string): void;
}

/** The promises resolve when the attempt ends. A failure shows in the status. */
export interface SyncEngine {
  /** Syncs without waiting for a pending retry. */
  requestSync(): Promise<void>;
  /** Also sends the parked items again. */
  syncNow(): Promise<void>;
  stop(): Promise<void>;
}

/** Joins `accountId` if the library has not yet, and keeps the library in sync until stopped. */
export function startSyncEngine(options: SyncEngineOptions): SyncEngine {
  const { db, accountId, transport, network } = options;
  const syncTask = new RetryingTask(synchronizeLibrary, publishStatus);
  const channelTask = new RetryingTask(listenForChanges);
  const undoneDeletions: SyncConflict[] = [];
  let summary: SyncSummary = SYNC_OFF_STATUS;
  let publishedStatus = SYNC_OFF_STATUS;
  let hasJoined = false;
  let isStopped = false;

  function publishStatus(): void {
    const state = network.isOnline()
      ? STATES_BY_TASK_STATE[syncTask.state]
      : 'offline';
    const status = { ...summary, state };
    if (!isStopped && !isEqual(status, publishedStatus)) {
      publishedStatus = status;
      options.onStatus(status);
    }
  }

  function recordConflict(conflict: SyncConflict): void {
    if (isUndoneDeletion(conflict)) {
      undoneDeletions.push(conflict);
    }
  }

  async function synchronizeLibrary(signal: AbortSignal): Promise<void> {
    if (!hasJoined) {
      await db.write(['sync'], tx => joinAccount(tx, accountId));
      hasJoined = true;
    }
    await runSyncCycle({ db, transport, signal, onConflict: recordConflict });
    summary = await readSyncSummary(db);
    const notice = await formatDeletionNotice(db, undoneDeletions.splice(0));
    if (notice) {
      options.onNotice(notice);
    }
  }

  async function listenForChanges(signal: AbortSignal): Promise<void> {
    await transport.listen(
      {
        onConnect() {
          channelTask.resetRetryDelay();
          // Events sent while there was no connection are lost.
          runTask(syncTask);
        },
        onChanged: cursor => handleRemoteChange(cursor).catch(noop),
      },
      signal,
    );
    throw new Error('The change channel closed.');
  }

  async function runTask(task: RetryingTask): Promise<void> {
    if (!isStopped && network.isOnline()) {
      await task.runNow();
    }
  }

  async function handleRemoteChange(cursor: number): Promise<void> {
    // This device's own pushes are announced too, and the running sync pulls those.
    await syncTask.waitForRun();
    if (!isStopped && (await getSyncState(db)).appliedCursor !== cursor) {
      await runTask(syncTask);
    }
  }

  async function handleWrite(topics: readonly ChangeTopic[]): Promise<void> {
    summary = await readSyncSummary(db);
    const isLocalChange = !topics.includes('sync') && summary.waitingCount > 0;
    if (isLocalChange && syncTask.state !== 'waitingToRetry') {
      runTask(syncTask);
    }
    publishStatus();
  }

  function requestSync(): Promise<void> {
    if (channelTask.state !== 'running') {
      runTask(channelTask);
    }
    return runTask(syncTask);
  }

  async function cancelTasks(): Promise<void> {
    await Promise.all([syncTask.cancel(), channelTask.cancel()]);
  }

  function handleNetworkChange(): void {
    if (network.isOnline()) {
      requestSync();
    } else {
      // A request from before the outage would hang until its timeout, and delay the reconnect.
      cancelTasks();
    }
    publishStatus();
  }

  const subscriptions = [
    db.subscribe(topics => handleWrite(topics).catch(noop)),
    network.subscribe(handleNetworkChange),
  ];
  handleNetworkChange();
  handleWrite(['sync']).catch(noop);

  return {
    requestSync,
    async syncNow() {
      await db.write(['sync'], requeueParkedItems);
      await requestSync();
    },
    stop() {
      isStopped = true;
      subscriptions.forEach(unsubscribe => unsubscribe());
      return cancelTasks();
    },
  };
}
