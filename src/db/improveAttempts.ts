// Suggestions that await Accept or Discard. They stay on this device and are deleted with their prompt.
import type { ProviderKind } from '../core/records';
import type { LibraryDatabase } from './LibraryDatabase';

export interface ImproveAttempt {
  id: string;
  promptId: string;
  /** The prompt's body when it was sent. */
  originalBody: string;
  /** The model's reply, or the user's edit of it. */
  suggestion: string;
  /** Ids of the passages whose Keep switch is off. */
  droppedChangeIds: string[];
  /** What Accept saves: `suggestion` without the dropped changes. */
  reviewedText: string;
  providerKind: ProviderKind;
  model: string;
  createdAt: number;
}

/** Oldest first. */
export async function listAttempts(
  db: LibraryDatabase,
  promptId: string,
): Promise<ImproveAttempt[]> {
  const rows = await db.read
    .selectFrom('improveAttempts')
    .selectAll()
    .where('promptId', '=', promptId)
    .orderBy('createdAt')
    .execute();
  return rows.map(row => ({
    ...row,
    droppedChangeIds: JSON.parse(row.droppedChangeIds),
  }));
}

export async function saveAttempts(
  db: LibraryDatabase,
  attempts: readonly ImproveAttempt[],
): Promise<void> {
  const rows = attempts.map(attempt => ({
    ...attempt,
    droppedChangeIds: JSON.stringify(attempt.droppedChangeIds),
  }));
  await db.write([], tx =>
    tx.query.insertInto('improveAttempts').orReplace().values(rows).execute(),
  );
}

export async function deleteAttempts(
  db: LibraryDatabase,
  promptId: string,
): Promise<void> {
  await db.write([], tx =>
    tx.query
      .deleteFrom('improveAttempts')
      .where('promptId', '=', promptId)
      .execute(),
  );
}
