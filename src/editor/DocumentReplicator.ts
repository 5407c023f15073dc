// Keeps the page's documents equal to the session's. The session's copy is the one that is saved.
import { isEqual } from 'es-toolkit';
import type { EditorSession } from './EditorSession';
import { getActiveDocument } from './editorStore';
import type {
  AppMessage,
  PageDocument,
  PageMessage,
  TextChange,
  ViewSnapshot,
} from './messages';

/** The text that the page holds for a prompt, as of its last message. */
interface PageText {
  body: string;
  sequence: number;
}

function applyChanges(text: string, changes: readonly TextChange[]): string {
  let result = '';
  let offset = 0;
  for (const { from, to, insert } of changes) {
    result += text.slice(offset, from) + insert;
    offset = to;
  }
  return result + text.slice(offset);
}

export class DocumentReplicator {
  private sentDocument: Omit<PageDocument, 'sequence'> | null = null;
  private readonly pageTexts = new Map<string, PageText>();
  private readonly snapshots = new Map<string, ViewSnapshot>();

  constructor(
    private readonly session: EditorSession,
    private readonly postMessage: (message: AppMessage) => void,
  ) {}

  /** A new page has no documents; the snapshots restore each one's caret and undo history. */
  initializePage(): void {
    this.sentDocument = null;
    this.pageTexts.clear();
    this.updatePage();
  }

  /** Sends the active document unless the page already has it. */
  updatePage(): void {
    this.releaseClosedDocuments();
    const document = getActiveDocument(this.session.store.getState());
    if (!document) {
      return;
    }
    const { promptId, isInTrash: isReadOnly = false } = document;
    const { body } = document.text;
    if (isEqual(this.sentDocument, { promptId, body, isReadOnly })) {
      return;
    }

    const isNewToPage = !this.pageTexts.has(promptId);
    const pageText = this.pageTexts.get(promptId) ?? { body, sequence: 0 };
    const snapshot = this.snapshots.get(promptId) ?? { body };
    this.pageTexts.set(promptId, pageText);
    this.snapshots.set(promptId, snapshot);
    this.sentDocument = { promptId, body, isReadOnly };
    this.postMessage({
      type: 'showDocument',
      document: {
        ...this.sentDocument,
        sequence: pageText.sequence,
        snapshot: isNewToPage ? snapshot : undefined,
      },
    });
  }

  private releaseClosedDocuments(): void {
    const { documents } = this.session.store.getState();
    for (const promptId of this.snapshots.keys()) {
      if (!documents.has(promptId)) {
        this.pageTexts.delete(promptId);
        this.snapshots.delete(promptId);
        this.sentDocument = null;
        this.postMessage({ type: 'closeDocument', promptId });
      }
    }
  }

  handleMessage(message: Extract<PageMessage, { promptId: string }>): void {
    const { promptId, sequence } = message;
    const pageText = this.pageTexts.get(promptId);
    if (!pageText) {
      return;
    }
    if (message.type === 'body') {
      this.receivePageText(promptId, pageText, {
        sequence,
        body: message.body,
      });
    } else if (message.type === 'edit' && sequence === pageText.sequence + 1) {
      const body = applyChanges(pageText.body, message.changes);
      this.receivePageText(promptId, pageText, { sequence, body });
    } else if (message.type === 'snapshot' && sequence === pageText.sequence) {
      const { stateJson } = message;
      this.snapshots.set(promptId, { body: pageText.body, stateJson });
    } else {
      // An edit was lost. The page answers an outdated document with its whole text.
      this.sentDocument = null;
      this.updatePage();
    }
  }

  private receivePageText(
    promptId: string,
    previous: PageText,
    { body, sequence }: PageText,
  ): void {
    this.pageTexts.set(promptId, { body, sequence });
    if (sequence === previous.sequence) {
      return;
    }
    if (this.sentDocument?.promptId === promptId) {
      this.sentDocument.body = body;
    }
    this.session.editBody(promptId, { previousBody: previous.body, body });
  }
}
