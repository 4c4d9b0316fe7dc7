import { addDays, type LocalDate } from '../../calendar';
import { findEmployment } from '../../employees/employment';
import { Decimal, roundMoney, serializeMoney, ZERO } from '../../money';
import { TAX_DAYS_PER_MONTH } from '../dayCounts';
import { getPeriodLength, type DateRange } from '../frequency';
import type { Facts } from '../items/facts';
import type { ResolvedParameters } from '../parameters/validity';
import { isLastPaymentOfMonth, listEarlierPeriodsOfMonth, type PaidPeriod } from '../payCalendar';
import { applyPercent, calculateExcess } from './arithmetic';
import { calculateMonthlyUma } from './exemptions';
import type { LineInput } from './lineInput';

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
  facts: Facts;
}

function prorateMonthlyAmount(monthlyAmount: Decimal, taxDays: Decimal): Decimal {
  const days = Decimal.min(taxDays, TAX_DAYS_PER_MONTH);
  return roundMoney(monthlyAmount.times(days).dividedBy(TAX_DAYS_PER_MONTH));
}

/** Decree of DOF 2024-05-01: a percentage of the monthly UMA, prorated over 30.4 days. */
export function getSubsidyRule({ values }: ResolvedParameters, period: PaidPeriod): SubsidyRule {
  const { frequency, baseDays } = getPeriodLength(period);
  const taxDays = frequency === 'monthly' ? TAX_DAYS_PER_MONTH : new Decimal(baseDays);
  const monthlyAmount = applyPercent(calculateMonthlyUma(values.uma), values.subsidyUmaPercent);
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

function describeIncome(rule: SubsidyRule, monthIncome: Decimal): Facts {
  return {
    monthIncome: serializeMoney(monthIncome),
    incomeCap: serializeMoney(rule.monthlyIncomeCap),
  };
}

function grantSubsidy(
  rule: SubsidyRule,
  { monthToDate }: LineInput,
  { subsidy, monthIncome, taxDays }: Record<'subsidy' | 'monthIncome' | 'taxDays', Decimal>,
): Subsidy {
  const facts = {
    ...describeIncome(rule, monthIncome),
    monthlySubsidy: serializeMoney(rule.monthlyAmount),
    taxDays: taxDays.toFixed(),
    ...(Number(monthToDate.subsidy) > 0 && { earlierSubsidy: monthToDate.subsidy }),
    subsidy: serializeMoney(subsidy),
  };
  return { subsidy, subsidyReversed: ZERO, facts };
}

/** Tests the cap on the period's income, projected to a month. */
function calculateProvisionalSubsidy(
  rule: SubsidyRule,
  input: LineInput,
  taxableIncome: Decimal,
): Subsidy {
  const { taxDays } = rule;
  const monthIncome = roundMoney(taxableIncome.times(TAX_DAYS_PER_MONTH).dividedBy(taxDays));
  if (monthIncome.gt(rule.monthlyIncomeCap)) {
    return { subsidy: ZERO, subsidyReversed: ZERO, facts: describeIncome(rule, monthIncome) };
  }

  const remainingAmount = calculateExcess(
    roundMoney(rule.monthlyAmount),
    new Decimal(input.monthToDate.subsidy),
  );
  const subsidy = Decimal.min(rule.periodAmount, remainingAmount);
  return grantSubsidy(rule, input, { subsidy, monthIncome, taxDays });
}

/** Tests the cap on the month's real income, and corrects the provisional amounts either way. */
function calculateMonthEndSubsidy(
  rule: SubsidyRule,
  input: LineInput,
  taxableIncome: Decimal,
): Subsidy {
  const { monthToDate } = input;
  const monthIncome = taxableIncome.plus(monthToDate.taxable);
  if (monthIncome.gt(rule.monthlyIncomeCap)) {
    const subsidyReversed = Decimal.max(monthToDate.netSubsidyApplied, ZERO);
    return { subsidy: ZERO, subsidyReversed, facts: describeIncome(rule, monthIncome) };
  }

  const taxDays = rule.taxDays.plus(monthToDate.taxDays);
  const entitlement = prorateMonthlyAmount(rule.monthlyAmount, taxDays);
  const subsidy = calculateExcess(entitlement, new Decimal(monthToDate.subsidy));
  return grantSubsidy(rule, input, { subsidy, monthIncome, taxDays });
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
