import { isAxiosError, type AxiosRequestConfig } from 'axios';
import type { Socket } from 'socket.io-client';
import {
  CONFLICT_STATUS,
  pullResponseSchema,
  pushResponseSchema,
  RequestTooLargeError,
  UNAUTHORIZED_SOCKET_MESSAGE,
  UNKNOWN_STAMP_STATUS,
  UnknownStampError,
  type ChangeEvents,
  type PullRequest,
  type PullResponse,
  type PushRequest,
  type PushResponse,
} from '../core/sync/messages';
import type { BackendClient } from './backendClient';

const REQUEST_TIMEOUT_MS = 120_000;
const PAYLOAD_TOO_LARGE_STATUS = 413;

export interface ChannelHandlers {
  onConnect(): void;
  onChanged(cursor: number): void;
}

/** `push` and `pull` reject with UnknownStampError when the library must join again. */
export interface SyncTransport {
  push(request: PushRequest, signal: AbortSignal): Promise<PushResponse>;
  pull(request: PullRequest, signal: AbortSignal): Promise<PullResponse>;
  /** Holds one connection. Resolves when it closes, and rejects if it cannot be opened. */
  listen(handlers: ChannelHandlers, signal: AbortSignal): Promise<void>;
}

async function maintainConnection(
  baseUrl: string,
  token: string,
  handlers: ChannelHandlers,
  signal: AbortSignal,
): Promise<void> {
  const { io } = await import('socket.io-client');
  if (signal.aborted) {
    return;
  }
  // socket.io would read a base URL's path as a namespace.
  const [, origin, basePath] = baseUrl.match(/^(\w+:\/\/[^/]+)(.*?)\/?$/) ?? [];
  // Each connection needs a current token, so the caller reconnects.
  const socket: Socket<ChangeEvents> = io(origin, {
    path: `${basePath}/socket.io`,
    auth: { token },
    transports: ['websocket'],
    reconnection: false,
    forceNew: true,
  });
  socket.on('connect', handlers.onConnect);
  socket.on('changed', ({ cursor }) => handlers.onChanged(cursor));

  return new Promise((resolve, reject) => {
    function closeSocket(): void {
      signal.removeEventListener('abort', closeSocket);
      socket.disconnect();
      resolve();
    }
    signal.addEventListener('abort', closeSocket);
    socket.once('disconnect', closeSocket);
    socket.once('connect_error', error => {
      reject(error);
      closeSocket();
    });
  });
}

function isUnauthorizedSocketError(error: unknown): boolean {
  return (
    error instanceof Error && error.message === UNAUTHORIZED_SOCKET_MESSAGE
  );
}

export function createSyncTransport(
  client: BackendClient,
  accountId: string,
): SyncTransport {
  async function sendRequest(config: AxiosRequestConfig): Promise<unknown> {
    try {
      const response = await client.requestAsAccount(accountId, {
        ...config,
        timeout: REQUEST_TIMEOUT_MS,
        validateStatus: status => status === 200 || status === CONFLICT_STATUS,
      });
      return response.data;
    } catch (error) {
      const status = isAxiosError(error) ? error.response?.status : undefined;
      if (status === UNKNOWN_STAMP_STATUS) {
        throw new UnknownStampError();
      }
      throw status === PAYLOAD_TOO_LARGE_STATUS
        ? new RequestTooLargeError()
        : error;
    }
  }

  return {
    push: async (data, signal) =>
      pushResponseSchema.parse(
        await sendRequest({ method: 'post', url: '/sync/push', data, signal }),
      ),
    pull: async (params, signal) =>
      pullResponseSchema.parse(
        await sendRequest({ method: 'get', url: '/sync/pull', params, signal }),
      ),
    listen: (handlers, signal) =>
      client.sendWithAccountToken(
        accountId,
        token => maintainConnection(client.baseUrl, token, handlers, signal),
        isUnauthorizedSocketError,
      ),
  };
}
