import type { DisbursementSummary } from '@workforce/domain/treasury/disbursementSchemas';
import type { ReactNode } from 'react';
import { MoneyText } from '../../../ui/MoneyText';
import { AmountSummary } from '../AmountSummary';
import { DisbursementStatusChip } from './DisbursementStatusChip';

export function DisbursementOverview(props: { disbursement: DisbursementSummary }): ReactNode {
  const { payee, amount, currency, description } = props.disbursement;
  return (
    <AmountSummary
      title={payee}
      chip={<DisbursementStatusChip {...props} />}
      amount={<MoneyText variant="figure" amount={amount} currency={currency} />}
      description={description}
    />
  );
}
