import { findEmployment } from '../../employees/employment';
import { Decimal, sumValues } from '../../money';
import { getDailyWage } from '../engine/lineInput';
import type { SkipReason } from './schemas';
import type { AnnualRules, YearFigures } from './yearFigures';

const INCOME_LIMIT = 400_000;

/** LISR art. 96 withheld nothing from those wages, and the annual table would charge it after all. */
function hasEarnedMinimumWage(
  { start, end, minimumWages }: AnnualRules,
  figures: YearFigures,
): boolean {
  const laterWages = figures.wages.filter(({ validFrom }) => start < validFrom && validFrom <= end);
  return [getDailyWage(figures, start), ...laterWages.map(({ dailyWage }) => dailyWage)].some(
    (dailyWage) => new Decimal(dailyWage).lte(minimumWages[figures.wageZone]),
  );
}

/** LISR art. 97: why the employer does not adjust this employee's year, or null if it does. */
export function findSkipReason(rules: AnnualRules, figures: YearFigures): SkipReason | null {
  const { start, decemberStart, end } = rules;
  const { firstUnpaidDate, openingTaxable, lineTaxable, taxableSeverance } = figures;
  const employment = findEmployment(figures.employments, start, end);

  if (!employment || employment.hireDate > start) return 'hiredLate';
  if ((employment.terminationDate ?? end) < decemberStart) return 'leftEarly';
  if (figures.filesOwnReturn) return 'ownReturn';
  if (firstUnpaidDate !== null && firstUnpaidDate < decemberStart) return 'incompleteYear';
  if (sumValues([openingTaxable, lineTaxable, taxableSeverance]).gt(INCOME_LIMIT)) {
    return 'overIncomeLimit';
  }
  return hasEarnedMinimumWage(rules, figures) ? 'minimumWage' : null;
}
