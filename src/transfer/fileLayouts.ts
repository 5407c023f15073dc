// What the writers and the readers of Cuefolio's own files agree on. See docs/formats.md.

export const JSON_FORMAT_NAME = 'cuefolio';
export const JSON_FORMAT_VERSION = 1;
export const JSON_MIME_TYPE = 'application/json';

/** Every line between these two holds one prompt. */
export const JSON_PROMPTS_START_LINE = '"prompts":[';
export const JSON_END_LINE = ']}';

export const CSV_COLUMNS = [
  'id',
  'title',
  'body',
  'tags',
  'category',
  'favorite',
  'created',
  'updated',
] as const;

/**
 * A cell that a spreadsheet would evaluate, which export prefixes with an apostrophe. It also matches
 * after existing apostrophes, so that import can always remove exactly one.
 */
export const CSV_FORMULA_PATTERN = /^'*[=+\-@\t\r]/;
