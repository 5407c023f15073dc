// Writes edited documents: a draft soon after each keystroke, and a version after a pause.
import { limitAsync, noop, pick } from 'es-toolkit';
import { deleteDraft, saveDraft } from '../db/drafts';
import type { LibraryDatabase } from '../db/LibraryDatabase';
import { savePrompt, type SaveInput, type SaveResult } from '../db/savePrompt';
import { applySaveResult, type EditorDocument } from './editorDocument';
import { updateDocument, type EditorStore } from './editorStore';

const DRAFT_DELAY_MS = 600;
const RETRY_DELAY_MS = 5_000;

interface AutoSaverOptions {
  db: LibraryDatabase;
  store: EditorStore;
  getSaveDelayMs(): number;
  onSaved(promptId: string, result: SaveResult): void;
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
    (task: () => Promise<void>) => task(),
    1,
  );

  constructor(private readonly options: AutoSaverOptions) {}

  recordEdit(promptId: string): void {
    this.editedIds.add(promptId);
    this.scheduleSave(this.options.getSaveDelayMs());
    this.draftTimer ??= setTimeout(() => {
      this.draftTimer = undefined;
      // A save reports its failure and is retried, which a draft is not.
      this.saveDrafts().catch(() => this.saveInBackground());
    }, DRAFT_DELAY_MS);
  }

  /** Rejects if a write fails; the text then stays in the editor, and the save is retried. */
  async saveAll(): Promise<void> {
    clearTimeout(this.saveTimer);
    try {
      await this.writeEditedDocuments(input => this.saveVersion(input));
    } catch (error) {
      this.scheduleSave(RETRY_DELAY_MS);
      // A draft is the smaller write, so it may still succeed.
      await this.saveDrafts().catch(noop);
      throw error;
    }
  }

  /** For callers that need no result: the footer reports a failure. */
  saveInBackground(): void {
    this.saveAll().catch(noop);
  }

  private scheduleSave(delayMs: number): void {
    clearTimeout(this.saveTimer);
    this.saveTimer = setTimeout(() => this.saveInBackground(), delayMs);
  }

  /** Tries every document, then rejects with the first failure. */
  private writeEditedDocuments(
    write: (input: SaveInput) => Promise<void>,
  ): Promise<void> {
    return this.runExclusively(async () => {
      const { documents } = this.options.store.getState();
      const writes = [...this.editedIds].map(promptId => {
        const document = documents.get(promptId);
        return document
          ? write(getSaveInput(document))
          : this.discardDraft(promptId);
      });
      await Promise.allSettled(writes);
      await Promise.all(writes);
    });
  }

  private saveDrafts(): Promise<void> {
    return this.writeEditedDocuments(input =>
      saveDraft(this.options.db, input),
    );
  }

  /** For a tab that was closed after its edits were undone. */
  private async discardDraft(promptId: string): Promise<void> {
    this.editedIds.delete(promptId);
    await deleteDraft(this.options.db, promptId);
  }

  private async saveVersion(input: SaveInput): Promise<void> {
    const { db, store, onSaved } = this.options;
    const { promptId } = input;
    this.editedIds.delete(promptId);
    try {
      const result = await savePrompt(db, input);
      updateDocument(store, promptId, document =>
        applySaveResult(document, input.text, result.text),
      );
      onSaved(promptId, result);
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
