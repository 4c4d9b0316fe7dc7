import { countDays, parseLocalDate, type LocalDate } from '../../calendar';
import type { FieldErrors } from '../../errors';
import { Decimal, serializeMoney } from '../../money';
import { getBimester } from '../engine/periodRules';
import { sumYearIncome } from './deriveFigures';
import { openingFigures, type FigureName } from './figures';
import type { GivenOpening, OpeningRecords, ResolvedOpening } from './types';

/** Three biweekly payments. */
const MAX_MONTH_TAX_DAYS = 42;

/** The first of each pair is a part of the second. */
const partsAndWholes: [FigureName, FigureName][] = [
  ['yearWagePay', 'yearGross'],
  ['yearAguinaldo', 'yearGross'],
  ['yearIsr', 'yearTaxable'],
  ['monthTaxable', 'yearTaxable'],
  ['monthIsr', 'monthTaxable'],
  ['monthIsr', 'yearIsr'],
  ['monthSubsidy', 'monthTaxable'],
  ['monthSubsidy', 'yearSubsidy'],
  ['monthSubsidyApplied', 'monthSubsidy'],
];

/** Earlier in the year, an exempt aguinaldo can be that of a previous employment's settlement. */
const decemberPartsAndWholes: typeof partsAndWholes = [
  ...partsAndWholes,
  ['exemptAguinaldo', 'yearAguinaldo'],
];

export function findDateErrors(
  { asOf }: GivenOpening,
  { firstHireDate, latestAsOf }: OpeningRecords,
): FieldErrors {
  if (asOf < firstHireDate) {
    const detail = `is before hireDate ${firstHireDate}`;
    return { asOf: { code: 'OPENING_BEFORE_HIRE', detail, parameters: { date: firstHireDate } } };
  }
  if (latestAsOf === null || asOf <= latestAsOf) return {};

  const detail = `overlaps an approved period; must be ${latestAsOf} or earlier`;
  return { asOf: { code: 'OPENING_OVERLAPS_PERIOD', detail, parameters: { date: latestAsOf } } };
}

const dayCountLimits: [FigureName, (asOf: LocalDate) => number][] = [
  ['yearAbsenceCount', (asOf) => parseLocalDate(asOf).ordinal],
  ['monthTaxDays', () => MAX_MONTH_TAX_DAYS],
  // A half-month that is paid in the bimester can start before it.
  ['bimesterWageDays', (asOf) => countDays(getBimester(asOf).start, asOf) + 15],
];

function findDayCountErrors({ asOf, figures }: ResolvedOpening): FieldErrors {
  const errors: FieldErrors = {};
  for (const [name, getMaximum] of dayCountLimits.filter(([name]) => figures[name])) {
    const maximum = getMaximum(asOf);
    if (Number(figures[name]) <= maximum) continue;
    errors[name] = { code: 'TOO_BIG', detail: `exceeds ${maximum}`, parameters: { maximum } };
  }
  return errors;
}

export function findContradictions(opening: ResolvedOpening): FieldErrors {
  const { figures } = opening;
  const errors = findDayCountErrors(opening);
  const isDecember = parseLocalDate(opening.asOf).month === 12;
  for (const [part, whole] of isDecember ? decemberPartsAndWholes : partsAndWholes) {
    const amount = figures[whole] ?? '0.00';
    if (new Decimal(figures[part] ?? 0).lte(amount)) continue;
    const { es, en } = openingFigures[whole];
    const parameters = { es, en, amount, currency: 'MXN' };
    errors[part] ??= {
      code: 'EXCEEDS_OTHER_FIGURE',
      detail: `exceeds ${whole} ${amount}`,
      parameters,
    };
  }

  const amount = serializeMoney(sumYearIncome(figures));
  if (new Decimal(figures.yearGross ?? 0).lt(amount)) {
    const detail = `is less than the taxable and exempt amounts, which sum to ${amount}`;
    errors.yearGross = {
      code: 'GROSS_BELOW_PARTS',
      detail,
      parameters: { amount, currency: 'MXN' },
    };
  }
  return errors;
}
