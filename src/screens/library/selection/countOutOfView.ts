import type { LibraryQuery } from '../../../core/libraryQuery';
import type { LibraryDatabase } from '../../../db/LibraryDatabase';
import { listPromptIds } from '../../../db/promptList';

/** Counts the selected prompts that do not match `query`. */
export async function countOutOfView(
  db: LibraryDatabase,
  query: LibraryQuery,
  selectedIds: ReadonlySet<string>,
  signal?: AbortSignal,
): Promise<number> {
  const matchingIds = await listPromptIds(db, query, signal);
  return (
    selectedIds.size -
    matchingIds.filter(promptId => selectedIds.has(promptId)).length
  );
}
