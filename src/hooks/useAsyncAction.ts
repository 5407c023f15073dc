import { useRef, useState } from 'react';
import { useToast } from '../context/ToastContext';

export interface AsyncAction<Args extends unknown[]> {
  /** Ignored while an earlier call is pending, so a double tap acts once. */
  run(...args: Args): void;
  isPending: boolean;
}

/** Wraps a button's async handler. A failure goes to `onError`, or to a toast without one. */
export function useAsyncAction<Args extends unknown[]>(
  action: (...args: Args) => Promise<unknown>,
  onError?: (error: unknown) => void,
): AsyncAction<Args> {
  const { showError } = useToast();
  const [isPending, setIsPending] = useState(false);
  // State alone would admit two calls within one render.
  const isRunning = useRef(false);

  async function runAction(...args: Args): Promise<void> {
    if (isRunning.current) {
      return;
    }
    isRunning.current = true;
    setIsPending(true);
    try {
      await action(...args);
    } catch (error) {
      (onError ?? showError)(error);
    } finally {
      isRunning.current = false;
      setIsPending(false);
    }
  }

  return { run: runAction, isPending };
}
