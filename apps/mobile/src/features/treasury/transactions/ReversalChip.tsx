import type { TransactionSummary } from '@workforce/domain/treasury/transactionSchemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusChip, type StatusStyle } from '../../../ui/StatusChip';

export const reversalStyle: StatusStyle = { tone: 'neutral', icon: 'undo-variant' };

/** Marks a reversed transaction or a reversing entry, and no other. */
export function ReversalChip({ transaction }: { transaction: TransactionSummary }): ReactNode {
  const { t } = useTranslation();
  const { isReversed, reversedTransactionId } = transaction;
  if (!isReversed && !reversedTransactionId) return null;

  const label = t(isReversed ? 'treasury.reversed' : 'treasury.transactions.reversingEntry');
  return <StatusChip {...reversalStyle} label={label} />;
}
