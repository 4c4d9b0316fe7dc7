import { serializeMoney, sumValues } from '../../money';

export function sumAmounts(payments: { amount: string }[]): string {
  return serializeMoney(sumValues(payments.map(({ amount }) => amount)));
}
