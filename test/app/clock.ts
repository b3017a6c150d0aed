import { act } from '@testing-library/react-native';

const POLL_INTERVAL_MS = 50;
const TIMEOUT_MS = 30_000;

/** Advances the fake clock, then renders the resulting state and runs its effects. */
export async function advanceTime(durationMs: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Advances the fake clock until `isDone` returns true, and returns the elapsed milliseconds. */
export async function advanceUntil(isDone: () => boolean): Promise<number> {
  const startMs = Date.now();
  await act(async () => {
    while (!isDone() && Date.now() - startMs < TIMEOUT_MS) {
      await jest.advanceTimersByTimeAsync(POLL_INTERVAL_MS);
    }
  });
  if (!isDone()) throw new Error(`Condition not met: timeoutMs=${TIMEOUT_MS}, isDone=${isDone}`);
  return Date.now() - startMs;
}
