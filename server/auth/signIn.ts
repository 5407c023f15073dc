import type { Session, SessionRequest } from '../../src/core/authContract';
import type { ServerDatabase } from '../db/database';
import { HttpError } from '../http/HttpError';
import { upsertAccount, type VerifiedIdentity } from './accounts';
import {
  exchangeAuthorizationCode,
  saveAppleGrant,
  type AppleGrant,
  type AppleSettings,
} from './appleGrants';
import { verifyEmailCode } from './emailCodes';
import { verifyIdentityToken, type IdentitySettings } from './identityTokens';
import { createSession } from './sessions';

/** Sign-in with an omitted provider is refused. */
export interface IdentityProviders {
  apple?: AppleSettings;
  google?: IdentitySettings;
}

async function verifyCredentials(
  db: ServerDatabase,
  { apple, google }: IdentityProviders,
  request: SessionRequest,
): Promise<VerifiedIdentity & { appleGrant?: AppleGrant }> {
  if (request.method === 'email') {
    return verifyEmailCode(db, request.email, request.code);
  }
  if (request.method === 'google' && google) {
    return verifyIdentityToken(db, google, request);
  }
  if (request.method === 'apple' && apple) {
    const identity = await verifyIdentityToken(db, apple, request);
    const appleGrant = await exchangeAuthorizationCode(
      apple,
      identity,
      request.authorizationCode,
    );
    return { ...identity, appleGrant };
  }
  throw new HttpError(
    400,
    'method_disabled',
    `The sign-in method "${request.method}" is not configured.`,
  );
}

/** Creates the account on its first sign-in. */
export async function signIn(
  db: ServerDatabase,
  providers: IdentityProviders,
  request: SessionRequest,
): Promise<Session> {
  const identity = await verifyCredentials(db, providers, request);
  return db.transaction().execute(async transaction => {
    const account = await upsertAccount(transaction, identity);
    if (identity.appleGrant) {
      await saveAppleGrant(transaction, account.id, identity.appleGrant);
    }
    return { account, ...(await createSession(transaction, account.id)) };
  });
}
