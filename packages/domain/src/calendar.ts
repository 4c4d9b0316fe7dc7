import { DateTime, IANAZone, type DurationLikeObject } from 'luxon';
import { z } from 'zod';
import { resolveTimeZone } from './timeZones';
import { describeIssue } from './validation';

/** A calendar date as `YYYY-MM-DD`. Two of them compare correctly as strings. */
export type LocalDate = string;

export const DEFAULT_TIME_ZONE = 'America/Mexico_City';

/** The zones that the app offers. The API accepts any IANA zone. */
export const mexicanTimeZones = [
  'America/Mexico_City',
  'America/Monterrey',
  'America/Matamoros',
  'America/Chihuahua',
  'America/Ciudad_Juarez',
  'America/Ojinaga',
  'America/Mazatlan',
  'America/Hermosillo',
  'America/Tijuana',
  'America/Cancun',
] as const;

export const dateSchema = z.iso
  .date({ abort: true })
  .refine(
    (date) => date >= '1900-01-01' && date <= '2099-12-31',
    describeIssue('DATE_OUT_OF_RANGE', 'year must be between 1900 and 2099'),
  );

/** A wall-clock time as `HH:mm`. */
export const timeSchema = z.iso.time({ precision: -1 });

/** An ISO 8601 instant with any offset, normalized to UTC. */
export const instantSchema = z.iso
  .datetime({ offset: true })
  .transform((instant) => new Date(instant).toISOString());

// Excludes abbreviations, offsets and legacy names, on which PostgreSQL and Intl differ.
const ZONE_AREA_PATTERN = /^(Africa|America|Asia|Atlantic|Australia|Etc|Europe|Indian|Pacific)\//;

export const timeZoneSchema = z
  .string()
  .refine(
    (timeZone) =>
      ZONE_AREA_PATTERN.test(timeZone) && IANAZone.isValidZone(resolveTimeZone(timeZone)),
    describeIssue('INVALID_TIME_ZONE', 'must be an IANA time zone such as America/Mexico_City'),
  );

export function parseLocalDate(date: LocalDate): DateTime {
  return DateTime.fromISO(date, { zone: 'utc' });
}

export function serializeLocalDate(dateTime: DateTime): LocalDate {
  const date = dateTime.toISODate();
  if (date === null) throw new RangeError(`dateTime is invalid: ${dateTime.invalidExplanation}`);
  return date;
}

/** The date that a wall clock in `timeZone` shows at `instant`. */
export function getLocalDate(instant: Date, timeZone: string): LocalDate {
  return serializeLocalDate(DateTime.fromJSDate(instant, { zone: resolveTimeZone(timeZone) }));
}

/** The `HH:mm` that a wall clock in `timeZone` shows at `instant`. */
export function getLocalTime(instant: Date, timeZone: string): string {
  const zone = resolveTimeZone(timeZone);
  return DateTime.fromJSDate(instant, { zone }).toFormat('HH:mm', { locale: 'en-US' });
}

export function addDuration(instant: Date, duration: DurationLikeObject): Date {
  return DateTime.fromJSDate(instant, { zone: 'utc' }).plus(duration).toJSDate();
}

/** A date parses as midnight UTC, where every day is this long. Bulk work calls the next two often. */
const DAY_MS = 86_400_000;

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  const epochMs = Date.parse(date) + dayCount * DAY_MS;
  return serializeLocalDate(DateTime.fromMillis(epochMs, { zone: 'utc' }));
}

export function addCalendarMonths(date: LocalDate, monthCount: number): LocalDate {
  return serializeLocalDate(parseLocalDate(date).plus({ months: monthCount }));
}

/** Counts `start` and `end` too. */
export function countDays(start: LocalDate, end: LocalDate): number {
  return (Date.parse(end) - Date.parse(start)) / DAY_MS + 1;
}

/** Every date from `start` through `end`. */
export function listDates(start: LocalDate, end: LocalDate): LocalDate[] {
  return Array.from({ length: countDays(start, end) }, (_, index) => addDays(start, index));
}

/** The Monday of the week of `date`. */
export function getWeekStart(date: LocalDate): LocalDate {
  return serializeLocalDate(parseLocalDate(date).startOf('week'));
}

export const DAYS_PER_WEEK = 7;
export const MINUTES_PER_DAY = 24 * 60;

function getDigit(text: string, index: number): number {
  return text.charCodeAt(index) - '0'.charCodeAt(0);
}

function getMinuteOfDay(time: string): number {
  // Payroll calls this for every shift, and `Number` on two slices is several times slower.
  const hour = 10 * getDigit(time, 0) + getDigit(time, 1);
  return 60 * hour + 10 * getDigit(time, 3) + getDigit(time, 4);
}

export function addMinutes(time: string, minuteCount: number): string {
  return DateTime.fromISO(time, { zone: 'utc' })
    .plus({ minutes: minuteCount })
    .toFormat('HH:mm', { locale: 'en-US' });
}

/** On the wall clock, from one `HH:mm` to the next time that it shows `end`. */
export function countMinutesBetween(start: string, end: string): number {
  return (getMinuteOfDay(end) - getMinuteOfDay(start) + MINUTES_PER_DAY) % MINUTES_PER_DAY;
}
