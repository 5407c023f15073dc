import type { LibraryQuery } from '../../../core/libraryQuery';
import type { LibraryDatabase } from '../../../db/LibraryDatabase';
import { countMatchingIds } from '../../../db/promptCounts';

/** Counts the selected prompts that do not match `query`. */
export async function countOutOfView(
  db: LibraryDatabase,
  query: LibraryQuery,
  selectedIds: ReadonlySet<string>,
  signal?: AbortSignal,
): Promise<number> {
  const promptIds = [...selectedIds];
  return (
    promptIds.length - (await countMatchingIds(db, query, promptIds, signal))
  );
}
