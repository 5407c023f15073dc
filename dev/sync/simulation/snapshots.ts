// A library's synced state in one form for devices and the server, so that they can be compared.
import type {
  CategoryFields,
  LinkFields,
  PresetFields,
  PromptFields,
  TagFields,
  VersionFields,
} from '../../../src/core/sync/fields';
import type { SyncRecord } from '../../../src/core/sync/messages';
import type { RestorableConnection } from './RestorableConnection';

/** The fields of each live record, by table and id. */
export interface LibrarySnapshot {
  categories: Record<string, CategoryFields>;
  tags: Record<string, TagFields>;
  presets: Record<string, PresetFields>;
  prompts: Record<string, PromptFields>;
  versions: Record<string, VersionFields>;
  links: Record<string, LinkFields>;
}

function selectRecords(
  source: string,
  columns: string[],
  id: string = 'id',
): string {
  const pairs = columns.map(column =>
    ['isFavorite', 'aiImproved'].includes(column)
      ? `'${column}', json(iif(${column}, 'true', 'false'))`
      : `'${column}', ${column}`,
  );
  return `json((SELECT json_group_object(${id}, json_object(${pairs.join()})) FROM ${source}))`;
}

const LINKS_SOURCE = `(SELECT id AS promptId, tagId
  FROM promptTags LEFT JOIN prompts ON prompts.rowId = promptRowId)`;

const SNAPSHOT_QUERY = `SELECT json_object(
  'categories', ${selectRecords('categories', ['name', 'parentId', 'sortOrder'])},
  'tags', ${selectRecords('tags', ['name', 'color'])},
  'presets', ${selectRecords('presets', ['name', 'text'])},
  'prompts', ${selectRecords('prompts', ['currentVersionId', 'categoryId', 'isFavorite', 'aiImproved', 'createdAt', 'updatedAt', 'deletedAt', 'lastUsedAt'])},
  'versions', ${selectRecords('promptVersions', ['promptId', 'title', 'body', 'source', 'sequence', 'deviceId', 'deviceName', 'createdAt'])},
  'links', ${selectRecords(LINKS_SOURCE, ['promptId', 'tagId'], "promptId || ':' || tagId")}
) AS snapshotJson`;

export function readDeviceSnapshot(
  connection: RestorableConnection,
): LibrarySnapshot {
  const [row] = connection.selectRows(SNAPSHOT_QUERY);
  return JSON.parse(String(row?.snapshotJson));
}

export function buildServerSnapshot(
  records: Iterable<SyncRecord>,
): LibrarySnapshot {
  const snapshot = {
    categories: {},
    tags: {},
    presets: {},
    prompts: {},
    versions: {},
    links: {},
  };
  for (const { table, id, fields } of records) {
    if (fields) {
      (snapshot[table] as Record<string, object>)[id] = fields;
    }
  }
  return snapshot;
}
