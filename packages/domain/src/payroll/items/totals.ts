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

/** False for a run such as the aguinaldo, which has no days, SBC or contributions. */
export function paysWages({ items }: Pick<LineAmounts, 'items'>): boolean {
  return items.some(({ concept }) => concept === 'wage');
}
