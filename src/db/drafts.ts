// Unsaved editor text, kept so that a killed app can recover it. Drafts do not sync.
import type { LibraryDatabase } from './LibraryDatabase';
import type { SaveInput } from './savePrompt';

/** The save that would commit the draft. */
type Draft = SaveInput;

export async function saveDraft(
  db: LibraryDatabase,
  draft: Draft,
): Promise<void> {
  await db.write([], tx =>
    tx.query
      .replaceInto('drafts')
      .values({ promptId: draft.promptId, draftJson: JSON.stringify(draft) })
      .execute(),
  );
}

export async function listDrafts(db: LibraryDatabase): Promise<Draft[]> {
  const rows = await db.read.selectFrom('drafts').select('draftJson').execute();
  return rows.map(row => JSON.parse(row.draftJson));
}

export async function deleteDraft(
  db: LibraryDatabase,
  promptId: string,
): Promise<void> {
  await db.write([], tx =>
    tx.query.deleteFrom('drafts').where('promptId', '=', promptId).execute(),
  );
}
