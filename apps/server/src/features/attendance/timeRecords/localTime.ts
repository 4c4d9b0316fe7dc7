import type { EpochMinute } from '@workforce/domain/attendance/results/records';
import { IANAZone } from 'luxon';
import type { LocalTime } from './types';

const MINUTE_MS = 60_000;
/** A zone changes its offset only at a quarter of an hour. */
const OFFSET_STEP_MINUTES = 15;

export type GetLocalTime = (minute: EpochMinute) => LocalTime;

/** Caches the offsets, because looking one up takes longer than the rest of a row. */
export function createLocalTimeConverter(timeZone: string): GetLocalTime {
  const zone = IANAZone.create(timeZone);
  const offsetsByStep = new Map<number, number>();

  return (minute) => {
    const step = Math.floor(minute / OFFSET_STEP_MINUTES);
    const offset = offsetsByStep.get(step) ?? zone.offset(minute * MINUTE_MS);
    offsetsByStep.set(step, offset);
    const text = new Date((minute + offset) * MINUTE_MS).toISOString();
    return { date: text.slice(0, 10), time: text.slice(11, 16) };
  };
}
