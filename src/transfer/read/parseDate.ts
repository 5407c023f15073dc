// Dates as apps and spreadsheets write them. One without a time zone is local time.
import { addDays } from 'date-fns/addDays';
import { addMilliseconds } from 'date-fns/addMilliseconds';
import { millisecondsInDay } from 'date-fns/constants';
import { parse } from 'date-fns/parse';
import { parseISO } from 'date-fns/parseISO';
import { UserFacingError } from '../../core/UserFacingError';
import { quoteValue } from './quoteValue';

export type DateOrder = 'dayFirst' | 'monthFirst';

const ISO_PATTERN =
  /^\d{4}-\d\d-\d\d([T ]\d\d:\d\d(:\d\d([.,]\d+)?)?(Z|[+-]\d\d(:?\d\d)?)?)?$|^\d{8}(T\d{6}Z?)?$/;
const NUMBER_PATTERN = /^\d+(\.\d+)?$/;
/** Day and month in either order. With dots between them the day always comes first. */
const EITHER_ORDER_PATTERN = /^(\d\d?)(?:\/(\d\d?)\/\d\d|-(\d\d?)-\d{4})/;
const DOTTED_PATTERN = /^\d\d?\. ?\d\d?\./;
const TIME_PATTERN =
  /[T\s](\d\d?):(\d\d)(?::(\d\d)(?:[.,](\d+))?)?\s*([ap]m)?\s*(Z|UTC|GMT)?(?:([+-]\d\d):?(\d\d)?)?(?: \(.*\))?$/i;
const FILLER_PATTERN =
  /\b(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*|\b(?:at|of)\b|(?<=\d)(?:st|nd|rd|th)\b/gi;

/** Patterns of a date's space-separated tokens, each with its date-fns format. */
const FIXED_ORDER_FORMATS: [RegExp, string][] = [
  [/^\d{4} \d\d? \d\d?$/, 'yyyy M d'],
  [/^\d\d? [a-z]{3} \d{4}$/i, 'd MMM yyyy'],
  [/^\d\d? [a-z]{3} \d\d$/i, 'd MMM yy'],
  [/^[a-z]{3} \d\d? \d{4}$/i, 'MMM d yyyy'],
];

/** Spreadsheets count days from 30 December 1899. This range spans 1970 to 2173. */
const SERIAL_DAY_RANGE = { min: 25_569, max: 100_000 };
/** As seconds this is the year 5138, and as milliseconds 1973. */
const MIN_MILLISECOND_TIMESTAMP = 1e11;
const MAX_TIMESTAMP = Date.UTC(9999, 11, 31);
const MAX_DATE_LENGTH = 100;

/** Returns the two numbers of a date such as 3/4/2024, whose order its spelling does not state. */
function findEitherOrderNumbers(text: string): [number, number] | null {
  const match = EITHER_ORDER_PATTERN.exec(text);
  return match && [Number(match[1]), Number(match[2] ?? match[3])];
}

/** Returns the order that a number above 12 proves, as in 25/3/2024. */
export function findProvenOrder(value: unknown): DateOrder | null {
  const pair =
    typeof value === 'string' && findEitherOrderNumbers(value.trim());
  if (!pair || Math.max(...pair) <= 12) {
    return null;
  }
  return pair[0] > 12 ? 'dayFirst' : 'monthFirst';
}

function getDateOrder(
  text: string,
  fileOrder: DateOrder | null,
): DateOrder | null {
  const pair = findEitherOrderNumbers(text);
  if (!pair) {
    return DOTTED_PATTERN.test(text) ? 'dayFirst' : null;
  }
  const order = findProvenOrder(text) ?? fileOrder;
  if (!order && pair[0] !== pair[1]) {
    throw new UserFacingError(
      `The date ${quoteValue(text)} is ambiguous: the day or the month could come first. Write it as YYYY-MM-DD.`,
    );
  }
  return order ?? 'dayFirst';
}

function findDateFormat(
  dateTokens: string,
  order: DateOrder | null,
): string | undefined {
  if (order) {
    const yearFormat = /\d{4}$/.test(dateTokens) ? 'yyyy' : 'yy';
    return `${order === 'dayFirst' ? 'd M' : 'M d'} ${yearFormat}`;
  }
  return FIXED_ORDER_FORMATS.find(([pattern]) => pattern.test(dateTokens))?.[1];
}

/** Returns the time of day in a canonical spelling, with the date-fns format that reads it. */
function normalizeTime(match: RegExpExecArray): [text: string, format: string] {
  const [, hours, minutes, seconds = '0', fraction = '0'] = match;
  const [meridiem, utcName, offsetHours, offsetMinutes = '00'] = match.slice(5);
  let text = ` ${hours}:${minutes}:${seconds}.${fraction.padEnd(3, '0').slice(0, 3)}`;
  let format = ' H:m:s.SSS';
  if (meridiem) {
    text += ` ${meridiem}`;
    format = ' h:m:s.SSS a';
  }
  if (utcName || offsetHours) {
    text += ` ${offsetHours ?? '+00'}${offsetMinutes}`;
    format += ' xx';
  }
  return [text, format];
}

function parseSpelledDate(text: string, fileOrder: DateOrder | null): number {
  const timeMatch = TIME_PATTERN.exec(text);
  const [timeText, timeFormat] = timeMatch
    ? normalizeTime(timeMatch)
    : ['', ''];
  const dateTokens = text
    .slice(0, timeMatch?.index)
    .replace(FILLER_PATTERN, '')
    .replace(/([a-z]{3})[a-z]+/gi, '$1')
    .replace(/[^a-z\d]+/gi, ' ')
    .trim();
  const dateFormat = findDateFormat(dateTokens, getDateOrder(text, fileOrder));
  return dateFormat
    ? parse(
        dateTokens + timeText,
        dateFormat + timeFormat,
        Date.now(),
      ).getTime()
    : NaN;
}

function parseNumericDate(value: number): number {
  if (value > SERIAL_DAY_RANGE.max) {
    return Math.round(value < MIN_MILLISECOND_TIMESTAMP ? value * 1000 : value);
  }
  if (value < SERIAL_DAY_RANGE.min) {
    return NaN;
  }
  const day = addDays(new Date(1899, 11, 30), Math.floor(value));
  const timeOfDay = Math.round((value % 1) * millisecondsInDay);
  return addMilliseconds(day, timeOfDay).getTime();
}

function parseDateText(text: string, fileOrder: DateOrder | null): number {
  if (text.length > MAX_DATE_LENGTH) {
    return NaN;
  }
  if (ISO_PATTERN.test(text)) {
    return parseISO(text).getTime();
  }
  return NUMBER_PATTERN.test(text)
    ? parseNumericDate(Number(text))
    : parseSpelledDate(text, fileOrder);
}

/**
 * Returns a timestamp, or null for a blank or zero value. `fileOrder` is the order that the
 * file's other dates prove. Throws a UserFacingError for an invalid or ambiguous date.
 */
export function parseDate(
  value: string,
  fileOrder: DateOrder | null,
): number | null {
  const text = value.trim();
  if (text === '' || text === '0') {
    return null;
  }
  const timestamp = parseDateText(text, fileOrder);
  if (!(timestamp >= 0 && timestamp <= MAX_TIMESTAMP)) {
    throw new UserFacingError(
      `The date ${quoteValue(text)} can’t be read. Write it as YYYY-MM-DD.`,
    );
  }
  return timestamp;
}
