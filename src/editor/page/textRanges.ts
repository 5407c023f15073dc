import type { EditorState, Line, Text } from '@codemirror/state';

export interface TextRange {
  from: number;
  to: number;
}

export function getLines(doc: Text, { from, to }: TextRange): Line[] {
  const firstNumber = doc.lineAt(from).number;
  return Array.from(
    { length: doc.lineAt(to).number - firstNumber + 1 },
    (_, index) => doc.line(firstNumber + index),
  );
}

/** The non-blank lines that the selection covers, or else the caret's line. */
export function getSelectedLines({ doc, selection }: EditorState): Line[] {
  const { main } = selection;
  const lines = getLines(doc, main).filter(
    line => line.text.trim() && line.from < main.to && line.to > main.from,
  );
  return lines.length > 0 ? lines : [doc.lineAt(main.head)];
}

/** Excludes leading and trailing whitespace. A blank range collapses to its end. */
export function trimRange(doc: Text, { from, to }: TextRange): TextRange {
  const text = doc.sliceString(from, to).trimStart();
  const trimmedFrom = to - text.length;
  return { from: trimmedFrom, to: trimmedFrom + text.trimEnd().length };
}
