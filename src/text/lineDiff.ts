import type { DiffKind, DiffSegment } from './diffSegment';
import { diffSequences } from './diffSequences';

const LINE_DIFF_TIMEOUT_MS = 300;

function splitLines(text: string): string[] {
  return text === '' ? [] : text.split('\n');
}

function createSegments(kind: DiffKind, lines: string[]): DiffSegment[] {
  return lines.map(text => ({ kind, text }));
}

/** Returns one segment per line, with removed lines before the lines that replace them. */
export function diffLines(before: string, after: string): DiffSegment[] {
  return diffSequences(splitLines(before), splitLines(after), {
    deadline: Date.now() + LINE_DIFF_TIMEOUT_MS,
  }).flatMap(hunk =>
    hunk.isMatch
      ? createSegments('unchanged', hunk.before)
      : [
          ...createSegments('removed', hunk.before),
          ...createSegments('added', hunk.after),
        ],
  );
}
