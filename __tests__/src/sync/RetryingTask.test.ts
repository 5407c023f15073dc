import { RetryingTask } from '../../../src/sync/RetryingTask';

beforeEach(() => jest.useFakeTimers({ now: 0 }));
afterEach(() => jest.useRealTimers());

test('the retry delay starts at 5 seconds and doubles up to 10 minutes', async () => {
  const attemptTimes = [];
  const task = new RetryingTask(async () => {
    attemptTimes.push(Date.now() / 1_000);
    throw new Error('Failure');
  });
  await task.runNow();
  await jest.advanceTimersByTimeAsync(1_835_000);
  const delays = attemptTimes
    .slice(1)
    .map((time, index) => time - attemptTimes[index]);
  expect(delays).toEqual([5, 10, 20, 40, 80, 160, 320, 600, 600]);
});

test('a success resets the retry delay', async () => {
  const attempt = jest.fn().mockRejectedValue(new Error('Failure'));
  const task = new RetryingTask(attempt);
  await task.runNow();
  attempt.mockResolvedValueOnce();
  await task.runNow();
  await task.runNow();
  await jest.advanceTimersByTimeAsync(5_000);
  expect(attempt).toHaveBeenCalledTimes(4);
});

test('requests during an attempt cause one more attempt', async () => {
  const attempt = jest.fn(async () => {});
  const task = new RetryingTask(attempt);
  await Promise.all([task.runNow(), task.runNow(), task.runNow()]);
  expect(attempt).toHaveBeenCalledTimes(2);
});

test('cancel drops a pending retry', async () => {
  const task = new RetryingTask(() => Promise.reject(new Error('Failure')));
  await task.runNow();
  await task.cancel();
  expect(jest.getTimerCount()).toBe(0);
});
