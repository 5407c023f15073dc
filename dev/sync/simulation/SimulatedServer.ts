import {
  getRecordKey,
  toSyncRecord,
  type StoredRecord,
} from '../../../server/sync/storedRecords';
import {
  createSyncService,
  type SyncService,
  type SyncServiceOptions,
} from '../../../server/sync/syncService';
import type { AccountWrite, SyncStore } from '../../../server/sync/SyncStore';
import { assertInvariant, checkStructure } from './invariants';
import { buildServerSnapshot, type LibrarySnapshot } from './snapshots';

export interface SimulationBackend {
  store: SyncStore;
  /** Returns the id of a new, empty account. */
  createAccount(): Promise<string>;
}

/** The real sync service for one account. It logs each write, to check it and to restore backups. */
export class SimulatedServer {
  readonly service: SyncService;
  /** Changes with each restore. Set by `restoreBackup`, which must be called first. */
  accountId = '';
  private writeLog: AccountWrite[] = [];
  private readonly recordsByKey = new Map<string, StoredRecord>();

  constructor(
    private readonly backend: SimulationBackend,
    options: Omit<SyncServiceOptions, 'store' | 'onChange'>,
  ) {
    const { store } = backend;
    const loggingStore: SyncStore = {
      ...store,
      runTransaction: (accountId, operation) =>
        store.runTransaction(accountId, transaction =>
          operation({
            ...transaction,
            write: changes => {
              // The Trash purge also visits the accounts of earlier runs.
              if (accountId === this.accountId) {
                this.logWrite(changes);
                checkStructure(this.readSnapshot(), 'server');
              }
              return transaction.write(changes);
            },
          }),
        ),
    };
    this.service = createSyncService({
      ...options,
      store: loggingStore,
      onChange() {},
    });
  }

  get writeCount(): number {
    return this.writeLog.length;
  }

  readSnapshot(): LibrarySnapshot {
    return buildServerSnapshot(
      [...this.recordsByKey.values()].map(toSyncRecord),
    );
  }

  /** Replaces the account with a new one that has received only the first `writeCount` writes. */
  async restoreBackup(writeCount: number): Promise<void> {
    const writes = this.writeLog.slice(0, writeCount);
    this.accountId = await this.backend.createAccount();
    this.writeLog = [];
    this.recordsByKey.clear();
    for (const changes of writes) {
      this.logWrite(changes);
      await this.backend.store.runTransaction(this.accountId, transaction =>
        transaction.write(changes),
      );
    }
  }

  private logWrite(changes: AccountWrite): void {
    this.writeLog.push(changes);
    for (const record of changes.records) {
      const key = getRecordKey(record.table, record.id);
      const previous = this.recordsByKey.get(key);
      const isPermanentTombstone =
        previous?.fields === null &&
        ['versions', 'categories', 'presets'].includes(record.table);
      assertInvariant(
        'no resurrection',
        !(isPermanentTombstone && record.fields),
        key,
      );
      this.recordsByKey.set(key, {
        ...record,
        body: record.body ?? previous?.body,
      });
    }
  }
}
