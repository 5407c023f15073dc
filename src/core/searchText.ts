// How search compares text: ignoring case and Latin accents, and otherwise literally.
import { MAX_SEARCH_LENGTH } from './limits';
import { normalizeText } from './normalizeText';
import { UserFacingError } from './UserFacingError';

const NON_ASCII_RUN_PATTERN = /[\u0080-\uffff]+/g;
// A mark at the start of a run follows an ASCII character. Marks of other scripts stay: й is not и.
const LATIN_ACCENT_PATTERN = /(^|[a-z])[\u0300-\u036f]+/g;

/** Lower-case letters that have no Unicode decomposition. */
const LETTER_REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  ς: 'σ',
  đ: 'd',
  ħ: 'h',
  ı: 'i',
  ł: 'l',
  ø: 'o',
};
const REPLACED_LETTER_PATTERN = new RegExp(
  `[${Object.keys(LETTER_REPLACEMENTS).join('')}]`,
  'g',
);

// Phone keyboards type curly quotes by default.
const TERM_PATTERN = /["“”]([^"“”]+)["“”]|\S+/g;

/** Folds everything except ASCII case. Most text comes back unchanged. */
export function foldNonAscii(text: string): string {
  return text.replace(NON_ASCII_RUN_PATTERN, run =>
    run
      .toLowerCase()
      .normalize('NFD')
      .replace(
        REPLACED_LETTER_PATTERN,
        letter => LETTER_REPLACEMENTS[letter] ?? letter,
      )
      .replace(LATIN_ACCENT_PATTERN, '$1')
      .normalize('NFC'),
  );
}

export function foldText(text: string): string {
  return foldNonAscii(text).toLowerCase();
}

/** Returns the distinct folded terms, longest first. Quotes keep a phrase together. */
export function parseSearchTerms(search: string): string[] {
  if (search.length > MAX_SEARCH_LENGTH) {
    throw new UserFacingError(
      `A search can have at most ${MAX_SEARCH_LENGTH} characters.`,
    );
  }
  const terms = [...normalizeText(search).matchAll(TERM_PATTERN)]
    .map(([word, phrase]) => foldText(phrase ?? word))
    .filter(term => term !== '');
  return [...new Set(terms)].sort((left, right) => right.length - left.length);
}

/** Orders names without case or accents, and numbers by value: "Step 2" before "Step 10". */
export function getSortKey(name: string): string {
  return foldText(name.trim()).replace(
    /0*(\d+)/g,
    (_number, digits: string) =>
      String(digits.length).padStart(3, '0') + digits,
  );
}
