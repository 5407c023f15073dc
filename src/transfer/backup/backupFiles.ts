// A backup's time and prompt count are in its file name, so listing backups reads no file.
import { parseISO } from 'date-fns/parseISO';
import { orderBy } from 'es-toolkit';
import type { FileStore, ReadableFile } from '../../device/files';

export interface Backup {
  file: ReadableFile;
  createdAt: number;
  promptCount: number;
}

const BACKUP_NAME_PATTERN =
  /^cuefolio-backup-(\d{8}T\d{6}\.\d{3}Z)-(\d+)\.json$/;

export function formatBackupName(
  createdAt: number,
  promptCount: number,
): string {
  const timestamp = new Date(createdAt).toISOString().replace(/[-:]/g, '');
  return `cuefolio-backup-${timestamp}-${promptCount}.json`;
}

/** Newest first. */
export async function listBackups(files: FileStore): Promise<Backup[]> {
  const backups = (await files.listFiles('backups')).flatMap(file => {
    const [, timestamp, promptCount] =
      BACKUP_NAME_PATTERN.exec(file.name) ?? [];
    return timestamp
      ? {
          file,
          createdAt: parseISO(timestamp).getTime(),
          promptCount: Number(promptCount),
        }
      : [];
  });
  return orderBy(backups, ['createdAt'], ['desc']);
}
