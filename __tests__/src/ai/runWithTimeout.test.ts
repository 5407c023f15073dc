import { runWithTimeout } from '../../../src/ai/runWithTimeout';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('resolves for an operation that ends just before the timeout', async () => {
  const result = runWithTimeout(
    { timeoutMs: 1_000 },
    () => new Promise(resolve => setTimeout(resolve, 999, 'done')),
  );
  await jest.advanceTimersByTimeAsync(999);
  expect(await result).toBe('done');
  expect(jest.getTimerCount()).toBe(0);
});

test('rejects at the timeout even if the operation ignores its signal', async () => {
  const result = runWithTimeout(
    { timeoutMs: 1_000 },
    () => new Promise(() => {}),
  );
  jest.advanceTimersByTime(1_000);
  await expect(result).rejects.toMatchObject({ code: 'timeout' });
});

test('does not start the operation when the signal has already aborted', async () => {
  const controller = new AbortController();
  controller.abort();
  const operation = jest.fn();
  await expect(
    runWithTimeout({ timeoutMs: 1_000, signal: controller.signal }, operation),
  ).rejects.toMatchObject({ code: 'cancelled' });
  expect(operation).not.toHaveBeenCalled();
});
