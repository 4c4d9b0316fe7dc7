import { serializeMoney, sumValues } from '@workforce/domain/money';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../i18n/useFormatter';
import type { ScreenProps } from '../../../navigation/screenParams';
import { useHasAccess } from '../../companies/companyContext';
import { formatFolio } from '../../invoices/formatFolio';
import { ReasonFormScreen } from '../forms/ReasonFormScreen';
import { useReverseTransaction } from './queries';
import { TransactionOverview } from './TransactionOverview';

export function ReverseTransactionScreen({ route }: ScreenProps<'ReverseTransaction'>): ReactNode {
  const { transaction } = route.params;
  const { amount, currency, allocations, relatedTransactions } = transaction;
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const reverseTransaction = useReverseTransaction(transaction.id);

  const [firstInvoice] = allocations;
  const reopenedAmount = serializeMoney(sumValues(allocations.map((invoice) => invoice.amount)));
  const effects = [
    t('treasury.transactions.reversal.entry', {
      amount: formatMoney(amount.replace('-', ''), currency),
    }),
    relatedTransactions.length > 0 &&
      t('treasury.transactions.reversal.related', { count: relatedTransactions.length }),
    firstInvoice &&
      t('treasury.transactions.reversal.invoices', {
        count: allocations.length,
        folio: formatFolio(firstInvoice),
        amount: formatMoney(reopenedAmount, firstInvoice.currency),
      }),
    [transaction, ...relatedTransactions].some(({ disbursementId }) => disbursementId) &&
      t('treasury.transactions.reversal.disbursement'),
  ];

  return (
    <ReasonFormScreen
      title={t('treasury.transactions.reversal.title')}
      isReadOnly={!useHasAccess({ treasury: 'write' })}
      confirmation={{
        title: t('treasury.transactions.reversal.confirmTitle'),
        message: effects.filter(Boolean).join(' '),
        confirmLabel: t('treasury.transactions.reversal.submit'),
      }}
      onSubmit={(reason) => reverseTransaction.mutateAsync(reason)}
    >
      <TransactionOverview transaction={transaction} />
    </ReasonFormScreen>
  );
}
