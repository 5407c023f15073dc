// The last actions since launch, which the toast and the Library menu can undo.
import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { createStore, type StoreApi } from 'zustand';
import { createRequiredContext } from './createRequiredContext';

export interface UndoEntry {
  /** Completes "Undo …", such as "move". */
  name: string;
  undo(): Promise<void>;
}

/** Oldest first. */
type UndoStack = StoreApi<{ entries: readonly UndoEntry[] }>;

const [UndoContext, useUndoStack] =
  createRequiredContext<UndoStack>('UndoContext');
export { useUndoStack };

export function UndoProvider({ children }: PropsWithChildren): ReactElement {
  const [undoStack] = useState<UndoStack>(() =>
    createStore(() => ({ entries: [] as readonly UndoEntry[] })),
  );
  return <UndoContext value={undoStack}>{children}</UndoContext>;
}
