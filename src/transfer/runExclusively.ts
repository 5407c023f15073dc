import { Mutex } from 'es-toolkit';

const transferMutex = new Mutex();

/**
 * Runs one transfer at a time. Otherwise a backup could capture half an import or delete the file
 * that is being restored, and two writers could append to one file.
 */
export async function runExclusively<Result>(
  transfer: () => Promise<Result>,
): Promise<Result> {
  await transferMutex.acquire();
  try {
    return await transfer();
  } finally {
    transferMutex.release();
  }
}
