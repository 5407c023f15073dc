// The server's form of a record: the fields that devices receive, plus what only the rules need.
import { getOriginKey } from '../../src/core/copyIds';
import type {
  CategoryFields,
  LinkFields,
  PresetFields,
  PromptFields,
  SyncTable,
  TagFields,
  VersionFields,
} from '../../src/core/sync/fields';
import type { SyncRecord } from '../../src/core/sync/messages';

export interface FieldsByTable {
  categories: CategoryFields;
  tags: TagFields;
  presets: PresetFields;
  prompts: PromptFields;
  versions: Omit<VersionFields, 'body'>;
  links: LinkFields;
}

interface FieldWrite {
  deviceId: string;
  revision: number;
  updatedAt: number;
}

export interface RecordMetadata {
  /** The latest write of each last-writer-wins field. */
  fieldWrites?: Record<string, FieldWrite>;
  /** Versions: lets the rules compare bodies without loading them. */
  bodyHash?: string;
  /** Versions: kept apart from `source`, which applies again when the mark moves on. */
  isMerge?: boolean;
  /** Prompts: the device that last moved it to Trash. */
  trashedBy?: string;
  /** Purged prompts: the fields to return to if a new version arrives. They hold no text. */
  purgedFields?: PromptFields;
  /** Links: deleted with their prompt, not removed from it. */
  isPurged?: boolean;
  /** Presets: the preset whose conflict created this one. */
  originalId?: string;
  /** Deleted presets: tells a stale copy of the deleted contents from an edit. */
  deletedContentsHash?: string;
}

export interface StoredRecord<Table extends SyncTable = SyncTable> {
  table: Table;
  id: string;
  revision: number;
  /** Null in a tombstone. */
  fields: FieldsByTable[Table] | null;
  metadata: RecordMetadata;
  /** A version's body. Present when the version is first written, and in a pull page. */
  body?: string;
}

export type LiveRecord<Table extends SyncTable> = StoredRecord<Table> & {
  fields: FieldsByTable[Table];
};

export function isLiveRecord<Table extends SyncTable>(
  record: StoredRecord | undefined,
  table: Table,
): record is LiveRecord<Table> {
  return record?.table === table && record.fields !== null;
}

export function getRecordKey(table: SyncTable, id: string): string {
  return `${table}:${id}`;
}

export function getOriginGroupKey(categoryId: string): string {
  return `origin:${getOriginKey(categoryId)}`;
}

/**
 * A group is a set of live records that a rule loads together: a prompt's versions and links,
 * a tag's links, a category's prompts, the category of one origin, all categories, or all presets.
 */
export function getGroupKeys(record: StoredRecord): string[] {
  if (isLiveRecord(record, 'versions')) {
    return [getRecordKey('prompts', record.fields.promptId)];
  }
  if (isLiveRecord(record, 'links')) {
    const { promptId, tagId } = record.fields;
    return [getRecordKey('prompts', promptId), getRecordKey('tags', tagId)];
  }
  if (isLiveRecord(record, 'prompts') && record.fields.categoryId !== null) {
    return [getRecordKey('categories', record.fields.categoryId)];
  }
  if (isLiveRecord(record, 'categories')) {
    return [record.table, getOriginGroupKey(record.id)];
  }
  return isLiveRecord(record, 'presets') ? [record.table] : [];
}

export function getTrashedAt(record: StoredRecord): number | null {
  return isLiveRecord(record, 'prompts') ? record.fields.deletedAt : null;
}

export function toSyncRecord(record: StoredRecord): SyncRecord {
  const { table, id, revision, body, metadata } = record;
  const fields = isLiveRecord(record, 'versions')
    ? {
        ...record.fields,
        source: metadata.isMerge ? 'merge' : record.fields.source,
        body,
      }
    : record.fields;
  return { table, id, revision, fields } as SyncRecord;
}
