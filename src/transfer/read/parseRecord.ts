// Validates one record and fits it to the library's limits.
import { isPlainObject } from 'es-toolkit';
import { validate as isUuid } from 'uuid';
import { z } from 'zod';
import {
  MAX_CATEGORY_DEPTH,
  MAX_CATEGORY_NAME_LENGTH,
  MAX_TAG_NAME_LENGTH,
  MAX_TITLE_LENGTH,
} from '../../core/limits';
import {
  normalizeName,
  normalizePromptText,
  normalizeText,
  throwIfInvalid,
  truncateText,
} from '../../core/normalizeText';
import { getPromptTextError } from '../../core/saveRule';
import { idSchema, versionFieldsSchema } from '../../core/sync/fields';
import { UserFacingError } from '../../core/UserFacingError';
import { splitCategoryPath, splitTagNames } from '../nameLists';
import type { PortablePrompt, PortableVersion } from '../portableRecords';
import { parseDate, type DateOrder } from './parseDate';
import { quoteValue } from './quoteValue';
import type { RawRecord, RawRow, RowError } from './rawRecords';

export interface ParseContext {
  /** The date of a record that has none. */
  now: number;
  dateOrder: DateOrder | null;
}

/** A change that made a record fit a limit. */
export type Adjustment = 'shortenedName' | 'shortenedPath';

export interface ParsedPrompt extends PortablePrompt {
  adjustments: Adjustment[];
}

export interface ParsedRows {
  prompts: ParsedPrompt[];
  errors: RowError[];
}

const TRUE_PATTERN = /^(true|t|yes|y|1|x|[*★⭐✓✔✅]\ufe0f?)$/i;
const FALSE_PATTERN = /^(false|f|no|n|0|-|)$/i;

const versionsSchema = z.array(
  versionFieldsSchema
    .omit({ promptId: true, sequence: true })
    .partial({ deviceId: true, deviceName: true })
    .extend({
      id: idSchema.optional().catch(undefined),
      createdAt: z.union([z.string(), z.number()]).optional(),
    }),
);

/** Exports written by spreadsheets hold a title such as 2024 as a number. */
function readString(value: unknown, fieldLabel: string): string {
  if (typeof value === 'object' && value !== null) {
    throw new UserFacingError(`Its ${fieldLabel} isn’t plain text.`);
  }
  return String(value ?? '');
}

function readBoolean(value: unknown, fieldLabel: string): boolean {
  const text = readString(value, fieldLabel).trim();
  const isTrue = TRUE_PATTERN.test(text);
  if (!isTrue && !FALSE_PATTERN.test(text)) {
    throw new UserFacingError(
      `Its ${fieldLabel} is ${quoteValue(text)}. Write true or false.`,
    );
  }
  return isTrue;
}

function readDate(value: unknown, context: ParseContext): number | null {
  return parseDate(readString(value, 'date'), context.dateOrder);
}

/** Accepts an array of names, an array of `{name}`, or one string for `splitNames`. */
function readNames(
  value: unknown,
  fieldLabel: string,
  splitNames: (cell: string) => string[],
): string[] {
  const items: unknown[] =
    typeof value === 'string' ? splitNames(value) : [value].flat();
  return items
    .map(item => (isPlainObject(item) && 'name' in item ? item.name : item))
    .map(name => normalizeName(readString(name, fieldLabel)))
    .filter(name => name !== '');
}

function readVersions(
  value: unknown,
  context: ParseContext,
): PortableVersion[] {
  if (!Array.isArray(value)) {
    return [];
  }
  const versions = versionsSchema.safeParse(value).data;
  if (!versions) {
    throw new UserFacingError('One of its versions can’t be read.');
  }
  return versions.map(version => ({
    ...version,
    ...normalizePromptText(version),
    createdAt: readDate(version.createdAt, context) ?? context.now,
  }));
}

function parseRecord(
  { fields, isOwnFormat }: RawRecord,
  context: ParseContext,
): ParsedPrompt {
  const adjustments: Adjustment[] = [];
  function shortenName(name: string, maxLength: number): string {
    if (name.length <= maxLength) {
      return name;
    }
    adjustments.push('shortenedName');
    return truncateText(name, maxLength).trimEnd();
  }

  const rawId = typeof fields.id === 'string' ? fields.id.trim() : '';
  const id = isUuid(rawId) ? rawId.toLowerCase() : null;
  const isOwnRecord = isOwnFormat && id !== null;

  const rawTitle = normalizeText(readString(fields.title, 'title'));
  const title = shortenName(
    isOwnRecord ? rawTitle : rawTitle.trim().replace(/[\n\t]/g, ' '),
    MAX_TITLE_LENGTH,
  );
  const body = normalizeText(readString(fields.body, 'text'));
  const mayBeBlank = isOwnRecord && typeof fields.body === 'string';
  if (!mayBeBlank && !/\S/.test(body)) {
    throw new UserFacingError('It has no text.');
  }
  throwIfInvalid(getPromptTextError({ title, body }));

  const categoryPath = readNames(
    fields.category,
    'category',
    splitCategoryPath,
  );
  if (categoryPath.length > MAX_CATEGORY_DEPTH) {
    adjustments.push('shortenedPath');
  }
  const createdAt = readDate(fields.createdAt, context);
  const updatedAt = readDate(fields.updatedAt, context);

  return {
    id,
    title,
    body,
    categoryId:
      typeof fields.categoryId === 'string' ? fields.categoryId : null,
    categoryPath: categoryPath
      .slice(0, MAX_CATEGORY_DEPTH)
      .map(name => shortenName(name, MAX_CATEGORY_NAME_LENGTH)),
    tags: readNames(fields.tags, 'tag', splitTagNames).map(name =>
      shortenName(name, MAX_TAG_NAME_LENGTH),
    ),
    isFavorite: readBoolean(fields.isFavorite, 'favorite value'),
    aiImproved: readBoolean(fields.aiImproved, 'AI Improved value'),
    createdAt: createdAt ?? updatedAt ?? context.now,
    updatedAt: updatedAt ?? createdAt ?? context.now,
    lastUsedAt: readDate(fields.lastUsedAt, context),
    deletedAt: readDate(fields.deletedAt, context),
    versions: readVersions(fields.versions, context),
    adjustments,
  };
}

export function parseRows(
  rows: readonly RawRow[],
  context: ParseContext,
): ParsedRows {
  const prompts: ParsedPrompt[] = [];
  const errors: RowError[] = [];
  for (const row of rows) {
    if ('reason' in row) {
      errors.push(row);
      continue;
    }
    try {
      prompts.push(parseRecord(row, context));
    } catch (error) {
      if (!(error instanceof UserFacingError)) {
        throw error;
      }
      errors.push({ rowNumber: row.rowNumber, reason: error.message });
    }
  }
  return { prompts, errors };
}
