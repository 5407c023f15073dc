// A session is one signed-in device. Its refresh tokens have the form `<session id>.<secret>`.
import { milliseconds } from 'date-fns/milliseconds';
import { z } from 'zod';
import {
  ACCESS_TOKEN_LIFETIME_MS,
  type TokenPair,
} from '../../src/core/authContract';
import type { ServerDatabase } from '../db/database';
import { getTimeAfter, NOW } from '../db/time';
import { computeSha256, generateSecret } from './secrets';

const SESSION_IDLE_LIFETIME_MS = milliseconds({ days: 180 });

export interface AccountAccess {
  accountId: string;
  expiresAt: Date;
}

function parseSessionId(refreshToken: string): string | undefined {
  return z.uuid().safeParse(refreshToken.split('.')[0]).data;
}

async function issueTokenPair(
  db: ServerDatabase,
  sessionId: string,
  generation: number,
): Promise<TokenPair> {
  const accessToken = generateSecret();
  const refreshToken = `${sessionId}.${generateSecret()}`;
  await db
    .insertInto('token_pairs')
    .values({
      access_token_hash: computeSha256(accessToken),
      refresh_token_hash: computeSha256(refreshToken),
      session_id: sessionId,
      generation,
      access_expires_at: getTimeAfter(ACCESS_TOKEN_LIFETIME_MS),
    })
    .execute();
  return { accessToken, refreshToken };
}

export async function createSession(
  db: ServerDatabase,
  accountId: string,
): Promise<TokenPair> {
  const session = await db
    .insertInto('sessions')
    .values({
      account_id: accountId,
      expires_at: getTimeAfter(SESSION_IDLE_LIFETIME_MS),
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  return issueTokenPair(db, session.id, 0);
}

export async function deleteSession(
  db: ServerDatabase,
  refreshToken: string,
): Promise<void> {
  const sessionId = parseSessionId(refreshToken);
  if (sessionId) {
    await db.deleteFrom('sessions').where('id', '=', sessionId).execute();
  }
}

/**
 * A refresh token stays valid until one of its successors is used, so a client that lost the
 * response can repeat the request. After that, presenting it means that two parties hold the
 * session, which is then deleted. Resolves to undefined for an invalid token.
 */
export async function rotateTokenPair(
  db: ServerDatabase,
  refreshToken: string,
): Promise<TokenPair | undefined> {
  const sessionId = parseSessionId(refreshToken);
  if (!sessionId) {
    return undefined;
  }
  const tokenHash = computeSha256(refreshToken);

  return db.transaction().execute(async transaction => {
    // Also locks the row, which serializes the rotations of one session.
    const session = await transaction
      .updateTable('sessions')
      .set({ expires_at: getTimeAfter(SESSION_IDLE_LIFETIME_MS) })
      .where('id', '=', sessionId)
      .where('expires_at', '>', NOW)
      .returning('id')
      .executeTakeFirst();
    const presentedPair = await transaction
      .selectFrom('token_pairs')
      .select('generation')
      .where('session_id', '=', sessionId)
      .where('refresh_token_hash', '=', tokenHash)
      .executeTakeFirst();
    if (!session || !presentedPair) {
      await deleteSession(transaction, refreshToken);
      return undefined;
    }

    await transaction
      .deleteFrom('token_pairs')
      .where('session_id', '=', sessionId)
      .where('generation', '<=', presentedPair.generation)
      .where('refresh_token_hash', '<>', tokenHash)
      .execute();
    return issueTokenPair(transaction, sessionId, presentedPair.generation + 1);
  });
}

export function findAccountAccess(
  db: ServerDatabase,
  accessToken: string,
): Promise<AccountAccess | undefined> {
  return db
    .selectFrom('token_pairs')
    .innerJoin('sessions', 'sessions.id', 'token_pairs.session_id')
    .select(['account_id as accountId', 'access_expires_at as expiresAt'])
    .where('access_token_hash', '=', computeSha256(accessToken))
    .where('access_expires_at', '>', NOW)
    .executeTakeFirst();
}
