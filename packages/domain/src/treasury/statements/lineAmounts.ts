import { negateAmount, serializeMoney, sumValues } from '../../money';

interface SignedAmount {
  amount: string;
}

export function isCharge({ amount }: SignedAmount): boolean {
  return amount.startsWith('-');
}

export function getUnsignedAmount({ amount }: SignedAmount): string {
  return amount.replace('-', '');
}

/** Both totals are positive. */
export function sumLines(lines: SignedAmount[]): { depositTotal: string; chargeTotal: string } {
  const deposits = lines.filter((line) => !isCharge(line));
  return {
    depositTotal: serializeMoney(sumValues(deposits.map(({ amount }) => amount))),
    chargeTotal: negateAmount(sumValues(lines.filter(isCharge).map(({ amount }) => amount))),
  };
}
