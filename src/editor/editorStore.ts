// The observable state of the editing session.
import { createStore, type StoreApi } from 'zustand/vanilla';
import {
  isDirty,
  isUntouchedNewPrompt,
  type EditorDocument,
} from './editorDocument';
import {
  activateTab,
  MAX_OPEN_TABS,
  NO_TABS,
  removeTab,
  type Tabs,
} from './tabs';

export interface EditorState {
  tabs: Tabs;
  /** One per tab, by prompt id. */
  documents: ReadonlyMap<string, EditorDocument>;
  /** True from opening or editing a prompt until the user leaves the editor. */
  isInUse: boolean;
}

export type EditorStore = StoreApi<EditorState>;

export function createEditorStore(): EditorStore {
  return createStore<EditorState>(() => ({
    tabs: NO_TABS,
    documents: new Map(),
    isInUse: false,
  }));
}

export function getActiveDocument({
  tabs,
  documents,
}: EditorState): EditorDocument | undefined {
  const [activeId] = tabs.recentIds;
  return activeId === undefined ? undefined : documents.get(activeId);
}

/** Does nothing if the tab has been closed. */
export function updateDocument(
  store: EditorStore,
  promptId: string,
  update: (document: EditorDocument) => EditorDocument,
): void {
  const { documents } = store.getState();
  const document = documents.get(promptId);
  if (document) {
    store.setState({
      documents: new Map(documents).set(promptId, update(document)),
    });
  }
}

export function removeDocument(store: EditorStore, promptId: string): void {
  store.setState(({ tabs, documents }) => ({
    tabs: removeTab(tabs, promptId),
    documents: new Map([...documents].filter(([id]) => id !== promptId)),
  }));
}

/** Also closes an untouched new prompt, and the least recently used tabs past the limit. */
export function activateDocument(
  store: EditorStore,
  document: EditorDocument,
): void {
  store.setState(state => ({
    tabs: activateTab(state.tabs, document.promptId),
    documents: new Map(state.documents).set(document.promptId, document),
    isInUse: true,
  }));

  const { tabs, documents } = store.getState();
  let keptCount = 1;
  for (const other of tabs.recentIds.slice(1).map(id => documents.get(id)!)) {
    const isExcess = keptCount >= MAX_OPEN_TABS && !isDirty(other);
    if (isExcess || isUntouchedNewPrompt(other)) {
      removeDocument(store, other.promptId);
    } else {
      keptCount += 1;
    }
  }
}
