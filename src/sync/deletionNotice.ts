import { uniqBy } from 'es-toolkit';
import { formatCount } from '../core/formatCount';
import type { LibraryDatabase } from '../db/LibraryDatabase';
import { describeRecord } from '../db/sync/syncSummary';
import type { SyncConflict } from './syncCycle';

export function isUndoneDeletion({ reason }: SyncConflict): boolean {
  return reason === 'deletionRefused' || reason === 'deletionUndone';
}

/** Explains why something that was deleted is still in the library. Null if there is nothing to explain. */
export async function formatDeletionNotice(
  db: LibraryDatabase,
  undoneDeletions: readonly SyncConflict[],
): Promise<string | null> {
  const conflicts = uniqBy(undoneDeletions, ({ record }) => record?.id);
  if (conflicts.length > 1) {
    return `${formatCount(conflicts.length, 'item')} were deleted on one device but changed on another, so they were kept.`;
  }
  const [conflict] = conflicts;
  if (!conflict?.record) {
    return null;
  }
  const name = await describeRecord(
    db,
    conflict.record.table,
    conflict.record.id,
  );
  return conflict.reason === 'deletionRefused'
    ? `${name} was changed on another device, so it was not deleted.`
    : `${name} was deleted on another device. Your edit brought it back.`;
}
