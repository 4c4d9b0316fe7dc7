import { Decimal, roundMoney, serializeMoney, ZERO, type DecimalValue } from '../../money';
import { WAGE_DAYS_PER_MONTH } from '../dayCounts';
import { calculateExcess } from '../engine/arithmetic';
import type { LineResult } from '../engine/assembleLine';
import { calculateBenefitExempt, getYearlyLimit } from '../engine/exemptions';
import { createEarning } from '../engine/item';
import { getFinalTerms } from '../engine/pay';
import type { PeriodRules } from '../engine/periodRules';
import type { ItemPart } from '../items/schemas';
import { minimumWageNames, type ParameterEntry } from '../parameters/schemas';
import { getLatestEntry } from '../parameters/validity';
import { assembleYearlyLine, type YearlyInput } from '../yearlyRuns/yearlyLine';
import type { PtuShare } from './distribution';

const CAP_IN_MONTHS = 3;

export interface PtuInput extends YearlyInput {
  ptu: PtuShare;
}

function prorateAmount(amount: Decimal, part: DecimalValue, total: DecimalValue): Decimal {
  if (ZERO.equals(total)) return ZERO;
  return roundMoney(amount.times(part).dividedBy(total));
}

/**
 * LFT art. 123: half of the fund by days, and half by wages. LFT art. 127-VIII: at most three months'
 * wage or the average PTU of the last three years, whichever is higher.
 */
export function calculatePtu(share: PtuShare): { amount: Decimal; parts: ItemPart[] } {
  const { workedDays, totalDays, yearWages, totalWages, wageCap, dailyWage, averagePtu } = share;
  const half = Decimal.div(share.fund, 2);
  const byDays = prorateAmount(half, workedDays, totalDays);
  const byWages = prorateAmount(half, yearWages, totalWages);
  const threeMonthsWage = Decimal.mul(dailyWage, CAP_IN_MONTHS * WAGE_DAYS_PER_MONTH);
  const cap = Decimal.max(threeMonthsWage, averagePtu ?? 0);
  const excess = calculateExcess(byDays.plus(byWages), cap);

  const halfOfFund = serializeMoney(half);
  const parts: ItemPart[] = [
    {
      name: 'shareByDays',
      amount: serializeMoney(byDays),
      facts: { halfOfFund, workedDays: String(workedDays), totalDays: String(totalDays) },
    },
    {
      name: 'shareByWages',
      amount: serializeMoney(byWages),
      facts: { halfOfFund, ...(wageCap !== null && { wageCap }), yearWages, totalWages },
    },
  ];
  if (!excess.isZero()) {
    const facts = {
      dailyWage,
      threeMonthsWage: serializeMoney(threeMonthsWage),
      ...(averagePtu !== null && { averagePtu }),
      cap: serializeMoney(cap),
    };
    parts.push({ name: 'excessOverPtuCap', amount: serializeMoney(excess.negated()), facts });
  }
  return { amount: byDays.plus(byWages).minus(excess), parts };
}

/** A former employee's last wage is compared with the minimum wage of their last day. */
function earnsMinimumWage(rules: PeriodRules, entries: ParameterEntry[], input: PtuInput): boolean {
  const { date, dailyWage } = getFinalTerms(rules, input);
  return dailyWage.lte(getLatestEntry(entries, minimumWageNames[input.wageZone], date).value);
}

/** LISR art. 93-XIV exempts 15 UMA, and art. 93-I all of it at the minimum wage. */
export function calculatePtuLine(
  rules: PeriodRules,
  entries: ParameterEntry[],
  input: PtuInput,
): LineResult {
  const { amount, parts } = calculatePtu(input.ptu);
  const { uma } = rules.paymentParameters.values;
  const limit = getYearlyLimit('ptu', uma, input.yearToDate.exemptPtu);
  const statutoryAmount = earnsMinimumWage(rules, entries, input) ? amount : ZERO;
  const item = createEarning('ptu', amount, {
    exempt: calculateBenefitExempt(amount, limit, statutoryAmount),
    facts: { exemptionLimit: serializeMoney(Decimal.max(limit, statutoryAmount)) },
    parts,
  });
  return assembleYearlyLine(rules, input, item);
}
