import type { ServerDatabase } from './database';
import { NOW } from './time';

const EXPIRING_TABLES = [
  'counters',
  'email_codes',
  'installs',
  'nonces',
  'sessions',
] as const;

/** Only reclaims space: every query already ignores expired rows. */
export async function deleteExpiredRows(db: ServerDatabase): Promise<void> {
  for (const table of EXPIRING_TABLES) {
    await db.deleteFrom(table).where('expires_at', '<=', NOW).execute();
  }
}
