import { addDays, countDays, parseLocalDate, type LocalDate } from '../../calendar';
import { serializeMoney, sumValues, type Decimal } from '../../money';
import { TAX_DAYS_PER_MONTH, WAGE_DAYS_PER_MONTH } from '../dayCounts';
import { getBimester } from '../engine/periodRules';
import { baseDaysByFrequency, type PayFrequency } from '../frequency';
import { exemptFigureNames, type Figures } from './figures';
import type { GivenOpening, OpeningRecords } from './types';

/** For a pay group without a frequency. */
function inferFrequency(asOf: LocalDate): PayFrequency {
  const endsHalfMonth = asOf.endsWith('-15') || addDays(asOf, 1).endsWith('-01');
  return endsHalfMonth ? 'semimonthly' : 'weekly';
}

function countEmployedDays(start: LocalDate, asOf: LocalDate, hireDate: LocalDate): number {
  return countDays(hireDate > start ? hireDate : start, asOf);
}

/** RLISR art. 176: each of the month's payments through `asOf` counts the days of a whole period. */
export function deriveMonthTaxDays(
  asOf: LocalDate,
  { frequency, firstHireDate }: Pick<OpeningRecords, 'frequency' | 'firstHireDate'>,
): string {
  const baseDays = baseDaysByFrequency[frequency ?? inferFrequency(asOf)];
  if (baseDays === WAGE_DAYS_PER_MONTH) return TAX_DAYS_PER_MONTH.toFixed();

  const monthStart = addDays(asOf, 1 - parseLocalDate(asOf).day);
  const dayCount = countEmployedDays(monthStart, asOf, firstHireDate);
  // The 31st belongs to the month's last half or third.
  const dividesMonth = WAGE_DAYS_PER_MONTH % baseDays === 0;
  const countedDays = dividesMonth && asOf.endsWith('-31') ? Math.max(1, dayCount - 1) : dayCount;
  return String(baseDays * Math.ceil(countedDays / baseDays));
}

/** The year's taxable and exempt amounts. */
export function sumYearIncome(figures: Figures): Decimal {
  return sumValues(exemptFigureNames.map((name) => figures[name] ?? 0)).plus(
    figures.yearTaxable ?? 0,
  );
}

/** Adds the figures that follow from the given ones, where the file leaves them out. */
export function deriveFigures(
  { asOf, givenFigures }: GivenOpening,
  records: OpeningRecords,
): Figures {
  const figures = { ...givenFigures };
  const yearIncome = sumYearIncome(figures);
  if (yearIncome.gt(0)) figures.yearGross ??= serializeMoney(yearIncome);
  if (figures.monthSubsidy) figures.monthSubsidyApplied ??= figures.monthSubsidy;
  if (figures.monthTaxable) figures.monthTaxDays ??= deriveMonthTaxDays(asOf, records);
  if (figures.bimesterVariablePay) {
    const { start } = getBimester(asOf);
    figures.bimesterWageDays ??= String(countEmployedDays(start, asOf, records.firstHireDate));
  }
  return figures;
}
