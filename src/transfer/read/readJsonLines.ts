// Reads Cuefolio's own JSON, which holds one record a line, so a damaged line costs one prompt.
import { UserFacingError } from '../../core/UserFacingError';
import type { ReadableFile } from '../../device/files';
import {
  JSON_END_LINE,
  JSON_FORMAT_NAME,
  JSON_PROMPTS_START_LINE,
} from '../fileLayouts';
import { interpretJson, type JsonDocument } from './jsonDocument';
import { CUT_OFF_MESSAGE, parseJson } from './parseJson';
import type { RawBatch, RawRow } from './rawRecords';
import { readTextChunks, readTextSample } from './readText';

const LINE_LAYOUT_PATTERN = new RegExp(
  `^\\{"format":"${JSON_FORMAT_NAME}",.*\\r?\\n"categories":\\[\\r?\\n`,
);
const TAIL_SAMPLE_BYTES = 256;

/** Whether `fileStart` begins a Cuefolio export that no other program has reformatted. */
export function hasLineLayout(fileStart: string): boolean {
  return LINE_LAYOUT_PATTERN.test(fileStart);
}

async function assertCompleteFile(file: ReadableFile): Promise<void> {
  const offset = Math.max(file.byteCount - TAIL_SAMPLE_BYTES, 0);
  const tail = await readTextSample(file, offset, TAIL_SAMPLE_BYTES);
  if (!tail.trimEnd().endsWith(`\n${JSON_END_LINE}`)) {
    throw new UserFacingError(CUT_OFF_MESSAGE);
  }
}

function convertLine(
  line: string,
  rowNumber: number,
  document: JsonDocument,
): RawRow {
  let record: unknown;
  try {
    record = JSON.parse(line.endsWith(',') ? line.slice(0, -1) : line);
  } catch {
    return { rowNumber, reason: 'It is damaged: its line isn’t valid JSON.' };
  }
  return document.convertRecord(record, rowNumber);
}

export async function* readJsonLines(
  file: ReadableFile,
): AsyncGenerator<RawBatch> {
  await assertCompleteFile(file);
  let document: JsonDocument | undefined;
  let headerText = '';
  let incompleteLine = '';
  let rowNumber = 0;

  for await (const { text, fraction } of readTextChunks(file)) {
    const lines = text.split('\n');
    lines[0] = incompleteLine + lines[0];
    incompleteLine = lines.pop() ?? '';

    const rows: RawRow[] = [];
    for (const untrimmedLine of lines) {
      const line = untrimmedLine.trim();
      if (!document) {
        headerText += line;
        if (line === JSON_PROMPTS_START_LINE) {
          document = interpretJson(parseJson(headerText + JSON_END_LINE));
        }
      } else if (line !== '' && line !== JSON_END_LINE) {
        rows.push(convertLine(line, ++rowNumber, document));
      }
    }
    if (document) {
      yield { outline: document.outline, rows, fraction };
    }
  }
  if (!document) {
    throw new UserFacingError('This file’s list of prompts is damaged.');
  }
}
