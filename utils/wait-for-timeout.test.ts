import { getEventListeners } from 'node:events';

import { waitForTimeout } from './wait-for-timeout';

jest.useFakeTimers();

it.each([
  [999, 0],
  [1000, 1],
])('after %p of 1000 ms has resolved %p times', async (elapsedMs, expectedCount) => {
  const handleResolve = jest.fn();
  void waitForTimeout(1000, new AbortController().signal).then(handleResolve);

  await jest.advanceTimersByTimeAsync(elapsedMs);

  expect(handleResolve).toHaveBeenCalledTimes(expectedCount);
});

it('resolves at once for an aborted signal', async () => {
  await expect(waitForTimeout(1000, AbortSignal.abort())).resolves.toBeUndefined();
});

it('clears its timer on abort', async () => {
  jest.clearAllTimers();
  const controller = new AbortController();
  const timeout = waitForTimeout(1000, controller.signal);

  controller.abort();
  await timeout;

  expect(jest.getTimerCount()).toBe(0);
});

it('removes its listener after the timeout', async () => {
  const { signal } = new AbortController();
  void waitForTimeout(1000, signal);

  await jest.runAllTimersAsync();

  expect(getEventListeners(signal, 'abort')).toHaveLength(0);
});
