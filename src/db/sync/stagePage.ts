import { sql } from 'kysely';
import type { PullResponse } from '../../core/sync/messages';
import type { WriteTransaction } from '../LibraryDatabase';
import { updateSyncState } from './syncState';

/** Stores a pulled page with its cursor, so that an interrupted pull resumes after it. */
export async function stagePage(
  tx: WriteTransaction,
  { records, cursor, stamp }: PullResponse,
): Promise<void> {
  await sql`
    REPLACE INTO syncStagedRecords (tableName, recordId, revision, fields)
    SELECT value ->> 'table', value ->> 'id', value ->> 'revision', value ->> 'fields'
    FROM json_each(${JSON.stringify(records)})
  `.execute(tx.query);
  await updateSyncState(tx, { stagedCursor: cursor, stamp });
}
