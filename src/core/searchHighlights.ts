import { truncateText } from './normalizeText';
import { foldNonAscii, foldText } from './searchText';

/** UTF-16 offsets; `end` is exclusive. */
export interface TextRange {
  start: number;
  end: number;
}

export interface HighlightedText {
  text: string;
  /** Ascending and disjoint. */
  highlights: TextRange[];
}

/** Short enough that the match is visible in one line on a narrow phone. */
export const PASSAGE_PREFIX_LENGTH = 20;
export const PASSAGE_LENGTH = 160;

const HEADING_MARK_PATTERN = /^#{1,6} /gm;

/** Returns the folded text, and a function that maps a range in it back to `text`. */
function foldWithOffsets(text: string): {
  foldedText: string;
  toSourceRange: (range: TextRange) => TextRange;
} {
  if (foldNonAscii(text) === text) {
    return { foldedText: text.toLowerCase(), toSourceRange: range => range };
  }
  const sourceRanges: TextRange[] = [];
  const foldedText = text.replace(/.\p{M}*/gsu, (character, start: number) => {
    const folded = foldText(character);
    const sourceRange = { start, end: start + character.length };
    for (let index = 0; index < folded.length; index++) {
      sourceRanges.push(sourceRange);
    }
    return folded;
  });
  return {
    foldedText,
    toSourceRange: ({ start, end }) => ({
      start: sourceRanges[start]?.start ?? 0,
      end: sourceRanges[end - 1]?.end ?? 0,
    }),
  };
}

function mergeRanges(ranges: TextRange[]): TextRange[] {
  const merged: TextRange[] = [];
  for (const range of ranges.sort((left, right) => left.start - right.start)) {
    const previous = merged.at(-1);
    if (previous && range.start <= previous.end) {
      previous.end = Math.max(previous.end, range.end);
    } else {
      merged.push(range);
    }
  }
  return merged;
}

/** `terms` come from parseSearchTerms. */
export function findHighlights(
  text: string,
  terms: readonly string[],
): TextRange[] {
  if (terms.length === 0) {
    return [];
  }
  const { foldedText, toSourceRange } = foldWithOffsets(text);
  const ranges: TextRange[] = [];
  for (const term of terms) {
    let start = foldedText.indexOf(term);
    while (start !== -1) {
      const end = start + term.length;
      ranges.push(toSourceRange({ start, end }));
      start = foldedText.indexOf(term, end);
    }
  }
  return mergeRanges(ranges);
}

/**
 * Returns one line around the first match in `excerpt`, or null if nothing matches.
 * `isBodyStart` is false when the excerpt was cut from the middle of the body.
 */
export function buildPassage(
  excerpt: string,
  terms: readonly string[],
  isBodyStart: boolean,
): HighlightedText | null {
  const [match] = findHighlights(excerpt, terms);
  if (!match) {
    return null;
  }
  const start = Math.max(0, match.start - PASSAGE_PREFIX_LENGTH);
  let prefix = excerpt.slice(start, match.start);
  if (start > 0 || !isBodyStart) {
    // Drops the partial word, or half surrogate pair, at the cut.
    prefix = `…${prefix.replace(/^(\S*\s+|[\udc00-\udfff])/, '')}`;
  }
  const passage = truncateText(
    prefix + excerpt.slice(match.start),
    PASSAGE_LENGTH,
  );
  const isMarkSearched = terms.some(term => term.includes('#'));
  const text = (
    isMarkSearched ? passage : passage.replace(HEADING_MARK_PATTERN, '')
  )
    .replace(/\s*\n\s*/g, ' ')
    .trim();
  return { text, highlights: findHighlights(text, terms) };
}
