import type { ConflictReason } from '../../src/core/sync/messages';
import type { StoredRecord } from './storedRecords';

/** The outcome of an applied item. Null means that it was accepted. */
export type ItemOutcome = ConflictReason | null;

/** An account's state as of one snapshot. */
export interface AccountHead {
  revision: number;
  /** The latest write transaction's stamp, or null before the first. */
  stamp: string | null;
}

export interface RecordSelection {
  /** Matches tombstones too. */
  recordKeys: string[];
  groupKeys: string[];
}

export interface AccountWrite extends AccountHead {
  stamp: string;
  /** A live version without `body` keeps its stored body. */
  records: StoredRecord[];
  receipts: ReadonlyMap<string, ItemOutcome>;
}

export interface SyncTransaction {
  head: AccountHead;
  hasStamp(stamp: string): Promise<boolean>;
  findReceipts(itemIds: string[]): Promise<Map<string, ItemOutcome>>;
  /** Omits bodies. */
  findRecords(selection: RecordSelection): Promise<StoredRecord[]>;
  getVersionBody(versionId: string): Promise<string>;
  /** Called at most once, as the transaction's last step. */
  write(changes: AccountWrite): Promise<void>;
}

export interface PageRequest {
  since: number;
  stamp: string | null;
  maxRecordCount: number;
  /** The page ends with the record that reaches this size. */
  targetByteCount: number;
}

export interface RecordPage {
  head: AccountHead;
  hasStamp: boolean;
  /** In ascending order of revision, with bodies. */
  records: StoredRecord[];
}

export interface TrashedPrompt {
  accountId: string;
  promptId: string;
}

export interface SyncStore {
  /** Runs `operation` atomically. The transactions of one account never overlap. */
  runTransaction<Result>(
    accountId: string,
    operation: (transaction: SyncTransaction) => Promise<Result>,
  ): Promise<Result>;
  /** Reads the whole result from one snapshot. */
  readPage(accountId: string, request: PageRequest): Promise<RecordPage>;
  findPromptsTrashedBefore(
    time: number,
    maxCount: number,
  ): Promise<TrashedPrompt[]>;
}
