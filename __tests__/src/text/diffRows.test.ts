import { range } from 'es-toolkit';
import { createDiffRows } from '../../../src/text/diffRows';

function createLines(lineCount, changedIndexes) {
  return range(lineCount).map(index => ({
    kind: changedIndexes.includes(index) ? 'added' : 'unchanged',
    text: String(index),
  }));
}

function formatRows(rows) {
  return rows.map(row => row.text ?? `(${row.lineCount})`).join(' ');
}

test('long unchanged runs fold, leaving three lines of context', () => {
  expect(formatRows(createDiffRows(createLines(60, [12, 40]), []))).toBe(
    '(9) 9 10 11 12 13 14 15 (21) 37 38 39 40 41 42 43 (16)',
  );
});

test('an expanded fold displays its lines', () => {
  expect(formatRows(createDiffRows(createLines(30, [11]), [0]))).toBe(
    `${range(15).join(' ')} (15)`,
  );
});

test.each([
  ['short unchanged runs', createLines(20, [10])],
  ['a diff without changes', createLines(100, [])],
])('nothing folds in %s', (_name, lines) => {
  expect(createDiffRows(lines, [])).toEqual(lines);
});
