// Push, pull and the Trash purge, over any SyncStore.
import { randomUUID } from 'node:crypto';
import { milliseconds } from 'date-fns/milliseconds';
import { groupBy, uniqBy } from 'es-toolkit';
import {
  MAX_VERSIONS_PER_PROMPT,
  TRASH_RETENTION_DAYS,
} from '../../src/core/limits';
import {
  UnknownStampError,
  type PullRequest,
  type PullResponse,
  type PushRequest,
  type PushResponse,
} from '../../src/core/sync/messages';
import {
  queueItemSchema,
  validateItems,
  type ItemEnvelope,
} from '../../src/core/sync/queueItems';
import {
  applyItem,
  refuseInvalidItem,
  selectRequiredRecords,
} from './rules/applyItem';
import { deletePromptRecords } from './rules/prompts';
import type { RuleContext } from './rules/RuleContext';
import { getRecordKey, toSyncRecord } from './storedRecords';
import type {
  AccountHead,
  ItemOutcome,
  SyncStore,
  SyncTransaction,
} from './SyncStore';
import { WorkingSet } from './WorkingSet';

const PAGE_RECORD_COUNT = 5_000;
/** With the largest possible record added, a page stays under MAX_SYNC_MESSAGE_BYTES. */
const PAGE_TARGET_BYTES = 2 * 1024 * 1024;
const PURGE_BATCH_SIZE = 500;
const TRASH_RETENTION_MS = milliseconds({ days: TRASH_RETENTION_DAYS });

export interface SyncServiceOptions {
  store: SyncStore;
  /** Called after the commit. */
  onChange(accountId: string, cursor: number): void;
  getTime?: () => number;
  createUuid?: () => string;
  maxVersionCount?: number;
  pageRecordCount?: number;
}

/** `push` and `pull` reject with UnknownStampError when the device must join again. */
export interface SyncService {
  push(accountId: string, request: PushRequest): Promise<PushResponse>;
  pull(accountId: string, request: PullRequest): Promise<PullResponse>;
  purgeExpiredTrash(): Promise<void>;
}

function reportOutcomes(
  items: ItemEnvelope[],
  outcomes: ReadonlyMap<string, ItemOutcome>,
  records: WorkingSet,
): Pick<PushResponse, 'acceptedIds' | 'conflicts'> {
  return {
    acceptedIds: items
      .map(({ id }) => id)
      .filter(id => outcomes.get(id) === null),
    conflicts: items.flatMap(({ id, table, recordId }) => {
      const reason = outcomes.get(id);
      const record = records.find(table, recordId);
      return reason
        ? { itemId: id, reason, record: record ? toSyncRecord(record) : null }
        : [];
    }),
  };
}

export function createSyncService({
  store,
  onChange,
  getTime = Date.now,
  createUuid = randomUUID,
  maxVersionCount = MAX_VERSIONS_PER_PROMPT,
  pageRecordCount = PAGE_RECORD_COUNT,
}: SyncServiceOptions): SyncService {
  async function writeChanges(
    transaction: SyncTransaction,
    workingSet: WorkingSet,
    receipts: ReadonlyMap<string, ItemOutcome> = new Map(),
  ): Promise<AccountHead> {
    const records = workingSet.listChangedRecords();
    if (records.length === 0 && receipts.size === 0) {
      return transaction.head;
    }
    const head = { revision: workingSet.revision, stamp: createUuid() };
    await transaction.write({ ...head, records, receipts });
    return head;
  }

  async function applyPush(
    transaction: SyncTransaction,
    { deviceId, stamp, items }: PushRequest,
  ): Promise<PushResponse & AccountHead> {
    const isStampKnown =
      stamp === null ||
      stamp === transaction.head.stamp ||
      (await transaction.hasStamp(stamp));
    if (!isStampKnown) {
      throw new UnknownStampError();
    }
    const oldReceipts = await transaction.findReceipts(
      items.map(({ id }) => id),
    );
    const { validItems, invalidItems } = validateItems(
      queueItemSchema,
      uniqBy(items, ({ id }) => id).filter(({ id }) => !oldReceipts.has(id)),
    );
    const records = new WorkingSet(
      await transaction.findRecords(
        selectRequiredRecords(items, validItems, invalidItems),
      ),
      transaction.head.revision,
    );
    const context: RuleContext = {
      records,
      deviceId,
      now: getTime(),
      maxVersionCount,
      createUuid,
      getVersionBody: async id =>
        records.find('versions', id)?.body ?? transaction.getVersionBody(id),
    };

    const newReceipts = new Map<string, ItemOutcome>();
    const outcomes = new Map(oldReceipts);
    for (const item of validItems) {
      const outcome = await applyItem(context, item);
      outcomes.set(item.id, outcome);
      // A change to a record that the server lacks had no effect, and may succeed when it is repeated.
      if (
        outcome !== 'changeRefused' ||
        records.find(item.table, item.recordId)
      ) {
        newReceipts.set(item.id, outcome);
      }
    }
    invalidItems.forEach(item => refuseInvalidItem(records, item));

    return {
      ...(await writeChanges(transaction, records, newReceipts)),
      ...reportOutcomes(items, outcomes, records),
      invalidItems: invalidItems.map(({ id, errorMessage }) => ({
        id,
        errorMessage,
      })),
    };
  }

  async function purgePrompts(
    transaction: SyncTransaction,
    promptIds: string[],
    cutoffTime: number,
  ): Promise<AccountHead> {
    const keys = promptIds.map(id => getRecordKey('prompts', id));
    const records = new WorkingSet(
      await transaction.findRecords({ recordKeys: keys, groupKeys: keys }),
      transaction.head.revision,
    );
    for (const promptId of promptIds) {
      // The prompt may have left Trash before the account was locked.
      const prompt = records.findLive('prompts', promptId);
      if (prompt && (prompt.fields.deletedAt ?? Infinity) < cutoffTime) {
        deletePromptRecords(records, prompt);
      }
    }
    return writeChanges(transaction, records);
  }

  return {
    async push(accountId, request) {
      const { revision, ...response } = await store.runTransaction(
        accountId,
        transaction => applyPush(transaction, request),
      );
      onChange(accountId, revision);
      return response;
    },

    async pull(accountId, { since, stamp }) {
      const { head, hasStamp, records } = await store.readPage(accountId, {
        since,
        stamp,
        maxRecordCount: pageRecordCount,
        targetByteCount: PAGE_TARGET_BYTES,
      });
      if (stamp !== null && !hasStamp) {
        throw new UnknownStampError();
      }
      const cursor = records.at(-1)?.revision ?? head.revision;
      return {
        records: records.map(toSyncRecord),
        cursor,
        hasMore: cursor < head.revision,
        stamp: head.stamp,
      };
    },

    async purgeExpiredTrash() {
      const cutoffTime = getTime() - TRASH_RETENTION_MS;
      let batch;
      do {
        batch = await store.findPromptsTrashedBefore(
          cutoffTime,
          PURGE_BATCH_SIZE,
        );
        const promptsByAccount = groupBy(batch, ({ accountId }) => accountId);
        for (const [accountId, prompts] of Object.entries(promptsByAccount)) {
          const promptIds = prompts.map(({ promptId }) => promptId);
          const { revision } = await store.runTransaction(
            accountId,
            transaction => purgePrompts(transaction, promptIds, cutoffTime),
          );
          onChange(accountId, revision);
        }
      } while (batch.length === PURGE_BATCH_SIZE);
    },
  };
}
