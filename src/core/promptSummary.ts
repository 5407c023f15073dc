// The short texts that stand for a prompt in lists.
import { MAX_TITLE_LENGTH } from './limits';
import { truncateText } from './normalizeText';

const MAX_FIRST_LINE_LENGTH = 160;

// A code fence's language name does not count as text.
const TEXT_LINE_PATTERN = /^(?! *```\w* *$).*?[\p{L}\p{N}].*/mu;
const BLOCK_MARKS_PATTERN = /^(\s*(#{1,6}\s|>|[-*+]\s|\d+[.)]\s|\[[ xX]\]\s))+/;
const LINK_PATTERN = /!?\[([^\]]+)\]\([^)]*\)/g;
// Marks inside a word stay, as in snake_case and 2*3*4.
const EMPHASIS_PATTERN =
  /(?<!\w)(\*{1,3}|_{1,3}|~~|`+)(\S|\S.*?\S)\1(?![\w}])/g;

export function getDisplayTitle(title: string): string {
  return title.trim() === '' ? 'Untitled' : title;
}

/** Returns the first line that holds a letter or digit, without its markdown marks. */
export function getFirstLine(body: string): string {
  const line = TEXT_LINE_PATTERN.exec(body)?.[0] ?? '';
  // The margin leaves room for marks that close beyond the visible part.
  const text = truncateText(line.trim(), 3 * MAX_FIRST_LINE_LENGTH)
    .replace(BLOCK_MARKS_PATTERN, '')
    .replace(LINK_PATTERN, '$1')
    .replace(EMPHASIS_PATTERN, '$2');
  return truncateText(text, MAX_FIRST_LINE_LENGTH).trim();
}

/** Returns a function that names copies "… copy", "… copy 2", never repeating a title. */
export function createCopyTitleGenerator(
  existingTitles: Iterable<string>,
  maxLength: number = MAX_TITLE_LENGTH,
): (title: string) => string {
  const usedTitles = new Set(existingTitles);
  const lastCopyNumbers = new Map<string, number>();
  return title => {
    const baseTitle = getDisplayTitle(title).replace(/ copy( \d+)?$/, '');
    let copyNumber = lastCopyNumbers.get(baseTitle) ?? 0;
    let copyTitle: string;
    do {
      copyNumber += 1;
      const suffix = copyNumber === 1 ? ' copy' : ` copy ${copyNumber}`;
      copyTitle = truncateText(baseTitle, maxLength - suffix.length) + suffix;
    } while (usedTitles.has(copyTitle));
    usedTitles.add(copyTitle);
    lastCopyNumbers.set(baseTitle, copyNumber);
    return copyTitle;
  };
}
