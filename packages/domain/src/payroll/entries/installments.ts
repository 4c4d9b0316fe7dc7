import { Decimal, serializeMoney, type DecimalValue } from '../../money';

export interface InstallmentPlan {
  count: number;
  /** Every installment but the last. */
  amount: string;
  lastAmount: string;
}

/** Rounded up, so that the last installment is the smaller one and no centavo is left after it. */
export function calculateInstallment(balance: DecimalValue, installmentCount: number): string {
  return new Decimal(balance).dividedBy(installmentCount).toFixed(2, Decimal.ROUND_UP);
}

/** How a positive `balance` is paid if no cap reduces an installment. */
export function planInstallments(balance: DecimalValue, amount: string): InstallmentPlan {
  const count = new Decimal(balance).dividedBy(amount).ceil();
  const lastAmount = new Decimal(balance).minus(count.minus(1).times(amount));
  return { count: count.toNumber(), amount, lastAmount: serializeMoney(lastAmount) };
}
