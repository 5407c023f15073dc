import {
  useCallback,
  useEffect,
  useEffectEvent,
  useMemo,
  useRef,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import {
  ImportContext,
  type ImportController,
} from '../../context/ImportContext';
import { useLibraryDatabase } from '../../context/LibraryContext';
import { useServices } from '../../context/ServicesContext';
import { useToast } from '../../context/ToastContext';
import { getUserMessage } from '../../core/UserFacingError';
import type { ReadableFile } from '../../device/files';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { formatImportSummary } from '../../transfer/importResult';
import { ImportSheet, type ImportJob, type ImportState } from './ImportSheet';

function getOutcomeMessage(state: ImportState): string | null {
  if (state.status === 'running') {
    return null;
  }
  return state.status === 'failed'
    ? state.message
    : formatImportSummary(state.result);
}

/** Runs one import or restore at a time, which continues if its sheet is closed. */
export function ImportProvider({ children }: PropsWithChildren): ReactElement {
  const db = useLibraryDatabase();
  const { filePicker } = useServices();
  const { showToast, showError } = useToast();
  const [job, setJob] = useState<ImportJob | null>(null);
  const [state, setState] = useState<ImportState>({
    status: 'running',
    fraction: 0,
  });
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const phase = useRef<'idle' | 'picking' | 'running'>('idle');

  const runJob = useCallback(
    async (kind: ImportJob['kind'], file: ReadableFile, sourceName: string) => {
      const abortController = new AbortController();
      const { signal } = abortController;
      const onProgress = (fraction: number): void =>
        setState({ status: 'running', fraction });
      setJob({ kind, sourceName, stop: () => abortController.abort() });
      onProgress(0);
      setIsSheetOpen(true);
      try {
        const { importFile, restoreBackup } =
          await import('../../transfer/importFile');
        const applyFile = kind === 'import' ? importFile : restoreBackup;
        const result = await applyFile(db, file, { onProgress, signal });
        setState({ status: signal.aborted ? 'stopped' : 'finished', result });
      } catch (error) {
        setState({ status: 'failed', message: getUserMessage(error) });
      }
    },
    [db],
  );

  const startJob = useCallback(
    async (kind: ImportJob['kind'], backupFile?: ReadableFile) => {
      if (phase.current === 'running') {
        setIsSheetOpen(true);
      }
      if (phase.current !== 'idle') {
        return;
      }
      try {
        phase.current = 'picking';
        const file = backupFile ?? (await filePicker.pickFile());
        if (file) {
          phase.current = 'running';
          await runJob(
            kind,
            file,
            backupFile ? 'Backup on this device' : file.name,
          );
        }
      } catch (error) {
        showError(error);
      } finally {
        phase.current = 'idle';
      }
    },
    [filePicker, runJob, showError],
  );

  const detailsAction = {
    label: 'Details',
    onPress: () => setIsSheetOpen(true),
  };
  const outcomeMessage = getOutcomeMessage(state);
  const showOutcomeToast = useEffectEvent(() => {
    if (outcomeMessage !== null && !isSheetOpen) {
      showToast(outcomeMessage, detailsAction);
    }
  });
  useEffect(() => showOutcomeToast(), [outcomeMessage]);
  useAnnouncement(isSheetOpen ? outcomeMessage : null);

  function closeSheet(): void {
    setIsSheetOpen(false);
    if (state.status === 'running') {
      showToast('Still adding prompts', detailsAction);
    }
  }

  const controller = useMemo<ImportController>(
    () => ({
      startImport: () => startJob('import'),
      startRestore: file => startJob('restore', file),
    }),
    [startJob],
  );

  return (
    <ImportContext value={controller}>
      {children}
      {job && (
        <ImportSheet
          isOpen={isSheetOpen}
          onClose={closeSheet}
          job={job}
          state={state}
          onChooseFile={() => startJob(job.kind)}
        />
      )}
    </ImportContext>
  );
}
