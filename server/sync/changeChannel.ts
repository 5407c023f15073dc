import type { FastifyInstance } from 'fastify';
import { Server, type DefaultEventsMap, type ServerOptions } from 'socket.io';
import {
  UNAUTHORIZED_SOCKET_MESSAGE,
  type ChangeEvents,
} from '../../src/core/sync/messages';
import type { AuthGuards } from '../auth/guards';
import type { AccountAccess } from '../auth/sessions';

/** Clients send nothing but their handshake. */
const MAX_CLIENT_MESSAGE_BYTES = 4_096;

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
  });

  io.use(async (socket, next) => {
    try {
      const access = await authenticateSocket(socket);
      if (!access) {
        return next(new Error(UNAUTHORIZED_SOCKET_MESSAGE));
      }
      socket.data = access;
      next();
    } catch (error) {
      // Distinct from a refused token, which would sign the device out.
      app.log.error({ err: error }, 'socket authentication failed');
      next(new Error('unavailable'));
    }
  });

  io.on('connection', socket => {
    const { accountId, expiresAt } = socket.data;
    socket.join(accountId);
    const expiryTimer = setTimeout(
      () => socket.disconnect(true),
      expiresAt.getTime() - Date.now(),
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
