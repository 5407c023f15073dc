import { useLibraryDatabase } from '../../context/LibraryContext';
import { usePreferenceStore } from '../../context/PreferencesContext';
import { useServices } from '../../context/ServicesContext';
import type { BackupDependencies } from '../../transfer/backup/runBackup';

export function useBackupDependencies(): BackupDependencies {
  return {
    db: useLibraryDatabase(),
    files: useServices().files,
    preferences: usePreferenceStore(),
  };
}
