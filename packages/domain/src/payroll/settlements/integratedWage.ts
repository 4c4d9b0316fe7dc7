import { Decimal, roundMoney, serializeMoney, ZERO } from '../../money';
import { calculateFixedWage } from '../engine/sbc';
import type { WageTerms } from '../engine/wageTerms';
import type { Facts } from '../items/facts';
import { serializeQuantity, type VariablePayRecord } from './settlementInput';

/** LFT art. 89. */
const AVERAGED_DAY_COUNT = 30;

export interface IntegratedWage {
  amount: Decimal;
  facts: Facts;
}

/**
 * LFT art. 89: the daily average of the last 30 days worked. `records` are latest first. The one in
 * which those days begin counts in proportion.
 */
export function calculateAverageVariablePay(records: VariablePayRecord[]): Decimal {
  let total = ZERO;
  let dayCount = 0;
  for (const { variablePay, wageDays } of records) {
    if (dayCount === AVERAGED_DAY_COUNT) break;
    const countedDays = Math.min(Number(wageDays), AVERAGED_DAY_COUNT - dayCount);
    const share = Number(wageDays) === 0 ? 1 : Decimal.div(countedDays, wageDays);
    total = total.plus(Decimal.mul(variablePay, share));
    dayCount += countedDays;
  }
  return dayCount === 0 ? ZERO : roundMoney(Decimal.max(total, ZERO).dividedBy(dayCount));
}

/** LFT arts. 84 and 89: the SDI. Unlike the SBC, it has the exact factor and no cap. */
export function calculateIntegratedWage(
  { dailyWage, dailyAllowance }: Pick<WageTerms, 'dailyWage' | 'dailyAllowance'>,
  exactFactor: Decimal,
  averageVariablePay: Decimal,
): IntegratedWage {
  const amount = calculateFixedWage(dailyWage, exactFactor, dailyAllowance).plus(
    averageVariablePay,
  );
  const facts = {
    dailyWage: serializeMoney(dailyWage),
    integrationFactor: serializeQuantity(exactFactor),
    ...(!dailyAllowance.isZero() && { dailyAllowance: serializeMoney(dailyAllowance) }),
    ...(!averageVariablePay.isZero() && { averageVariablePay: serializeMoney(averageVariablePay) }),
    integratedWage: serializeMoney(amount),
  };
  return { amount, facts };
}
