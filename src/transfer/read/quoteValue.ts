import { truncateText } from '../../core/normalizeText';

const MAX_QUOTED_LENGTH = 40;

/** Quotes a value from the file for an error message. */
export function quoteValue(text: string): string {
  const ellipsis = text.length > MAX_QUOTED_LENGTH ? '…' : '';
  return `“${truncateText(text, MAX_QUOTED_LENGTH)}${ellipsis}”`;
}
