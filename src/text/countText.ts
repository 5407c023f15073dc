// Token and grapheme counts, computed in short time slices so that typing stays responsive.
import { delay } from 'es-toolkit';
import { countGraphemes } from 'unicode-segmenter/grapheme';
import { loadTokenCounter } from './tokenizer';

export interface TextCounts {
  tokenCount: number;
  /** Graphemes: an emoji sequence or an accented letter is one character. */
  characterCount: number;
}

const MIN_CHUNK_LENGTH = 2_000;
const TIME_SLICE_MS = 6;

// No token and no grapheme continues past a match: a line break before a non-blank line, or a
// letter before a space, digit or punctuation mark. The excluded letters (U+0D4E and some
// outside the BMP) form one grapheme with the character that follows them.
const CHUNK_END_PATTERN =
  /\n(?=[ \t]*[^\s\u0085])|(?![\u0d4e\u{10000}-\u{10ffff}])\p{L}(?=[ -@，。、])/gu;

/** Yields chunks whose token and grapheme counts add up to those of `text`. */
export function* splitIntoCountableChunks(
  text: string,
  minLength: number,
): Generator<string> {
  const pattern = new RegExp(CHUNK_END_PATTERN);
  let start = 0;
  while (start < text.length) {
    pattern.lastIndex = start + minLength - 1;
    const end = pattern.test(text) ? pattern.lastIndex : text.length;
    yield text.slice(start, end);
    start = end;
  }
}

/** Rejects if `signal` is aborted between two time slices. */
export async function countText(
  text: string,
  signal?: AbortSignal,
): Promise<TextCounts> {
  const countTokens = await loadTokenCounter();
  const counts = { tokenCount: 0, characterCount: 0 };
  let sliceStart = Date.now();
  for (const chunk of splitIntoCountableChunks(text, MIN_CHUNK_LENGTH)) {
    if (Date.now() - sliceStart >= TIME_SLICE_MS) {
      await delay(0, { signal });
      sliceStart = Date.now();
    }
    counts.tokenCount += countTokens(chunk);
    counts.characterCount += countGraphemes(chunk);
  }
  return counts;
}
