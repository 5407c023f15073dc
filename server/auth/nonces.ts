// Single-use nonces, which bind an identity token to one sign-in attempt.
import { milliseconds } from 'date-fns/milliseconds';
import type { ServerDatabase } from '../db/database';
import { getTimeAfter, NOW } from '../db/time';
import { computeSha256, generateSecret } from './secrets';

const NONCE_LIFETIME_MS = milliseconds({ minutes: 10 });

export async function createNonce(db: ServerDatabase): Promise<string> {
  const nonce = generateSecret();
  await db
    .insertInto('nonces')
    .values({
      nonce_hash: computeSha256(nonce),
      expires_at: getTimeAfter(NONCE_LIFETIME_MS),
    })
    .execute();
  return nonce;
}

/** Resolves to false if the nonce is unknown, expired or already consumed. */
export async function consumeNonce(
  db: ServerDatabase,
  nonce: string,
): Promise<boolean> {
  const { numDeletedRows } = await db
    .deleteFrom('nonces')
    .where('nonce_hash', '=', computeSha256(nonce))
    .where('expires_at', '>', NOW)
    .executeTakeFirstOrThrow();
  return numDeletedRows > 0;
}
