import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Sheet, type SheetVisibilityProps } from '../../components/Sheet';
import { SheetContent } from '../../components/SheetContent';
import { SPACING } from '../../theme/layout';
import type { ImportResult } from '../../transfer/importResult';
import { ImportResultList } from './ImportResultList';
import { TransferProgress } from './TransferProgress';

export interface ImportJob {
  kind: 'import' | 'restore';
  /** Names the file for the user. */
  sourceName: string;
  stop(): void;
}

export type ImportState =
  | { status: 'running'; fraction: number }
  | { status: 'finished' | 'stopped'; result: ImportResult }
  | { status: 'failed'; message: string };

interface ImportSheetProps extends SheetVisibilityProps {
  job: ImportJob;
  state: ImportState;
  onChooseFile(): void;
}

const LABELS = {
  import: { title: 'Import', progress: 'Importing' },
  restore: { title: 'Restore', progress: 'Restoring' },
};
const SHEET_HEIGHT = 420;

export function ImportSheet({
  isOpen,
  onClose,
  job,
  state,
  onChooseFile,
}: ImportSheetProps): ReactElement {
  const labels = LABELS[job.kind];
  const hasRowErrors = 'result' in state && state.result.errors.length > 0;
  const doneButton = <Button label="Done" onPress={onClose} />;
  const footers = {
    running: <Button label="Stop" variant="muted" onPress={job.stop} />,
    failed: <Button label="Choose another file" onPress={onChooseFile} />,
    finished: doneButton,
    stopped: doneButton,
  };

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      height={hasRowErrors ? 'tall' : SHEET_HEIGHT}
    >
      <SheetContent
        title={labels.title}
        subtitle={job.sourceName}
        footer={footers[state.status]}
      >
        {state.status === 'running' && (
          <View style={styles.progress}>
            <TransferProgress
              label={labels.progress}
              fraction={state.fraction}
            />
          </View>
        )}
        {state.status === 'failed' && (
          <View role="alert" style={styles.failure}>
            <EmptyState icon="alert-circle-outline" message={state.message} />
          </View>
        )}
        {'result' in state && (
          <ImportResultList
            result={state.result}
            wasStopped={state.status === 'stopped'}
          />
        )}
      </SheetContent>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  progress: { flex: 1, justifyContent: 'center', padding: SPACING.xl },
  failure: { flex: 1 },
});
