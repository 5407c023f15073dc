// When backups are made, and the last attempt's outcome. The writing code loads on first use.
import { millisecondsInHour } from 'date-fns/constants';
import { z } from 'zod';
import { getUserMessage } from '../../core/UserFacingError';
import type { LibraryDatabase } from '../../db/LibraryDatabase';
import { listEveryPromptId } from '../../db/transfer/exportQueries';
import type { FileStore } from '../../device/files';
import {
  getSettingPreference,
  type Preference,
  type PreferenceStore,
} from '../../device/preferenceStore';
import type { ProgressListener } from '../paging';
import { runExclusively } from '../runExclusively';
import { listBackups } from './backupFiles';

export interface BackupDependencies {
  db: LibraryDatabase;
  files: FileStore;
  preferences: PreferenceStore;
}

export type BackupOutcome = 'created' | 'unchanged' | 'empty';

interface BackupAttempt {
  attemptedAt: number;
  errorMessage: string | null;
}

export const LAST_BACKUP_ATTEMPT: Preference<BackupAttempt | null> = {
  key: 'backup.lastAttempt',
  schema: z
    .object({ attemptedAt: z.number(), errorMessage: z.string().nullable() })
    .nullable()
    .catch(null),
};

function recordAttempt(
  { db, preferences }: BackupDependencies,
  errorMessage: string | null,
): Promise<void> {
  return (
    preferences
      .setValue(LAST_BACKUP_ATTEMPT, {
        attemptedAt: db.getTime(),
        errorMessage,
      })
      // On a full disk this write fails too. The value still applies until the app exits.
      .catch(() => {})
  );
}

/** Skips an empty or unchanged library, so that good backups are not rotated out. */
async function attemptBackup(
  dependencies: BackupDependencies,
  onProgress?: ProgressListener,
): Promise<BackupOutcome> {
  const { db, files } = dependencies;
  try {
    const promptIds = await listEveryPromptId(db);
    if (promptIds.length === 0) {
      return 'empty';
    }
    const { createBackup } = await import('./createBackup');
    const outcome = await createBackup(db, files, promptIds, onProgress);
    await recordAttempt(dependencies, null);
    return outcome;
  } catch (error) {
    await recordAttempt(dependencies, getUserMessage(error));
    throw error;
  }
}

async function isBackupDue({
  db,
  files,
  preferences,
}: BackupDependencies): Promise<boolean> {
  const intervalHours = preferences.getValue(
    getSettingPreference('backupHours'),
  );
  if (intervalHours === 0) {
    return false;
  }
  const hasBackup = (await listBackups(files)).length > 0;
  const attempt = preferences.getValue(LAST_BACKUP_ATTEMPT);
  if (!hasBackup || attempt?.errorMessage !== null) {
    return true;
  }
  // A negative duration means that the clock was set back.
  const elapsedMs = db.getTime() - attempt.attemptedAt;
  return elapsedMs < 0 || elapsedMs >= intervalHours * millisecondsInHour;
}

export function runBackup(
  dependencies: BackupDependencies,
  onProgress?: ProgressListener,
): Promise<BackupOutcome> {
  return runExclusively(() => attemptBackup(dependencies, onProgress));
}

export function runBackupIfDue(
  dependencies: BackupDependencies,
): Promise<void> {
  return runExclusively(async () => {
    if (await isBackupDue(dependencies)) {
      await attemptBackup(dependencies);
    }
  });
}
