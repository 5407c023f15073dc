import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table accounts (
      id uuid primary key default gen_random_uuid(),
      method text not null,
      subject text not null,
      email text,
      created_at timestamptz not null default now(),
      unique (method, subject)
    );

    create table apple_grants (
      account_id uuid not null references accounts on delete cascade,
      client_id text not null,
      refresh_token text not null,
      primary key (account_id, client_id)
    );

    create table sessions (
      id uuid primary key default gen_random_uuid(),
      account_id uuid not null references accounts on delete cascade,
      expires_at timestamptz not null
    );
    create index on sessions (account_id);

    create table token_pairs (
      access_token_hash text primary key,
      refresh_token_hash text not null,
      session_id uuid not null references sessions on delete cascade,
      generation integer not null,
      access_expires_at timestamptz not null
    );
    create index on token_pairs (session_id);

    create table installs (
      id uuid primary key default gen_random_uuid(),
      token_hash text not null unique,
      expires_at timestamptz not null
    );

    create table nonces (
      nonce_hash text primary key,
      expires_at timestamptz not null
    );

    create table email_codes (
      email_hash text primary key,
      code_hash text not null,
      attempt_count integer not null,
      expires_at timestamptz not null
    );

    -- Unlogged: counting a request costs no disk flush, and a crash only resets the windows.
    create unlogged table counters (
      key text primary key,
      count integer not null,
      expires_at timestamptz not null
    );
  `.execute(db);
}
