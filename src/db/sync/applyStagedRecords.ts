// Copies the staged records into the library. Text stays inside SQLite, except for one batch of
// prompts at a time, so memory does not grow with the size of the pull.
import { intersection } from 'es-toolkit';
import { sql, type RawBuilder } from 'kysely';
import type { PromptText } from '../../core/records';
import {
  PROMPT_METADATA_FIELDS,
  SYNC_TABLES,
  versionFieldsSchema,
  type PromptFields,
  type SyncTable,
} from '../../core/sync/fields';
import { takeBatch } from '../../core/sync/takeBatch';
import type {
  ChangeTopic,
  LibraryDatabase,
  WriteTransaction,
} from '../LibraryDatabase';
import {
  deletePromptRows,
  ROWS_PER_STATEMENT,
  upsertPromptRows,
} from '../promptRows';
import { selectJsonValues } from '../sqlHelpers';

const TEXT_BATCH_TARGET_BYTES = 4 * 1024 * 1024;

export const TOPICS_BY_TABLE: Record<SyncTable, ChangeTopic> = {
  categories: 'categories',
  tags: 'tags',
  presets: 'presets',
  prompts: 'prompts',
  versions: 'versions',
  links: 'prompts',
};

export async function listStagedTables(
  db: LibraryDatabase,
): Promise<SyncTable[]> {
  const rows = await db.read
    .selectFrom('syncStagedRecords')
    .select('tableName')
    .distinct()
    .execute();
  return rows.map(row => row.tableName);
}

function selectLive(table: SyncTable): RawBuilder<unknown> {
  return sql`(SELECT * FROM syncStagedRecords WHERE tableName = ${sql.lit(table)} AND fields IS NOT NULL)`;
}

function selectTombstoneIds(
  table: SyncTable,
): RawBuilder<{ recordId: string }> {
  return sql`SELECT recordId FROM syncStagedRecords WHERE tableName = ${sql.lit(table)} AND fields IS NULL`;
}

function listColumns(columns: string[]): RawBuilder<unknown> {
  return sql.join(columns.map(column => sql.id(column)));
}

function extractFields(columns: string[]): RawBuilder<unknown> {
  return sql.join(columns.map(column => sql`fields ->> ${sql.lit(column)}`));
}

async function applyCategories(tx: WriteTransaction): Promise<void> {
  // The server cannot keep a category that it does not have in a valid position.
  await sql`
    UPDATE categories SET parentId = NULL
    WHERE id IN (SELECT recordId FROM syncParkedItems WHERE payload ->> 'action' = 'createCategory')
  `.execute(tx.query);
  await sql`
    INSERT INTO categories (id, updatedAt, name, parentId, sortOrder)
    SELECT recordId, ${tx.now}, ${extractFields(['name', 'parentId', 'sortOrder'])}
    FROM ${selectLive('categories')} WHERE TRUE
    ON CONFLICT DO UPDATE SET updatedAt = excluded.updatedAt, name = excluded.name,
      parentId = excluded.parentId, sortOrder = excluded.sortOrder
  `.execute(tx.query);
  await sql`DELETE FROM categories WHERE id IN (${selectTombstoneIds('categories')})`.execute(
    tx.query,
  );
}

async function applyPlainRecords(
  tx: WriteTransaction,
  table: SyncTable,
  target: { table: string; columns: string[] },
): Promise<void> {
  const { columns } = target;
  await sql`
    INSERT INTO ${sql.id(target.table)} (id, ${listColumns(columns)})
    SELECT recordId, ${extractFields(columns)} FROM ${selectLive(table)} WHERE TRUE
    ON CONFLICT DO UPDATE SET (${listColumns(columns)}) =
      (${sql.join(columns.map(column => sql.id('excluded', column)))})
  `.execute(tx.query);
  await sql`DELETE FROM ${sql.id(target.table)} WHERE id IN (${selectTombstoneIds(table)})`.execute(
    tx.query,
  );
}

/** Staged prompts, joined with their current version wherever it is: staged, or already held. */
const PROMPTS_WITH_VERSIONS = sql`${selectLive('prompts')} AS staged
  LEFT JOIN syncStagedRecords AS stagedVersion
    ON stagedVersion.tableName = 'versions' AND stagedVersion.recordId = staged.fields ->> 'currentVersionId'
  LEFT JOIN promptVersions AS heldVersion ON heldVersion.id = staged.fields ->> 'currentVersionId'`;

/** Writes the prompts after `afterId` that are new or have new text. Returns the last id written. */
async function applyPromptTextBatch(
  tx: WriteTransaction,
  afterId: string,
): Promise<string | undefined> {
  const sizes = await sql<{ id: string; byteCount: number }>`
    SELECT staged.recordId AS id,
      coalesce(octet_length(heldVersion.body), octet_length(stagedVersion.fields)) AS byteCount
    FROM ${PROMPTS_WITH_VERSIONS}
    LEFT JOIN prompts ON prompts.id = staged.recordId
    WHERE staged.recordId > ${afterId}
      AND prompts.currentVersionId IS NOT staged.fields ->> 'currentVersionId'
    ORDER BY staged.recordId LIMIT ${ROWS_PER_STATEMENT}
  `.execute(tx.query);
  const ids = takeBatch(sizes.rows, TEXT_BATCH_TARGET_BYTES).map(row => row.id);
  if (ids.length === 0) {
    return undefined;
  }

  const { rows } = await sql<
    PromptText & { id: string; revision: number; fields: string }
  >`
    SELECT staged.recordId AS id, staged.revision, staged.fields,
      coalesce(heldVersion.title, stagedVersion.fields ->> 'title') AS title,
      coalesce(heldVersion.body, stagedVersion.fields ->> 'body') AS body
    FROM ${PROMPTS_WITH_VERSIONS}
    WHERE staged.recordId IN ${selectJsonValues(ids)}
  `.execute(tx.query);
  await upsertPromptRows(
    tx,
    rows.map(({ fields, ...row }) => ({
      ...row,
      ...(JSON.parse(fields) as PromptFields),
    })),
  );
  return ids.at(-1);
}

async function applyPrompts(tx: WriteTransaction): Promise<void> {
  const tombstones = await selectTombstoneIds('prompts').execute(tx.query);
  await deletePromptRows(
    tx,
    tombstones.rows.map(row => row.recordId),
  );

  await sql`
    UPDATE prompts SET (revision, ${listColumns(PROMPT_METADATA_FIELDS)}) =
      (staged.revision, ${extractFields(PROMPT_METADATA_FIELDS)})
    FROM ${selectLive('prompts')} AS staged
    WHERE prompts.id = staged.recordId AND currentVersionId = fields ->> 'currentVersionId'
  `.execute(tx.query);

  let lastId: string | undefined = '';
  while (lastId !== undefined) {
    lastId = await applyPromptTextBatch(tx, lastId);
  }
}

async function applyLinks(tx: WriteTransaction): Promise<void> {
  await sql`
    DELETE FROM promptTags WHERE (promptRowId, tagId) IN (
      SELECT prompts.rowId, substr(recordId, instr(recordId, ':') + 1)
      FROM (${selectTombstoneIds('links')})
      JOIN prompts ON prompts.id = substr(recordId, 1, instr(recordId, ':') - 1))
  `.execute(tx.query);
  await sql`
    INSERT OR IGNORE INTO promptTags (promptRowId, tagId)
    SELECT prompts.rowId, fields ->> 'tagId'
    FROM ${selectLive('links')} JOIN prompts ON prompts.id = fields ->> 'promptId'
  `.execute(tx.query);
}

const APPLY_FUNCTIONS: Record<
  SyncTable,
  (tx: WriteTransaction) => Promise<void>
> = {
  categories: applyCategories,
  tags: tx =>
    applyPlainRecords(tx, 'tags', {
      table: 'tags',
      columns: ['name', 'color'],
    }),
  presets: tx =>
    applyPlainRecords(tx, 'presets', {
      table: 'presets',
      columns: ['name', 'text'],
    }),
  prompts: applyPrompts,
  versions: tx =>
    applyPlainRecords(tx, 'versions', {
      table: 'promptVersions',
      columns: Object.keys(versionFieldsSchema.shape),
    }),
  links: applyLinks,
};

/** Call only after the last page is staged, and while the queue is empty. */
export async function applyStagedRecords(
  tx: WriteTransaction,
  stagedTables: SyncTable[],
): Promise<void> {
  for (const table of intersection(SYNC_TABLES, stagedTables)) {
    await APPLY_FUNCTIONS[table](tx);
  }
  await tx.query.deleteFrom('syncStagedRecords').execute();
  await tx.query
    .updateTable('syncState')
    .set({ appliedCursor: sql`stagedCursor` })
    .execute();
}
