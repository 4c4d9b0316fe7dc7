import { DateTime } from 'luxon';
import type { LocalDate } from '../../calendar';
import { resolveTimeZone } from '../../timeZones';

const SECONDS_PER_HOUR = 3600;
const SECONDS_PER_DAY = 24 * SECONDS_PER_HOUR;

const TIMESTAMP_PATTERN =
  /^(.{5,40}?),?[t ](\d{1,2}):([0-5]\d)(?::([0-5]\d)(?:\.\d+)?)? ?(?:([ap])\.? ?m\.?)?$/i;
/** Excel's number for a date, whose fraction is the time. */
const SERIAL_NUMBER_PATTERN = /^(\d{5})[.,](\d+)$/;

/** The date stays text, because only the whole file tells whether its day or its month is first. */
export interface Timestamp {
  dateText: string;
  secondOfDay: number;
}

/** Reads `2027-01-04 18:02:11`, `1/4/2027 6:02 PM`, `04/01/27 06:02 p. m.`, `46391.75` and the like. */
export function parseTimestamp(text: string): Timestamp | undefined {
  const [, serialNumber, fraction] = SERIAL_NUMBER_PATTERN.exec(text) ?? [];
  if (serialNumber) {
    const secondOfDay = Math.round(Number(`0.${fraction}`) * SECONDS_PER_DAY);
    return { dateText: serialNumber, secondOfDay: Math.min(secondOfDay, SECONDS_PER_DAY - 1) };
  }

  const [, dateText, hourText, minute, second = 0, meridiem] = TIMESTAMP_PATTERN.exec(text) ?? [];
  let hour = Number(hourText);
  if (!dateText || hour > (meridiem ? 12 : 23)) return undefined;
  if (meridiem) hour = (hour % 12) + (meridiem.toLowerCase() === 'p' ? 12 : 0);
  return { dateText, secondOfDay: hour * SECONDS_PER_HOUR + 60 * Number(minute) + Number(second) };
}

/**
 * Converts a wall-clock time in `timeZone` to epoch milliseconds. A time that occurs twice, when the
 * clocks go back, is the first. It caches each hour, because one conversion takes about 50 µs.
 */
export function createInstantResolver(
  timeZone: string,
): (date: LocalDate, secondOfDay: number) => number {
  const zone = resolveTimeZone(timeZone);
  const instantsByHour = new Map<string, number>();

  return (date, secondOfDay) => {
    const hour = Math.floor(secondOfDay / SECONDS_PER_HOUR);
    const localHour = `${date}T${String(hour).padStart(2, '0')}`;
    let hourStart = instantsByHour.get(localHour);
    if (hourStart === undefined) {
      const candidates = DateTime.fromISO(localHour, { zone }).getPossibleOffsets();
      hourStart = Math.min(...candidates.map((candidate) => candidate.toMillis()));
      instantsByHour.set(localHour, hourStart);
    }
    return hourStart + 1000 * (secondOfDay % SECONDS_PER_HOUR);
  };
}
