import { z } from 'zod';
import { dateSchema, type LocalDate } from '../../calendar';
import { describeIssue } from '../../validation';
import { obligationKinds } from './schemas';
import { stateCodes, states } from './states';

/** The first whole year of ICSOE and SISUB, the newest obligations. */
const FIRST_YEAR = 2022;
const MAX_ADDED_HOLIDAY_COUNT = 150;

/** The earliest day of any state, so that a company that follows it is never late. */
const FALLBACK_ISN_DUE_DAY = 10;
/** The rate of most states. */
const FALLBACK_ISN_PERCENT = '3';
/** LSS art. 73: the mean premium of class III, the middle one of five. */
const FALLBACK_WORK_RISK_PERCENT = '2.5984';
/** LSS art. 74. No state's ISN is near it. */
const MAX_PERCENT = 15;

const percentSchema = z
  .string()
  .trim()
  .refine(
    (text) => /^\d{1,2}(\.\d{1,5})?$/.test(text) && Number(text) <= MAX_PERCENT,
    describeIssue(
      'INVALID_EMPLOYER_RATE',
      `must be a decimal string of at most ${MAX_PERCENT} with at most 5 decimals`,
      { parameters: { maximum: MAX_PERCENT } },
    ),
  );

/** A null day or rate means the default. */
export const calendarSettingsSchema = z.object({
  /** The calendar has what falls due from this day on. */
  startDate: dateSchema.refine(
    (date) => date >= `${FIRST_YEAR}-01-01`,
    describeIssue('CALENDAR_START_TOO_EARLY', `must be in ${FIRST_YEAR} or later`, {
      parameters: { year: FIRST_YEAR },
    }),
  ),
  disabledKinds: z.array(z.enum(obligationKinds)).max(obligationKinds.length),
  /** Null for a company that is not a REPSE provider. */
  repseStartDate: dateSchema.nullable(),
  usesSixthDigit: z.boolean(),
  addedHolidays: z.array(dateSchema).max(MAX_ADDED_HOLIDAY_COUNT),
  state: z.enum(stateCodes).nullable(),
  isnDueDay: z.number().int().min(1).max(31).nullable(),
  isnPercent: percentSchema.nullable(),
  workRiskPercent: percentSchema.nullable(),
});
export type CalendarSettings = z.infer<typeof calendarSettingsSchema>;

export const calendarSettingsChangesSchema = calendarSettingsSchema.partial();
export type CalendarSettingsChanges = z.infer<typeof calendarSettingsChangesSchema>;

/** Everything about a company that decides its obligations and their dates. */
export interface Taxpayer extends CalendarSettings {
  rfc: string;
}

export function createDefaultSettings(creationDate: LocalDate): CalendarSettings {
  return {
    startDate: creationDate,
    disabledKinds: [],
    repseStartDate: null,
    usesSixthDigit: false,
    addedHolidays: [],
    state: null,
    isnDueDay: null,
    isnPercent: null,
    workRiskPercent: null,
  };
}

type IsnDueDaySettings = Pick<CalendarSettings, 'state' | 'isnDueDay'>;

/** The company's own day or else its state's. Null if neither is known. */
export function findIsnDueDay({ state, isnDueDay }: IsnDueDaySettings): number | null {
  return isnDueDay ?? (state && states[state].isnDueDay);
}

export function getIsnDueDay(settings: IsnDueDaySettings): number {
  return findIsnDueDay(settings) ?? FALLBACK_ISN_DUE_DAY;
}

export function getIsnPercent(settings: Pick<CalendarSettings, 'state' | 'isnPercent'>): string {
  const { state, isnPercent } = settings;
  return isnPercent ?? (state ? states[state].isnPercent : FALLBACK_ISN_PERCENT);
}

export function getWorkRiskPercent(settings: Pick<CalendarSettings, 'workRiskPercent'>): string {
  return settings.workRiskPercent ?? FALLBACK_WORK_RISK_PERCENT;
}
