import { sql, type RawBuilder } from 'kysely';
import type { ServerDatabase } from '../db/database';
import {
  getGroupKeys,
  getRecordKey,
  getTrashedAt,
  type StoredRecord,
} from './storedRecords';
import type {
  AccountHead,
  AccountWrite,
  ItemOutcome,
  PageRequest,
  RecordPage,
  SyncStore,
  SyncTransaction,
} from './SyncStore';

/** pg returns bigint columns as strings. */
interface HeadRow {
  revision: string;
  stamp: string | null;
}

function parseHead(row: HeadRow | undefined): AccountHead {
  return { revision: Number(row?.revision ?? 0), stamp: row?.stamp ?? null };
}

function parseRecord(
  document: string,
  body: string | null = null,
): StoredRecord {
  const record: StoredRecord = JSON.parse(document);
  if (body !== null) {
    record.body = JSON.parse(body);
  }
  return record;
}

/**
 * Locks the account's counter until the transaction ends, so revisions commit in ascending order.
 * Values from a sequence can commit out of order, and a cursor would then skip rows.
 */
async function lockHead(
  db: ServerDatabase,
  accountId: string,
): Promise<AccountHead> {
  const { rows } = await sql<HeadRow>`
    insert into sync_heads (account_id)
    -- Locks the account first, as its deletion does, so the two cannot deadlock.
    select id from accounts where id = ${accountId} for key share
    on conflict (account_id) do update set revision = sync_heads.revision
    returning revision, stamp`.execute(db);
  return parseHead(rows[0]);
}

async function writeChanges(
  db: ServerDatabase,
  accountId: string,
  { revision, stamp, records, receipts }: AccountWrite,
): Promise<void> {
  const recordRows = records.map(({ body, ...record }) => {
    const [firstGroupKey, secondGroupKey] = getGroupKeys(record);
    return {
      account_id: accountId,
      record_key: getRecordKey(record.table, record.id),
      revision: record.revision,
      first_group_key: firstGroupKey,
      second_group_key: secondGroupKey,
      trashed_at: getTrashedAt(record),
      document: JSON.stringify(record),
      body: JSON.stringify(body),
    };
  });
  await sql`
    with written_records as (
      insert into sync_records
      select * from json_populate_recordset(null::sync_records, ${JSON.stringify(recordRows)})
      on conflict (account_id, record_key) do update set
        revision = excluded.revision,
        first_group_key = excluded.first_group_key,
        second_group_key = excluded.second_group_key,
        trashed_at = excluded.trashed_at,
        document = excluded.document,
        -- A body never changes. It is dropped when its version becomes a tombstone, which has no group.
        body = case when excluded.first_group_key is not null then sync_records.body end
    ), written_receipts as (
      insert into sync_receipts
      select ${accountId}, * from unnest(${[...receipts.keys()]}::text[], ${[...receipts.values()]}::text[])
    ), written_stamp as (
      insert into sync_stamps values (${accountId}, ${stamp})
    )
    update sync_heads set revision = ${revision}, stamp = ${stamp}
    where account_id = ${accountId}`.execute(db);
}

function createTransaction(
  db: ServerDatabase,
  accountId: string,
  head: AccountHead,
): SyncTransaction {
  /**
   * One index lookup per key; `offset 0` keeps the planner from rewriting it. Given `= any(keys)`,
   * it scans all rows of an account that is larger than the table's statistics suggest.
   */
  function lookUpRows(
    table: string,
    column: string,
    keys: string[],
  ): RawBuilder<unknown> {
    return sql`unnest(${keys}::text[]) as lookup_key, lateral (
      select * from ${sql.id(table)}
      where account_id = ${accountId} and ${sql.id(column)} = lookup_key offset 0
    ) matches`;
  }

  return {
    head,
    async hasStamp(stamp) {
      const { rows } = await sql`
        select from sync_stamps where account_id = ${accountId} and stamp = ${stamp}`.execute(
        db,
      );
      return rows.length > 0;
    },
    async findReceipts(itemIds) {
      const { rows } = await sql<{
        item_id: string;
        conflict_reason: ItemOutcome;
      }>`
        select item_id, conflict_reason from ${lookUpRows('sync_receipts', 'item_id', itemIds)}`.execute(
        db,
      );
      return new Map(rows.map(row => [row.item_id, row.conflict_reason]));
    },
    async findRecords({ recordKeys, groupKeys }) {
      const { rows } = await sql<{ document: string }>`
        select document from ${lookUpRows('sync_records', 'record_key', recordKeys)}
        union all select document from ${lookUpRows('sync_records', 'first_group_key', groupKeys)}
        union all select document from ${lookUpRows('sync_records', 'second_group_key', groupKeys)}`.execute(
        db,
      );
      return rows.map(row => parseRecord(row.document));
    },
    async getVersionBody(versionId) {
      const { rows } = await sql<{ body: string | null }>`
        select body from sync_records
        where account_id = ${accountId} and record_key = ${getRecordKey('versions', versionId)}`.execute(
        db,
      );
      if (!rows[0]?.body) {
        throw new Error(`Version ${versionId} has no stored body.`);
      }
      return JSON.parse(rows[0].body);
    },
    write: changes => writeChanges(db, accountId, changes),
  };
}

interface PageRow extends HeadRow {
  has_stamp: boolean;
  document: string | null;
  body: string | null;
}

async function readPage(
  db: ServerDatabase,
  accountId: string,
  { since, stamp, maxRecordCount, targetByteCount }: PageRequest,
): Promise<RecordPage> {
  const { rows } = await sql<PageRow>`
    select head.revision, head.stamp, page.document, page.body,
      exists (select from sync_stamps where account_id = ${accountId} and stamp = ${stamp}) as has_stamp
    from sync_heads head
    left join (
      select revision, document, body,
        sum(octet_length(document) + coalesce(octet_length(body), 0)) over (
          order by revision rows between unbounded preceding and 1 preceding
        ) as preceding_bytes
      from sync_records
      where account_id = ${accountId} and revision > 0 and revision > ${since}
      -- An opaque limit makes the planner read the index in order, instead of sorting every later row.
      order by revision limit (select ${maxRecordCount}::int)
    ) page on coalesce(page.preceding_bytes, 0) < ${targetByteCount}
    where head.account_id = ${accountId}
    order by page.revision`.execute(db);
  return {
    head: parseHead(rows[0]),
    hasStamp: rows[0]?.has_stamp ?? false,
    records: rows.flatMap(({ document, body }) =>
      document === null ? [] : parseRecord(document, body),
    ),
  };
}

export function createPostgresStore(db: ServerDatabase): SyncStore {
  return {
    runTransaction: (accountId, operation) =>
      db.transaction().execute(async transaction => {
        const head = await lockHead(transaction, accountId);
        return operation(createTransaction(transaction, accountId, head));
      }),
    readPage: (accountId, request) => readPage(db, accountId, request),
    async findPromptsTrashedBefore(time, maxCount) {
      const { rows } = await sql<{ account_id: string; document: string }>`
        select account_id, document from sync_records
        where trashed_at < ${time} order by trashed_at limit ${maxCount}`.execute(
        db,
      );
      return rows.map(row => ({
        accountId: row.account_id,
        promptId: parseRecord(row.document).id,
      }));
    },
  };
}
