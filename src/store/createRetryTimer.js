const INITIAL_DELAY_MS = 1000;
const MAX_DELAY_MS = 30_000;

/** Calls `retry` after a delay that doubles with each consecutive call. */
export function createRetryTimer(retry) {
  let timeoutId = null;
  let delayMs = INITIAL_DELAY_MS;

  return {
    /** Does nothing if a retry is already scheduled. */
    schedule(minDelayMs = 0) {
      timeoutId ??= setTimeout(
        () => {
          timeoutId = null;
          delayMs = Math.min(delayMs * 2, MAX_DELAY_MS);
          retry();
        },
        Math.max(delayMs, minDelayMs),
      );
    },

    reset() {
      clearTimeout(timeoutId);
      timeoutId = null;
      delayMs = INITIAL_DELAY_MS;
    },
  };
}
