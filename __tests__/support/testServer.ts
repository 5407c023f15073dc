import axios from 'axios';
import { startAiStandIn } from '../../dev/ai/startAiStandIn';
import { startIdentityStandIn } from '../../dev/identityStandIn';
import { startMailboxStandIn } from '../../dev/mailboxStandIn';
import { createDevServerOptions } from '../../dev/server';
import { startServer } from '../../server/startServer';
import { openTestDatabase } from './serverDatabase';

/** The whole server on loopback, with PostgreSQL and the stand-ins. */
export async function startTestServer() {
  const [database, identity, mailbox, ai] = await Promise.all([
    openTestDatabase(),
    startIdentityStandIn(),
    startMailboxStandIn(),
    startAiStandIn(),
  ]);

  /** Starts an instance on the shared database. Its `http` client resolves for every status. */
  async function startInstance(overrides = {}) {
    const server = await startServer({
      ...createDevServerOptions(identity, mailbox, ai.builtinModel),
      databaseUrl: database.url,
      port: 0,
      log: { level: 'silent' },
      ...overrides,
    });
    const http = axios.create({ baseURL: server.url, validateStatus: null });
    return { ...server, http };
  }

  const instance = await startInstance();
  return {
    ...instance,
    db: database.db,
    databaseUrl: database.url,
    identity,
    mailbox,
    startInstance,
    /** Runs `callback` with a further instance that has other options. */
    async runWithInstance(overrides, callback) {
      const otherInstance = await startInstance(overrides);
      return callback(otherInstance).finally(otherInstance.stop);
    },
    async stop() {
      await instance.stop();
      await Promise.all([identity.stop(), mailbox.stop(), ai.stop()]);
      await database.close();
    },
  };
}

export function expireRows(db, table, column = 'expires_at') {
  return db.updateTable(table).set(column, new Date(0)).execute();
}

export function createBearerConfig(token) {
  return { headers: { Authorization: `Bearer ${token}` } };
}
