// Import and restore. Each page commits by itself, and running a file again adds nothing twice,
// so an interrupted run is finished by repeating it.
import { asyncNoop } from 'es-toolkit';
import type {
  ChangeTopic,
  LibraryDatabase,
  WriteTransaction,
} from '../db/LibraryDatabase';
import { computeContentHash } from '../db/promptRows';
import type { ReadableFile } from '../device/files';
import {
  createImportRun,
  type ImportRun,
  type IncomingPage,
} from './apply/addPrompts';
import { importPage } from './apply/importPage';
import { restorePage } from './apply/restorePage';
import type { ImportResult } from './importResult';
import { reportProgress, type TransferOptions } from './paging';
import { EMPTY_OUTLINE } from './portableRecords';
import {
  readBackupFile,
  readImportFile,
  type PromptPage,
} from './read/readPromptFile';
import { runExclusively } from './runExclusively';

type PageWriter = (
  tx: WriteTransaction,
  page: IncomingPage,
  run: ImportRun,
) => Promise<void>;

const CHANGED_TOPICS: ChangeTopic[] = [
  'prompts',
  'categories',
  'tags',
  'versions',
  'presets',
];

async function writePages(
  db: LibraryDatabase,
  pages: AsyncIterable<PromptPage>,
  writePage: PageWriter,
  { onProgress, signal }: TransferOptions,
): Promise<ImportResult> {
  const run = createImportRun();
  try {
    for await (const page of pages) {
      if (signal?.aborted) {
        break;
      }
      const outline = page.outline ?? EMPTY_OUTLINE;
      const prompts = page.prompts.map(prompt => ({
        ...prompt,
        id: prompt.id ?? db.crypto.createUuid(),
        contentHash: computeContentHash(db.crypto, prompt),
      }));
      await db.write([], tx => writePage(tx, { prompts, outline }, run));
      run.result.errors.push(...page.errors);
      run.result.damagedEntryCount = outline.damagedEntryCount ?? 0;
      await reportProgress(onProgress, page.fraction);
    }
    return run.result;
  } finally {
    // One notification for all pages: each would make every open screen query again.
    await db.write(CHANGED_TOPICS, asyncNoop);
  }
}

/** Rejects with a UserFacingError, before it writes anything, if the file as a whole is unusable. */
export function importFile(
  db: LibraryDatabase,
  file: ReadableFile,
  options: TransferOptions = {},
): Promise<ImportResult> {
  const pages = readImportFile(file, db.getTime(), options);
  return runExclusively(() => writePages(db, pages, importPage, options));
}

export function restoreBackup(
  db: LibraryDatabase,
  file: ReadableFile,
  options: TransferOptions = {},
): Promise<ImportResult> {
  const pages = readBackupFile(file, db.getTime());
  return runExclusively(() => writePages(db, pages, restorePage, options));
}
