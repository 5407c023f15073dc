import { isEqual } from 'es-toolkit';
import { UserFacingError } from '../../core/UserFacingError';
import type { ReadableFile } from '../../device/files';
import { CSV_FORMULA_PATTERN } from '../fileLayouts';
import { findCsvHeader, type CsvHeader } from './csvHeader';
import { splitCsvRows, type CsvRow } from './csvRows';
import { selectFields, type RawBatch, type RawRow } from './rawRecords';
import { readTextChunks } from './readText';

/** Each malformed line restarts the parser, so their number bounds the reading time. */
const MAX_MALFORMED_LINES = 100;

function isBlank(cell: string): boolean {
  return !/\S/.test(cell);
}

function readCell(cell: string, { isPadded, isOwnFormat }: CsvHeader): string {
  const text = isPadded ? cell.trimStart() : cell;
  const isEscapedFormula =
    isOwnFormat && text.startsWith("'") && CSV_FORMULA_PATTERN.test(text);
  return isEscapedFormula ? text.slice(1) : text;
}

/** Returns null for an empty row and for a repeated header. */
function convertRow(
  { cells, quoteError }: CsvRow,
  rowNumber: number,
  header: CsvHeader,
): RawRow | null {
  if (quoteError) {
    return { rowNumber, reason: quoteError };
  }
  if (cells.every(isBlank) || isEqual(cells, header.cells)) {
    return null;
  }
  // After a space, a quotation mark does not open a cell, so the cell may have been split.
  if (header.isPadded && cells.some(cell => /^ +"/.test(cell))) {
    return {
      rowNumber,
      reason: 'Remove the space before its opening quotation mark.',
    };
  }
  if (!cells.slice(header.cells.length).every(isBlank)) {
    return {
      rowNumber,
      reason: `It has ${cells.length} cells, but the header has ${header.cells.length}. Put quotation marks around text that contains the separator.`,
    };
  }
  const { isOwnFormat, fieldIndexes } = header;
  const values = cells.map(cell => readCell(cell, header));
  return { rowNumber, isOwnFormat, fields: selectFields(values, fieldIndexes) };
}

export async function* readCsv(file: ReadableFile): AsyncGenerator<RawBatch> {
  let header: CsvHeader | undefined;
  let pendingText = '';
  let incompleteRowLength = 0;
  let rowNumber = 0;
  let malformedLineCount = 0;

  for await (const { text, fraction } of readTextChunks(file)) {
    pendingText += text;
    if (!header) {
      header = findCsvHeader(pendingText);
      pendingText = pendingText.slice(header.endOffset);
      rowNumber = header.rowNumber;
    }
    const isEndOfFile = fraction === 1;
    // Parsing an incomplete row again only after it has doubled keeps the total time linear.
    if (!isEndOfFile && pendingText.length < 2 * incompleteRowLength) {
      continue;
    }

    const rows: RawRow[] = [];
    let hasMoreRows = true;
    while (hasMoreRows) {
      const result = splitCsvRows(pendingText, header.delimiter, isEndOfFile);
      for (const csvRow of result.rows) {
        const row = convertRow(csvRow, ++rowNumber, header);
        if (row) {
          rows.push(row);
        }
      }
      pendingText = result.remainder;
      hasMoreRows = result.hasMoreRows;
      if (hasMoreRows && ++malformedLineCount > MAX_MALFORMED_LINES) {
        throw new UserFacingError(
          `More than ${MAX_MALFORMED_LINES} rows have misplaced quotation marks, such as row ${rowNumber}. Save the file as “CSV UTF-8” and try again.`,
        );
      }
    }
    incompleteRowLength = pendingText.length;
    yield { outline: null, rows, fraction };
  }
}
