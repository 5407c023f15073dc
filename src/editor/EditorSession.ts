// The open tabs and their unsaved text. It exists for the app's lifetime, with or without a screen.
import { limitAsync, noop } from 'es-toolkit';
import { throwIfInvalid } from '../core/normalizeText';
import { getPromptTextError } from '../core/saveRule';
import type { InitialPromptFields } from '../db/insertPrompts';
import type { LibraryDatabase } from '../db/LibraryDatabase';
import { getPrompt } from '../db/prompts';
import type { Unsubscribe } from '../device/DeviceServices';
import {
  getSettingPreference,
  type PreferenceStore,
} from '../device/preferenceStore';
import { AutoSaver } from './AutoSaver';
import {
  applyBodyEdit,
  createNewDocument,
  createStoredDocument,
  isDirty,
  isUntouchedNewPrompt,
  type BodyEdit,
  type EditorDocument,
} from './editorDocument';
import {
  activateDocument,
  createEditorStore,
  getActiveDocument,
  removeDocument,
  updateDocument,
} from './editorStore';
import { reloadDocuments, restoreDocuments } from './loadDocuments';
import { TABS_PREFERENCE } from './tabs';

interface EditorSessionOptions {
  db: LibraryDatabase;
  preferences: PreferenceStore;
  /** The stored text had changed, so the editor's text became a `merge` version. */
  onConflict(promptId: string): void;
}

export class EditorSession {
  readonly store = createEditorStore();
  readonly db: LibraryDatabase;
  private readonly preferences: PreferenceStore;
  private readonly autoSaver: AutoSaver;
  /** Serializes the reads, so that an older result never replaces a newer one. */
  private readonly runExclusively = limitAsync(
    <Result>(task: () => Promise<Result>) => task(),
    1,
  );

  constructor({ db, preferences, onConflict }: EditorSessionOptions) {
    this.db = db;
    this.preferences = preferences;
    this.autoSaver = new AutoSaver({
      db,
      store: this.store,
      onSaved: (promptId, { isConflict }) => {
        // Reloading skipped this document while it had unsaved text.
        this.reloadInBackground();
        if (isConflict) {
          onConflict(promptId);
        }
      },
      getSaveDelayMs: () =>
        preferences.getValue(getSettingPreference('autoSaveSeconds')) * 1_000,
    });
  }

  /** Reopens the tabs of the last run, and saves the text that it left unsaved. */
  async restoreTabs(): Promise<void> {
    const { db, store, preferences } = this;
    const tabs = preferences.getValue(TABS_PREFERENCE);
    await this.runExclusively(async () => {
      const draftIds = await restoreDocuments(db, store, tabs);
      draftIds.forEach(promptId => this.autoSaver.recordEdit(promptId));
    });
    await this.saveAll();
  }

  /** Follows the library's changes, and stores the tabs whenever they change. */
  subscribeToChanges(): Unsubscribe {
    const { db, store, preferences } = this;
    const unsubscribeFromLibrary = db.subscribe(topics => {
      if (topics.includes('prompts')) {
        this.reloadInBackground();
      }
    });
    const unsubscribeFromStore = store.subscribe(({ tabs }, previous) => {
      if (tabs !== previous.tabs) {
        preferences.setValue(TABS_PREFERENCE, tabs).catch(noop);
      }
    });
    return () => {
      unsubscribeFromLibrary();
      unsubscribeFromStore();
    };
  }

  /** Resolves to false if the prompt does not exist. */
  openPrompt(promptId: string): Promise<boolean> {
    return this.runExclusively(async () => {
      if (this.getDocument(promptId)) {
        this.activateTab(promptId);
        return true;
      }
      const prompt = await getPrompt(this.db, promptId);
      if (prompt) {
        this.switchToDocument(createStoredDocument(prompt));
      }
      return prompt !== null;
    });
  }

  /** Opens a new prompt, which is stored only once it has text. Returns its id. */
  createPrompt(initialFields: InitialPromptFields): string {
    const promptId = this.db.crypto.createUuid();
    this.switchToDocument(createNewDocument(promptId, initialFields));
    return promptId;
  }

  activateTab(promptId: string): void {
    const document = this.getDocument(promptId);
    if (document) {
      this.switchToDocument(document);
    }
  }

  /** Rejects, and keeps the tab, if its text cannot be saved. */
  async closeTab(promptId: string): Promise<void> {
    const document = this.getDocument(promptId);
    if (document && isDirty(document)) {
      await this.saveAll();
      // A keystroke may have arrived during the save.
      return this.closeTab(promptId);
    }
    removeDocument(this.store, promptId);
  }

  leaveEditor(): void {
    this.autoSaver.saveInBackground();
    this.store.setState({ isInUse: false });
    const document = getActiveDocument(this.store.getState());
    if (document && isUntouchedNewPrompt(document)) {
      removeDocument(this.store, document.promptId);
    }
  }

  /** Throws a UserFacingError, and keeps the previous title, past the length limit. */
  editTitle(promptId: string, title: string): void {
    throwIfInvalid(getPromptTextError({ title, body: '' }));
    this.editDocument(promptId, document => ({
      ...document,
      text: { ...document.text, title },
    }));
  }

  editBody(promptId: string, edit: BodyEdit): void {
    this.editDocument(promptId, document => applyBodyEdit(document, edit));
  }

  /** Does nothing for a prompt that has been stored. */
  setInitialFields(promptId: string, fields: InitialPromptFields): void {
    updateDocument(this.store, promptId, document =>
      document.initialFields
        ? {
            ...document,
            initialFields: { ...document.initialFields, ...fields },
          }
        : document,
    );
  }

  saveAll(): Promise<void> {
    return this.autoSaver.saveAll();
  }

  getDocument(promptId: string): EditorDocument | undefined {
    return this.store.getState().documents.get(promptId);
  }

  /** A failure loses no text, and the next change tries again. */
  private reloadInBackground(): void {
    this.runExclusively(() => reloadDocuments(this.db, this.store)).catch(noop);
  }

  private switchToDocument(document: EditorDocument): void {
    this.autoSaver.saveInBackground();
    activateDocument(this.store, document);
  }

  private editDocument(
    promptId: string,
    edit: (document: EditorDocument) => EditorDocument,
  ): void {
    updateDocument(this.store, promptId, edit);
    this.autoSaver.recordEdit(promptId);
    if (!this.store.getState().isInUse) {
      this.store.setState({ isInUse: true });
    }
  }
}
