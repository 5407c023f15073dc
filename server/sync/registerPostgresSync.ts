import { milliseconds } from 'date-fns/milliseconds';
import type { FastifyInstance } from 'fastify';
import type { AuthGuards } from '../auth/guards';
import type { DatabaseConnection } from '../db/database';
import { registerChangeChannel } from './changeChannel';
import { createPostgresAdapter } from './postgresAdapter';
import { createPostgresStore } from './postgresStore';
import { registerSyncRoutes } from './syncRoutes';
import { createSyncService } from './syncService';

const PURGE_INTERVAL_MS = milliseconds({ hours: 1 });

/** Adds the sync routes, the `changed` channel and the periodic Trash purge. */
export function registerPostgresSync(
  app: FastifyInstance,
  { db, pool }: DatabaseConnection,
  guards: AuthGuards,
): void {
  const service = createSyncService({
    store: createPostgresStore(db),
    onChange: registerChangeChannel(
      app,
      guards,
      createPostgresAdapter(app, pool),
    ),
  });
  registerSyncRoutes(app, service, guards);

  let lastPurge = Promise.resolve();
  function startPurge(): void {
    lastPurge = lastPurge
      .then(service.purgeExpiredTrash)
      .catch(error => app.log.error({ err: error }, 'Trash purge failed'));
  }
  startPurge();
  const purgeTimer = setInterval(startPurge, PURGE_INTERVAL_MS);
  app.addHook('onClose', async () => {
    clearInterval(purgeTimer);
    await lastPurge;
  });
}
