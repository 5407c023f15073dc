import { Migrator, type Migration } from 'kysely';
import type { ServerDatabase } from './database';
import * as accounts from './migrations/001-accounts';
import * as sync from './migrations/002-sync';

/** Applied in name order. A released migration is never edited. */
const MIGRATIONS: Record<string, Migration> = {
  '001-accounts': accounts,
  '002-sync': sync,
};

/** Safe to call from several instances at once: the migrator holds an advisory lock. */
export async function migrateDatabase(db: ServerDatabase): Promise<void> {
  const { error } = await new Migrator({
    db,
    provider: { getMigrations: async () => MIGRATIONS },
  }).migrateToLatest();
  if (error) {
    throw error;
  }
}
