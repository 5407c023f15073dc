import { useFlushEditor } from '../../context/EditorContext';
import { useLibraryDatabase } from '../../context/LibraryContext';
import { useToast } from '../../context/ToastContext';
import { useImproveService } from '../../hooks/useImproveService';
import type { SessionDependencies } from '../../improve/sessionState';

export function useSessionDependencies(): SessionDependencies {
  return {
    db: useLibraryDatabase(),
    service: useImproveService(),
    flushEditor: useFlushEditor(),
    onStorageError: useToast().showError,
  };
}
