// Creates development and test databases on the PostgreSQL server that DATABASE_URL names.
import { randomBytes } from 'node:crypto';
import { userInfo } from 'node:os';
import { Client, DatabaseError, escapeIdentifier } from 'pg';

const UNKNOWN_DATABASE_CODE = '3D000';
const CONNECTION_TIMEOUT_MS = 10_000;

export function getDevDatabaseUrl(): string {
  const url = new URL(
    process.env.DATABASE_URL || 'postgres://127.0.0.1/cuefolio_dev',
  );
  // pg falls back to USER, which can be unset.
  url.username ||= process.env.PGUSER ?? userInfo().username;
  return url.href;
}

function replaceDatabaseName(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${name}`;
  return url.href;
}

async function executeStatement(
  databaseUrl: string,
  statement: string,
): Promise<void> {
  const client = new Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  await client.connect();
  try {
    await client.query(statement);
  } finally {
    await client.end();
  }
}

/** A database cannot be created or dropped through a connection to itself. */
function executeOnMaintenanceDatabase(
  databaseUrl: string,
  statement: string,
): Promise<void> {
  return executeStatement(
    replaceDatabaseName(databaseUrl, 'postgres'),
    statement,
  );
}

export async function createDatabaseIfMissing(
  databaseUrl: string,
): Promise<void> {
  try {
    await executeStatement(databaseUrl, 'select 1');
  } catch (error) {
    if (!(
      error instanceof DatabaseError && error.code === UNKNOWN_DATABASE_CODE
    )) {
      throw error;
    }
    const name = decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
    await executeOnMaintenanceDatabase(
      databaseUrl,
      `create database ${escapeIdentifier(name)}`,
    );
  }
}

interface TemporaryDatabase {
  url: string;
  drop(): Promise<void>;
}

/** Creates an empty database with a random name. */
export async function createTemporaryDatabase(): Promise<TemporaryDatabase> {
  const name = `cuefolio_test_${randomBytes(8).toString('hex')}`;
  const url = replaceDatabaseName(getDevDatabaseUrl(), name);
  try {
    await executeOnMaintenanceDatabase(url, `create database ${name}`);
  } catch (cause) {
    throw new Error(
      'Cannot create a temporary database. Start PostgreSQL, or set DATABASE_URL to a role with CREATEDB.',
      { cause },
    );
  }
  return {
    url,
    drop: () =>
      executeOnMaintenanceDatabase(url, `drop database ${name} with (force)`),
  };
}
