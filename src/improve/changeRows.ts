// The rows of the Changes view: one per changed passage, or several for a long one.
import type { DiffSegment } from '../text/diffSegment';
import type { Passage } from '../text/passages';
import { MAX_BLOCK_LENGTH, splitIntoBlocks } from '../text/textBlocks';
import { diffWords } from '../text/wordDiff';

export interface ChangeRow {
  passage: Passage;
  segments: DiffSegment[];
  isFirst: boolean;
  isLast: boolean;
}

/** For all passages together. Those that remain afterwards display as whole replacements. */
const WORD_DIFF_TIMEOUT_MS = 250;

function groupIntoRows(segments: DiffSegment[]): DiffSegment[][] {
  let row: DiffSegment[] = [];
  let rowLength = 0;
  const rows = [row];
  for (const { kind, text } of segments) {
    splitIntoBlocks(text).forEach((block, blockIndex) => {
      if (blockIndex > 0 || rowLength > MAX_BLOCK_LENGTH) {
        row = [];
        rowLength = 0;
        rows.push(row);
      }
      row.push({ kind, text: block });
      rowLength += block.length;
    });
  }
  return rows;
}

export function createChangeRows(changes: readonly Passage[]): ChangeRow[] {
  const deadline = Date.now() + WORD_DIFF_TIMEOUT_MS;
  return changes.flatMap(passage =>
    groupIntoRows(
      diffWords(passage.before.join('\n'), passage.after.join('\n'), deadline),
    ).map((segments, index, rows) => ({
      passage,
      segments,
      isFirst: index === 0,
      isLast: index === rows.length - 1,
    })),
  );
}
