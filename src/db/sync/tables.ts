import type { Generated } from 'kysely';
import type { SyncTable } from '../../core/sync/fields';
import type { ItemEnvelope } from '../../core/sync/queueItems';

/** Holds one row once the library has joined an account, and none before. */
interface SyncStateTable {
  id: Generated<number>;
  accountId: string;
  /** The library holds every change up to this revision. */
  appliedCursor: number;
  /** The library and the staged records together hold every change up to this revision. */
  stagedCursor: number;
  stamp: string | null;
  lastSyncAt: number | null;
}

interface SyncQueueTable {
  /** Items are pushed in ascending order. */
  position: Generated<number>;
  id: Generated<string>;
  tableName: SyncTable;
  recordId: string;
  op: ItemEnvelope['op'];
  revision: number;
  updatedAt: number;
  attempts: Generated<number>;
  /** JSON. */
  payload: string;
}

/** Items that failed validation. They stay here until Sync now queues them again. */
interface SyncParkedItemsTable extends Omit<SyncQueueTable, 'attempts'> {
  errorMessage: string;
}

/** Pulled records that wait for the last page. */
interface SyncStagedRecordsTable {
  tableName: SyncTable;
  recordId: string;
  revision: number;
  /** JSON, or null in a tombstone. */
  fields: string | null;
}

export interface SyncTables {
  syncState: SyncStateTable;
  syncQueue: SyncQueueTable;
  syncParkedItems: SyncParkedItemsTable;
  syncStagedRecords: SyncStagedRecordsTable;
}
