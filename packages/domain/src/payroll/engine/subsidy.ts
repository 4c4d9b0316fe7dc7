import { findEmployment } from '../../employees/employment';
import { Decimal, roundMoney, serializeMoney, ZERO } from '../../money';
import { TAX_DAYS_PER_MONTH } from '../dayCounts';
import { getPeriodLength, type DateRange } from '../frequency';
import type { Facts } from '../items/facts';
import type { ResolvedParameters } from '../parameters/validity';
import {
  listEarlierPeriodsOfMonth,
  listLaterPeriodsOfMonth,
  type PaidPeriod,
} from '../payCalendar';
import { applyPercent, calculateExcess } from './arithmetic';
import { calculateMonthlyUma } from './exemptions';
import type { LineInput } from './lineInput';

export interface SubsidyRule {
  taxDays: Decimal;
  monthlyIncomeCap: Decimal;
  /** Not rounded. */
  monthlyAmount: Decimal;
  periodAmount: Decimal;
  /** Those that are paid in the same month. */
  otherPeriods: DateRange[];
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
    otherPeriods: [...listEarlierPeriodsOfMonth(period), ...listLaterPeriodsOfMonth(period)],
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
  // None of it would be applied, so no reversal could take it out of the year's subsidy.
  if (taxableIncome.isZero()) return { subsidy: ZERO, subsidyReversed: ZERO, facts: {} };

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
    const netApplied = new Decimal(monthToDate.netSubsidyApplied);
    if (netApplied.lt(ZERO)) {
      // A later line that was approved first has already reversed this line's subsidy.
      const subsidy = netApplied.negated();
      return grantSubsidy(rule, input, { subsidy, monthIncome, taxDays: rule.taxDays });
    }
    return { subsidy: ZERO, subsidyReversed: netApplied, facts: describeIncome(rule, monthIncome) };
  }

  const taxDays = rule.taxDays.plus(monthToDate.taxDays);
  const entitlement = prorateMonthlyAmount(rule.monthlyAmount, taxDays);
  const subsidy = calculateExcess(entitlement, new Decimal(monthToDate.subsidy));
  return grantSubsidy(rule, input, { subsidy, monthIncome, taxDays });
}

/**
 * True if each of the employee's other payments of the month has a line. Normally that is on the
 * month's last payment, or on their final one.
 */
function isMonthIncomeKnown(rule: SubsidyRule, { employments, monthToDate }: LineInput): boolean {
  const otherPaymentCount = rule.otherPeriods.filter(({ start, end }) =>
    findEmployment(employments, start, end),
  ).length;
  return rule.taxDays.times(otherPaymentCount).lte(monthToDate.taxDays);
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
