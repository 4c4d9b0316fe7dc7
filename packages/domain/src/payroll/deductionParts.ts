import { Decimal, serializeMoney } from '../money';
import type { DeductionName, ImssBranch, LineAmounts } from './lineSchemas';

export type DeductionPartName =
  'tax' | 'subsidyApplied' | 'subsidyReversed' | 'creditPayment' | 'damageInsurance' | ImssBranch;

export interface DeductionPart {
  name: DeductionPartName;
  amount: string;
}

/**
 * The non-zero amounts that add up to a deduction, for the screen and the PDF. A deduction that
 * differs from the calculated one, because it was entered or the pay did not cover it, has none.
 */
export function listDeductionParts(line: LineAmounts, deduction: DeductionName): DeductionPart[] {
  const { breakdown } = line;
  if (line[deduction] !== breakdown.calculated[deduction]) return [];

  const partsByDeduction: Record<DeductionName, DeductionPart[]> = {
    isr: [
      { name: 'tax', amount: breakdown.tax },
      { name: 'subsidyApplied', amount: `-${breakdown.subsidyApplied}` },
      { name: 'subsidyReversed', amount: breakdown.subsidyReversed },
    ],
    imss: breakdown.imssBranches.map(({ branch, amount }) => ({ name: branch, amount })),
    infonavit: [
      { name: 'creditPayment', amount: breakdown.creditPayment },
      { name: 'damageInsurance', amount: breakdown.damageInsurance },
    ],
  };
  return partsByDeduction[deduction].filter(({ amount }) => Number(amount) !== 0);
}

export function sumDeductions({ isr, imss, infonavit }: LineAmounts): string {
  return serializeMoney(Decimal.sum(isr, imss, infonavit));
}
