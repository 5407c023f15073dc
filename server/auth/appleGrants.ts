// The App Store requires that deleting an account revokes its Sign in with Apple grant.
// Revoking needs Apple's refresh token, which sign-in obtains for the authorization code.
import axios, { isAxiosError } from 'axios';
import { decodeJwt, SignJWT } from 'jose';
import type { KeyObject } from 'node:crypto';
import { z } from 'zod';
import type { ServerDatabase } from '../db/database';
import {
  APPLE_ISSUER,
  createInvalidIdentityError,
  createProviderFailureError,
  type IdentitySettings,
} from './identityTokens';

const APPLE_TIMEOUT_MS = 10_000;

export interface AppleSettings extends IdentitySettings {
  /** The origin of /auth/token and /auth/revoke. */
  baseUrl: string;
  teamId: string;
  keyId: string;
  privateKey: KeyObject;
  /** Android signs in through Apple's web flow, whose codes are bound to the redirect URI. */
  webClient?: { clientId: string; redirectUri: string };
}

export interface AppleGrant {
  clientId: string;
  refreshToken: string;
}

const tokenResponseSchema = z.object({
  refresh_token: z.string(),
  id_token: z.string(),
});

function createClientSecret(
  settings: AppleSettings,
  clientId: string,
): Promise<string> {
  return new SignJWT()
    .setProtectedHeader({ alg: 'ES256', kid: settings.keyId })
    .setIssuer(settings.teamId)
    .setSubject(clientId)
    .setAudience(APPLE_ISSUER)
    .setIssuedAt()
    .setExpirationTime('5 minutes')
    .sign(settings.privateKey);
}

async function postForm(
  settings: AppleSettings,
  clientId: string,
  path: string,
  fields: Record<string, string>,
): Promise<unknown> {
  const form = new URLSearchParams({
    ...fields,
    client_id: clientId,
    client_secret: await createClientSecret(settings, clientId),
  });
  const { data } = await axios.post(settings.baseUrl + path, form, {
    timeout: APPLE_TIMEOUT_MS,
  });
  return data;
}

export async function exchangeAuthorizationCode(
  settings: AppleSettings,
  { clientId, subject }: { clientId: string; subject: string },
  code: string,
): Promise<AppleGrant> {
  const { webClient } = settings;
  const response = await postForm(settings, clientId, '/auth/token', {
    grant_type: 'authorization_code',
    code,
    ...(clientId === webClient?.clientId && {
      redirect_uri: webClient.redirectUri,
    }),
  }).catch(error => {
    throw isAxiosError(error) && error.response?.data?.error === 'invalid_grant'
      ? createInvalidIdentityError('Apple refused authorizationCode.')
      : createProviderFailureError(error);
  });

  const tokens = tokenResponseSchema.parse(response);
  if (decodeJwt(tokens.id_token).sub !== subject) {
    throw createInvalidIdentityError('authorizationCode is for another user.');
  }
  return { clientId, refreshToken: tokens.refresh_token };
}

export async function saveAppleGrant(
  db: ServerDatabase,
  accountId: string,
  { clientId, refreshToken }: AppleGrant,
): Promise<void> {
  await db
    .insertInto('apple_grants')
    .values({
      account_id: accountId,
      client_id: clientId,
      refresh_token: refreshToken,
    })
    .onConflict(conflict =>
      conflict
        .columns(['account_id', 'client_id'])
        .doUpdateSet({ refresh_token: refreshToken }),
    )
    .execute();
}

export async function revokeAppleGrants(
  db: ServerDatabase,
  settings: AppleSettings,
  accountId: string,
): Promise<void> {
  const grants = await db
    .selectFrom('apple_grants')
    .select(['client_id', 'refresh_token'])
    .where('account_id', '=', accountId)
    .execute();
  for (const grant of grants) {
    await postForm(settings, grant.client_id, '/auth/revoke', {
      token: grant.refresh_token,
      token_type_hint: 'refresh_token',
    }).catch(error => {
      throw createProviderFailureError(error);
    });
  }
}
