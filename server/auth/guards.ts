import type { FastifyRequest } from 'fastify';
import type { Socket } from 'socket.io';
import type { ServerDatabase } from '../db/database';
import { HttpError } from '../http/HttpError';
import { countSocketConnection } from '../http/socketRateLimit';
import { findInstallId } from './installs';
import { findAccountAccess, type AccountAccess } from './sessions';

declare module 'fastify' {
  interface FastifyRequest {
    /** Set by `requireAccount`. */
    accountId: string;
    /** Set by `requireInstall`. */
    installId: string;
  }
}

/** The request guards are `onRequest` hooks, so an unauthorized body is never parsed. */
export interface AuthGuards {
  requireAccount(request: FastifyRequest): Promise<void>;
  requireInstall(request: FastifyRequest): Promise<void>;
  /**
   * Checks the access token in `handshake.auth.token`; resolves to undefined if it is invalid.
   * Rejects with an HttpError past the account's rate limit.
   */
  authenticateSocket(socket: Socket): Promise<AccountAccess | undefined>;
}

export function createUnauthorizedError(): HttpError {
  return new HttpError(
    401,
    'unauthorized',
    'The token is missing, invalid or expired.',
  );
}

function getBearerToken(request: FastifyRequest): string {
  const token = request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
  if (!token) {
    throw createUnauthorizedError();
  }
  return token;
}

export function createAuthGuards(db: ServerDatabase): AuthGuards {
  return {
    async requireAccount(request) {
      const access = await findAccountAccess(db, getBearerToken(request));
      if (!access) {
        throw createUnauthorizedError();
      }
      request.accountId = access.accountId;
    },
    async requireInstall(request) {
      const installId = await findInstallId(db, getBearerToken(request));
      if (!installId) {
        throw createUnauthorizedError();
      }
      request.installId = installId;
    },
    async authenticateSocket(socket) {
      const token: unknown = socket.handshake.auth.token;
      const access =
        typeof token === 'string'
          ? await findAccountAccess(db, token)
          : undefined;
      if (access) {
        await countSocketConnection(db, access.accountId);
      }
      return access;
    },
  };
}
