import axios from 'axios';
import { randomUUID } from 'node:crypto';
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

export const IMPROVE_REQUEST = {
  instruction: 'Improve the prompt.',
  preset: '',
  body: 'Write a poem.',
};

/** A valid body for POST /sync/push that stores `text` in a new preset. */
export function createPresetPush(text) {
  const payload = {
    action: 'savePreset',
    fields: { name: 'Preset', text },
    base: null,
  };
  const item = {
    id: randomUUID(),
    table: 'presets',
    recordId: randomUUID(),
    op: 'upsert',
    payload,
    revision: 0,
    updatedAt: Date.now(),
  };
  return { deviceId: 'device', stamp: null, items: [item] };
}
