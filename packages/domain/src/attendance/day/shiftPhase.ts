import type { Shift } from '../shiftSchemas';

/** In the order in which a supervisor needs them. */
const shiftPhases = ['inProgress', 'upcoming', 'finished'] as const;
export type ShiftPhase = (typeof shiftPhases)[number];

export type ShiftInterval = Pick<Shift, 'startsAt' | 'endsAt'>;

export function getShiftPhase({ startsAt, endsAt }: ShiftInterval, now: Date): ShiftPhase {
  if (now < new Date(startsAt)) return 'upcoming';
  return now < new Date(endsAt) ? 'inProgress' : 'finished';
}

/** Shifts of the same phase keep their order. */
export function sortByPhase<Item extends ShiftInterval>(shifts: Item[], now: Date): Item[] {
  return shiftPhases.flatMap((phase) =>
    shifts.filter((shift) => getShiftPhase(shift, now) === phase),
  );
}
