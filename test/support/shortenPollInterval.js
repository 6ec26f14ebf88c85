const POLL_INTERVAL_MS = 500;

/**
 * Caps the delay of every later `setInterval`, so that a test of a live screen does not wait for the real poll.
 * Call it before rendering, and `jest.restoreAllMocks()` after the test.
 */
export function shortenPollInterval() {
  const { setInterval } = globalThis;
  jest
    .spyOn(globalThis, 'setInterval')
    .mockImplementation((callback, delayMs) => setInterval(callback, Math.min(delayMs, POLL_INTERVAL_MS)));
}
