import fc from 'fast-check';
import { diffLines } from '../../../src/text/lineDiff';
import {
  MAX_BLOCK_LENGTH,
  splitIntoBlocks,
} from '../../../src/text/textBlocks';
import { diffWords } from '../../../src/text/wordDiff';

const MARKERS = {
  unchanged: ['', ''],
  removed: ['[-', ']'],
  added: ['[+', ']'],
};

function formatSegment({ kind, text }) {
  return MARKERS[kind].join(text);
}

function joinSegmentsExcept(segments, excludedKind, separator = '') {
  return segments
    .filter(({ kind }) => kind !== excludedKind)
    .map(({ text }) => text)
    .join(separator);
}

const textArbitrary = fc.string({
  unit: fc.oneof(
    fc.constantFrom('a', 'word', ' ', '\n', '{{x}}', '{', '中', '👍🏽', '\ud83d'),
    fc.string({ unit: 'binary', maxLength: 1 }),
  ),
  size: 'medium',
});

describe('diffLines', () => {
  test.each([
    ['a replaced line', 'a\nb\nc', 'a\nx\nc', ['a', '[-b]', '[+x]', 'c']],
    ['an appended line', 'a', 'a\nb', ['a', '[+b]']],
    ['an empty earlier text', '', 'a', ['[+a]']],
  ])('reports %s', (_name, before, after, expected) => {
    expect(diffLines(before, after).map(formatSegment)).toEqual(expected);
  });

  test('the segments reproduce both texts', () => {
    fc.assert(
      fc.property(textArbitrary, textArbitrary, (before, after) => {
        const segments = diffLines(before, after);
        expect(joinSegmentsExcept(segments, 'added', '\n')).toBe(before);
        expect(joinSegmentsExcept(segments, 'removed', '\n')).toBe(after);
      }),
    );
  });
});

describe('diffWords', () => {
  test.each([
    [
      'a word',
      'Start with a line',
      'Start with one line',
      'Start with [-a][+one] line',
    ],
    [
      'a phrase',
      'Be very brief now',
      'Be quite short now',
      'Be [-very brief][+quite short] now',
    ],
    ['a variable', 'Hi {{name}}', 'Hi {{user}}', 'Hi [-{{name}}][+{{user}}]'],
    ['a Chinese character', '翻译成英文', '翻译成法文', '翻译成[-英][+法]文'],
    ['an emoji sequence', 'Use 👍🏽', 'Use 👍🏿', 'Use [-👍🏽][+👍🏿]'],
  ])('replaces %s as one unit', (_name, before, after, expected) => {
    expect(diffWords(before, after, Infinity).map(formatSegment).join('')).toBe(
      expected,
    );
  });

  test('the segments reproduce both texts', () => {
    fc.assert(
      fc.property(textArbitrary, textArbitrary, (before, after) => {
        const segments = diffWords(before, after, Infinity);
        expect(joinSegmentsExcept(segments, 'added')).toBe(before);
        expect(joinSegmentsExcept(segments, 'removed')).toBe(after);
      }),
    );
  });

  test('an expired deadline turns long texts into a whole replacement', () => {
    const [before, after] = ['a b '.repeat(50), 'b a '.repeat(50)];
    expect(diffWords(before, after, 0)).toEqual([
      { kind: 'removed', text: before },
      { kind: 'added', text: after },
    ]);
  });

  test('an expired deadline does not affect short texts', () => {
    expect(diffWords('a b c', 'c b a', 0)).toEqual(
      diffWords('a b c', 'c b a', Infinity),
    );
  });
});

describe('splitIntoBlocks', () => {
  test('ends blocks at line breaks', () => {
    const text = 'A short line\n\n'.repeat(500);
    const blocks = splitIntoBlocks(text);
    expect(blocks.length).toBeGreaterThan(1);
    expect(blocks.join('\n')).toBe(text);
  });

  test.each(['word ', '👩‍💻', '中'])(
    'divides one long line of "%s" between its units',
    unit => {
      const text = unit.repeat(2_000);
      const blocks = splitIntoBlocks(text);
      expect(blocks.join('')).toBe(text);
      for (const block of blocks) {
        expect(block.length).toBeLessThanOrEqual(MAX_BLOCK_LENGTH);
        expect(block.replaceAll(unit, '')).toBe('');
      }
    },
  );
});
