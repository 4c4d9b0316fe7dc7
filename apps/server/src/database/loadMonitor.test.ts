import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { createLoadMonitor } from './loadMonitor';

beforeEach(() => vi.useFakeTimers({ toFake: ['performance'] }));
afterEach(() => vi.useRealTimers());

function simulateOneSecond(requestCount) {
  const monitor = createLoadMonitor();
  for (let index = 0; index < requestCount; index++) {
    vi.advanceTimersByTime(1000 / requestCount);
    monitor.recordRequest();
  }
  return monitor;
}

it.each([
  [0, false],
  [40, false],
  [100, true],
])('at %i requests a second, isBusy is %s', (requestCount, expected) => {
  expect(simulateOneSecond(requestCount).isBusy()).toBe(expected);
});

it('is no longer busy half a second after the last request', () => {
  const monitor = simulateOneSecond(100);

  vi.advanceTimersByTime(500);

  expect(monitor.isBusy()).toBe(false);
});
