import { sumBy } from 'es-toolkit';
import fc from 'fast-check';
import { countGraphemes } from 'unicode-segmenter/grapheme';
import {
  countText,
  splitIntoCountableChunks,
} from '../../../src/text/countText';
import { loadTokenCounter } from '../../../src/text/tokenizer';
// Token counts come from tiktoken, and character counts from Intl.Segmenter.
import referenceCounts from './fixtures/counts.json';

const FRAGMENTS = [
  ...['word', 'It', "'s", "'LL", '12345', '{{a}}', '...', '<|endoftext|>'],
  ...[' ', '  ', '\t', '\n', '\r\n', '\u0085', '\u00a0', '\u2028', '\ufeff'],
  ...['翻译', '，', '。', 'مرحبا', 'é', '\u0301', '\u0d4e', '\u{111c2}'],
  ...['👩', '\u200d', '💻', '🇩', '🇪', '\ufe0f\u20e3'],
];
const LONG_TEXT = 'Summarize {{topic}} in 3 points. 翻译，谢谢。\n'.repeat(
  5_000,
);

/** Makes every chunk exhaust its time slice. */
function advanceClockOnEveryRead() {
  let now = 0;
  jest.spyOn(Date, 'now').mockImplementation(() => (now += 10));
}

afterEach(() => jest.restoreAllMocks());

test.each(referenceCounts)(
  'counts $text',
  async ({ text, tokens, characters }) => {
    expect(await countText(text)).toEqual({
      tokenCount: tokens,
      characterCount: characters,
    });
  },
);

test('the counts of the chunks add up to the counts of the text', async () => {
  const countTokens = await loadTokenCounter();
  fc.assert(
    fc.property(
      fc.string({ unit: fc.constantFrom(...FRAGMENTS), size: 'medium' }),
      fc.integer({ min: 1, max: 5 }),
      (text, minLength) => {
        const chunks = [...splitIntoCountableChunks(text, minLength)];
        expect(chunks.join('')).toBe(text);
        expect(sumBy(chunks, countTokens)).toBe(countTokens(text));
        expect(sumBy(chunks, countGraphemes)).toBe(countGraphemes(text));
      },
    ),
    { numRuns: 1_000 },
  );
});

test.each([
  ['English', 'one more word '],
  ['Chinese', '请翻译下面的文章。'],
  ['Base64', 'aGVsbG8gd29ybGQ'],
])('a single long line of %s is divided into short chunks', (_name, unit) => {
  const chunks = [...splitIntoCountableChunks(unit.repeat(1_000), 100)];
  expect(Math.max(...chunks.map(chunk => chunk.length))).toBeLessThan(120);
});

describe.each([
  ['letters', 'a'],
  ['digits', '1234567'],
  ['Chinese', '请翻译下面的文章'],
  ['emoji sequences', '👩‍💻🇩🇪'],
])('an unbroken run of %s', (_name, unit) => {
  const text = unit.repeat(12_000 / unit.length);

  test('is divided into bounded chunks', () => {
    const chunks = [...splitIntoCountableChunks(text, 100)];
    expect(Math.max(...chunks.map(chunk => chunk.length))).toBeLessThan(2_000);
  });

  test('has an exact character count', async () => {
    expect((await countText(text)).characterCount).toBe(countGraphemes(text));
  });

  test('has a token count that is at least 99.3% accurate', async () => {
    const expected = (await loadTokenCounter())(text);
    const { tokenCount } = await countText(text);
    expect(Math.abs(tokenCount - expected) / expected).toBeLessThan(0.007);
  });
});

test('other tasks run while a long text is counted', async () => {
  await loadTokenCounter();
  advanceClockOnEveryRead();
  const otherTask = jest.fn();
  setTimeout(otherTask, 0);
  await countText(LONG_TEXT);
  expect(otherTask).toHaveBeenCalled();
});

test('aborting stops the count of a long text', async () => {
  advanceClockOnEveryRead();
  const controller = new AbortController();
  const result = countText(LONG_TEXT, controller.signal);
  controller.abort();
  await expect(result).rejects.toMatchObject({
    message: expect.stringMatching(/abort/i),
  });
});
