// Interprets parsed JSON: Cuefolio's own document, or another app's.
import { isPlainObject, memoize, sumBy } from 'es-toolkit';
import { z } from 'zod';
import { normalizeName, normalizeText } from '../../core/normalizeText';
import { getPresetTextError } from '../../core/presets';
import {
  categoryFieldsSchema,
  presetFieldsSchema,
  tagFieldsSchema,
} from '../../core/sync/fields';
import { UserFacingError } from '../../core/UserFacingError';
import { JSON_FORMAT_NAME, JSON_FORMAT_VERSION } from '../fileLayouts';
import { isUncategorized } from '../nameLists';
import type { LibraryOutline } from '../portableRecords';
import { findFieldIndexes, selectFields, type RawRow } from './rawRecords';

export interface JsonDocument {
  outline: LibraryOutline | null;
  records: unknown[];
  convertRecord(record: unknown, rowNumber: number): RawRow;
}

const nameSchema = z.string().transform(normalizeName);
const categorySchema = z.object({
  id: z.string(),
  name: nameSchema.pipe(categoryFieldsSchema.shape.name),
  parentId: z.string().nullable(),
});
const tagSchema = tagFieldsSchema.extend({
  name: nameSchema.pipe(tagFieldsSchema.shape.name),
});
const presetSchema = z.object({
  id: z.string(),
  name: nameSchema.pipe(presetFieldsSchema.shape.name),
  text: z
    .string()
    .transform(normalizeText)
    .refine(text => getPresetTextError(text) === null),
});

/** Chatbot UI keeps chat folders and prompt folders in one list. */
const promptFolderSchema = z.object({
  id: z.string(),
  name: z.string(),
  type: z.literal('prompt'),
});

function toArray(value: unknown): unknown[] {
  return Array.isArray(value) ? value : [];
}

function parseValidEntries<Entry>(
  list: unknown,
  schema: z.ZodType<Entry>,
): Entry[] {
  return toArray(list).flatMap(entry => schema.safeParse(entry).data ?? []);
}

function parseOwnOutline(root: Record<string, unknown>): LibraryOutline {
  if (Number(root.formatVersion) > JSON_FORMAT_VERSION) {
    throw new UserFacingError(
      'This file was made by a newer version of Cuefolio. Update the app and try again.',
    );
  }
  const lists = {
    categories: parseValidEntries(root.categories, categorySchema),
    tags: parseValidEntries(root.tags, tagSchema),
    presets: parseValidEntries(root.presets, presetSchema),
  };
  const damagedEntryCount = sumBy(
    Object.entries(lists),
    ([name, validEntries]) => toArray(root[name]).length - validEntries.length,
  );
  return { ...lists, damagedEntryCount };
}

function getFolderNamesById(folders: unknown): Map<unknown, string> {
  const promptFolders = parseValidEntries(folders, promptFolderSchema);
  return new Map(promptFolders.map(({ id, name }) => [id, name]));
}

function findRecords(json: unknown): unknown[] {
  if (!isPlainObject(json)) {
    return toArray(json);
  }
  if (Array.isArray(json.prompts)) {
    return json.prompts;
  }
  const isBareRecord = findFieldIndexes(Object.keys(json)).some(
    ([field]) => field === 'body',
  );
  return isBareRecord ? [json] : [];
}

export function interpretJson(json: unknown): JsonDocument {
  const root = isPlainObject(json) ? json : {};
  const isOwnFormat = root.format === JSON_FORMAT_NAME;
  const folderNamesById = getFolderNamesById(root.folders);
  // A file that lists its categories refers to them by name, so a slash is not a separator.
  const hasCategoryNames = Array.isArray(root.categories);
  const getFieldIndexes = memoize((keysJson: string) =>
    findFieldIndexes(JSON.parse(keysJson)),
  );

  function convertRecord(record: unknown, rowNumber: number): RawRow {
    if (!isPlainObject(record)) {
      return { rowNumber, reason: 'It isn’t a record with a title and text.' };
    }
    const fields = selectFields(
      Object.values(record),
      getFieldIndexes(JSON.stringify(Object.keys(record))),
    );
    const { category, categoryId } = fields;
    if (folderNamesById.has(categoryId)) {
      fields.category = [folderNamesById.get(categoryId)];
    } else if (hasCategoryNames && typeof category === 'string') {
      fields.category = isUncategorized(category) ? [] : [category];
    }
    return { rowNumber, fields, isOwnFormat };
  }

  return {
    outline: isOwnFormat ? parseOwnOutline(root) : null,
    records: findRecords(json),
    convertRecord,
  };
}
