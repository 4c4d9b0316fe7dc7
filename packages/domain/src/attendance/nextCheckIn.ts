import { calculateDistanceMeters, type Coordinates, type Geofence } from '../projects/geofence';
import type { CheckIn, CheckInKind } from './checkInSchemas';
import type { Shift } from './shiftSchemas';

const HOUR_MS = 60 * 60 * 1000;
export const EARLY_CHECK_IN_LIMIT_MS = 4 * HOUR_MS;
export const LATE_CHECK_OUT_LIMIT_MS = 9 * HOUR_MS;

/** How long a check-in without a shift waits for its check-out. */
export const MAX_WORKDAY_MS = 14 * HOUR_MS;

type ShiftInstants = Pick<Shift, 'startsAt' | 'endsAt'>;
type CheckInEvent = Pick<CheckIn, 'kind' | 'at'>;

function findMinimum<Item>(items: Item[], getValue: (item: Item) => number): Item | undefined {
  return [...items].sort((first, second) => getValue(first) - getValue(second))[0];
}

function getGapMs(instant: string, timeMs: number): number {
  return Math.abs(Date.parse(instant) - timeMs);
}

/** The rule of `find_check_in_shift_id` in SQL for an `in`, which the phone needs offline. */
export function findArrivalShift<Item extends ShiftInstants>(
  shifts: Item[],
  timeMs: number,
): Item | undefined {
  const candidates = shifts.filter(
    ({ startsAt, endsAt }) =>
      Date.parse(startsAt) - timeMs <= EARLY_CHECK_IN_LIMIT_MS && timeMs < Date.parse(endsAt),
  );
  const dueShifts = candidates.filter(({ startsAt }) => Date.parse(startsAt) - timeMs <= HOUR_MS);
  const getStartGapMs = ({ startsAt }: Item): number => getGapMs(startsAt, timeMs);
  return findMinimum(dueShifts, getStartGapMs) ?? findMinimum(candidates, getStartGapMs);
}

/** The latest of the employee's own last check-in and the times that a supervisor entered. */
export function findLastEvent(
  shifts: Pick<Shift, 'checkInAt' | 'checkOutAt'>[],
  lastCheckIn: CheckInEvent | undefined,
): CheckInEvent | undefined {
  const events = lastCheckIn ? [lastCheckIn] : [];
  for (const { checkInAt, checkOutAt } of shifts) {
    if (checkInAt) events.push({ kind: 'in', at: checkInAt });
    if (checkOutAt) events.push({ kind: 'out', at: checkOutAt });
  }
  return findMinimum(events, ({ at }) => -Date.parse(at));
}

/** What the check-in button records at `now`, and for which shift. */
export function getNextCheckIn<Item extends ShiftInstants>(
  shifts: Item[],
  lastEvent: CheckInEvent | undefined,
  now: Date,
): { kind: CheckInKind; shift: Item | undefined } {
  const nowMs = now.getTime();
  const arrival = { kind: 'in', shift: findArrivalShift(shifts, nowMs) } as const;
  if (lastEvent?.kind !== 'in') return arrival;

  const openShift = findArrivalShift(shifts, Date.parse(lastEvent.at));
  const departure = { kind: 'out', shift: openShift } as const;
  if (!openShift) {
    return arrival.shift || getGapMs(lastEvent.at, nowMs) > MAX_WORKDAY_MS ? arrival : departure;
  }

  const hasExpired = nowMs - Date.parse(openShift.endsAt) > LATE_CHECK_OUT_LIMIT_MS;
  const isNextShiftNearer =
    arrival.shift !== undefined &&
    arrival.shift !== openShift &&
    getGapMs(arrival.shift.startsAt, nowMs) < getGapMs(openShift.endsAt, nowMs);
  return hasExpired || isNextShiftNearer ? arrival : departure;
}

/** The nearest plant whose geofence contains `position`, or else the nearest of all. */
export function findNearestPlant<Item extends Geofence>(
  plants: Item[],
  position: Coordinates,
): Item | undefined {
  const getDistanceM = (plant: Item): number => calculateDistanceMeters(position, plant);
  const containingPlants = plants.filter((plant) => getDistanceM(plant) <= plant.radiusM);
  return findMinimum(containingPlants, getDistanceM) ?? findMinimum(plants, getDistanceM);
}
