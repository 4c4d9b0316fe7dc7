/** The process is busy from 50 requests a second, as at a plant's change of shift. */
const BUSY_REQUEST_COUNT = 25;
const WINDOW_MS = 500;

export interface LoadMonitor {
  recordRequest(): void;
  isBusy(): boolean;
}

export function createLoadMonitor(): LoadMonitor {
  const latestRequestTimes: number[] = [];
  return {
    recordRequest() {
      latestRequestTimes.push(performance.now());
      if (latestRequestTimes.length > BUSY_REQUEST_COUNT) latestRequestTimes.shift();
    },
    isBusy() {
      const earliestTime = latestRequestTimes.at(-BUSY_REQUEST_COUNT) ?? -Infinity;
      return performance.now() - earliestTime < WINDOW_MS;
    },
  };
}
