import { asyncNoop, noop } from 'es-toolkit';
import { createBackendClient } from '../../src/api/backendClient';
import {
  createSyncTransport,
  type SyncTransport,
} from '../../src/api/syncTransport';
import type { Session } from '../../src/core/authContract';
import type { LibraryDatabase } from '../../src/db/LibraryDatabase';
import { joinAccount } from '../../src/db/sync/join';
import { loadPreferenceStore } from '../../src/device/preferenceStore';
import { runSyncCycle } from '../../src/sync/syncCycle';

/** The app's transport in Node, signed in with `session`, which it keeps only in memory. */
export async function createNodeTransport(
  serverUrl: string,
  session: Session,
): Promise<SyncTransport> {
  const client = createBackendClient(
    serverUrl,
    {
      getSecret: async () => null,
      setSecret: asyncNoop,
      deleteSecret: asyncNoop,
      deleteAllSecrets: asyncNoop,
    },
    await loadPreferenceStore({
      getAllItems: async () => ({}),
      setItem: asyncNoop,
    }),
  );
  await client.sessionStore.saveSession(session);
  return createSyncTransport(client, session.account.id);
}

/** Joins the session's account if necessary, and syncs once. */
export async function syncLibrary(
  db: LibraryDatabase,
  serverUrl: string,
  session: Session,
): Promise<void> {
  await db.write(['sync'], tx => joinAccount(tx, session.account.id));
  await runSyncCycle({
    db,
    transport: await createNodeTransport(serverUrl, session),
    signal: new AbortController().signal,
    onConflict: noop,
  });
}
