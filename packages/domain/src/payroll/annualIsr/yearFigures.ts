import type { LocalDate } from '../../calendar';
import type { Employment } from '../../employees/employment';
import type { WageZone } from '../../projects/plantSchemas';
import { getYear, getYearRange } from '../aguinaldo/workedDays';
import { scaleTaxTable, type TaxTable } from '../engine/isr';
import type { DatedWage } from '../engine/lineInput';
import { minimumWageNames, type ParameterEntry } from '../parameters/schemas';
import { getLatestEntry } from '../parameters/validity';
import type { AnnualIsr } from './schemas';

type StoredFigure =
  | 'id'
  | 'name'
  | 'filesOwnReturn'
  | 'firstUnpaidDate'
  | 'openingTaxable'
  | 'lineTaxable'
  | 'withheldIsr'
  | 'appliedAmount'
  | 'paidAmount';

/** One employee's sums over the approved lines that are paid in a year, and the opening figures. */
export interface YearFigures extends Pick<AnnualIsr, StoredFigure> {
  /** Both latest first. */
  employments: Employment[];
  wages: DatedWage[];
  wageZone: WageZone;
  subsidy: string;
  taxableSeverance: string;
  /** On the line that paid the severance. */
  severanceDailyWage: string;
}

export interface AnnualRules {
  start: LocalDate;
  decemberStart: LocalDate;
  end: LocalDate;
  annualTable: TaxTable;
  minimumWages: Record<WageZone, string>;
}

export function getDecemberStart(year: number): LocalDate {
  return `${year}-12-01`;
}

/** A year can be adjusted from its December on. */
export function getLatestTaxYear(today: LocalDate): number {
  const year = getYear(today);
  return today >= getDecemberStart(year) ? year : year - 1;
}

/** The parameters are those of the year's last day. */
export function deriveAnnualRules(year: number, entries: ParameterEntry[]): AnnualRules {
  const { start, end } = getYearRange(year);
  return {
    start,
    decemberStart: getDecemberStart(year),
    end,
    annualTable: scaleTaxTable(getLatestEntry(entries, 'isrTableAnnual', end).value, 1),
    minimumWages: {
      general: getLatestEntry(entries, minimumWageNames.general, end).value,
      northernBorder: getLatestEntry(entries, minimumWageNames.northernBorder, end).value,
    },
  };
}
