import { addCalendarMonths, addDays, type LocalDate } from '../../calendar';
import { addBusinessDays } from '../../compliance/calendar/businessDays';
import { getBimester, type PeriodDay } from '../engine/periodRules';
import type { DateRange } from '../frequency';
import type { ParameterEntry } from '../parameters/schemas';
import { resolveParameters } from '../parameters/validity';
import type { WageZones } from '../wageZones';

/** LSS arts. 15-I and 34. */
const FILING_BUSINESS_DAY_COUNT = 5;

/** What all employees of a company have in common. Each function calculates once for a date. */
export interface CoverageRules {
  mainRegistrationId: string;
  wageZones: WageZones;
  /** The days on which a bimester or a parameter starts. */
  changeDates: LocalDate[];
  getDay: (date: LocalDate) => PeriodDay;
  getPreviousDate: (date: LocalDate) => LocalDate;
  getNextDate: (date: LocalDate) => LocalDate;
  /** The fifth business day after `date`. */
  getDeadline: (date: LocalDate) => LocalDate;
}

function cacheByDate<Value>(calculate: (date: LocalDate) => Value): (date: LocalDate) => Value {
  const values = new Map<LocalDate, Value>();
  return (date) => {
    const value = values.get(date) ?? calculate(date);
    values.set(date, value);
    return value;
  };
}

/** Of the bimesters that include a day of `range`. */
export function listBimesterStarts({ start, end }: DateRange): LocalDate[] {
  const starts = [];
  for (let date = getBimester(start).start; date <= end; date = addCalendarMonths(date, 2)) {
    starts.push(date);
  }
  return starts;
}

export function createCoverageRules(
  company: Pick<CoverageRules, 'mainRegistrationId' | 'wageZones'>,
  entries: ParameterEntry[],
  range: DateRange,
): CoverageRules {
  const changeDates = [...listBimesterStarts(range), ...entries.map(({ validFrom }) => validFrom)];
  return {
    ...company,
    changeDates: [...new Set(changeDates)],
    getDay: cacheByDate((date) => ({
      date,
      bimester: getBimester(date),
      parameters: resolveParameters(entries, date),
    })),
    getPreviousDate: cacheByDate((date) => addDays(date, -1)),
    getNextDate: cacheByDate((date) => addDays(date, 1)),
    getDeadline: cacheByDate((date) => addBusinessDays(date, FILING_BUSINESS_DAY_COUNT, [])),
  };
}
