import { Decimal, serializeMoney, sumValues } from '../../money';
import type { LineAmounts } from '../lineSchemas';
import type { PayItem } from './schemas';

export type ItemizedLine = Pick<LineAmounts, 'items' | 'gross' | 'net'>;

export function getTotalDeductions({ gross, net }: Pick<LineAmounts, 'gross' | 'net'>): string {
  return serializeMoney(Decimal.sub(gross, net));
}

export function sumEarnings(items: PayItem[], part: 'taxable' | 'exempt'): string {
  const earnings = items.filter(({ kind }) => kind === 'earning');
  return serializeMoney(sumValues(earnings.map((item) => item[part])));
}
