// Routes that sign in to an account, and that delete one.
import type { FastifyInstance, FastifyRequest } from 'fastify';
import {
  emailCodeRequestSchema,
  sessionRequestSchema,
} from '../../src/core/authContract';
import type { ServerDatabase } from '../db/database';
import { parseRequest } from '../http/parseRequest';
import { createRateLimitHook } from '../http/rateLimits';
import { deleteAccount } from './accounts';
import { revokeAppleGrants } from './appleGrants';
import { sendEmailCode } from './emailCodes';
import type { AuthGuards } from './guards';
import type { Mailer } from './mailer';
import { createNonce } from './nonces';
import { computeSha256 } from './secrets';
import { signIn, type IdentityProviders } from './signIn';

interface AccountRouteOptions {
  db: ServerDatabase;
  guards: AuthGuards;
  mailer: Mailer;
  identityProviders: IdentityProviders;
}

const SIGN_IN_RATE_LIMIT = { max: 30, timeWindow: '10 minutes' };

/** These bound both the mail that one recipient gets and the guesses at their codes. */
const RECIPIENT_RATE_LIMITS = [
  { max: 5, timeWindow: '1 hour' },
  { max: 10, timeWindow: '1 day' },
];

function parseEmail(request: FastifyRequest): string {
  return parseRequest(emailCodeRequestSchema, request.body).email;
}

export function registerAccountRoutes(
  app: FastifyInstance,
  options: AccountRouteOptions,
): void {
  const { db, guards, mailer, identityProviders } = options;
  const config = { rateLimit: SIGN_IN_RATE_LIMIT };
  const recipientLimitHooks = RECIPIENT_RATE_LIMITS.map(limit =>
    createRateLimitHook(app, {
      ...limit,
      keyGenerator: request =>
        `recipient ${limit.timeWindow} ${computeSha256(parseEmail(request))}`,
    }),
  );

  app.post('/auth/nonce', { config }, async () => ({
    nonce: await createNonce(db),
  }));

  app.post(
    '/auth/email-code',
    { config, preHandler: recipientLimitHooks },
    async (request, reply) => {
      await sendEmailCode(db, mailer, parseEmail(request));
      return reply.code(204).send();
    },
  );

  app.post('/auth/session', { config }, request =>
    signIn(
      db,
      identityProviders,
      parseRequest(sessionRequestSchema, request.body),
    ),
  );

  app.delete(
    '/account',
    { onRequest: guards.requireAccount },
    async ({ accountId }, reply) => {
      // Revoked first: if Apple fails, the account and its token remain for a retry.
      if (identityProviders.apple) {
        await revokeAppleGrants(db, identityProviders.apple, accountId);
      }
      await deleteAccount(db, accountId);
      return reply.code(204).send();
    },
  );
}
