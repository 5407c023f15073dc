import { MAX_BACKUP_COUNT } from '../../core/limits';
import { UserFacingError } from '../../core/UserFacingError';
import type { LibraryDatabase } from '../../db/LibraryDatabase';
import type { FileLocation, FileStore, ReadableFile } from '../../device/files';
import { deleteFiles } from '../deleteFiles';
import {
  reportProgress,
  scaleProgress,
  type ProgressListener,
} from '../paging';
import { readBackupFile } from '../read/readPromptFile';
import { CHUNK_BYTES } from '../read/readText';
import { jsonWriter } from '../write/jsonWriter';
import { readLibraryOutline } from '../write/outlines';
import { writePromptFile } from '../write/writePromptFile';
import { formatBackupName, listBackups } from './backupFiles';

const PARTIAL_LOCATION: FileLocation = {
  directory: 'backups',
  name: 'backup.partial',
};
/** The part of a backup's progress that writing accounts for; verifying is the rest. */
const WRITE_PROGRESS_SHARE = 0.6;

function deletePartialBackup(files: FileStore): Promise<void> {
  return deleteFiles(files, 'backups', name => name === PARTIAL_LOCATION.name);
}

async function hasSameContent(
  left: ReadableFile,
  right: ReadableFile,
): Promise<boolean> {
  if (left.byteCount !== right.byteCount) {
    return false;
  }
  for (let offset = 0; offset < left.byteCount; offset += CHUNK_BYTES) {
    const leftBytes = await left.readBytes(offset, CHUNK_BYTES);
    const rightBytes = await right.readBytes(offset, CHUNK_BYTES);
    if (leftBytes.some((byte, index) => byte !== rightBytes[index])) {
      return false;
    }
  }
  return true;
}

/** Whether the code that restores backups reads `promptCount` valid prompts from `file`. */
async function isRestorable(
  file: ReadableFile,
  promptCount: number,
  onProgress: ProgressListener,
): Promise<boolean> {
  let readCount = 0;
  try {
    for await (const { prompts, fraction } of readBackupFile(
      file,
      Date.now(),
    )) {
      readCount += prompts.length;
      await reportProgress(onProgress, fraction);
    }
  } catch {
    return false;
  }
  return readCount === promptCount;
}

/** Writes, verifies and renames the new backup, and only then deletes the oldest one. */
export async function createBackup(
  db: LibraryDatabase,
  files: FileStore,
  promptIds: readonly string[],
  onProgress?: ProgressListener,
): Promise<'created' | 'unchanged'> {
  // The app may have been killed during the previous attempt.
  await deletePartialBackup(files);
  const earlierBackups = await listBackups(files);
  try {
    const promptCount = await writePromptFile(db, files, {
      location: PARTIAL_LOCATION,
      writer: jsonWriter,
      outline: await readLibraryOutline(db),
      promptIds,
      includeVersions: true,
      onProgress: scaleProgress(onProgress, 0, WRITE_PROGRESS_SHARE),
    });

    const file = (await files.listFiles('backups')).find(
      ({ name }) => name === PARTIAL_LOCATION.name,
    );
    const latestFile = earlierBackups[0]?.file;
    if (file && latestFile && (await hasSameContent(file, latestFile))) {
      return 'unchanged';
    }
    const onVerifyProgress = scaleProgress(onProgress, WRITE_PROGRESS_SHARE, 1);
    if (!file || !(await isRestorable(file, promptCount, onVerifyProgress))) {
      throw new UserFacingError(
        'The new backup couldn’t be read back, so it wasn’t kept.',
      );
    }
    await files.renameFile(
      PARTIAL_LOCATION,
      formatBackupName(db.getTime(), promptCount),
    );
  } finally {
    await deletePartialBackup(files);
  }

  for (const { file } of earlierBackups.slice(MAX_BACKUP_COUNT - 1)) {
    await files.deleteFile({ directory: 'backups', name: file.name });
  }
  return 'created';
}
