import { measureOverlap } from '../workingTime';
import type { ShiftTime } from './shiftTime';
import type { UnscheduledWork } from './unscheduledWork';

function getStayInterval({ checkIn, checkOut }: UnscheduledWork): { start: number; end: number } {
  return { start: checkIn.at, end: (checkOut ?? checkIn).at };
}

/**
 * The unscheduled minutes of a day that a stay also claims, which adjustments make possible. They
 * count once: for a stay rather than a shift's overrun, and for the later of two days.
 */
export function countSharedMinutes(
  shiftTimes: ShiftTime[],
  stays: UnscheduledWork[],
  nextDayStays: UnscheduledWork[],
): number {
  if (stays.length + nextDayStays.length === 0) return 0;

  const stayIntervals = stays.map(getStayInterval);
  const nextDayIntervals = nextDayStays.map(getStayInterval);
  const overlaps = [
    ...shiftTimes.flatMap(({ overrunStart: start, overrunMinutes }) =>
      [...stayIntervals, ...nextDayIntervals].map((interval) =>
        measureOverlap({ start, end: start + overrunMinutes }, interval),
      ),
    ),
    ...stayIntervals.flatMap((stay) => nextDayIntervals.map((next) => measureOverlap(stay, next))),
  ];
  return overlaps.reduce((sum, minutes) => sum + minutes, 0);
}
