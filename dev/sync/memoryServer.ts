// The sync routes, rules and channel over an in-memory store, for tests that need no PostgreSQL.
import { randomUUID } from 'node:crypto';
import { addHours } from 'date-fns/addHours';
import { memoize } from 'es-toolkit';
import Fastify from 'fastify';
import { z } from 'zod';
import { createUnauthorizedError } from '../../server/auth/guards';
import { handleError } from '../../server/http/errorHandler';
import { parseRequest } from '../../server/http/parseRequest';
import type { RunningServer } from '../../server/startServer';
import {
  registerChangeChannel,
  type EmitChanged,
} from '../../server/sync/changeChannel';
import { registerSyncRoutes } from '../../server/sync/syncRoutes';
import { createSyncService } from '../../server/sync/syncService';
import type { Session } from '../../src/core/authContract';
import { LOOPBACK_HOST } from '../loopback';
import { createMemoryStore } from './memoryStore';

interface MemoryServer extends RunningServer {
  emitChanged: EmitChanged;
}

/** POST /auth/session accepts any `identityToken`, and equal tokens give the same account. */
export async function startMemoryServer(): Promise<MemoryServer> {
  const app = Fastify({ forceCloseConnections: true });
  app.setErrorHandler(handleError);
  const getAccountId = memoize((_identityToken: string) => randomUUID());
  const accountIdsByToken = new Map<string | undefined, string>();

  app.post('/auth/session', async (request): Promise<Session> => {
    const { identityToken } = parseRequest(
      z.object({ identityToken: z.string() }),
      request.body,
    );
    const id = getAccountId(identityToken);
    const accessToken = randomUUID();
    accountIdsByToken.set(accessToken, id);
    return {
      account: { id, method: 'google', email: null },
      accessToken,
      refreshToken: randomUUID(),
    };
  });

  const emitChanged = registerChangeChannel(app, {
    async authenticateSocket(socket) {
      const accountId = accountIdsByToken.get(socket.handshake.auth.token);
      return accountId
        ? { accountId, expiresAt: addHours(Date.now(), 1) }
        : undefined;
    },
  });
  const service = createSyncService({
    store: createMemoryStore(),
    onChange: emitChanged,
  });
  registerSyncRoutes(app, service, {
    async requireAccount(request) {
      const accountId = accountIdsByToken.get(
        request.headers.authorization?.replace('Bearer ', ''),
      );
      if (!accountId) {
        throw createUnauthorizedError();
      }
      request.accountId = accountId;
    },
  });

  const url = await app.listen({ host: LOOPBACK_HOST, port: 0 });
  return { url, emitChanged, stop: () => app.close() };
}
