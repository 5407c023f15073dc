import {
  useEffect,
  useEffectEvent,
  useMemo,
  useRef,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { createSyncTransport } from '../api/syncTransport';
import { useAppStateChange } from '../hooks/useAppStateChange';
import {
  startSyncEngine,
  SYNC_OFF_STATUS,
  type SyncEngine,
  type SyncStatus,
} from '../sync/syncEngine';
import { useAccount, useBackendClient } from './AccountContext';
import { createRequiredContext } from './createRequiredContext';
import { useLibraryDatabase } from './LibraryContext';
import { useServices } from './ServicesContext';
import { useToast } from './ToastContext';

interface SyncController extends SyncStatus {
  /** Also retries the parked items. Resolves when the attempt ends; a failure shows in `state`. */
  syncNow(): Promise<void>;
}

export const [SyncContext, useSyncStatus] =
  createRequiredContext<SyncController>('SyncContext');

/** Runs the sync engine while an account is signed in. */
export function SyncProvider({ children }: PropsWithChildren): ReactElement {
  const db = useLibraryDatabase();
  const client = useBackendClient();
  const accountId = useAccount().account?.id;
  const { network } = useServices();
  const { showToast } = useToast();
  const showNotice = useEffectEvent(showToast);
  const [status, setStatus] = useState(SYNC_OFF_STATUS);
  const engineRef = useRef<SyncEngine>(null);

  useEffect(() => {
    if (accountId === undefined) {
      return undefined;
    }
    const engine = startSyncEngine({
      db,
      accountId,
      network,
      transport: createSyncTransport(client, accountId),
      onStatus: setStatus,
      onNotice: message => showNotice(message),
    });
    engineRef.current = engine;
    return () => {
      engineRef.current = null;
      engine.stop();
      setStatus(SYNC_OFF_STATUS);
    };
  }, [db, client, accountId, network]);

  useAppStateChange(isForeground => {
    if (isForeground) {
      engineRef.current?.requestSync();
    }
  });

  const controller = useMemo(
    () => ({ ...status, syncNow: async () => engineRef.current?.syncNow() }),
    [status],
  );
  return <SyncContext value={controller}>{children}</SyncContext>;
}
