import type { LibraryDatabase, WriteTransaction } from './LibraryDatabase';
import { readValues, selectJsonValues } from './sqlHelpers';

export interface UndoableResult {
  /** The number of records that the action changed. With 0 there is nothing to undo. */
  changedCount: number;
  /** An ordinary write that reverts only what still holds the action's result. */
  undo(): Promise<void>;
}

interface IdChange {
  oldId: string;
  newId: string;
}

// A restored category and a renamed tag get new ids, which earlier undo records must follow.
const idChangesByDatabase = new WeakMap<LibraryDatabase, IdChange[]>();

function getIdChanges(db: LibraryDatabase): IdChange[] {
  return idChangesByDatabase.get(db) ?? [];
}

export function recordIdChange(db: LibraryDatabase, change: IdChange): void {
  idChangesByDatabase.set(db, [...getIdChanges(db), change]);
}

/** Maps a category or tag id, as it was when the resolver was created, to its current value. */
type IdResolver = <Id extends string | null>(id: Id) => Id;

export function createIdResolver(db: LibraryDatabase): IdResolver {
  const startIndex = getIdChanges(db).length;
  return id =>
    getIdChanges(db)
      .slice(startIndex)
      .reduce(
        (currentId, { oldId, newId }) =>
          currentId === oldId ? (newId as typeof id) : currentId,
        id,
      );
}

/** Returns the prompts whose current version is still one of `versionIds`, and that have no draft. */
export function findUneditedPromptIds(
  tx: WriteTransaction,
  versionIds: readonly string[],
): Promise<string[]> {
  return readValues(
    tx.query,
    tx.query
      .selectFrom('promptVersions')
      .innerJoin('prompts', 'prompts.id', 'promptVersions.promptId')
      .leftJoin('drafts', 'drafts.promptId', 'prompts.id')
      .select('prompts.id as value')
      .where('promptVersions.id', 'in', selectJsonValues(versionIds))
      .whereRef('prompts.currentVersionId', '=', 'promptVersions.id')
      .where('drafts.promptId', 'is', null),
  );
}
