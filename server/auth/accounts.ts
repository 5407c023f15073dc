import type { Account } from '../../src/core/authContract';
import type { ServerDatabase } from '../db/database';

export interface VerifiedIdentity extends Omit<Account, 'id'> {
  subject: string;
}

/** Accounts are keyed by method and subject, never linked by address: addresses change owners. */
export function upsertAccount(
  db: ServerDatabase,
  { method, subject, email }: VerifiedIdentity,
): Promise<Account> {
  return db
    .insertInto('accounts')
    .values({ method, subject, email })
    .onConflict(conflict =>
      conflict.columns(['method', 'subject']).doUpdateSet(({ fn }) => ({
        email: fn.coalesce('excluded.email', 'accounts.email'),
      })),
    )
    .returning(['id', 'method', 'email'])
    .executeTakeFirstOrThrow();
}

/** Every table that holds an account's data cascades from this row. */
export async function deleteAccount(
  db: ServerDatabase,
  accountId: string,
): Promise<void> {
  await db.deleteFrom('accounts').where('id', '=', accountId).execute();
}
