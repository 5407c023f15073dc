import { millisecondsInDay } from 'date-fns/constants';
import { sql, type RawBuilder } from 'kysely';
import { TRASH_RETENTION_DAYS } from '../core/limits';
import type {
  ChangeTopic,
  LibraryDatabase,
  LibraryKysely,
  WriteTransaction,
} from './LibraryDatabase';
import { updatePromptField, updatePromptFieldWithUndo } from './promptFields';
import { deletePromptRows } from './promptRows';
import { readValues, selectJsonValues } from './sqlHelpers';
import { enqueuePurge } from './sync/enqueue';
import { getJoinedAccountId } from './sync/syncState';
import type { UndoableResult } from './undo';

export const PURGE_TOPICS: ChangeTopic[] = [
  'prompts',
  'versions',
  'drafts',
  'attempts',
];

/** Prompts deleted at or before the cutoff have expired: no list or count includes them. */
export function getTrashCutoff(now: number): number {
  return now - TRASH_RETENTION_DAYS * millisecondsInDay;
}

export function trashPrompts(
  db: LibraryDatabase,
  promptIds: readonly string[],
): Promise<UndoableResult> {
  return updatePromptFieldWithUndo(db, {
    promptIds,
    field: 'deletedAt',
    value: db.getTime(),
  });
}

export function restorePrompts(
  db: LibraryDatabase,
  promptIds: readonly string[],
): Promise<UndoableResult> {
  return updatePromptFieldWithUndo(db, {
    promptIds,
    field: 'deletedAt',
    value: null,
  });
}

export async function purgePrompts(
  tx: WriteTransaction,
  promptIds: readonly string[],
): Promise<void> {
  // The server accepts Delete forever only for a prompt in Trash.
  await updatePromptField(tx, { promptIds, field: 'deletedAt', value: tx.now });
  await enqueuePurge(tx, promptIds);
  await deletePromptRows(tx, promptIds);
  await tx.query
    .deleteFrom('drafts')
    .where('promptId', 'in', selectJsonValues(promptIds))
    .execute();
}

function findTrashedIds(
  kysely: LibraryKysely,
  condition: RawBuilder<unknown>,
): Promise<string[]> {
  return readValues<string>(
    kysely,
    sql`SELECT id AS value FROM prompts WHERE deletedAt IS NOT NULL AND ${condition}`,
  );
}

function purgeTrashed(
  db: LibraryDatabase,
  condition: RawBuilder<unknown>,
): Promise<number> {
  return db.write(PURGE_TOPICS, async tx => {
    const promptIds = await findTrashedIds(tx.query, condition);
    await purgePrompts(tx, promptIds);
    return promptIds.length;
  });
}

/** Deletes those of `promptIds` that are in Trash, and returns their number. */
export function deletePromptsForever(
  db: LibraryDatabase,
  promptIds: readonly string[],
): Promise<number> {
  return purgeTrashed(db, sql`id IN ${selectJsonValues(promptIds)}`);
}

export function emptyTrash(db: LibraryDatabase): Promise<number> {
  return purgeTrashed(db, sql`TRUE`);
}

/** Does nothing once the library has joined an account: a wrong device clock must not empty Trash. */
export async function purgeExpiredPrompts(
  db: LibraryDatabase,
): Promise<number> {
  const isExpired = sql`deletedAt <= ${getTrashCutoff(db.getTime())}`;
  // Checking first spares the subscribers a refetch at every launch.
  const isDue =
    (await getJoinedAccountId(db)) === null &&
    (await findTrashedIds(db.read, isExpired)).length > 0;
  return isDue ? purgeTrashed(db, isExpired) : 0;
}
