// The Library's state that lasts until the app closes: the search text and the selection.
import { createStore, useStore, type StoreApi } from 'zustand';
import { createRequiredContext } from '../../context/createRequiredContext';

interface LibraryState {
  search: string;
  isSelecting: boolean;
  /** Mutated in place, because copying 50,000 ids on each tap would drop frames. Subscribe to `has` or `size`. */
  selectedIds: Set<string>;
  /** The last selected row, where a range begins. */
  anchorId: string | null;
  setSearch(search: string): void;
  /** Also enters selection mode. */
  selectPrompts(promptIds: readonly string[], anchorId?: string): void;
  togglePrompt(promptId: string): void;
  endSelection(): void;
}

export function createLibraryStore(): StoreApi<LibraryState> {
  return createStore((set, get) => ({
    search: '',
    isSelecting: false,
    selectedIds: new Set(),
    anchorId: null,
    setSearch: search => set({ search }),
    selectPrompts(promptIds, anchorId) {
      const { selectedIds } = get();
      promptIds.forEach(promptId => selectedIds.add(promptId));
      set({ isSelecting: true, anchorId: anchorId ?? null });
    },
    togglePrompt(promptId) {
      const wasSelected = get().selectedIds.delete(promptId);
      if (wasSelected) {
        set({ anchorId: null });
      } else {
        get().selectPrompts([promptId], promptId);
      }
    },
    endSelection: () =>
      set({ isSelecting: false, selectedIds: new Set(), anchorId: null }),
  }));
}

export const [LibraryStoreContext, useLibraryStore] = createRequiredContext<
  StoreApi<LibraryState>
>('LibraryStoreContext');

export function useLibraryState<Value>(
  selector: (state: LibraryState) => Value,
): Value {
  return useStore(useLibraryStore(), selector);
}
