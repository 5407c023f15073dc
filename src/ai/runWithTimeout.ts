import { ImproveError, type ImproveErrorCode } from './ImproveError';

interface TimeoutOptions {
  timeoutMs: number;
  timeoutCode?: ImproveErrorCode;
  signal?: AbortSignal;
}

/**
 * Rejects with `timeoutCode` after `timeoutMs`, or with `cancelled` when `signal` aborts, and then
 * aborts the operation. axios's own timeout is an idle timer on iOS, which keep-alives reset.
 */
export async function runWithTimeout<Result>(
  { timeoutMs, timeoutCode = 'timeout', signal }: TimeoutOptions,
  operation: (signal: AbortSignal) => Promise<Result>,
): Promise<Result> {
  if (signal?.aborted) {
    throw new ImproveError('cancelled');
  }
  const controller = new AbortController();
  let abortCode: ImproveErrorCode = 'cancelled';
  const abort = (): void => controller.abort();
  const timer = setTimeout(() => {
    abortCode = timeoutCode;
    abort();
  }, timeoutMs);
  signal?.addEventListener('abort', abort);

  try {
    return await new Promise<Result>((resolve, reject) => {
      controller.signal.addEventListener('abort', () =>
        reject(new ImproveError(abortCode)),
      );
      operation(controller.signal).then(resolve, reject);
    });
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener('abort', abort);
  }
}
