import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table sync_heads (
      account_id uuid primary key references accounts on delete cascade,
      revision bigint not null default 0,
      stamp text
    );

    -- document and body hold JSON as text. jsonb and unescaped text both reject NUL,
    -- and neither preserves an unpaired surrogate.
    create table sync_records (
      account_id uuid not null references accounts on delete cascade,
      record_key text collate "C" not null,
      revision bigint not null,
      first_group_key text collate "C",
      second_group_key text collate "C",
      trashed_at bigint,
      document text not null,
      body text,
      primary key (account_id, record_key)
    );
    -- The predicate is always true. It keeps the planner from using this index for lookups by key.
    create unique index on sync_records (account_id, revision) where revision > 0;
    create index on sync_records (first_group_key, account_id) where first_group_key is not null;
    create index on sync_records (second_group_key, account_id) where second_group_key is not null;
    create index on sync_records (trashed_at) where trashed_at is not null;

    create table sync_receipts (
      account_id uuid not null references accounts on delete cascade,
      item_id text collate "C" not null,
      conflict_reason text,
      primary key (account_id, item_id)
    );

    create table sync_stamps (
      account_id uuid not null references accounts on delete cascade,
      stamp text collate "C" not null,
      primary key (account_id, stamp)
    );

    -- Required by @socket.io/postgres-adapter.
    create table socket_io_attachments (
      id bigserial unique,
      created_at timestamptz default now(),
      payload bytea
    );
  `.execute(db);
}
