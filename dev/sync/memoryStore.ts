import { Mutex } from 'es-toolkit';
import { RecordIndex } from '../../server/sync/RecordIndex';
import { getRecordKey, getTrashedAt } from '../../server/sync/storedRecords';
import type {
  AccountHead,
  ItemOutcome,
  SyncStore,
  SyncTransaction,
} from '../../server/sync/SyncStore';
import { takeBatch } from '../../src/core/sync/takeBatch';

class MemoryAccount {
  head: AccountHead = { revision: 0, stamp: null };
  readonly mutex = new Mutex();
  readonly records = new RecordIndex();
  readonly bodiesByKey = new Map<string, string>();
  readonly receipts = new Map<string, ItemOutcome>();
  readonly stamps = new Set<string | null>();
}

function createTransaction(account: MemoryAccount): SyncTransaction {
  const { records, bodiesByKey, receipts, stamps } = account;
  return {
    head: account.head,
    hasStamp: async stamp => stamps.has(stamp),
    findReceipts: async itemIds =>
      new Map(
        itemIds
          .filter(id => receipts.has(id))
          .map(id => [id, receipts.get(id) ?? null]),
      ),
    findRecords: async ({ recordKeys, groupKeys }) => [
      ...recordKeys.flatMap(key => records.findRecord(key) ?? []),
      ...groupKeys.flatMap(key => records.listGroup(key)),
    ],
    async getVersionBody(versionId) {
      const body = bodiesByKey.get(getRecordKey('versions', versionId));
      if (body === undefined) {
        throw new Error(`Version ${versionId} has no stored body.`);
      }
      return body;
    },
    async write(changes) {
      for (const { body, ...record } of changes.records) {
        const key = getRecordKey(record.table, record.id);
        records.setRecord(record);
        if (body !== undefined) {
          bodiesByKey.set(key, body);
        } else if (record.fields === null) {
          bodiesByKey.delete(key);
        }
      }
      changes.receipts.forEach((outcome, id) => receipts.set(id, outcome));
      stamps.add(changes.stamp);
      account.head = { revision: changes.revision, stamp: changes.stamp };
    },
  };
}

/** A SyncStore that needs no database. */
export function createMemoryStore(): SyncStore {
  const accounts = new Map<string, MemoryAccount>();

  function getAccount(accountId: string): MemoryAccount {
    const account = accounts.get(accountId) ?? new MemoryAccount();
    accounts.set(accountId, account);
    return account;
  }

  return {
    async runTransaction(accountId, operation) {
      const account = getAccount(accountId);
      await account.mutex.acquire();
      try {
        return await operation(createTransaction(account));
      } finally {
        account.mutex.release();
      }
    },

    async readPage(accountId, request) {
      const { head, records, bodiesByKey, stamps } = getAccount(accountId);
      const candidates = records
        .listRecords()
        .filter(record => record.revision > request.since)
        .sort((left, right) => left.revision - right.revision)
        .slice(0, request.maxRecordCount)
        .map(stored => {
          const body = bodiesByKey.get(getRecordKey(stored.table, stored.id));
          const record = { ...stored, body };
          return {
            record,
            byteCount: Buffer.byteLength(JSON.stringify(record)),
          };
        });
      return {
        head,
        hasStamp: stamps.has(request.stamp),
        records: takeBatch(candidates, request.targetByteCount).map(
          ({ record }) => record,
        ),
      };
    },

    findPromptsTrashedBefore: async (time, maxCount) =>
      [...accounts]
        .flatMap(([accountId, { records }]) =>
          records
            .listRecords()
            .filter(record => (getTrashedAt(record) ?? Infinity) < time)
            .map(record => ({ accountId, promptId: record.id })),
        )
        .slice(0, maxCount),
  };
}
