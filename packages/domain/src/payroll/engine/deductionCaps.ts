import { roundMoney, ZERO, type Decimal } from '../../money';
import type { Concept } from '../items/concepts';
import { applyPercent, calculateExcess } from './arithmetic';
import type { WagePay } from './wagePay';
import type { WageTerms } from './wageTerms';

type CapName = 'fonacot' | 'unionDues' | 'debts' | 'savingsBank';

/** What each group of deductions may still take. A group that is left out has no cap. */
export type DeductionCaps = Partial<Record<CapName, Decimal>>;

/** The concepts of one group share its cap. */
export const capNames: Partial<Record<Concept, CapName>> = {
  fonacot: 'fonacot',
  unionDues: 'unionDues',
  overpayment: 'debts',
  wageAdvance: 'debts',
  loan: 'debts',
  damages: 'debts',
  savingsBank: 'savingsBank',
};

/** LFT arts. 97-IV and 110-VII: 20% of the wage, and 10% at the minimum wage. */
function calculateFonacotCap(wagePay: Decimal, isMinimumWage: boolean): Decimal {
  return roundMoney(applyPercent(wagePay, isMinimumWage ? 10 : 20));
}

/** LFT arts. 110-I and 110-IV: 30% of what the pay exceeds the minimum wage by. */
export function calculateDebtCap(pay: Decimal, dayCount: Decimal, minimumWage: Decimal): Decimal {
  return roundMoney(applyPercent(calculateExcess(pay, minimumWage.times(dayCount)), 30));
}

/** LFT art. 97 allows no union dues, debts or savings bank at the minimum wage. */
export function calculateDeductionCaps(
  { amount, daysWorked, dailyWage }: WagePay,
  { minimumWage, isMinimumWage }: WageTerms,
): DeductionCaps {
  const fonacot = calculateFonacotCap(amount, isMinimumWage);
  if (isMinimumWage) return { fonacot, unionDues: ZERO, debts: ZERO, savingsBank: ZERO };

  const debts = calculateDebtCap(dailyWage.times(daysWorked), daysWorked, minimumWage);
  return { fonacot, debts, savingsBank: debts };
}
