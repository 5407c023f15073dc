import { randomUUID } from 'node:crypto';
import { upsertAccount } from '../server/auth/accounts';
import { createSession } from '../server/auth/sessions';
import type { ServerDatabase } from '../server/db/database';
import type { Session } from '../src/core/authContract';

export function generateEmail(): string {
  return `${randomUUID()}@example.test`;
}

/** Writes a session directly to the database. The same `email` gives the same account. */
export async function insertTestSession(
  db: ServerDatabase,
  email: string = generateEmail(),
): Promise<Session> {
  const account = await upsertAccount(db, {
    method: 'email',
    subject: email,
    email,
  });
  return { account, ...(await createSession(db, account.id)) };
}
