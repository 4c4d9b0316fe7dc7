import { countMinutesBetween, MINUTES_PER_DAY, type LocalDate } from '../calendar';

/** In minutes, except `overtimeDayCount`. */
export interface WorkingTimeLimits {
  weeklyOrdinary: number;
  /** The overtime of a week that is paid double. The rest is paid triple. */
  weeklyDouble: number;
  /** Overtime beyond these two is still paid double, but is taxed in full and enters the SBC. */
  dailyOvertime: number;
  overtimeDayCount: number;
  /** Time beyond either maximum is still paid, and is a violation. */
  maxWeeklyOvertime: number;
  maxDailyTotal: number;
}

/** LFT arts. 59, 66 and 68 as amended in DOF 2026-05-01, in hours. Latest first. */
const legalHours = [
  { validFrom: '2030-01-01', ordinary: 40, double: 12, triple: 4, dailyTotal: 12 },
  { validFrom: '2029-01-01', ordinary: 42, double: 11, triple: 4, dailyTotal: 12 },
  { validFrom: '2028-01-01', ordinary: 44, double: 10, triple: 4, dailyTotal: 12 },
  { validFrom: '2027-01-01', ordinary: 46, double: 9, triple: 4, dailyTotal: 12 },
  { validFrom: '2026-05-01', ordinary: 48, double: 9, triple: 4, dailyTotal: 12 },
];
const HOURS_BEFORE_REFORM = { ordinary: 48, double: 9, triple: Infinity, dailyTotal: Infinity };
const OVERTIME_SPREAD = { dailyHours: 4, dayCount: 4 };
const OVERTIME_SPREAD_BEFORE_REFORM = { dailyHours: 3, dayCount: 3 };

export function getWorkingTimeLimits(date: LocalDate): WorkingTimeLimits {
  const hours = legalHours.find(({ validFrom }) => validFrom <= date) ?? HOURS_BEFORE_REFORM;
  const spread = hours === HOURS_BEFORE_REFORM ? OVERTIME_SPREAD_BEFORE_REFORM : OVERTIME_SPREAD;
  return {
    dailyOvertime: 60 * spread.dailyHours,
    overtimeDayCount: spread.dayCount,
    weeklyOrdinary: 60 * hours.ordinary,
    weeklyDouble: 60 * hours.double,
    maxWeeklyOvertime: 60 * (hours.double + hours.triple),
    maxDailyTotal: 60 * hours.dailyTotal,
  };
}

/** LFT art. 60. */
const DAYTIME = { start: 6 * 60, end: 20 * 60 };
const MIN_NIGHT_SHIFT_MINUTES = 3.5 * 60;

/** LFT art. 61. */
const DAILY_LIMIT_MINUTES = { day: 8 * 60, mixed: 7.5 * 60, night: 7 * 60 };

export interface Interval {
  start: number;
  end: number;
}

export function measureOverlap(first: Interval, second: Interval): number {
  return Math.max(0, Math.min(first.end, second.end) - Math.max(first.start, second.start));
}

function countNightMinutes(hours: { start: string; end: string }): number {
  const start = countMinutesBetween('00:00', hours.start);
  const end = start + countMinutesBetween(hours.start, hours.end);
  const afterMidnight = { start: start - MINUTES_PER_DAY, end: end - MINUTES_PER_DAY };
  return (
    end - start - measureOverlap({ start, end }, DAYTIME) - measureOverlap(afterMidnight, DAYTIME)
  );
}

/** The ordinary minutes of a workday with these wall-clock hours: day, mixed or night. */
export function getDailyLimitMinutes(periods: { start: string; end: string }[]): number {
  const nightMinutes = periods.reduce((sum, hours) => sum + countNightMinutes(hours), 0);
  if (nightMinutes >= MIN_NIGHT_SHIFT_MINUTES) return DAILY_LIMIT_MINUTES.night;
  return nightMinutes > 0 ? DAILY_LIMIT_MINUTES.mixed : DAILY_LIMIT_MINUTES.day;
}
