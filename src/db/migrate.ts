import { sql } from 'kysely';
import { STARTER_PRESETS } from '../core/starterPresets';
import { UserFacingError } from '../core/UserFacingError';
import type { LibraryKysely } from './LibraryDatabase';
import { LIBRARY_MIGRATION } from './migrations/001-library';
import { SYNC_MIGRATION } from './migrations/002-sync';

/** Each migration is a list of statements. Append only: `user_version` counts those applied. */
const MIGRATIONS: readonly (readonly string[])[] = [
  LIBRARY_MIGRATION,
  SYNC_MIGRATION,
];

/** Applies the pending migrations in one transaction, so a failure leaves the file unchanged. */
export async function migrateDatabase(kysely: LibraryKysely): Promise<void> {
  const { rows } = await sql<{
    user_version: number;
  }>`PRAGMA user_version`.execute(kysely);
  const schemaVersion = rows[0]?.user_version ?? 0;
  if (schemaVersion > MIGRATIONS.length) {
    throw new UserFacingError(
      'This library was saved by a newer version of Cuefolio. Update the app to open it. Your prompts are untouched.',
    );
  }
  if (schemaVersion === MIGRATIONS.length) {
    return;
  }
  const statements = [
    ...MIGRATIONS.slice(schemaVersion).flat(),
    `PRAGMA user_version = ${MIGRATIONS.length}`,
  ];
  await kysely.transaction().execute(async transaction => {
    for (const statement of statements) {
      await sql.raw(statement).execute(transaction);
    }
    if (schemaVersion === 0) {
      await transaction.insertInto('presets').values(STARTER_PRESETS).execute();
    }
  });
}
