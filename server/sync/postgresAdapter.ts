import { createAdapter } from '@socket.io/postgres-adapter';
import { noop, once } from 'es-toolkit';
import type { FastifyInstance } from 'fastify';
import type { Pool, PoolClient } from 'pg';
import type { ServerOptions } from 'socket.io';

/**
 * The socket.io adapter that relays events between server instances.
 *
 * The library holds one client for LISTEN, and does not release it when its connection drops or
 * when the server closes while it connects. Each such client would occupy a slot of the pool and
 * block `pool.end()`, so the library gets a view of the pool that releases them.
 */
export function createPostgresAdapter(
  app: FastifyInstance,
  pool: Pool,
): ServerOptions['adapter'] {
  let isClosed = false;
  let listeningClient: PoolClient | undefined;

  async function acquireListeningClient(): Promise<PoolClient> {
    const client = isClosed ? undefined : await pool.connect();
    if (!client || isClosed) {
      client?.release();
      // A rejection would make the library retry forever.
      return new Promise(noop);
    }
    // The connection is destroyed, because it would keep receiving notifications in the pool.
    const { release } = client;
    client.release = once(() => release(true));
    client.once('end', client.release);
    listeningClient = client;
    return client;
  }

  app.addHook('onClose', async () => {
    isClosed = true;
    listeningClient?.removeAllListeners('end').release();
  });

  const poolView = {
    query: pool.query.bind(pool),
    connect: acquireListeningClient,
  };
  return createAdapter(poolView as Pool, {
    errorHandler: error => app.log.error({ err: error }, 'event relay failed'),
  });
}
