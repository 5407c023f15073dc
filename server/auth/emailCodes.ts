import { milliseconds } from 'date-fns/milliseconds';
import { randomInt } from 'node:crypto';
import {
  EMAIL_CODE_LENGTH,
  EMAIL_CODE_LIFETIME_MINUTES,
} from '../../src/core/authContract';
import type { ServerDatabase } from '../db/database';
import { getTimeAfter, NOW } from '../db/time';
import { HttpError } from '../http/HttpError';
import type { VerifiedIdentity } from './accounts';
import type { Mailer } from './mailer';
import { computeSha256 } from './secrets';

const MAX_ATTEMPTS_PER_CODE = 5;

function computeCodeHash(email: string, code: string): string {
  return computeSha256(`${email} ${code}`);
}

/** Replaces the address's previous code. */
export async function sendEmailCode(
  db: ServerDatabase,
  mailer: Mailer,
  email: string,
): Promise<void> {
  const code = String(randomInt(10 ** EMAIL_CODE_LENGTH)).padStart(
    EMAIL_CODE_LENGTH,
    '0',
  );
  const row = {
    email_hash: computeSha256(email),
    code_hash: computeCodeHash(email, code),
    attempt_count: 0,
    expires_at: getTimeAfter(
      milliseconds({ minutes: EMAIL_CODE_LIFETIME_MINUTES }),
    ),
  };
  await db
    .insertInto('email_codes')
    .values(row)
    .onConflict(conflict => conflict.column('email_hash').doUpdateSet(row))
    .execute();

  try {
    await mailer.sendMail({
      to: email,
      subject: `${code} is your Cuefolio code`,
      text: [
        `Enter this code in Cuefolio to sign in: ${code}`,
        `It works once and expires in ${EMAIL_CODE_LIFETIME_MINUTES} minutes.`,
        'If you did not ask for it, you can ignore this email.',
      ].join('\n\n'),
    });
  } catch (cause) {
    throw new HttpError(502, 'mail_failed', 'SMTP delivery failed.', { cause });
  }
}

export async function verifyEmailCode(
  db: ServerDatabase,
  email: string,
  code: string,
): Promise<VerifiedIdentity> {
  const emailHash = computeSha256(email);
  // The attempt is counted before the comparison, so concurrent guesses cannot exceed the limit.
  const { numUpdatedRows } = await db
    .updateTable('email_codes')
    .set(expression => ({ attempt_count: expression('attempt_count', '+', 1) }))
    .where('email_hash', '=', emailHash)
    .where('attempt_count', '<', MAX_ATTEMPTS_PER_CODE)
    .where('expires_at', '>', NOW)
    .executeTakeFirstOrThrow();
  if (!numUpdatedRows) {
    throw new HttpError(401, 'expired_code', 'The address has no active code.');
  }

  const { numDeletedRows } = await db
    .deleteFrom('email_codes')
    .where('email_hash', '=', emailHash)
    .where('code_hash', '=', computeCodeHash(email, code))
    .executeTakeFirstOrThrow();
  if (!numDeletedRows) {
    throw new HttpError(401, 'incorrect_code', 'The code does not match.');
  }
  return { method: 'email', subject: email, email };
}
