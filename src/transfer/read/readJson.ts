// Reads JSON of any layout: an array of records a chunk at a time, anything else in one piece.
import { attempt } from 'es-toolkit';
import type { ReadableFile } from '../../device/files';
import { interpretJson } from './jsonDocument';
import { parseJson } from './parseJson';
import type { RawBatch } from './rawRecords';
import { readTextChunks } from './readText';

/** Captures how an array's first record starts, up to its first colon: `{"title":`. */
const FIRST_RECORD_START_PATTERN = /^\s*\[\s*(\{\s*"[^"]*"\s*:)/;

/**
 * Cuts an incomplete array before the last text that starts like its first record. The part before
 * the cut is valid JSON only if the cut falls between two elements; otherwise this returns null.
 */
function splitLeadingRecords(
  text: string,
): { records: unknown; remainder: string } | null {
  const recordStart = FIRST_RECORD_START_PATTERN.exec(text)?.[1];
  if (!recordStart) {
    return null;
  }
  const cutIndex = text.lastIndexOf(recordStart);
  const leadingText = text.slice(0, cutIndex).trimEnd();
  if (!leadingText.endsWith(',')) {
    return null;
  }
  const [error, records] = attempt(() =>
    parseJson(`${leadingText.slice(0, -1)}]`),
  );
  return error ? null : { records, remainder: `[${text.slice(cutIndex)}` };
}

export async function* readJson(file: ReadableFile): AsyncGenerator<RawBatch> {
  let rowNumber = 0;
  function createBatch(json: unknown, fraction: number): RawBatch {
    const { outline, records, convertRecord } = interpretJson(json);
    const rows = records.map(record => convertRecord(record, ++rowNumber));
    return { outline, rows, fraction };
  }

  let pendingText = '';
  let unsplitLength = 0;
  for await (const { text, fraction } of readTextChunks(file)) {
    pendingText += text;
    // Trying again only after the text has doubled keeps the total time linear.
    if (fraction < 1 && pendingText.length >= 2 * unsplitLength) {
      const split = splitLeadingRecords(pendingText);
      if (split) {
        pendingText = split.remainder;
        yield createBatch(split.records, fraction);
      }
      unsplitLength = pendingText.length;
    }
  }
  const json = parseJson(pendingText);
  // A suspended generator would keep the text in memory while its rows are imported.
  pendingText = '';
  yield createBatch(json, 1);
}
