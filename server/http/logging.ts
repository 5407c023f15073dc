// Log entries are built from an allowlist of fields, so no prompt text, address or token reaches them.
import type { FastifyServerOptions } from 'fastify';

export interface LogOptions {
  level: 'silent' | 'error' | 'warn' | 'info';
  /** Defaults to standard output. */
  stream?: { write(line: string): void };
}

/** Omits the message, in which PostgreSQL, SMTP servers and JSON.parse quote their input. */
function getStackFrames(error: Error): string {
  return (error.stack ?? '')
    .replace(error.message, '')
    .split('\n')
    .filter(line => line.startsWith('    at '))
    .join('\n');
}

export function createLoggerOptions(
  options: LogOptions,
): FastifyServerOptions['logger'] {
  return {
    ...options,
    serializers: {
      req: request => ({
        method: request.method,
        url: request.routeOptions.url,
      }),
      err: error => ({
        type: error.constructor.name,
        code: error.code,
        message: '[redacted]',
        stack: getStackFrames(error),
      }),
    },
  };
}
