// What every reader produces: unvalidated values under this app's field names.
import type { LibraryOutline } from '../portableRecords';

/** Each field's names in files, in lower case and without word separators. An earlier name wins. */
const FIELD_ALIASES = {
  id: ['id', 'uuid'],
  title: ['title', 'act', 'name'],
  body: ['body', 'prompt', 'text', 'content'],
  tags: ['tags', 'tag'],
  category: ['categorypath', 'category', 'folder'],
  categoryId: ['categoryid', 'folderid'],
  isFavorite: ['isfavorite', 'favorite', 'favourite'],
  aiImproved: ['aiimproved'],
  createdAt: ['createdat', 'created'],
  updatedAt: ['updatedat', 'updated', 'timestamp'],
  lastUsedAt: ['lastusedat'],
  deletedAt: ['deletedat'],
  versions: ['versions'],
};

export type FieldName = keyof typeof FIELD_ALIASES;
export type RawFields = Partial<Record<FieldName, unknown>>;
export type FieldIndexes = (readonly [field: FieldName, index: number])[];

export interface RowError {
  /** A CSV row's number in a spreadsheet, or a JSON record's position from 1. */
  rowNumber: number;
  reason: string;
}

export interface RawRecord {
  rowNumber: number;
  fields: RawFields;
  /** Cuefolio wrote the record, so its title is exact and its body may be empty. */
  isOwnFormat: boolean;
}

export type RawRow = RawRecord | RowError;

export interface RawBatch {
  /** Only Cuefolio's own JSON has one. */
  outline: LibraryOutline | null;
  rows: RawRow[];
  /** The part of the file that has been read, from 0 to 1. */
  fraction: number;
}

/** Finds the known fields among a CSV header's cells or a JSON record's keys. */
export function findFieldIndexes(names: readonly string[]): FieldIndexes {
  const normalizedNames = names.map(name =>
    name.toLowerCase().replace(/[\s_-]/g, ''),
  );
  return Object.entries(FIELD_ALIASES).flatMap(([field, aliases]) => {
    const alias = aliases.find(name => normalizedNames.includes(name));
    return alias
      ? [[field as FieldName, normalizedNames.indexOf(alias)] as const]
      : [];
  });
}

export function selectFields(
  values: readonly unknown[],
  fieldIndexes: FieldIndexes,
): RawFields {
  const fields: RawFields = {};
  for (const [field, index] of fieldIndexes) {
    fields[field] = values[index];
  }
  return fields;
}
