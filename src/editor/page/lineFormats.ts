// Formats that apply to whole lines: headings, lists and code blocks.
import type { EditorState, TransactionSpec } from '@codemirror/state';
import { getSelectedLines } from './textRanges';

interface LineFormat {
  prefix: string;
  /** Matches every form of the prefix, after the line's indentation. */
  pattern: RegExp;
}

export const HEADING: LineFormat = { prefix: '# ', pattern: /^#{1,6} / };
export const LIST: LineFormat = {
  prefix: '- ',
  pattern: /^([-*+]|\d+[.)]) (\[[ xX]\] )?/,
};

const FENCE = '```';

/** The length of a line's indentation plus its heading or list prefix. */
export function getPrefixLength(lineText: string): number {
  const content = lineText
    .trimStart()
    .replace(LIST.pattern, '')
    .replace(HEADING.pattern, '');
  return lineText.length - content.length;
}

/** Removes the prefix if every selected line has it; otherwise adds it where it is missing. */
export function toggleLinePrefix(
  state: EditorState,
  { prefix, pattern }: LineFormat,
): TransactionSpec {
  const prefixRanges = getSelectedLines(state).map(line => {
    const content = line.text.trimStart();
    const from = line.to - content.length;
    return { from, to: from + (pattern.exec(content)?.[0].length ?? 0) };
  });
  const insertions = prefixRanges
    .filter(({ from, to }) => from === to)
    .map(({ from }) => ({ from, insert: prefix }));
  const changes = state.changes(
    insertions.length > 0 ? insertions : prefixRanges,
  );
  return { changes, selection: state.selection.map(changes, 1) };
}

/** Removes the fences that the selection includes or adjoins; otherwise adds them. */
export function toggleCodeBlock(state: EditorState): TransactionSpec {
  const { doc } = state;
  const lines = getSelectedLines(state);
  const from = lines[0]!.from;
  const to = lines.at(-1)!.to;

  for (const margin of [0, 1]) {
    const opening = doc.lineAt(Math.max(from - margin, 0));
    const closing = doc.lineAt(Math.min(to + margin, doc.length));
    if (opening.text.startsWith(FENCE) && closing.text === FENCE) {
      return {
        changes: [
          { from: opening.from, to: opening.to + 1 },
          { from: closing.from - 1, to: closing.to },
        ],
      };
    }
  }
  return {
    changes: [
      { from, insert: `${FENCE}\n` },
      { from: to, insert: `\n${FENCE}` },
    ],
  };
}
