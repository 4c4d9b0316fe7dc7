import { serializeMoney, sumValues } from '@workforce/domain/money';
import type { BankTransaction } from '@workforce/domain/treasury/transactionSchemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../i18n/useFormatter';
import type { ScreenProps } from '../../../navigation/screenParams';
import { Screen } from '../../../ui/layout/Screen';
import { QueryView } from '../../../ui/query/QueryView';
import { useHasAccess } from '../../companies/companyContext';
import { formatFolio } from '../../invoices/formatFolio';
import { ReasonFormScreen } from '../forms/ReasonFormScreen';
import { useReverseTransaction, useTransaction } from './queries';
import { TransactionOverview } from './TransactionOverview';

function ReversalForm({ transaction }: { transaction: BankTransaction }): ReactNode {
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
    transaction.disbursementId && t('treasury.transactions.reversal.disbursement'),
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

/** Shows the operation's first transaction, which has its invoices, also when opened from its fee. */
export function ReverseTransactionScreen({ route }: ScreenProps<'ReverseTransaction'>): ReactNode {
  const { t } = useTranslation();
  const query = useTransaction(route.params.operationId);
  if (query.data) return <ReversalForm transaction={query.data} />;
  return (
    <Screen title={t('treasury.transactions.reversal.title')}>
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}
