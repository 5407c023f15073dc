// The two ways to read a file: any supported format for import, and Cuefolio's own JSON for restore.
import { formatNumber } from '../../core/formatCount';
import { MAX_IMPORT_FILE_BYTES, MAX_IMPORT_PROMPTS } from '../../core/limits';
import { UserFacingError } from '../../core/UserFacingError';
import type { ReadableFile } from '../../device/files';
import { formatFileSize } from '../formatFileSize';
import {
  reportProgress,
  splitIntoPages,
  type TransferOptions,
} from '../paging';
import { EMPTY_OUTLINE, type LibraryOutline } from '../portableRecords';
import { findDateOrder } from './parseDate';
import { parseRows, type ParsedRows } from './parseRecord';
import type { RawBatch, RawRow } from './rawRecords';
import { readCsv } from './readCsv';
import { readJson } from './readJson';
import { NOT_UTF8_MESSAGE, readTextSample } from './readText';

export interface PromptPage extends ParsedRows {
  outline: LibraryOutline;
  /** The progress once this page has been handled, from 0 to 1. */
  fraction: number;
}

const START_SAMPLE_BYTES = 1024;
/** The part of an import's progress that reading the file accounts for. */
const READ_PROGRESS_SHARE = 0.15;

async function readFileStart(file: ReadableFile): Promise<string> {
  const start =
    file.byteCount > 0 ? await readTextSample(file, 0, START_SAMPLE_BYTES) : '';
  if (start.trim() === '' && file.byteCount <= START_SAMPLE_BYTES) {
    throw new UserFacingError('This file is empty.');
  }
  // UTF-16 without a byte-order mark decodes as UTF-8 with a NUL after each letter.
  if (start.slice(0, 2).includes('\0')) {
    throw new UserFacingError(NOT_UTF8_MESSAGE);
  }
  return start;
}

function isJson(file: ReadableFile, fileStart: string): boolean {
  return /^\s*[[{]/.test(fileStart) && !/\.[ct]sv$/i.test(file.name);
}

/** Estimates the text in a row, taking each version to be as long as the body. */
function getTextLength(row: RawRow): number {
  const { body, versions } = 'fields' in row ? row.fields : {};
  const versionCount = Array.isArray(versions) ? versions.length : 0;
  return typeof body === 'string' ? body.length * (1 + versionCount) : 0;
}

/** Reads the whole file before the first page, so a file that is refused yields nothing. */
export async function* readImportFile(
  file: ReadableFile,
  now: number,
  { onProgress, signal }: TransferOptions = {},
): AsyncGenerator<PromptPage> {
  if (file.byteCount > MAX_IMPORT_FILE_BYTES) {
    throw new UserFacingError(
      `This file is too large to import. The limit is ${formatFileSize(MAX_IMPORT_FILE_BYTES)}.`,
    );
  }
  const fileStart = await readFileStart(file);
  const batches: AsyncIterable<RawBatch> = isJson(file, fileStart)
    ? readJson(file, fileStart)
    : readCsv(file);

  let outline = EMPTY_OUTLINE;
  let rows: RawRow[] = [];
  for await (const batch of batches) {
    outline = batch.outline ?? EMPTY_OUTLINE;
    rows = rows.concat(batch.rows);
    if (rows.length > MAX_IMPORT_PROMPTS) {
      throw new UserFacingError(
        `This file holds too many prompts to import. The limit is ${formatNumber(MAX_IMPORT_PROMPTS)}.`,
      );
    }
    await reportProgress(onProgress, batch.fraction * READ_PROGRESS_SHARE);
    if (signal?.aborted) {
      return;
    }
  }
  if (rows.length === 0) {
    throw new UserFacingError('This file holds no prompts.');
  }

  const dateOrder = findDateOrder(
    rows.flatMap(row =>
      'fields' in row ? [row.fields.createdAt, row.fields.updatedAt] : [],
    ),
  );
  let remainingCount = rows.length;
  for (const page of splitIntoPages(rows, getTextLength)) {
    remainingCount -= page.length;
    yield {
      ...parseRows(page, { now, dateOrder }),
      outline,
      fraction: 1 - ((1 - READ_PROGRESS_SHARE) * remainingCount) / rows.length,
    };
  }
}

/** Has no size limit, and holds one chunk of the file in memory at a time. */
export async function* readBackupFile(
  file: ReadableFile,
  now: number,
): AsyncGenerator<PromptPage> {
  const notBackupError = new UserFacingError(
    'This file isn’t a Cuefolio backup. To add prompts from other files, use Import.',
  );
  const fileStart = await readFileStart(file);
  if (!isJson(file, fileStart)) {
    throw notBackupError;
  }
  for await (const { outline, rows, fraction } of readJson(file, fileStart)) {
    if (!outline) {
      throw notBackupError;
    }
    const pages = splitIntoPages(rows, getTextLength);
    // A backup without prompts still yields its outline.
    for (const page of pages.length > 0 ? pages : [[]]) {
      yield { ...parseRows(page, { now, dateOrder: null }), outline, fraction };
    }
  }
}
