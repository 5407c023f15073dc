// The two ways to read a file: any supported format for import, and Cuefolio's own JSON for restore.
import { compact } from 'es-toolkit';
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
import { findProvenOrder, type DateOrder } from './parseDate';
import { parseRows, type ParseContext, type ParsedRows } from './parseRecord';
import type { RawBatch, RawFields, RawRow } from './rawRecords';
import { readCsv } from './readCsv';
import { readJson } from './readJson';
import { hasLineLayout, readJsonLines } from './readJsonLines';
import { NOT_UTF8_MESSAGE, readTextSample } from './readText';

export interface PromptPage extends ParsedRows {
  outline: RawBatch['outline'];
  /** The progress once this page has been handled, from 0 to 1. */
  fraction: number;
}

const START_SAMPLE_BYTES = 1024;
/** The part of an import's progress that checking the file accounts for. */
const CHECK_PROGRESS_SHARE = 0.1;
const NOT_BACKUP_MESSAGE =
  'This file isn’t a Cuefolio backup. To add prompts from other files, use Import.';

type BatchReader = (file: ReadableFile) => AsyncIterable<RawBatch>;

async function selectReader(file: ReadableFile): Promise<BatchReader> {
  const start =
    file.byteCount > 0 ? await readTextSample(file, 0, START_SAMPLE_BYTES) : '';
  if (start.trim() === '' && file.byteCount <= START_SAMPLE_BYTES) {
    throw new UserFacingError('This file is empty.');
  }
  // UTF-16 without a byte-order mark decodes as UTF-8 with a NUL after each letter.
  if (start.slice(0, 2).includes('\0')) {
    throw new UserFacingError(NOT_UTF8_MESSAGE);
  }
  if (/^\s*```\w*\s*[[{]/.test(start)) {
    throw new UserFacingError(
      'This JSON is inside a code block, as chats display it. Remove the lines with ``` and try again.',
    );
  }
  if (hasLineLayout(start)) {
    return readJsonLines;
  }
  const isJson = /^\s*[[{]/.test(start) && !/\.[ct]sv$/i.test(file.name);
  return isJson ? readJson : readCsv;
}

function getFields(row: RawRow): RawFields {
  return 'fields' in row ? row.fields : {};
}

/** Estimates the text in a row, taking each version to be as long as the body. */
function getTextLength(row: RawRow): number {
  const { body, versions } = getFields(row);
  const versionCount = Array.isArray(versions) ? versions.length : 0;
  return typeof body === 'string' ? body.length * (1 + versionCount) : 0;
}

/** Splits each batch into pages, whose progress runs from `startFraction` to 1. */
async function* parseBatches(
  batches: AsyncIterable<RawBatch> | RawBatch[],
  context: ParseContext,
  startFraction: number,
): AsyncGenerator<PromptPage> {
  let batchStart = startFraction;
  for await (const { outline, rows, fraction } of batches) {
    const batchEnd = 1 - (1 - startFraction) * (1 - fraction);
    // A batch without rows still delivers its outline.
    const pages = rows.length > 0 ? splitIntoPages(rows, getTextLength) : [[]];
    for (const [index, page] of pages.entries()) {
      const remainingShare = 1 - (index + 1) / pages.length;
      yield {
        ...parseRows(page, context),
        outline,
        fraction: batchEnd - (batchEnd - batchStart) * remainingShare,
      };
    }
    batchStart = batchEnd;
  }
}

/** Reads the file twice, so that a refusal comes before the first page without holding every row in memory. */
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
  const readBatches = await selectReader(file);

  let rowCount = 0;
  let onlyBatch: RawBatch | null = null;
  const provenOrders = new Set<DateOrder | null>();
  for await (const batch of readBatches(file)) {
    onlyBatch = rowCount === 0 ? batch : null;
    rowCount += batch.rows.length;
    if (rowCount > MAX_IMPORT_PROMPTS) {
      throw new UserFacingError(
        `This file holds too many prompts to import. The limit is ${formatNumber(MAX_IMPORT_PROMPTS)}.`,
      );
    }
    for (const { createdAt, updatedAt } of batch.rows.map(getFields)) {
      provenOrders
        .add(findProvenOrder(createdAt))
        .add(findProvenOrder(updatedAt));
    }
    await reportProgress(onProgress, batch.fraction * CHECK_PROGRESS_SHARE);
    if (signal?.aborted) {
      return;
    }
  }
  if (rowCount === 0) {
    throw new UserFacingError('This file holds no prompts.');
  }

  const [firstOrder = null, conflictingOrder] = compact([...provenOrders]);
  yield* parseBatches(
    onlyBatch ? [onlyBatch] : readBatches(file),
    { now, dateOrder: conflictingOrder ? null : firstOrder },
    CHECK_PROGRESS_SHARE,
  );
}

/** Has no size limit. */
export async function* readBackupFile(
  file: ReadableFile,
  now: number,
): AsyncGenerator<PromptPage> {
  const readBatches = await selectReader(file);
  if (readBatches === readCsv) {
    throw new UserFacingError(NOT_BACKUP_MESSAGE);
  }
  for await (const page of parseBatches(
    readBatches(file),
    { now, dateOrder: null },
    0,
  )) {
    if (!page.outline) {
      throw new UserFacingError(NOT_BACKUP_MESSAGE);
    }
    yield page;
  }
}
