import type { Clock } from '../src/adapters/clock';

export interface FakeClock extends Clock {
  /** Stops the clock at `instant`. Undefined returns it to the system time. */
  setTime(instant: Date | string | undefined): void;
}

export function createFakeClock(): FakeClock {
  let fixedInstant: Date | string | undefined;
  return {
    getCurrentTime: () => new Date(fixedInstant ?? Date.now()),
    setTime(instant) {
      fixedInstant = instant;
    },
  };
}
