import { maxBy } from 'es-toolkit';
import Papa from 'papaparse';
import { UserFacingError } from '../../core/UserFacingError';
import { CSV_COLUMNS } from '../fileLayouts';
import { findFieldIndexes, type FieldIndexes } from './rawRecords';

export interface CsvHeader {
  cells: string[];
  delimiter: string;
  fieldIndexes: FieldIndexes;
  isOwnFormat: boolean;
  /** The file has a space after each delimiter, as in `title, body`. */
  isPadded: boolean;
  rowNumber: number;
  /** Index in the text of the first row after the header. */
  endOffset: number;
}

/** Tab wins a tie, so the commas in a single-column file stay text. */
const DELIMITERS = ['\t', ',', ';', '|'];
const MAX_HEADER_ROW_NUMBER = 50;
const MAX_HEADER_LENGTH = 10_000;

function parseHeaderCandidate(
  line: string,
  delimiter: string,
): Omit<CsvHeader, 'rowNumber' | 'endOffset'> {
  const cells = Papa.parse<string[]>(line, { delimiter }).data[0] ?? [];
  const names = cells.map(cell => cell.trim().toLowerCase());
  return {
    cells,
    delimiter,
    fieldIndexes: findFieldIndexes(cells),
    isOwnFormat: CSV_COLUMNS.every(column => names.includes(column)),
    isPadded: line.includes(`${delimiter} `),
  };
}

/** The header is the line, and the delimiter, that yield a text column and the most known columns. */
export function findCsvHeader(text: string): CsvHeader {
  const candidates: CsvHeader[] = [];
  let endOffset = 0;
  text.split('\n', MAX_HEADER_ROW_NUMBER).forEach((line, index) => {
    endOffset += line.length + 1;
    for (const delimiter of DELIMITERS) {
      const candidate = parseHeaderCandidate(
        line.slice(0, MAX_HEADER_LENGTH),
        delimiter,
      );
      if (candidate.fieldIndexes.some(([field]) => field === 'body')) {
        candidates.push({ ...candidate, rowNumber: index + 1, endOffset });
      }
    }
  });

  const header = maxBy(candidates, candidate => candidate.fieldIndexes.length);
  if (!header) {
    throw new UserFacingError(
      'This file isn’t JSON, and it has no column named body, prompt, text or content.',
    );
  }
  return header;
}
