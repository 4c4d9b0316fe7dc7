import type { Shift } from '../shiftSchemas';

export type ShiftPhase = 'inProgress' | 'upcoming' | 'finished';

export type ShiftInterval = Pick<Shift, 'startsAt' | 'endsAt'>;

export function getShiftPhase({ startsAt, endsAt }: ShiftInterval, now: Date): ShiftPhase {
  if (now < new Date(startsAt)) return 'upcoming';
  return now < new Date(endsAt) ? 'inProgress' : 'finished';
}

type OccupiedShift = ShiftInterval & { insideCount: number };

function getUrgencyRank(shift: OccupiedShift, now: Date): number {
  const phase = getShiftPhase(shift, now);
  return { inProgress: 0, upcoming: 2, finished: shift.insideCount > 0 ? 1 : 3 }[phase];
}

/** In progress, finished with someone still inside, upcoming, finished. Equals keep their order. */
export function sortByUrgency<Item extends OccupiedShift>(shifts: Item[], now: Date): Item[] {
  return [...shifts].sort(
    (first, second) => getUrgencyRank(first, now) - getUrgencyRank(second, now),
  );
}
