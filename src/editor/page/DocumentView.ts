// The one CodeMirror view. It holds a state per open prompt and reports every edit to the app.
import { redoDepth, undoDepth } from '@codemirror/commands';
import {
  Transaction,
  type EditorState,
  type StateEffect,
} from '@codemirror/state';
import { EditorView } from '@codemirror/view';
import { debounce, isEqual } from 'es-toolkit';
import type { PageDocument, PageStatus, TextChange } from '../messages';
import { postToApp } from './appChannel';
import {
  createEditorState,
  serializeEditorState,
  setReadOnly,
} from './editorState';
import { replaceBody } from './replaceBody';
import { getMatchIndex, searchField, setSearchQuery } from './search';

const SNAPSHOT_DELAY_MS = 500;

interface OpenDocument {
  promptId: string;
  sequence: number;
  state: EditorState;
  scrollPosition: StateEffect<unknown>;
}

function createOpenDocument({
  promptId,
  sequence,
  body,
  snapshot,
}: PageDocument): OpenDocument {
  const initialState = createEditorState(snapshot ?? { body });
  // Whatever changed after the snapshot becomes one undo step.
  const { state } = initialState.update(replaceBody(initialState, body));
  const scrollPosition = EditorView.scrollIntoView(state.selection.main.head, {
    y: 'center',
  });
  return { promptId, sequence, state, scrollPosition };
}

export class DocumentView {
  readonly view: EditorView;
  private readonly documents = new Map<string, OpenDocument>();
  private activeDocument: OpenDocument | undefined;
  private reportedStatus: PageStatus | undefined;
  private readonly scheduleSnapshot = debounce(
    () => this.reportSnapshot(),
    SNAPSHOT_DELAY_MS,
  );

  constructor(parent: HTMLElement) {
    this.view = new EditorView({
      parent,
      // Read-only until there is a prompt to receive the edits.
      state: createEditorState({ body: '' }).update({
        effects: setReadOnly(true),
      }).state,
      dispatchTransactions: transactions =>
        this.applyTransactions(transactions),
    });
  }

  showDocument(pageDocument: PageDocument): void {
    const { promptId, isReadOnly } = pageDocument;
    const document =
      this.documents.get(promptId) ?? createOpenDocument(pageDocument);
    if (document !== this.activeDocument) {
      this.activateDocument(document);
    }
    if (isReadOnly !== this.view.state.readOnly) {
      this.view.dispatch({ effects: setReadOnly(isReadOnly) });
    }
    this.reconcileBody(document, pageDocument);
  }

  closeDocument(promptId: string): void {
    this.documents.delete(promptId);
  }

  flushSnapshot(): void {
    this.scheduleSnapshot.flush();
  }

  private activateDocument(document: OpenDocument): void {
    const { query } = this.view.state.field(searchField);
    this.flushSnapshot();
    if (this.activeDocument) {
      this.activeDocument.scrollPosition = this.view.scrollSnapshot();
    }
    this.documents.set(document.promptId, document);
    this.activeDocument = document;
    if (!this.view.hasFocus) {
      // When a native field takes the focus, the content remains the page's active element.
      // CodeMirror would then adopt the browser's selection, which a new state resets to 0.
      this.view.contentDOM.blur();
    }
    this.view.setState(document.state);
    this.view.dispatch({
      effects: [document.scrollPosition, setSearchQuery.of(query)],
    });
  }

  private reconcileBody(
    { promptId, sequence }: OpenDocument,
    appDocument: PageDocument,
  ): void {
    const { view } = this;
    if (appDocument.sequence === sequence) {
      if (appDocument.body === view.state.doc.toString()) {
        return;
      }
      view.dispatch(replaceBody(view.state, appDocument.body), {
        annotations: Transaction.remote.of(true),
      });
    }
    const body = view.state.doc.toString();
    postToApp({ type: 'body', promptId, sequence, body });
  }

  private applyTransactions(transactions: readonly Transaction[]): void {
    this.view.update(transactions);
    const document = this.activeDocument;
    if (!document) {
      return;
    }
    document.state = this.view.state;
    for (const transaction of transactions) {
      if (
        transaction.docChanged &&
        !transaction.annotation(Transaction.remote)
      ) {
        reportEdit(document, transaction);
      }
      if (transaction.docChanged || transaction.selection) {
        this.scheduleSnapshot();
      }
    }
    this.reportStatus();
  }

  private reportSnapshot(): void {
    if (this.activeDocument) {
      const { promptId, sequence, state } = this.activeDocument;
      const stateJson = serializeEditorState(state);
      postToApp({ type: 'snapshot', promptId, sequence, stateJson });
    }
  }

  private reportStatus(): void {
    const { state } = this.view;
    const status = {
      canUndo: undoDepth(state) > 0,
      canRedo: redoDepth(state) > 0,
      matchCount: state.field(searchField).matches.length,
      matchIndex: getMatchIndex(state),
    };
    if (!isEqual(status, this.reportedStatus)) {
      this.reportedStatus = status;
      postToApp({ type: 'status', status });
    }
  }
}

function reportEdit(document: OpenDocument, transaction: Transaction): void {
  const changes: TextChange[] = [];
  transaction.changes.iterChanges((from, to, _newFrom, _newTo, text) =>
    changes.push({ from, to, insert: text.toString() }),
  );
  document.sequence += 1;
  const { promptId, sequence } = document;
  postToApp({ type: 'edit', promptId, sequence, changes });
}
