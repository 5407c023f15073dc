// Verification of Apple's and Google's OpenID Connect identity tokens.
import { errors, jwtVerify, type JWTVerifyGetKey } from 'jose';
import { z } from 'zod';
import type { IdentityProvider } from '../../src/core/records';
import type { ServerDatabase } from '../db/database';
import { HttpError } from '../http/HttpError';
import type { VerifiedIdentity } from './accounts';
import { consumeNonce } from './nonces';
import { computeSha256 } from './secrets';

export const APPLE_ISSUER = 'https://appleid.apple.com';

const ISSUERS: Record<IdentityProvider, string[]> = {
  apple: [APPLE_ISSUER],
  google: ['https://accounts.google.com', 'accounts.google.com'],
};
const CLOCK_TOLERANCE_SECONDS = 30;

export interface IdentitySettings {
  /** The provider's public keys. */
  keys: JWTVerifyGetKey;
  /** The accepted values of the `aud` claim. */
  clientIds: string[];
}

const claimsSchema = z.object({
  sub: z.string().min(1),
  aud: z.string(),
  nonce: z.string(),
  email: z.string().optional(),
  // Apple sends a boolean or a string.
  email_verified: z.union([z.boolean(), z.stringbool()]).catch(false),
});

export function createInvalidIdentityError(reason: string): HttpError {
  return new HttpError(401, 'invalid_identity', reason);
}

export function createProviderFailureError(cause: unknown): HttpError {
  return new HttpError(
    502,
    'provider_failed',
    'The request to the identity provider failed.',
    { cause },
  );
}

/** jose reports a failed key download as a timeout, a fetch error or its generic error. */
function isTokenRejection(error: unknown): error is errors.JOSEError {
  return (
    error instanceof errors.JOSEError &&
    ![errors.JWKSTimeout.code, errors.JOSEError.code].includes(error.code)
  );
}

export async function verifyIdentityToken(
  db: ServerDatabase,
  settings: IdentitySettings,
  request: { method: IdentityProvider; identityToken: string; nonce: string },
): Promise<VerifiedIdentity & { clientId: string }> {
  const { method, identityToken, nonce } = request;
  const { payload } = await jwtVerify(identityToken, settings.keys, {
    algorithms: ['RS256'],
    issuer: ISSUERS[method],
    audience: settings.clientIds,
    requiredClaims: ['exp'],
    clockTolerance: CLOCK_TOLERANCE_SECONDS,
  }).catch(error => {
    throw isTokenRejection(error)
      ? createInvalidIdentityError(error.message)
      : createProviderFailureError(error);
  });

  const claims = claimsSchema.safeParse(payload).data;
  if (!claims) {
    throw createInvalidIdentityError('The token lacks sub, aud or nonce.');
  }
  if (
    claims.nonce !== computeSha256(nonce) ||
    !(await consumeNonce(db, nonce))
  ) {
    throw createInvalidIdentityError('The nonce is wrong, expired or used.');
  }
  return {
    method,
    subject: claims.sub,
    email: claims.email_verified ? (claims.email ?? null) : null,
    clientId: claims.aud,
  };
}
