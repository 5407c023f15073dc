// Import and restore. Pages commit in groups, and running a file again adds nothing twice,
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

const MAX_PAGES_PER_COMMIT = 8;
/** A commit takes one more page for each this many pages before it. */
const COMMIT_GROWTH_INTERVAL = 5;

/**
 * Every commit rewrites index pages across the whole library, so commits of a fixed size
 * would make a large import slower for each prompt.
 */
async function* groupPages(
  pages: AsyncIterable<PromptPage>,
): AsyncGenerator<PromptPage[]> {
  let group: PromptPage[] = [];
  let earlierPageCount = 0;
  for await (const page of pages) {
    group.push(page);
    if (
      group.length === MAX_PAGES_PER_COMMIT ||
      group.length > earlierPageCount / COMMIT_GROWTH_INTERVAL
    ) {
      yield group;
      earlierPageCount += group.length;
      group = [];
    }
  }
  if (group.length > 0) {
    yield group;
  }
}

function preparePage(
  { crypto }: WriteTransaction,
  page: PromptPage,
): IncomingPage {
  return {
    outline: page.outline ?? EMPTY_OUTLINE,
    prompts: page.prompts.map(prompt => ({
      ...prompt,
      id: prompt.id ?? crypto.createUuid(),
      contentHash: computeContentHash(crypto, prompt),
    })),
  };
}

async function writePages(
  db: LibraryDatabase,
  pages: AsyncIterable<PromptPage>,
  writePage: PageWriter,
  { onProgress, signal }: TransferOptions,
): Promise<ImportResult> {
  const run = createImportRun();
  try {
    for await (const group of groupPages(pages)) {
      if (signal?.aborted) {
        break;
      }
      let fraction = 0;
      await db.write([], async tx => {
        for (const [index, page] of group.entries()) {
          if (index > 0) {
            await reportProgress(onProgress, fraction);
          }
          await writePage(tx, preparePage(tx, page), run);
          run.result.errors.push(...page.errors);
          run.result.damagedEntryCount = page.outline?.damagedEntryCount ?? 0;
          fraction = page.fraction;
        }
      });
      await reportProgress(onProgress, fraction);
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
