// The editing session, shared by the library, the editor and its sheets.
import { useNavigation } from '@react-navigation/native';
import {
  useCallback,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { createStore, useStore, type StoreApi } from 'zustand';
import { EditorBridge } from '../editor/EditorBridge';
import type { EditorDocument } from '../editor/editorDocument';
import { EditorSession } from '../editor/EditorSession';
import { getActiveDocument, type EditorState } from '../editor/editorStore';
import type { PageStatus } from '../editor/messages';
import { useAppStateChange } from '../hooks/useAppStateChange';
import { createRequiredContext } from './createRequiredContext';
import { useLibraryDatabase } from './LibraryContext';
import { usePreferenceStore } from './PreferencesContext';
import { useToast } from './ToastContext';

type EditorSheetName = 'find' | 'improve' | 'category' | 'tags';

interface Editor {
  session: EditorSession;
  bridge: EditorBridge;
  /** The open sheet. It is kept here because rotating a phone remounts the editor. */
  sheetStore: StoreApi<EditorSheetName | null>;
}

const CONFLICT_MESSAGE =
  'This prompt changed while you were editing. Your text is in History.';

export const [EditorContext, useEditor] =
  createRequiredContext<Editor>('EditorContext');

/** Must be inside the navigation container. */
export function EditorProvider({ children }: PropsWithChildren): ReactElement {
  const db = useLibraryDatabase();
  const preferences = usePreferenceStore();
  const navigation = useNavigation();
  const { showToast, showError } = useToast();
  const [editor] = useState((): Editor => {
    const session = new EditorSession({
      db,
      preferences,
      onConflict: promptId =>
        showToast(CONFLICT_MESSAGE, {
          label: 'History',
          onPress: () => navigation.navigate('History', { promptId }),
        }),
    });
    return {
      session,
      bridge: new EditorBridge(session),
      sheetStore: createStore<EditorSheetName | null>(() => null),
    };
  });

  useEffect(() => {
    editor.session.restoreTabs().catch(showError);
    return editor.session.subscribeToChanges();
  }, [editor, showError]);

  useAppStateChange(isForeground => {
    if (!isForeground) {
      editor.session.saveAll().catch(showError);
    }
  });

  return <EditorContext value={editor}>{children}</EditorContext>;
}

/** Renders only when the selected value changes, so select as little as possible. */
export function useEditorState<Value>(
  select: (state: EditorState) => Value,
): Value {
  return useStore(useEditor().session.store, select);
}

/** Returns undefined once the tab has closed. */
export function useDocumentValue<Value>(
  promptId: string,
  select: (document: EditorDocument) => Value,
): Value | undefined {
  return useEditorState(({ documents }) => {
    const document = documents.get(promptId);
    return document && select(document);
  });
}

export function usePageStatus<Value>(
  select: (status: PageStatus | null) => Value,
): Value {
  return useStore(useEditor().bridge.statusStore, select);
}

export function useActivePromptId(): string | null {
  return useEditorState(state => getActiveDocument(state)?.promptId ?? null);
}

/** Await the returned function before reading or deleting a prompt that may have unsaved text. */
export function useFlushEditor(): () => Promise<void> {
  const { session, bridge } = useEditor();
  return useCallback(async () => {
    await bridge.flushPage();
    await session.saveAll();
  }, [session, bridge]);
}
