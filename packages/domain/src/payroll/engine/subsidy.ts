import { Decimal, roundMoney } from '../../money';
import type { PeriodLength } from '../frequency';
import type { ResolvedParameters } from '../parameters/validity';
import { applyPercent, calculateExcess, ZERO } from './arithmetic';

const TAX_DAYS_PER_MONTH = new Decimal('30.4');

export interface SubsidyRule {
  taxDays: Decimal;
  monthlyIncomeCap: Decimal;
  monthlyAmount: Decimal;
  periodAmount: Decimal;
}

/** Decree of DOF 2024-05-01: a percentage of the monthly UMA, prorated over 30.4 days. */
export function getSubsidyRule(
  { values }: ResolvedParameters,
  { frequency, baseDays }: PeriodLength,
): SubsidyRule {
  const taxDays = frequency === 'monthly' ? TAX_DAYS_PER_MONTH : new Decimal(baseDays);
  const monthlyUma = roundMoney(values.uma.times(TAX_DAYS_PER_MONTH));
  const monthlyAmount = applyPercent(monthlyUma, values.subsidyUmaPercent);
  return {
    taxDays,
    monthlyIncomeCap: values.subsidyIncomeCap,
    monthlyAmount: roundMoney(monthlyAmount),
    periodAmount: roundMoney(monthlyAmount.times(taxDays).dividedBy(TAX_DAYS_PER_MONTH)),
  };
}

/** The same decree: nothing above the income cap, and at most `monthlyAmount` in one month. */
export function calculateSubsidy(
  rule: SubsidyRule,
  taxableIncome: Decimal,
  earlierSubsidy: Decimal,
): Decimal {
  const monthlyIncome = roundMoney(taxableIncome.times(TAX_DAYS_PER_MONTH).dividedBy(rule.taxDays));
  if (monthlyIncome.gt(rule.monthlyIncomeCap)) return ZERO;
  return Decimal.min(rule.periodAmount, calculateExcess(rule.monthlyAmount, earlierSubsidy));
}
