// The Built-in provider: the backend's model, reached with the anonymous install token.
import { isAxiosError } from 'axios';
import { z } from 'zod';
import {
  builtinEventSchema,
  builtinInfoSchema,
  type BuiltinInfo,
} from '../ai/builtinContract';
import {
  IMPROVE_ERROR_CODES,
  ImproveError,
  type ImproveErrorCode,
} from '../ai/ImproveError';
import type { ImproveProvider } from '../ai/ImproveProvider';
import { HTTP_OK, type ReplyUpdate } from '../ai/ReplyFormat';
import { runWithTimeout } from '../ai/runWithTimeout';
import { streamReply } from '../ai/streamReply';
import type { StreamTransport } from '../ai/StreamTransport';
import { IMPROVE_TIMEOUT_MS } from '../core/limits';
import type { BackendClient } from './backendClient';

const INFO_TIMEOUT_MS = 8_000;

const errorBodySchema = z.object({ code: z.enum(IMPROVE_ERROR_CODES) });

/** For the responses of the token guard, the rate limiter and a reverse proxy. */
const ERROR_CODES_BY_STATUS = new Map<number, ImproveErrorCode>([
  [401, 'installTokenRejected'],
  [429, 'busy'],
  [502, 'unreachable'],
  [503, 'unreachable'],
  [504, 'unreachable'],
]);

function classifyError(status: number, body: unknown): ImproveErrorCode {
  return (
    errorBodySchema.safeParse(body).data?.code ??
    ERROR_CODES_BY_STATUS.get(status) ??
    'providerFailure'
  );
}

function readEvent(data: string): ReplyUpdate {
  const event = builtinEventSchema.parse(JSON.parse(data));
  if (event.code) {
    return { outcome: classifyError(HTTP_OK, event) };
  }
  return event.done
    ? { outcome: 'complete', isFinal: true }
    : { text: event.delta };
}

function throwImproveError(error: unknown): never {
  if (error instanceof ImproveError) {
    throw error;
  }
  const response = isAxiosError(error) ? error.response : undefined;
  throw new ImproveError(
    response ? classifyError(response.status, response.data) : 'unreachable',
  );
}

function isInstallTokenRejected(error: unknown): boolean {
  return error instanceof ImproveError && error.code === 'installTokenRejected';
}

export function fetchBuiltinInfo(client: BackendClient): Promise<BuiltinInfo> {
  return runWithTimeout(
    { timeoutMs: INFO_TIMEOUT_MS, timeoutCode: 'unreachable' },
    async signal => {
      const response = await client.http.get<unknown>('/ai/info', { signal });
      return builtinInfoSchema.parse(response.data);
    },
  ).catch(throwImproveError);
}

export function createBuiltinProvider(
  client: BackendClient,
  transport: StreamTransport,
): ImproveProvider {
  return {
    improve({ instruction, preset, body, signal, onTextDelta }) {
      function sendRequest(
        token: string,
        requestSignal: AbortSignal,
      ): Promise<string> {
        return streamReply({
          transport,
          request: {
            url: client.http.getUri({ url: '/ai/improve' }),
            headers: {
              Authorization: `Bearer ${token}`,
              Accept: 'text/event-stream',
            },
            data: { instruction, preset, body },
            signal: requestSignal,
          },
          format: { createEventReader: () => readEvent, classifyError },
          onTextDelta,
        });
      }

      return runWithTimeout(
        { timeoutMs: IMPROVE_TIMEOUT_MS, signal },
        requestSignal =>
          client.sendWithInstallToken(
            token => sendRequest(token, requestSignal),
            isInstallTokenRejected,
          ),
      ).catch(throwImproveError);
    },
  };
}
