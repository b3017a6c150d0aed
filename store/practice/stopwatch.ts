interface Stopwatch {
  setRunning(isRunning: boolean): void;
  getElapsedMs(): number;
}

/** Measures time on the monotonic clock, which a change of the device's time does not affect. */
export function createStopwatch(initialMs: number): Stopwatch {
  let accumulatedMs = initialMs;
  let startTimeMs: number | null = null;

  function getElapsedMs(): number {
    return accumulatedMs + (startTimeMs === null ? 0 : performance.now() - startTimeMs);
  }

  return {
    setRunning(isRunning) {
      accumulatedMs = getElapsedMs();
      startTimeMs = isRunning ? performance.now() : null;
    },
    getElapsedMs,
  };
}
