import type { TransactionSummary } from '@workforce/domain/treasury/transactionSchemas';
import type { ReactNode } from 'react';
import { AmountSummary } from '../AmountSummary';
import { ReversalChip } from './ReversalChip';
import { TransactionAmount } from './TransactionAmount';
import { useTransactionTitle } from './useTransactionTitle';

export function TransactionOverview(props: { transaction: TransactionSummary }): ReactNode {
  return (
    <AmountSummary
      title={useTransactionTitle(props.transaction)}
      chip={<ReversalChip {...props} />}
      amount={<TransactionAmount {...props} variant="figure" />}
      description={props.transaction.description}
    />
  );
}
