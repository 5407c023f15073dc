// Writes edited documents: a draft soon after each keystroke, and a version after a pause.
import { limitAsync, noop, pick } from 'es-toolkit';
import { deleteDraft, saveDraft } from '../db/drafts';
import type { LibraryDatabase } from '../db/LibraryDatabase';
import { savePrompt, type SaveInput } from '../db/savePrompt';
import { applySaveResult, type EditorDocument } from './editorDocument';
import { updateDocument, type EditorStore } from './editorStore';

const DRAFT_DELAY_MS = 600;
const RETRY_DELAY_MS = 5_000;

export interface AutoSaverOptions {
  db: LibraryDatabase;
  store: EditorStore;
  getSaveDelayMs(): number;
  /** The stored text had changed, so the editor's text became a `merge` version. */
  onConflict(promptId: string): void;
}

function getSaveInput(document: EditorDocument): SaveInput {
  return pick(document, ['promptId', 'text', 'base', 'initialFields']);
}

export class AutoSaver {
  private readonly editedIds = new Set<string>();
  private draftTimer: ReturnType<typeof setTimeout> | undefined;
  private saveTimer: ReturnType<typeof setTimeout> | undefined;
  /** Serializes the writes, so that none carries a base that an earlier one is about to replace. */
  private readonly runExclusively = limitAsync(
    (task: () => Promise<unknown>) => task(),
    1,
  );

  constructor(private readonly options: AutoSaverOptions) {}

  recordEdit(promptId: string): void {
    this.editedIds.add(promptId);
    this.scheduleSave(this.options.getSaveDelayMs());
    this.draftTimer ??= setTimeout(() => this.saveDrafts(), DRAFT_DELAY_MS);
  }

  /** Rejects if a write fails; the text then stays in the editor, and the save is retried. */
  async saveAll(): Promise<void> {
    this.cancelTimers();
    await this.runExclusively(async () => {
      const results = await Promise.allSettled(
        [...this.editedIds].map(promptId => this.saveDocument(promptId)),
      );
      const failure = results.find(result => result.status === 'rejected');
      if (failure) {
        this.saveDrafts();
        this.scheduleSave(RETRY_DELAY_MS);
        throw failure.reason;
      }
    });
  }

  /** For callers that need no result: the footer reports a failure. */
  saveInBackground(): void {
    this.saveAll().catch(noop);
  }

  private cancelTimers(): void {
    clearTimeout(this.saveTimer);
    clearTimeout(this.draftTimer);
    this.draftTimer = undefined;
  }

  private scheduleSave(delayMs: number): void {
    clearTimeout(this.saveTimer);
    this.saveTimer = setTimeout(() => this.saveInBackground(), delayMs);
  }

  private getEditedDocuments(): EditorDocument[] {
    const { documents } = this.options.store.getState();
    return [...this.editedIds].flatMap(promptId => documents[promptId] ?? []);
  }

  /** A failure is not reported, because the save that follows reports its own. */
  private saveDrafts(): void {
    this.draftTimer = undefined;
    this.runExclusively(() =>
      Promise.allSettled(
        this.getEditedDocuments().map(document =>
          saveDraft(this.options.db, getSaveInput(document)),
        ),
      ),
    );
  }

  private async saveDocument(promptId: string): Promise<void> {
    const { db, store, onConflict } = this.options;
    const submitted = store.getState().documents[promptId];
    this.editedIds.delete(promptId);
    try {
      if (!submitted) {
        // The edits were undone and the tab closed, so their draft is obsolete.
        return await deleteDraft(db, promptId);
      }
      const { text, isConflict } = await savePrompt(
        db,
        getSaveInput(submitted),
      );
      updateDocument(store, promptId, document =>
        applySaveResult(document, submitted.text, text),
      );
      if (isConflict) {
        onConflict(promptId);
      }
    } catch (error) {
      this.editedIds.add(promptId);
      updateDocument(store, promptId, document => ({
        ...document,
        hasSaveFailed: true,
      }));
      throw error;
    }
  }
}
