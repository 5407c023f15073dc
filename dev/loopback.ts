import cors from '@fastify/cors';
import type { FastifyInstance } from 'fastify';

export const LOOPBACK_HOST = '127.0.0.1';

/** The preview is served from another port. Phones need no CORS, so the production server has none. */
export function allowPreviewOrigin(app: FastifyInstance): void {
  app.register(cors, {
    origin: /^http:\/\/(localhost|127\.0\.0\.1)(:\d+)?$/,
    methods: ['GET', 'POST', 'DELETE'],
    maxAge: 3_600,
  });
}
