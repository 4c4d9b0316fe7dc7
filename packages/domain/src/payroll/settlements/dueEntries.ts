import type { LocalDate } from '../../calendar';
import { Decimal, ZERO } from '../../money';
import {
  calculateDebtCap,
  calculateDeductionCaps,
  type DeductionCaps,
} from '../engine/deductionCaps';
import type { PayEntry } from '../engine/lineInput';
import type { Pay } from '../engine/pay';
import type { EntryConcept } from '../items/concepts';

/** What is owed to the employer, or for ISR. No later payslip can settle it. */
const balanceConcepts: EntryConcept[] = [
  'overpayment',
  'wageAdvance',
  'loan',
  'damages',
  'annualIsr',
  'isrCredit',
];

/** A daily allowance pays nothing without wage days, and is part of the SDI. */
function appliesWithoutWages({ concept, percent }: PayEntry): boolean {
  return concept === 'dailyAllowance' || (concept === 'alimony' && percent !== null);
}

/** Balances fall due in full, and so do single amounts. A recurring entry needs wage days. */
export function listSettlementEntries(
  entries: PayEntry[],
  terminationDate: LocalDate,
  paysWages: boolean,
): PayEntry[] {
  return entries.flatMap((entry) => {
    const { concept, amount, totalAmount, startDate } = entry;
    if (totalAmount !== null && (amount === totalAmount || balanceConcepts.includes(concept))) {
      return { ...entry, amount: totalAmount, percent: null };
    }
    return startDate <= terminationDate && (paysWages || appliesWithoutWages(entry)) ? entry : [];
  });
}

/**
 * LFT art. 110-I: debts take 30% of the excess over the minimum wage, of the wages and of
 * `benefitPay`, which is so many days of wage too. Severance pay is not a wage.
 */
export function calculateSettlementCaps(
  { timeEarnings: { wagePay }, terms }: Pay,
  benefitPay: Decimal,
): DeductionCaps {
  const caps = calculateDeductionCaps(wagePay, terms);
  if (terms.isMinimumWage) return caps;

  const benefitDays = benefitPay.dividedBy(terms.dailyWage);
  const benefitCap = calculateDebtCap(benefitPay, benefitDays, terms.minimumWage);
  return { ...caps, debts: Decimal.add(caps.debts ?? ZERO, benefitCap) };
}
