// Aligns two texts into passages, so that each change can be kept or dropped on its own.
import { isEqual, memoize } from 'es-toolkit';
import { diffSequences } from './diffSequences';
import { findWords } from './wordDiff';

/** Corresponding lines of the two texts. Either side may have none. */
interface LinePair {
  before: string[];
  after: string[];
}

export interface Passage extends LinePair {
  /** The passage's line ranges in both texts. */
  id: string;
  /** One-based line of the earlier text at which the passage starts. */
  lineNumber: number;
  isChanged: boolean;
}

const ALIGNMENT_TIMEOUT_MS = 100;
/** Cosine similarity of two lines' word sets, from which one counts as a rewrite of the other. */
const MIN_LINE_SIMILARITY = 0.38;

function createSimilarityComparator(): (
  before: string,
  after: string,
) => boolean {
  const getWordSet = memoize(
    (line: string) => new Set(findWords(line.toLowerCase())),
  );
  return (before, after) => {
    const beforeWords = getWordSet(before);
    const afterWords = getWordSet(after);
    const sharedCount = [...beforeWords].filter(word =>
      afterWords.has(word),
    ).length;
    return (
      sharedCount >
      MIN_LINE_SIMILARITY * Math.sqrt(beforeWords.size * afterWords.size)
    );
  };
}

function isNonBlank(line: string): boolean {
  return line.trim() !== '';
}

/** Blank lines never match here: they would pair paragraphs by position instead of by content. */
function splitAtMatchingLines(
  { before, after }: LinePair,
  deadline: number,
  comparator?: (before: string, after: string) => boolean,
): LinePair[] {
  const hunks = diffSequences(
    before.filter(isNonBlank),
    after.filter(isNonBlank),
    { deadline, comparator },
  );
  const beforeReader = createLineReader(before);
  const afterReader = createLineReader(after);
  const pairs: LinePair[] = [];
  for (const hunk of hunks) {
    if (hunk.isMatch) {
      hunk.before.forEach(() =>
        pairs.push(
          { before: beforeReader.readGap(0), after: afterReader.readGap(0) },
          { before: beforeReader.readLine(), after: afterReader.readLine() },
        ),
      );
    } else {
      pairs.push({
        before: beforeReader.readGap(hunk.before.length),
        after: afterReader.readGap(hunk.after.length),
      });
    }
  }
  pairs.push({
    before: beforeReader.readGap(0),
    after: afterReader.readGap(0),
  });
  return pairs.filter(pair => pair.before.length + pair.after.length > 0);
}

interface LineReader {
  readLine(): string[];
  /** Reads `nonBlankCount` non-blank lines with all the blank lines around them. */
  readGap(nonBlankCount: number): string[];
}

function createLineReader(lines: string[]): LineReader {
  let index = 0;
  return {
    readLine() {
      index += 1;
      return lines.slice(index - 1, index);
    },
    readGap(nonBlankCount) {
      const start = index;
      let remainingCount = nonBlankCount;
      for (; index < lines.length; index += 1) {
        remainingCount -= isNonBlank(lines[index] ?? '') ? 1 : 0;
        if (remainingCount < 0) {
          break;
        }
      }
      return lines.slice(start, index);
    },
  };
}

/** Pairs identical lines first, then rewritten lines, then the remaining paragraphs in order. */
function alignLines(pair: LinePair): LinePair[] {
  const deadline = Date.now() + ALIGNMENT_TIMEOUT_MS;
  const isSimilar = createSimilarityComparator();
  const isDivisible = ({ before, after }: LinePair): boolean =>
    before.length * after.length > 1;

  return splitAtMatchingLines(pair, deadline)
    .flatMap(gap =>
      isDivisible(gap) ? splitAtMatchingLines(gap, deadline, isSimilar) : gap,
    )
    .flatMap(gap =>
      isDivisible(gap)
        ? diffSequences(gap.before, gap.after, { deadline })
        : gap,
    );
}

/** Returns passages that cover both texts completely, unchanged lines included. */
export function splitIntoPassages(before: string, after: string): Passage[] {
  let beforeIndex = 0;
  let afterIndex = 0;
  return alignLines({
    before: before.split('\n'),
    after: after.split('\n'),
  }).map(pair => {
    const passage = {
      id: `${beforeIndex}+${pair.before.length}:${afterIndex}+${pair.after.length}`,
      lineNumber: beforeIndex + 1,
      isChanged: !isEqual(pair.before, pair.after),
      before: pair.before,
      after: pair.after,
    };
    beforeIndex += pair.before.length;
    afterIndex += pair.after.length;
    return passage;
  });
}

/** Returns the later text, with the earlier text's lines in place of each dropped passage. */
export function joinPassages(
  passages: readonly Passage[],
  droppedIds: readonly string[],
): string {
  const droppedIdSet = new Set(droppedIds);
  return passages
    .flatMap(({ id, before, after }) => (droppedIdSet.has(id) ? before : after))
    .join('\n');
}
