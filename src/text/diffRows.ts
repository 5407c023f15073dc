// The list rows of a line diff: changed lines with their context, and folds for the rest.
import type { DiffSegment } from './diffSegment';
import { splitIntoBlocks } from './textBlocks';

interface Fold {
  kind: 'fold';
  /** Index of the first hidden line in the diff. */
  startIndex: number;
  lineCount: number;
}

type DiffRow = DiffSegment | Fold;

const CONTEXT_LINE_COUNT = 3;
const MIN_FOLDED_LINE_COUNT = 8;

function findFolds(lines: readonly DiffSegment[]): Fold[] {
  const changedIndexes = lines.flatMap(({ kind }, index) =>
    kind === 'unchanged' ? [] : index,
  );
  if (changedIndexes.length === 0) {
    return [];
  }
  const startIndexes = [
    0,
    ...changedIndexes.map(index => index + 1 + CONTEXT_LINE_COUNT),
  ];
  const endIndexes = changedIndexes.map(index => index - CONTEXT_LINE_COUNT);
  return startIndexes
    .map((startIndex, index): Fold => ({
      kind: 'fold',
      startIndex,
      lineCount: (endIndexes[index] ?? lines.length) - startIndex,
    }))
    .filter(fold => fold.lineCount >= MIN_FOLDED_LINE_COUNT);
}

/** A diff without changes is displayed in full. A long line becomes several rows. */
export function createDiffRows(
  lines: readonly DiffSegment[],
  expandedStartIndexes: readonly number[],
): DiffRow[] {
  const createLineRows = (start: number, end?: number): DiffRow[] =>
    lines
      .slice(start, end)
      .flatMap(({ kind, text }) =>
        splitIntoBlocks(text).map(block => ({ kind, text: block })),
      );

  const sections: DiffRow[][] = [];
  let index = 0;
  for (const fold of findFolds(lines)) {
    if (!expandedStartIndexes.includes(fold.startIndex)) {
      sections.push(createLineRows(index, fold.startIndex), [fold]);
      index = fold.startIndex + fold.lineCount;
    }
  }
  return [...sections, createLineRows(index)].flat();
}
