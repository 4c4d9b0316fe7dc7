import { Decimal, serializeMoney } from '../../money';
import { isPending } from './adjustment';
import type { AnnualIsr, AnnualIsrSummary } from './schemas';

export const EMPTY_SUMMARY: AnnualIsrSummary = {
  counts: { due: 0, credit: 0, even: 0, skipped: 0 },
  dueTotal: '0.00',
  creditTotal: '0.00',
  pendingCount: 0,
  appliedCount: 0,
  paidCount: 0,
  provisionalCount: 0,
};

export function addToSummary(summary: AnnualIsrSummary, row: AnnualIsr): AnnualIsrSummary {
  const { result, balance } = row;
  const isProvisional = result !== 'skipped' && row.firstUnpaidDate !== null;
  return {
    counts: { ...summary.counts, [result]: summary.counts[result] + 1 },
    dueTotal: serializeMoney(Decimal.add(summary.dueTotal, result === 'due' ? balance : 0)),
    creditTotal: serializeMoney(
      Decimal.sub(summary.creditTotal, result === 'credit' ? balance : 0),
    ),
    pendingCount: summary.pendingCount + Number(isPending(row)),
    appliedCount: summary.appliedCount + Number(Number(row.appliedAmount) !== 0),
    paidCount: summary.paidCount + Number(Number(row.paidAmount) !== 0),
    provisionalCount: summary.provisionalCount + Number(isProvisional),
  };
}
