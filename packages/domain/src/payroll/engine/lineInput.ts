import type { LocalDate } from '../../calendar';
import type { Employment } from '../../employees/employment';
import type { WithholdingNotice } from '../../employees/infonavitCredit';
import type { WageZone } from '../../projects/plantSchemas';
import type { EnteredValues } from '../lineSchemas';

export interface DatedWage {
  validFrom: LocalDate;
  dailyWage: string;
}

export interface InfonavitCredit {
  /** Latest first. */
  notices: WithholdingNotice[];
  /** The first days of the bimesters whose damage insurance is on another line. */
  insuredBimesters: LocalDate[];
}

/** The sums of the employee's other lines that are paid in the same month. */
export interface MonthToDate {
  gross: string;
  taxDays: string;
  subsidy: string;
  /** The subsidy that reduced a tax, less what has been reversed. */
  netSubsidyApplied: string;
}

export const EMPTY_MONTH: MonthToDate = {
  gross: '0',
  taxDays: '0',
  subsidy: '0',
  netSubsidyApplied: '0',
};

/** What the engine needs to know about one employee, who is employed on a day of the period. */
export interface LineInput {
  employments: Employment[];
  /** Latest first. The earliest also applies before its date. Without any, the wage is zero. */
  wages: DatedWage[];
  wageZone: WageZone;
  workDaysPerWeek: number;
  appliesSubsidy: boolean;
  credit: InfonavitCredit | null;
  /** Ascending, from the first day of the month in which the period starts. */
  absenceDates: LocalDate[];
  /** Calendar days on an IMSS certificate. None of them is in `absenceDates`. */
  sickDates?: LocalDate[];
  monthToDate: MonthToDate;
  entered: EnteredValues;
}
