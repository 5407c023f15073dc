import { useEffect } from 'react';
import { useDebouncedCallback } from 'use-debounce';
import { useAppStateChange } from '../../hooks/useAppStateChange';
import { runBackupIfDue } from '../../transfer/backup/runBackup';
import { useBackupDependencies } from './useBackupDependencies';

/** Lets the first screen load and paint before a backup competes for the database. */
const START_DELAY_MS = 3_000;

/** Makes a backup, if one is due, shortly after launch and after each return to the foreground. */
export function AutoBackup(): null {
  const dependencies = useBackupDependencies();
  const scheduleBackup = useDebouncedCallback(() => {
    // The failure is recorded, and Settings → Backup displays it.
    runBackupIfDue(dependencies).catch(() => {});
  }, START_DELAY_MS);

  useEffect(() => {
    scheduleBackup();
    return () => scheduleBackup.cancel();
  }, [scheduleBackup]);
  useAppStateChange(isForeground =>
    isForeground ? scheduleBackup() : scheduleBackup.cancel(),
  );

  return null;
}
