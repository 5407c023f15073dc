// Anonymous install tokens, which identify a device to the Built-in model's quota.
import { milliseconds } from 'date-fns/milliseconds';
import type { ServerDatabase } from '../db/database';
import { getTimeAfter, NOW } from '../db/time';
import { computeSha256, generateSecret } from './secrets';

const INSTALL_LIFETIME_MS = milliseconds({ days: 90 });

export async function createInstallToken(db: ServerDatabase): Promise<string> {
  const installToken = generateSecret();
  await db
    .insertInto('installs')
    .values({
      token_hash: computeSha256(installToken),
      expires_at: getTimeAfter(INSTALL_LIFETIME_MS),
    })
    .execute();
  return installToken;
}

export async function findInstallId(
  db: ServerDatabase,
  installToken: string,
): Promise<string | undefined> {
  const install = await db
    .selectFrom('installs')
    .select('id')
    .where('token_hash', '=', computeSha256(installToken))
    .where('expires_at', '>', NOW)
    .executeTakeFirst();
  return install?.id;
}
