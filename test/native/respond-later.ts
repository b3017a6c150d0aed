export const NATIVE_CALL_MS = 10;

/** Simulates the latency of an asynchronous native function. */
export async function respondLater<T>(getResponse: () => T): Promise<T> {
  await new Promise((resolve) => setTimeout(resolve, NATIVE_CALL_MS));
  return getResponse();
}
