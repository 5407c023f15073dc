import type { FastifyInstance } from 'fastify';
import { MAX_SYNC_MESSAGE_BYTES } from '../../src/core/limits';
import {
  CONFLICT_STATUS,
  pullQuerySchema,
  pushRequestSchema,
  UNKNOWN_STAMP_STATUS,
  UnknownStampError,
} from '../../src/core/sync/messages';
import type { AuthGuards } from '../auth/guards';
import { HttpError } from '../http/HttpError';
import { parseRequest } from '../http/parseRequest';
import type { SyncService } from './syncService';

function rethrowAsHttpError(error: unknown): never {
  throw error instanceof UnknownStampError
    ? new HttpError(UNKNOWN_STAMP_STATUS, 'unknown_stamp', error.message)
    : error;
}

export function registerSyncRoutes(
  app: FastifyInstance,
  service: SyncService,
  { requireAccount }: Pick<AuthGuards, 'requireAccount'>,
): void {
  app.post(
    '/sync/push',
    { onRequest: requireAccount, bodyLimit: MAX_SYNC_MESSAGE_BYTES },
    async (request, reply) => {
      const response = await service
        .push(request.accountId, parseRequest(pushRequestSchema, request.body))
        .catch(rethrowAsHttpError);
      return reply
        .code(response.conflicts.length > 0 ? CONFLICT_STATUS : 200)
        .send(response);
    },
  );

  app.get(
    '/sync/pull',
    { onRequest: requireAccount },
    async (request, reply) => {
      const response = await service
        .pull(request.accountId, parseRequest(pullQuerySchema, request.query))
        .catch(rethrowAsHttpError);
      // A phone's HTTP cache would otherwise keep prompt text on disk, or answer a repeated cursor.
      return reply.header('Cache-Control', 'no-store').send(response);
    },
  );
}
