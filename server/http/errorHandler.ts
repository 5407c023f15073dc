import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { HttpError } from './HttpError';

export function handleError(
  error: FastifyError | HttpError,
  request: FastifyRequest,
  reply: FastifyReply,
): FastifyReply {
  const { statusCode = 500, message } = error;
  if (statusCode >= 500) {
    request.log.error({ err: error.cause ?? error }, 'request failed');
  }
  if (error instanceof HttpError) {
    return reply.code(statusCode).send({ code: error.code, message });
  }
  // Fastify's own refusals, such as malformed JSON or an oversized body.
  if (statusCode < 500) {
    return reply.code(statusCode).send({ code: 'invalid_request', message });
  }
  return reply
    .code(500)
    .send({ code: 'internal_error', message: 'Internal server error.' });
}
