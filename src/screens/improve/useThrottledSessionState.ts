import { throttle } from 'es-toolkit';
import { useCallback, useSyncExternalStore } from 'react';
import type { ImproveSession } from '../../improve/ImproveSession';
import type { SessionState } from '../../improve/sessionState';

const WAIT_RENDER_INTERVAL_MS = 100;

/**
 * The session's state, rendered at intervals during Wait. The first interval lets the request go
 * out before any layout, and keeps Wait from flashing before an immediate error.
 */
export function useThrottledSessionState({
  store,
}: ImproveSession): SessionState {
  const subscribe = useCallback(
    (listener: () => void) => {
      const throttledListener = throttle(listener, WAIT_RENDER_INTERVAL_MS, {
        edges: ['trailing'],
      });
      const unsubscribe = store.subscribe(({ step }) =>
        step === 'wait' ? throttledListener() : listener(),
      );
      return () => {
        unsubscribe();
        throttledListener.cancel();
      };
    },
    [store],
  );
  return useSyncExternalStore(subscribe, store.getState);
}
