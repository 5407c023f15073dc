// The form in which text enters the library.
import { formatNumber } from './formatCount';
import type { PromptText } from './records';
import { UserFacingError } from './UserFacingError';

// SQLite's text functions stop at NUL, and UTF-8 cannot encode an unpaired surrogate.
// The u flag would find those too, but Babel's rewrite of it also consumes the preceding character.
const NUL_OR_SURROGATES_PATTERN =
  /[\ud800-\udbff][\udc00-\udfff]|[\0\ud800-\udfff]/g;

/** Line ends become LF; NUL and unpaired surrogates become U+FFFD. Idempotent. */
export function normalizeText(text: string): string {
  return text
    .replace(/\r\n?/g, '\n')
    .replace(NUL_OR_SURROGATES_PATTERN, match =>
      match.length === 2 ? match : '\ufffd',
    );
}

export function normalizePromptText({ title, body }: PromptText): PromptText {
  return { title: normalizeText(title), body: normalizeText(body) };
}

/** Names of tags, categories and presets: one trimmed line in NFC. */
export function normalizeName(name: string): string {
  return normalizeText(name).replace(/\s+/g, ' ').trim().normalize('NFC');
}

/** Equal for names that differ only in case, in any script. */
export function getNameKey(name: string): string {
  // The round trip through upper case unifies ß with ss, and final with medial sigma.
  return normalizeName(name)
    .toLowerCase()
    .toUpperCase()
    .toLowerCase()
    .normalize('NFC');
}

/** Returns at most `maxLength` code units, without splitting a surrogate pair. */
export function truncateText(text: string, maxLength: number): string {
  return text.slice(0, maxLength).replace(/[\ud800-\udbff]$/, '');
}

/** Returns the message to display at the field, or null for a valid name. */
export function getNameError(name: string, maxLength: number): string | null {
  const { length } = normalizeName(name);
  if (length === 0) {
    return 'Enter a name.';
  }
  return length > maxLength
    ? `Use at most ${formatNumber(maxLength)} characters.`
    : null;
}

/** Throws the result of a `get…Error` function, if there is one. */
export function throwIfInvalid(message: string | null): void {
  if (message !== null) {
    throw new UserFacingError(message);
  }
}
