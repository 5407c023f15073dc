// Reads the open prompts from the library: at launch, and after other code has written to it.
import { listDrafts } from '../db/drafts';
import type { LibraryDatabase } from '../db/LibraryDatabase';
import {
  getPrompt,
  getPromptHeaders,
  getPrompts,
  type PromptHeader,
} from '../db/prompts';
import {
  createStoredDocument,
  getSaveState,
  type EditorDocument,
} from './editorDocument';
import {
  removeDocument,
  updateDocument,
  type EditorStore,
} from './editorStore';
import { activateTab, reconcileTabs, type Tabs } from './tabs';

/** Opens the tabs of the last run and one per draft. Returns the ids of the drafts' prompts. */
export async function restoreDocuments(
  db: LibraryDatabase,
  store: EditorStore,
  tabs: Tabs,
): Promise<string[]> {
  const prompts = await getPrompts(db, tabs.promptIds);
  const drafts = await listDrafts(db);
  // The user may have created a prompt during these reads.
  const current = store.getState();
  const documents = new Map(
    [
      ...prompts
        .filter(prompt => prompt.deletedAt === null)
        .map(createStoredDocument),
      ...drafts,
      ...current.documents.values(),
    ].map(document => [document.promptId, document]),
  );
  store.setState({
    documents,
    tabs: reconcileTabs(current.tabs.recentIds.reduceRight(activateTab, tabs), [
      ...documents.keys(),
    ]),
  });
  return drafts.map(draft => draft.promptId);
}

function isUpToDate(document: EditorDocument, header: PromptHeader): boolean {
  return (
    header.id === document.promptId &&
    header.contentHash === document.storedHash &&
    header.title === document.base.title &&
    (header.deletedAt !== null) === document.isInTrash
  );
}

/** Reloads changed prompts and closes deleted ones. A document with unsaved text is left alone. */
export async function reloadDocuments(
  db: LibraryDatabase,
  store: EditorStore,
): Promise<void> {
  const savedDocuments = [...store.getState().documents.values()].filter(
    document => getSaveState(document) === 'saved',
  );
  const headers = await getPromptHeaders(
    db,
    savedDocuments.map(document => document.promptId),
  );
  const outdatedDocuments = savedDocuments.filter(
    document => !headers.some(header => isUpToDate(document, header)),
  );

  for (const document of outdatedDocuments) {
    const { promptId, isInTrash } = document;
    const prompt = await getPrompt(db, promptId);
    const wasEditedMeanwhile =
      store.getState().documents.get(promptId) !== document;
    if (wasEditedMeanwhile) {
      continue;
    }
    if (prompt && (prompt.deletedAt === null || isInTrash)) {
      updateDocument(store, promptId, () => createStoredDocument(prompt));
    } else {
      removeDocument(store, promptId);
    }
  }
}
