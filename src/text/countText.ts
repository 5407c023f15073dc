// Token and grapheme counts, computed in short time slices so that typing stays responsive.
import { delay } from 'es-toolkit';
import { countGraphemes } from 'unicode-segmenter/grapheme';
import { findLastGraphemeBoundary } from './textBlocks';
import { loadTokenCounter } from './tokenizer';

export interface TextCounts {
  tokenCount: number;
  /** Graphemes: an emoji sequence or an accented letter is one character. */
  characterCount: number;
}

const MIN_CHUNK_LENGTH = 500;
/** A multiple of the token lengths of digits (3) and of repeated characters (up to 128). */
const MAX_CHUNK_LENGTH = 1_536;
const TIME_SLICE_MS = 6;

// No token and no grapheme continues past a match: a line break before a non-blank line, or a
// letter before a space, digit or punctuation mark. The excluded letters (U+0D4E and some
// outside the BMP) form one grapheme with the character that follows them.
const CHUNK_END_PATTERN =
  /\n(?=[ \t]*[^\s\u0085])|(?![\u0d4e\u{10000}-\u{10ffff}])\p{L}(?=[ -@，。、])/gu;

function findChunkLength(candidate: string, minLength: number): number {
  CHUNK_END_PATTERN.lastIndex = minLength - 1;
  if (CHUNK_END_PATTERN.test(candidate)) {
    return CHUNK_END_PATTERN.lastIndex;
  }
  return candidate.length <= MAX_CHUNK_LENGTH
    ? candidate.length
    : findLastGraphemeBoundary(candidate);
}

/**
 * Yields chunks whose token and grapheme counts add up to those of `text`. The exception is a
 * run that reaches MAX_CHUNK_LENGTH without a token boundary: each cut in it can add a token.
 */
export function* splitIntoCountableChunks(
  text: string,
  minLength: number,
): Generator<string> {
  let start = 0;
  while (start < text.length) {
    const candidate = text.slice(start, start + MAX_CHUNK_LENGTH + 1);
    const chunk = candidate.slice(0, findChunkLength(candidate, minLength));
    yield chunk;
    start += chunk.length;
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
