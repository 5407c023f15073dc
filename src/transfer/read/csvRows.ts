// Splits CSV text into rows as it arrives.
import Papa from 'papaparse';

export interface CsvRow {
  cells: string[];
  /** Why the row's quotation marks make its cells unreliable. */
  quoteError?: string;
}

interface SplitResult {
  rows: CsvRow[];
  /** Text that no row has consumed. */
  remainder: string;
  /** Splitting stopped after a malformed line, so `remainder` may hold further complete rows. */
  hasMoreRows: boolean;
}

const MISPLACED_QUOTE = 'A quotation mark is misplaced.';

function describeQuoteError(
  errors: Papa.ParseError[],
  rowText: string,
): string {
  if (errors.some(error => error.code === 'MissingQuotes')) {
    return 'The file is cut off here, or a quotation mark is never closed. Nothing after it could be read.';
  }
  const lineCount = rowText.trimEnd().split('\n').length;
  return lineCount > 1
    ? `${MISPLACED_QUOTE} The ${lineCount} lines that it joins were left out.`
    : MISPLACED_QUOTE;
}

/** Returns the first line with its line end if its quotation marks pair up, as in `"Hi" she said`. */
function findBalancedFirstLine(rowText: string): string | null {
  const firstLine = /^[^\n]*\n/.exec(rowText)?.[0];
  return firstLine && firstLine.split('"').length % 2 === 1 ? firstLine : null;
}

/** Unless `isEndOfFile`, the last row may be incomplete and stays in the remainder. */
export function splitCsvRows(
  text: string,
  delimiter: string,
  isEndOfFile: boolean,
): SplitResult {
  const rows: CsvRow[] = [];
  let rowStart = 0;
  let hasMoreRows = false;
  // Papa Parse drops a leading U+FEFF, which would shift its cursor against this text.
  const csvText = text.replace(/^\uFEFF+/, '');

  Papa.parse<string[]>(csvText, {
    delimiter,
    newline: '\n',
    step({ data: cells, errors, meta }, parser) {
      const rowText = csvText.slice(rowStart, meta.cursor);
      const hasErrors = errors.length > 0;
      const malformedLine = hasErrors && findBalancedFirstLine(rowText);
      if (malformedLine) {
        // The parser ran on into the following rows in search of a closing quote.
        rows.push({ cells: [], quoteError: MISPLACED_QUOTE });
        rowStart += malformedLine.length;
        hasMoreRows = true;
        parser.abort();
      } else if (isEndOfFile || meta.cursor < csvText.length) {
        rows.push({
          cells,
          quoteError: hasErrors
            ? describeQuoteError(errors, rowText)
            : undefined,
        });
        rowStart = meta.cursor;
      }
    },
  });
  return { rows, remainder: csvText.slice(rowStart), hasMoreRows };
}
