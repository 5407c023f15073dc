// Builds queue items inside SQLite, so that queuing 50,000 prompts is one statement and loads no text.
import { sql } from 'kysely';
import { PROMPT_METADATA_FIELDS } from '../../core/sync/fields';
import {
  ACTION_TARGETS,
  type ItemAction,
  type SaveBase,
} from '../../core/sync/queueItems';
import type { WriteTransaction } from '../LibraryDatabase';
import type { SqlFragment } from '../sqlHelpers';
import { findSyncState } from './syncState';

/** Selects one item per row of `source`. */
export interface ItemQuery {
  action: ItemAction;
  recordId: SqlFragment;
  payload?: Record<string, SqlFragment>;
  /** The FROM clause and what follows it. Omitted for a single item. */
  source?: SqlFragment;
}

const BOOLEAN_COLUMNS = new Set(['isFavorite', 'aiImproved']);

function buildJsonObject(entries: Record<string, SqlFragment>): SqlFragment {
  const pairs = Object.entries(entries).map(
    ([key, value]) => sql`${sql.lit(key)}, ${value}`,
  );
  return sql`json_object(${sql.join(pairs)})`;
}

function buildJsonBoolean(condition: SqlFragment): SqlFragment {
  return sql`json(iif(${condition}, 'true', 'false'))`;
}

export function buildJsonValue(value: unknown): SqlFragment {
  return sql`json(${JSON.stringify(value)})`;
}

export function buildJsonRow(
  table: string,
  columns: readonly string[],
): SqlFragment {
  const entries = columns.map(column => {
    const value = sql.id(table, column);
    return [
      column,
      BOOLEAN_COLUMNS.has(column) ? buildJsonBoolean(value) : value,
    ];
  });
  return buildJsonObject(Object.fromEntries(entries));
}

/** Does nothing until the library has joined an account, because joining offers everything. */
export async function insertItems(
  tx: WriteTransaction,
  ...queries: ItemQuery[]
): Promise<void> {
  const state = await findSyncState(tx.query);
  if (!state) {
    return;
  }
  for (const { action, recordId, payload, source = sql`` } of queries) {
    const { table, op } = ACTION_TARGETS[action];
    await sql`
      INSERT INTO syncQueue (tableName, op, revision, updatedAt, recordId, payload)
      SELECT ${table}, ${op}, ${state.appliedCursor}, ${tx.now}, ${recordId},
        ${buildJsonObject({ action: sql.lit(action), ...payload })}
      ${source}`.execute(tx.query);
  }
}

const VERSION_JSON = buildJsonRow('promptVersions', [
  'source',
  'sequence',
  'deviceId',
  'deviceName',
  'createdAt',
  'title',
  'body',
]);
export const PROMPT_JSON = buildJsonRow('prompts', PROMPT_METADATA_FIELDS);
const TAG_JSON = buildJsonRow('tags', ['name', 'color']);

export const HELD_VERSION_IDS = sql`json((
  SELECT json_group_array(id) FROM promptVersions WHERE promptId = prompts.id))`;

export function selectSaveItem(versionId: string, base: SaveBase): ItemQuery {
  return {
    action: 'savePrompt',
    recordId: sql`promptId`,
    payload: {
      versionId: sql`id`,
      version: VERSION_JSON,
      base: buildJsonValue(base),
    },
    source: sql`FROM promptVersions WHERE id = ${versionId}`,
  };
}

/** Each prompt with its current version. */
export function selectPromptOffers(condition: SqlFragment): ItemQuery {
  return {
    action: 'offerPrompt',
    recordId: sql`prompts.id`,
    payload: {
      prompt: PROMPT_JSON,
      versionId: sql`promptVersions.id`,
      version: VERSION_JSON,
      heldVersionIds: HELD_VERSION_IDS,
    },
    source: sql`FROM prompts
      JOIN promptVersions ON promptVersions.id = prompts.currentVersionId
      WHERE ${condition}`,
  };
}

/** The other versions travel one per item, because a whole history can exceed a request. */
export function selectVersionOffers(condition: SqlFragment): ItemQuery {
  return {
    action: 'offerVersion',
    recordId: sql`prompts.id`,
    payload: {
      versionId: sql`promptVersions.id`,
      version: VERSION_JSON,
      isInTrash: buildJsonBoolean(sql`prompts.deletedAt IS NOT NULL`),
    },
    source: sql`FROM prompts
      JOIN promptVersions ON promptVersions.promptId = prompts.id
      WHERE ${condition} AND promptVersions.id != prompts.currentVersionId`,
  };
}

/** Parents come before their children. */
export function selectCategoryItems(condition: SqlFragment): ItemQuery {
  return {
    action: 'createCategory',
    recordId: sql`categories.id`,
    payload: {
      fields: buildJsonRow('categories', ['name', 'parentId', 'sortOrder']),
    },
    source: sql`FROM categories JOIN (
        WITH RECURSIVE depths (categoryId, depth) AS (
          SELECT id, 1 FROM categories WHERE parentId IS NULL
          UNION ALL
          SELECT id, depth + 1 FROM categories JOIN depths ON parentId = categoryId
        ) SELECT * FROM depths
      ) ON categoryId = categories.id
      WHERE ${condition} ORDER BY depth`,
  };
}

export function selectTagItems(
  action: 'createTag' | 'offerTag',
  condition: SqlFragment,
): ItemQuery {
  return {
    action,
    recordId: sql`id`,
    payload: { fields: TAG_JSON },
    source: sql`FROM tags WHERE ${condition}`,
  };
}

export function selectLinkItems(
  action: 'createLink' | 'offerLink',
  condition: SqlFragment,
): ItemQuery {
  return {
    action,
    recordId: sql`prompts.id || ':' || tags.id`,
    payload: { tag: TAG_JSON },
    source: sql`FROM prompts
      JOIN promptTags ON promptTags.promptRowId = prompts.rowId
      JOIN tags ON tags.id = promptTags.tagId
      WHERE ${condition}`,
  };
}
