import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ScrollScreen } from '../../components/ScrollScreen';
import { Section } from '../../components/Section';
import { SectionRow } from '../../components/SectionRow';
import { useFlushEditor } from '../../context/EditorContext';
import { useImportController } from '../../context/ImportContext';
import { usePreferenceValue } from '../../context/PreferencesContext';
import { useToast } from '../../context/ToastContext';
import { MAX_BACKUP_COUNT } from '../../core/limits';
import { getUserMessage } from '../../core/UserFacingError';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { listBackups } from '../../transfer/backup/backupFiles';
import {
  LAST_BACKUP_ATTEMPT,
  runBackup,
  type BackupOutcome,
} from '../../transfer/backup/runBackup';
import { TransferProgress } from '../transfer/TransferProgress';
import { useBackupDependencies } from '../transfer/useBackupDependencies';
import { BackupRow } from './BackupRow';
import { BackupScheduleSection } from './BackupScheduleSection';

const OUTCOME_MESSAGES: Record<BackupOutcome, string> = {
  created: 'Backup saved',
  unchanged: 'Nothing has changed since the last backup',
  empty: 'There are no prompts to back up yet',
};

export function BackupSettingsScreen(): ReactElement {
  const dependencies = useBackupDependencies();
  const { startRestore } = useImportController();
  const { showToast } = useToast();
  const flushEditor = useFlushEditor();
  const [fraction, setFraction] = useState(0);
  const lastAttempt = usePreferenceValue(LAST_BACKUP_ATTEMPT);
  const backups = useQuery({
    // Every backup, automatic or not, changes lastAttempt.
    queryKey: ['backups', lastAttempt],
    queryFn: () => listBackups(dependencies.files),
    placeholderData: keepPreviousData,
  });

  const backupAction = useAsyncAction(async () => {
    setFraction(0);
    await flushEditor();
    showToast(OUTCOME_MESSAGES[await runBackup(dependencies, setFraction)]);
  });

  const footer = (
    <>
      {backupAction.isPending && (
        <TransferProgress label="Backing up" fraction={fraction} />
      )}
      <Button
        label="Back up now"
        isBusy={backupAction.isPending}
        onPress={backupAction.run}
      />
    </>
  );

  return (
    <ScrollScreen overline="Settings" title="Backup" footer={footer}>
      {lastAttempt?.errorMessage ? (
        <Banner
          tone="danger"
          message={`The last backup failed. ${lastAttempt.errorMessage}`}
        />
      ) : null}
      {backups.isError && (
        <Banner
          tone="danger"
          message={`Your backups can’t be listed. ${getUserMessage(backups.error)}`}
          action={{ label: 'Retry', onPress: backups.refetch }}
        />
      )}
      <BackupScheduleSection backups={backups.data} />
      <Section
        title="Backups"
        footnote={`The last ${MAX_BACKUP_COUNT} backups are kept on this device, and go when you remove the app. Share one to keep it elsewhere. Restoring adds what is missing and deletes nothing.`}
      >
        {backups.data?.map(backup => (
          <BackupRow key={backup.file.name} backup={backup} />
        ))}
        <SectionRow
          label="Restore from a file"
          icon="folder-open-outline"
          color="accent"
          onPress={startRestore}
        />
      </Section>
    </ScrollScreen>
  );
}
