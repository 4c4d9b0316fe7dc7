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

/** A null `isnDueDay` means the default. */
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
