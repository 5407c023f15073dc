// Routes that issue an install token, and rotate or revoke a session's tokens.
import type { FastifyInstance } from 'fastify';
import { refreshTokenRequestSchema } from '../../src/core/authContract';
import type { ServerDatabase } from '../db/database';
import { parseRequest } from '../http/parseRequest';
import { createUnauthorizedError } from './guards';
import { createInstallToken } from './installs';
import { deleteSession, rotateTokenPair } from './sessions';

export function registerTokenRoutes(
  app: FastifyInstance,
  db: ServerDatabase,
): void {
  app.post(
    '/auth/install',
    { config: { rateLimit: { max: 30, timeWindow: '1 hour' } } },
    async () => ({ installToken: await createInstallToken(db) }),
  );

  app.post('/auth/refresh', async request => {
    const body = parseRequest(refreshTokenRequestSchema, request.body);
    const tokenPair = await rotateTokenPair(db, body.refreshToken);
    if (!tokenPair) {
      throw createUnauthorizedError();
    }
    return tokenPair;
  });

  app.post('/auth/sign-out', async (request, reply) => {
    const body = parseRequest(refreshTokenRequestSchema, request.body);
    await deleteSession(db, body.refreshToken);
    return reply.code(204).send();
  });
}
