// The Built-in provider's routes. Prompt text passes through, and is neither stored nor logged.
import { noop } from 'es-toolkit';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { PassThrough } from 'node:stream';
import {
  improveRequestSchema,
  type BuiltinEvent,
} from '../../src/ai/builtinContract';
import { ImproveError, type ImproveErrorCode } from '../../src/ai/ImproveError';
import type { AuthGuards } from '../auth/guards';
import type { ServerDatabase } from '../db/database';
import { HttpError } from '../http/HttpError';
import { parseRequest } from '../http/parseRequest';
import { getClientAddress } from '../http/rateLimits';
import type { BuiltinModel } from './builtinModel';
import { consumeQuota, refundQuota, type AiQuotas } from './quotas';

export interface AiOptions {
  model: BuiltinModel;
  quotas: AiQuotas;
}

/** JSON escapes can make each of the request's 44,002 characters six bytes long. */
const BODY_LIMIT_BYTES = 300_000;

/** Faults of the operator's vendor account, which a user's own settings cannot resolve. */
const OPERATOR_ERROR_CODES: readonly ImproveErrorCode[] = [
  'keyRejected',
  'noCredit',
  'unknownModel',
  'forbidden',
];
/** The vendor did not accept the request, so it cost nothing. */
const REFUNDED_ERROR_CODES: readonly ImproveErrorCode[] = [
  ...OPERATOR_ERROR_CODES,
  'busy',
  'dailyLimit',
  'unreachable',
];

/** Every other code has status 502. */
const STATUSES_BY_ERROR_CODE: Partial<Record<ImproveErrorCode, number>> = {
  contextExceeded: 413,
  refused: 422,
  busy: 429,
  dailyLimit: 429,
  // The client has left. A status below 500 keeps this out of the error log.
  cancelled: 499,
  builtinUnavailable: 503,
  timeout: 504,
};

/** The error handler logs the code of `cause`, which the client does not receive. */
function createHttpError(cause: ImproveError): HttpError {
  const { code, message } = OPERATOR_ERROR_CODES.includes(cause.code)
    ? new ImproveError('builtinUnavailable')
    : cause;
  const status = STATUSES_BY_ERROR_CODE[code] ?? 502;
  return new HttpError(status, code, message, { cause });
}

function createDisconnectSignal(reply: FastifyReply): AbortSignal {
  const controller = new AbortController();
  reply.raw.once('close', () => controller.abort());
  // The client may have left while the request hooks ran.
  if (reply.raw.destroyed) {
    controller.abort();
  }
  return controller.signal;
}

/** The response starts at the first delta, so an earlier failure gets an HTTP error status. */
async function sendEventStream(
  reply: FastifyReply,
  generateText: (onTextDelta: (delta: string) => void) => Promise<unknown>,
): Promise<FastifyReply> {
  const stream = new PassThrough();
  let hasStarted = false;

  function writeEvent(event: BuiltinEvent): void {
    if (!hasStarted) {
      hasStarted = true;
      reply
        .type('text/event-stream; charset=utf-8')
        // Both headers keep a reverse proxy from buffering the stream.
        .header('Cache-Control', 'no-store, no-transform')
        .header('X-Accel-Buffering', 'no')
        .send(stream);
    }
    stream.write(`data: ${JSON.stringify(event)}\n\n`);
  }

  try {
    await generateText(delta => writeEvent({ delta }));
    writeEvent({ done: true });
  } catch (error) {
    if (!hasStarted || !(error instanceof HttpError)) {
      throw error;
    }
    if (error.code !== 'cancelled') {
      reply.log.warn({ err: error.cause }, 'stream failed');
    }
    writeEvent({ code: error.code });
  } finally {
    stream.end();
  }
  return reply;
}

export function registerAiRoutes(
  app: FastifyInstance,
  db: ServerDatabase,
  guards: AuthGuards,
  { model, quotas }: AiOptions,
): void {
  async function generateText(
    request: FastifyRequest,
    signal: AbortSignal,
    onTextDelta: (delta: string) => void,
  ): Promise<string> {
    const input = parseRequest(improveRequestSchema, request.body);
    const client = {
      installId: request.installId,
      address: getClientAddress(request),
    };
    await consumeQuota(db, quotas, client);
    return model.provider
      .improve({ ...input, signal, onTextDelta })
      .catch(async (error: ImproveError) => {
        if (REFUNDED_ERROR_CODES.includes(error.code)) {
          await refundQuota(db, client);
        }
        throw createHttpError(error);
      });
  }

  app.get('/ai/info', async () => model.info);

  app.post(
    '/ai/improve',
    {
      onRequest: guards.requireInstall,
      bodyLimit: BODY_LIMIT_BYTES,
    },
    async (request, reply) => {
      const signal = createDisconnectSignal(reply);
      if (request.headers.accept?.includes('text/event-stream')) {
        return sendEventStream(reply, onTextDelta =>
          generateText(request, signal, onTextDelta),
        );
      }
      return { text: await generateText(request, signal, noop) };
    },
  );
}
