import type { ReactNode } from 'react';
import { useFormatter } from '../../../../i18n/useFormatter';
import { AmountSummary } from '../../AmountSummary';
import { TransactionAmount } from '../../transactions/TransactionAmount';
import { LineStatusChip } from '../LineStatusChip';
import type { LineProps } from './lineProps';

export function LineSummary({ line, currency }: LineProps): ReactNode {
  const { formatDate } = useFormatter();
  return (
    <AmountSummary
      title={formatDate(line.date)}
      chip={<LineStatusChip status={line.status} />}
      amount={
        <TransactionAmount variant="figure" transaction={{ amount: line.amount, currency }} />
      }
      description={[line.description, line.details].filter(Boolean).join('\n') || null}
    />
  );
}
