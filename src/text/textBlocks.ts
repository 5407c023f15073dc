// Divides long text into list rows. A list virtualizes only whole rows, and a phone does not
// draw a text view that is taller than its GPU's texture limit.
import { splitGraphemes } from 'unicode-segmenter/grapheme';

export const MAX_BLOCK_LENGTH = 800;

/** Where to cut `candidate`, whose last grapheme may continue past its end. Never returns 0. */
export function findLastGraphemeBoundary(candidate: string): number {
  const completeGraphemes = [...splitGraphemes(candidate)].slice(0, -1);
  return completeGraphemes.join('').length || candidate.length;
}

function findBlockEnd(candidate: string): number {
  for (const separator of ['\n', ' ']) {
    const index = candidate.lastIndexOf(separator);
    if (index >= 0) {
      return index + 1;
    }
  }
  return findLastGraphemeBoundary(candidate);
}

/**
 * Returns at least one block. A block ends at a line break where possible, which it omits because
 * the next row starts a new line anyway; otherwise after a space or between two graphemes.
 */
export function splitIntoBlocks(text: string): string[] {
  const blocks: string[] = [];
  let start = 0;
  while (text.length - start > MAX_BLOCK_LENGTH) {
    const end =
      start + findBlockEnd(text.slice(start, start + MAX_BLOCK_LENGTH));
    blocks.push(text.slice(start, end).replace(/\n$/, ''));
    start = end;
  }
  return [...blocks, text.slice(start)];
}
