import type { BankTransaction } from '@workforce/domain/treasury/transactionSchemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../../navigation/screenParams';
import { Button } from '../../../ui/Button';
import { Screen } from '../../../ui/layout/Screen';
import { ScrollContent } from '../../../ui/layout/ScrollContent';
import { Section } from '../../../ui/layout/Section';
import { Notice } from '../../../ui/Notice';
import { QueryView } from '../../../ui/query/QueryView';
import { useHasAccess } from '../../companies/companyContext';
import { useBankAccounts } from '../accounts/queries';
import { AllocatedInvoicesSection } from '../allocations/AllocatedInvoicesSection';
import { useTransaction } from './queries';
import { TransactionDetails } from './TransactionDetails';
import { TransactionOverview } from './TransactionOverview';
import { TransactionRow } from './TransactionRow';

/** An opening balance is corrected in the account's form instead. */
function isReversible({ kind, isReversed, reversedTransactionId }: BankTransaction): boolean {
  return kind !== 'opening' && !isReversed && !reversedTransactionId;
}

export function TransactionScreen({
  route,
  navigation,
}: ScreenProps<'BankTransaction'>): ReactNode {
  const { t } = useTranslation();
  const canWrite = useHasAccess({ treasury: 'write' });
  const query = useTransaction(route.params.transactionId);
  const accounts = useBankAccounts().data;

  function renderTransaction(transaction: BankTransaction): ReactNode {
    return (
      <ScrollContent onRefresh={query.refetch}>
        <TransactionOverview transaction={transaction} />
        {transaction.isReversed && (
          <Notice tone="neutral" message={t('treasury.transactions.reversedNotice')} />
        )}
        <TransactionDetails transaction={transaction} />
        <AllocatedInvoicesSection payment={transaction} />
        {transaction.relatedTransactions.length > 0 && (
          <Section title={t('treasury.transactions.related')}>
            {transaction.relatedTransactions.map((related) => (
              <TransactionRow key={related.id} transaction={related} accounts={accounts} />
            ))}
          </Section>
        )}
        {isReversible(transaction) && (
          <Button
            variant="text"
            icon="undo-variant"
            label={t('treasury.transactions.reversal.title')}
            isDestructive
            isDisabled={!canWrite}
            requiresConnection
            onPress={() =>
              navigation.navigate('ReverseTransaction', { operationId: transaction.operationId })
            }
          />
        )}
      </ScrollContent>
    );
  }

  return (
    <Screen title={t('treasury.transactions.transaction')}>
      <QueryView query={query}>{renderTransaction}</QueryView>
    </Screen>
  );
}
