import type { DiffSegment } from './diffSegment';
import { diffSequences } from './diffSequences';

// Chinese and Japanese have no spaces, so each of their characters is a word.
const CJK_CHARACTER = '[\\u3040-\\u30ff\\u3400-\\u9fff]';
const WORD = `${CJK_CHARACTER}\\p{M}*|(?:(?!${CJK_CHARACTER})[\\p{L}\\p{N}]\\p{M}*)+`;
const PLACEHOLDER = '\\{\\{[^{}\\n]*\\}\\}';
// A run keeps emoji sequences whole.
const NON_ASCII_SYMBOLS = '[^ -~\\s\\p{L}\\p{N}]+';

const WORD_PATTERN = new RegExp(WORD, 'gu');
const DIFF_UNIT_PATTERN = new RegExp(
  [PLACEHOLDER, WORD, NON_ASCII_SYMBOLS, '\\s+', '.'].join('|'),
  'gu',
);

export function findWords(text: string): string[] {
  return text.match(WORD_PATTERN) ?? [];
}

/**
 * Returns word-level segments; a {{placeholder}} is one word. Changes that only a space separates
 * are joined, so that a rewritten phrase reads as one removal and one addition.
 */
export function diffWords(
  before: string,
  after: string,
  deadline: number,
): DiffSegment[] {
  const hunks = diffSequences<string>(
    before.match(DIFF_UNIT_PATTERN) ?? [],
    after.match(DIFF_UNIT_PATTERN) ?? [],
    { deadline },
  );

  let removed: DiffSegment = { kind: 'removed', text: '' };
  let added: DiffSegment = { kind: 'added', text: '' };
  const segments = [removed, added];
  hunks.forEach((hunk, index) => {
    const text = hunk.before.join('');
    const isJoiningSpace =
      text === ' ' && index > 0 && index < hunks.length - 1;
    if (hunk.isMatch && !isJoiningSpace) {
      removed = { kind: 'removed', text: '' };
      added = { kind: 'added', text: '' };
      segments.push({ kind: 'unchanged', text }, removed, added);
    } else {
      removed.text += text;
      added.text += hunk.after.join('');
    }
  });
  return segments.filter(segment => segment.text !== '');
}
