import { addDays, type LocalDate } from '../../calendar';
import { findEmployment } from '../../employees/employment';
import { Decimal, roundMoney, ZERO } from '../../money';
import { getPeriodLength, type DateRange } from '../frequency';
import type { ResolvedParameters } from '../parameters/validity';
import { isLastPaymentOfMonth, listEarlierPeriodsOfMonth } from '../payCalendar';
import type { PeriodDates } from '../periodSchemas';
import { applyPercent, calculateExcess } from './arithmetic';
import type { LineInput } from './lineInput';

const TAX_DAYS_PER_MONTH = new Decimal('30.4');

export interface SubsidyRule {
  taxDays: Decimal;
  monthlyIncomeCap: Decimal;
  /** Not rounded. */
  monthlyAmount: Decimal;
  periodAmount: Decimal;
  isLastPaymentOfMonth: boolean;
  nextPeriodStart: LocalDate;
  earlierPeriods: DateRange[];
}

export interface Subsidy {
  subsidy: Decimal;
  /** The subsidy of the month's earlier lines, if the month's income has passed the cap. */
  subsidyReversed: Decimal;
}

export const NO_SUBSIDY: Subsidy = { subsidy: ZERO, subsidyReversed: ZERO };

function prorateMonthlyAmount(monthlyAmount: Decimal, taxDays: Decimal): Decimal {
  const days = Decimal.min(taxDays, TAX_DAYS_PER_MONTH);
  return roundMoney(monthlyAmount.times(days).dividedBy(TAX_DAYS_PER_MONTH));
}

/** Decree of DOF 2024-05-01: a percentage of the monthly UMA, prorated over 30.4 days. */
export function getSubsidyRule({ values }: ResolvedParameters, period: PeriodDates): SubsidyRule {
  const { frequency, baseDays } = getPeriodLength(period);
  const taxDays = frequency === 'monthly' ? TAX_DAYS_PER_MONTH : new Decimal(baseDays);
  const monthlyUma = roundMoney(values.uma.times(TAX_DAYS_PER_MONTH));
  const monthlyAmount = applyPercent(monthlyUma, values.subsidyUmaPercent);
  return {
    taxDays,
    monthlyIncomeCap: values.subsidyIncomeCap,
    monthlyAmount,
    periodAmount: prorateMonthlyAmount(monthlyAmount, taxDays),
    isLastPaymentOfMonth: isLastPaymentOfMonth(period),
    nextPeriodStart: addDays(period.end, 1),
    earlierPeriods: listEarlierPeriodsOfMonth(period),
  };
}

/** Tests the cap on the period's income, projected to a month. */
function calculateProvisionalSubsidy(
  rule: SubsidyRule,
  { monthToDate }: LineInput,
  taxableIncome: Decimal,
): Subsidy {
  const monthlyIncome = roundMoney(taxableIncome.times(TAX_DAYS_PER_MONTH).dividedBy(rule.taxDays));
  if (monthlyIncome.gt(rule.monthlyIncomeCap)) return NO_SUBSIDY;

  const remainingAmount = calculateExcess(
    roundMoney(rule.monthlyAmount),
    new Decimal(monthToDate.subsidy),
  );
  return { subsidy: Decimal.min(rule.periodAmount, remainingAmount), subsidyReversed: ZERO };
}

/** Tests the cap on the month's real income, and corrects the provisional amounts either way. */
function calculateMonthEndSubsidy(
  rule: SubsidyRule,
  { monthToDate }: LineInput,
  taxableIncome: Decimal,
): Subsidy {
  if (taxableIncome.plus(monthToDate.gross).gt(rule.monthlyIncomeCap)) {
    return { subsidy: ZERO, subsidyReversed: Decimal.max(monthToDate.netSubsidyApplied, ZERO) };
  }

  const taxDays = rule.taxDays.plus(monthToDate.taxDays);
  const entitlement = prorateMonthlyAmount(rule.monthlyAmount, taxDays);
  const subsidy = calculateExcess(entitlement, new Decimal(monthToDate.subsidy));
  return { subsidy, subsidyReversed: ZERO };
}

/**
 * True on the month's last payment and on an employee's final one, unless an earlier payment has no
 * line, as in the month in which a company starts here.
 */
function isMonthIncomeKnown(rule: SubsidyRule, { employments, monthToDate }: LineInput): boolean {
  const isFinalPayment = !findEmployment(employments, rule.nextPeriodStart);
  if (!rule.isLastPaymentOfMonth && !isFinalPayment) return false;

  const earlierPaymentCount = rule.earlierPeriods.filter(({ start, end }) =>
    findEmployment(employments, start, end),
  ).length;
  return rule.taxDays.times(earlierPaymentCount).lte(monthToDate.taxDays);
}

/** The same decree: nothing above the monthly income cap, and at most `monthlyAmount` in a month. */
export function calculateSubsidy(
  rule: SubsidyRule,
  input: LineInput,
  taxableIncome: Decimal,
): Subsidy {
  const result = isMonthIncomeKnown(rule, input)
    ? calculateMonthEndSubsidy(rule, input, taxableIncome)
    : calculateProvisionalSubsidy(rule, input, taxableIncome);
  return input.appliesSubsidy ? result : { ...result, subsidy: ZERO };
}
