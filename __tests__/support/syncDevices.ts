import { randomUUID } from 'node:crypto';
import { openNodeLibrary } from '../../dev/nodeLibrary';
import { createMemoryStore } from '../../dev/sync/memoryStore';
import { SimulatedServer } from '../../dev/sync/simulation/SimulatedServer';
import { getPrompt } from '../../src/db/prompts';
import { createPrompt, savePrompt } from '../../src/db/savePrompt';
import { joinAccount } from '../../src/db/sync/join';
import { listVersions, getVersion } from '../../src/db/versions';
import { runSyncCycle } from '../../src/sync/syncCycle';

const openLibraries = [];
afterEach(() => Promise.all(openLibraries.splice(0).map(db => db.close())));

/** One account on the in-memory store, and devices that call its service directly. */
export async function createSyncAccount(serviceOptions = {}) {
  const clock = { time: Date.UTC(2026, 0, 1) };
  const server = new SimulatedServer(
    { store: createMemoryStore(), createAccount: async () => randomUUID() },
    { getTime: () => clock.time, ...serviceOptions },
  );
  await server.restoreBackup(0);

  async function addDevice({ clockSkewMs = 0 } = {}) {
    const db = await openNodeLibrary({
      identity: { deviceId: randomUUID(), deviceName: 'Device' },
      getTime: () => ++clock.time + clockSkewMs,
    });
    openLibraries.push(db);
    const transport = {
      push: request => server.service.push(server.accountId, request),
      pull: request => server.service.pull(server.accountId, request),
    };
    return {
      db,
      transport,
      /** Resolves to the reasons of the conflicts that the server reported. */
      async sync(transportOverrides = {}, cycleOptions = {}) {
        const reasons = [];
        await db.write(['sync'], tx => joinAccount(tx, 'account'));
        await runSyncCycle({
          db,
          transport: { ...transport, ...transportOverrides },
          signal: new AbortController().signal,
          onConflict: ({ reason }) => reasons.push(reason),
          ...cycleOptions,
        });
        return reasons;
      },
    };
  }

  return { clock, server, addDevice };
}

export async function syncInOrder(...devices) {
  for (const device of devices) {
    await device.sync();
  }
}

/** Two devices that both hold one prompt, titled "Title" with the body "Original". */
export async function createSyncedPair(serviceOptions = {}) {
  const account = await createSyncAccount(serviceOptions);
  const phone = await account.addDevice();
  const tablet = await account.addDevice();
  const promptId = await createPrompt(phone.db, {
    title: 'Title',
    body: 'Original',
  });
  await syncInOrder(phone, tablet);
  return { ...account, phone, tablet, promptId };
}

export async function editPrompt({ db }, promptId, changes) {
  const base = await getPrompt(db, promptId);
  await savePrompt(db, { promptId, base, text: { ...base, ...changes } });
}

/** Returns "source: body" for each version, oldest first. */
export async function readHistory({ db }, promptId) {
  const items = await listVersions(db, promptId);
  const versions = await Promise.all(items.map(({ id }) => getVersion(db, id)));
  return versions.reverse().map(({ source, body }) => `${source}: ${body}`);
}
