// One sync: push until the queue is empty, then pull to the end and apply the result.
import { keyBy } from 'es-toolkit';
import type { SyncTransport } from '../api/syncTransport';
import {
  RequestTooLargeError,
  UnknownStampError,
  type PushResponse,
} from '../core/sync/messages';
import {
  itemEnvelopeSchema,
  validateItems,
  type ItemEnvelope,
} from '../core/sync/queueItems';
import type {
  ChangeTopic,
  LibraryDatabase,
  WriteTransaction,
} from '../db/LibraryDatabase';
import {
  applyStagedRecords,
  listStagedTables,
  TOPICS_BY_TABLE,
} from '../db/sync/applyStagedRecords';
import { rejoinAccount } from '../db/sync/join';
import {
  incrementAttempts,
  isQueueEmpty,
  parkItems,
  readQueueBatch,
  removeItems,
} from '../db/sync/queue';
import { stagePage } from '../db/sync/stagePage';
import { getSyncState, updateSyncState } from '../db/sync/syncState';

export type SyncConflict = PushResponse['conflicts'][number];

interface SyncCycle {
  /** Must have joined an account. */
  db: LibraryDatabase;
  transport: Pick<SyncTransport, 'push' | 'pull'>;
  signal: AbortSignal;
  onConflict(conflict: SyncConflict): void;
  maxBatchItemCount?: number;
}

/** An aborted cycle writes nothing, so a late response cannot touch another account's state. */
function writeUnlessAborted<Result>(
  { db, signal }: SyncCycle,
  topics: ChangeTopic[],
  operation: (tx: WriteTransaction) => Promise<Result>,
): Promise<Result> {
  return db.write(topics, tx => {
    if (signal.aborted) {
      throw new Error('The sync cycle was aborted.');
    }
    return operation(tx);
  });
}

async function pushItems(
  cycle: SyncCycle,
  items: ItemEnvelope[],
): Promise<void> {
  const { db, transport, signal } = cycle;
  const { stamp } = await getSyncState(db);
  const response = await transport.push(
    { deviceId: db.identity.deviceId, stamp, items },
    signal,
  );

  const appliedIds = new Set([
    ...response.acceptedIds,
    ...response.conflicts.map(({ itemId }) => itemId),
  ]);
  const errorsById = keyBy(response.invalidItems, ({ id }) => id);
  const unappliedItems = items
    .filter(({ id }) => !appliedIds.has(id))
    .map(item => ({
      ...item,
      errorMessage:
        errorsById[item.id]?.errorMessage ??
        'The response has no outcome for this item.',
    }));
  await writeUnlessAborted(cycle, ['sync'], async tx => {
    await parkItems(tx, unappliedItems);
    await removeItems(tx, items);
    await updateSyncState(tx, { stamp: response.stamp });
  });
  response.conflicts.forEach(cycle.onConflict);
}

/** Halves a batch that is refused for its size, and parks a single item that still is. */
async function pushBatch(
  cycle: SyncCycle,
  items: ItemEnvelope[],
): Promise<void> {
  try {
    await pushItems(cycle, items);
  } catch (error) {
    if (!(error instanceof RequestTooLargeError)) {
      await writeUnlessAborted(cycle, [], tx => incrementAttempts(tx, items));
      throw error;
    }
    if (items.length > 1) {
      return pushBatch(cycle, items.slice(0, Math.ceil(items.length / 2)));
    }
    const oversizedItems = items.map(item => ({
      ...item,
      errorMessage: error.message,
    }));
    await writeUnlessAborted(cycle, ['sync'], tx =>
      parkItems(tx, oversizedItems),
    );
  }
}

async function pushQueue(cycle: SyncCycle): Promise<void> {
  for (;;) {
    const items = await readQueueBatch(cycle.db, cycle.maxBatchItemCount);
    if (items.length === 0) {
      return;
    }
    // One invalid envelope would fail the whole request.
    const { invalidItems } = validateItems(itemEnvelopeSchema, items);
    if (invalidItems.length > 0) {
      await writeUnlessAborted(cycle, ['sync'], tx =>
        parkItems(tx, invalidItems),
      );
    } else {
      await pushBatch(cycle, items);
    }
  }
}

async function stageAllPages(cycle: SyncCycle): Promise<void> {
  let hasMore = true;
  while (hasMore) {
    const { stagedCursor, stamp } = await getSyncState(cycle.db);
    const page = await cycle.transport.pull(
      { since: stagedCursor, stamp },
      cycle.signal,
    );
    if (page.records.length > 0) {
      await writeUnlessAborted(cycle, [], tx => stagePage(tx, page));
    }
    hasMore = page.hasMore;
  }
}

/** Returns false if the user made a change during the pull: the staged records would overwrite it. */
async function applyPull(cycle: SyncCycle): Promise<boolean> {
  const tables = await listStagedTables(cycle.db);
  const topics = tables.map(table => TOPICS_BY_TABLE[table]);
  return writeUnlessAborted(cycle, [...topics, 'sync'], async tx => {
    if (!(await isQueueEmpty(tx.query))) {
      return false;
    }
    if (tables.length > 0) {
      await applyStagedRecords(tx, tables);
    }
    await updateSyncState(tx, { lastSyncAt: tx.now });
    return true;
  });
}

/** Resolves once the library equals the server's state. After a rejection, run it again. */
export async function runSyncCycle(cycle: SyncCycle): Promise<void> {
  async function pushAndPull(): Promise<void> {
    do {
      await pushQueue(cycle);
      await stageAllPages(cycle);
    } while (!(await applyPull(cycle)));
  }

  try {
    await pushAndPull();
  } catch (error) {
    if (!(error instanceof UnknownStampError)) {
      throw error;
    }
    await writeUnlessAborted(cycle, ['sync'], rejoinAccount);
    await pushAndPull();
  }
}
