// Formats that enclose text within a line: bold, italic, code, variables and links.
import type { EditorState, Text, TransactionSpec } from '@codemirror/state';
import { getPrefixLength } from './lineFormats';
import { getSelectedLines, trimRange, type TextRange } from './textRanges';

interface InlineFormat {
  /** Each marker repeats one character, and both have the same length. */
  opening: string;
  closing: string;
  /** Matches a formatted span, with its markers. */
  spanPattern: RegExp;
}

export const BOLD: InlineFormat = {
  opening: '**',
  closing: '**',
  spanPattern: /\*\*\S.*?\*{2,3}/g,
};
export const ITALIC: InlineFormat = {
  opening: '*',
  closing: '*',
  spanPattern: /\*+[^*\s][^*]*\*+/g,
};
export const CODE: InlineFormat = {
  opening: '`',
  closing: '`',
  spanPattern: /`[^`]+`/g,
};
export const VARIABLE: InlineFormat = {
  opening: '{{',
  closing: '}}',
  spanPattern: /\{\{[^{}]+\}\}/g,
};

const LINK_PATTERN = /\[[^[\]]*\]\([^()]*\)/g;
const URL_PATTERN = /^https?:\/\/\S+$/;
const URL_PLACEHOLDER = 'url';

/** One range per selected line. A caret inside a word stands for that word. */
function getTargetRanges(state: EditorState): TextRange[] {
  const { from, to, empty } = state.selection.main;
  if (empty) {
    const word = state.wordAt(from);
    return [word && word.from < from && to < word.to ? word : { from, to }];
  }
  return getSelectedLines(state).map(line => {
    const end = Math.min(to, line.to);
    const start = Math.max(from, line.from + getPrefixLength(line.text));
    return trimRange(state.doc, { from: Math.min(start, end), to: end });
  });
}

function findEnclosingSpan(
  doc: Text,
  { from, to }: TextRange,
  pattern: RegExp,
): TextRange | undefined {
  const line = doc.lineAt(from);
  // A caret at a span's edge is outside it.
  const margin = from === to ? 1 : 0;
  return Array.from(line.text.matchAll(pattern), match => ({
    from: line.from + match.index,
    to: line.from + match.index + match[0].length,
  })).find(span => span.from + margin <= from && to <= span.to - margin);
}

function isBetweenMarkers(
  doc: Text,
  { from, to }: TextRange,
  format: InlineFormat,
): boolean {
  let pairCount = 0;
  while (
    pairCount < from &&
    doc.sliceString(from - pairCount - 1, from - pairCount) ===
      format.opening[0] &&
    doc.sliceString(to + pairCount, to + pairCount + 1) === format.closing[0]
  ) {
    pairCount += 1;
  }
  // Two asterisks are bold; one or three include italic.
  return format === ITALIC
    ? pairCount % 2 === 1
    : pairCount >= format.opening.length;
}

/** Returns the text between the markers that `range` includes or lies within. */
function findFormattedContent(
  doc: Text,
  range: TextRange,
  format: InlineFormat,
): TextRange | undefined {
  if (isBetweenMarkers(doc, range, format)) {
    return range;
  }
  const span = findEnclosingSpan(doc, range, format.spanPattern);
  if (!span) {
    return undefined;
  }
  let { from, to } = span;
  while (
    from + 1 < to &&
    doc.sliceString(from, from + 1) === format.opening[0] &&
    doc.sliceString(to - 1, to) === format.closing[0]
  ) {
    from += 1;
    to -= 1;
  }
  return isBetweenMarkers(doc, { from, to }, format) ? { from, to } : undefined;
}

export function toggleInlineFormat(
  state: EditorState,
  format: InlineFormat,
): TransactionSpec {
  const { opening, closing } = format;
  const { empty, head } = state.selection.main;
  const ranges = getTargetRanges(state);
  const contents = ranges.map(range =>
    findFormattedContent(state.doc, range, format),
  );

  if (!contents.every(content => content !== undefined)) {
    return {
      changes: ranges
        .filter((_, index) => !contents[index])
        .flatMap(({ from, to }) => [
          { from, insert: opening },
          { from: to, insert: closing },
        ]),
      selection: empty ? { anchor: head + opening.length } : undefined,
    };
  }
  // After typing the formatted text, the same command ends the format.
  if (empty && contents.some(({ from, to }) => from < to && to === head)) {
    return { selection: { anchor: head + closing.length } };
  }
  return {
    changes: contents.flatMap(({ from, to }) => [
      { from: from - opening.length, to: from },
      { from: to, to: to + closing.length },
    ]),
  };
}

/** Removes the enclosing link, or creates one and selects the part that is left to type. */
export function toggleLink(state: EditorState): TransactionSpec {
  const range = getTargetRanges(state)[0]!;
  const link = findEnclosingSpan(state.doc, range, LINK_PATTERN);
  if (link) {
    const [label, url] = state.sliceDoc(link.from + 1, link.to - 1).split('](');
    const insert = label || (url === URL_PLACEHOLDER ? '' : url!);
    return {
      changes: { ...link, insert },
      selection: { anchor: link.from, head: link.from + insert.length },
    };
  }

  const { from, to } = range;
  const text = state.sliceDoc(from, to);
  const [label, url] = URL_PATTERN.test(text)
    ? ['', text]
    : [text, URL_PLACEHOLDER];
  const urlStart = from + `[${label}](`.length;
  return {
    changes: { from, to, insert: `[${label}](${url})` },
    selection: label
      ? { anchor: urlStart, head: urlStart + url.length }
      : { anchor: from + 1 },
  };
}
