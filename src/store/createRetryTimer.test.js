import { createRetryTimer } from './createRetryTimer';

beforeEach(() => jest.useFakeTimers({ now: 0 }));
afterEach(() => jest.useRealTimers());

function measureDelay(timer, minDelayMs) {
  const startTime = Date.now();
  timer.schedule(minDelayMs);
  jest.runOnlyPendingTimers();
  return Date.now() - startTime;
}

it('doubles the delay up to 30 seconds', () => {
  const timer = createRetryTimer(jest.fn());

  const delays = Array.from({ length: 7 }, () => measureDelay(timer));

  expect(delays).toEqual([1000, 2000, 4000, 8000, 16_000, 30_000, 30_000]);
});

it('waits for at least minDelayMs', () => {
  expect(measureDelay(createRetryTimer(jest.fn()), 45_000)).toBe(45_000);
});

it('cancels the retry and restarts the backoff on reset', () => {
  const timer = createRetryTimer(jest.fn());
  measureDelay(timer);
  timer.schedule();

  timer.reset();

  expect(jest.getTimerCount()).toBe(0);
  expect(measureDelay(timer)).toBe(1000);
});
