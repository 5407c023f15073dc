import { createStore } from 'zustand/vanilla';
import type { NetworkMonitor } from '../../src/device/DeviceServices';

/** Loopback works without a network, so the preview is offline only if its own origin is unreachable. */
async function checkConnectivity(): Promise<boolean> {
  if (navigator.onLine) {
    return true;
  }
  return fetch('/', { method: 'HEAD', cache: 'no-store' }).then(
    () => true,
    () => navigator.onLine,
  );
}

export function createNetworkMonitor(): NetworkMonitor {
  const onlineStore = createStore<boolean>(() => true);

  async function updateState(): Promise<void> {
    onlineStore.setState(await checkConnectivity());
  }

  window.addEventListener('online', updateState);
  window.addEventListener('offline', () => {
    // A request can fail before the check does, and must already count as offline.
    onlineStore.setState(false);
    updateState();
  });
  updateState();
  return { isOnline: onlineStore.getState, subscribe: onlineStore.subscribe };
}
