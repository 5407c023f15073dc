import type { FastifyInstance } from 'fastify';
import {
  Server,
  type DefaultEventsMap,
  type ServerOptions,
  type Socket,
} from 'socket.io';
import {
  UNAUTHORIZED_SOCKET_MESSAGE,
  type ChangeEvents,
} from '../../src/core/sync/messages';
import type { AuthGuards } from '../auth/guards';
import type { AccountAccess } from '../auth/sessions';
import { HttpError } from '../http/HttpError';

/** Clients send nothing but their handshake. */
const MAX_CLIENT_MESSAGE_BYTES = 4_096;
const HANDSHAKE_TIMEOUT_MS = 20_000;
/** Per server instance. */
const MAX_SOCKETS_PER_ACCOUNT = 20;

export type EmitChanged = (accountId: string, cursor: number) => void;

/** Attaches socket.io. Each socket joins its account's room until its access token expires. */
export function registerChangeChannel(
  app: FastifyInstance,
  { authenticateSocket }: Pick<AuthGuards, 'authenticateSocket'>,
  adapter?: ServerOptions['adapter'],
): EmitChanged {
  const io = new Server<
    DefaultEventsMap,
    ChangeEvents,
    DefaultEventsMap,
    AccountAccess
  >(app.server, {
    adapter,
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: MAX_CLIENT_MESSAGE_BYTES,
    connectTimeout: HANDSHAKE_TIMEOUT_MS,
  });

  /** Rejects with an HttpError, whose code the client receives. */
  async function joinAccountRoom(socket: Socket): Promise<void> {
    const access = await authenticateSocket(socket);
    if (!access) {
      throw new HttpError(401, UNAUTHORIZED_SOCKET_MESSAGE, 'Invalid token.');
    }
    // No await may separate the count from the join, or concurrent handshakes exceed the limit.
    const socketCount =
      io.sockets.adapter.rooms.get(access.accountId)?.size ?? 0;
    if (socketCount >= MAX_SOCKETS_PER_ACCOUNT) {
      throw new HttpError(429, 'too_many_sockets', 'Too many open sockets.');
    }
    socket.join(access.accountId);
    socket.data = access;
  }

  io.use(async (socket, next) => {
    try {
      await joinAccountRoom(socket);
      next();
    } catch (error) {
      if (error instanceof HttpError) {
        next(new Error(error.code));
      } else {
        // Distinct from a refused token, which would sign the device out.
        app.log.error({ err: error }, 'socket authentication failed');
        next(new Error('unavailable'));
      }
      // socket.io sends the refusal on the next tick, and would leave the connection open.
      setImmediate(() => socket.conn.close());
    }
  });

  io.on('connection', socket => {
    const expiryTimer = setTimeout(
      () => socket.disconnect(true),
      socket.data.expiresAt.getTime() - Date.now(),
    );
    socket.on('disconnect', () => clearTimeout(expiryTimer));
  });

  // Open sockets would keep the HTTP server from closing.
  app.addHook('preClose', async () => {
    io.engine.close();
  });
  app.addHook('onClose', async () => io.sockets.adapter.close());

  return (accountId, cursor) => {
    io.to(accountId).emit('changed', { cursor });
  };
}
