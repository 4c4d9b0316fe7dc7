import { formatAccountName } from '@workforce/domain/treasury/accountName';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../../navigation/screenParams';
import { Button } from '../../../ui/Button';
import { IconButton } from '../../../ui/IconButton';
import { Row } from '../../../ui/layout/Row';
import { Screen } from '../../../ui/layout/Screen';
import { Section } from '../../../ui/layout/Section';
import { getVisibleData, QueryView } from '../../../ui/query/QueryView';
import { useHasAccess } from '../../companies/companyContext';
import { useExportAction } from '../../compliance/exports/useExportAction';
import { OperationSheet } from '../operations/OperationSheet';
import { useReconciliation } from '../statements/queries';
import { StatementRow } from '../statements/StatementRow';
import { useTransactions, type TransactionFilter } from '../transactions/queries';
import { TransactionFilterBar } from '../transactions/TransactionFilterBar';
import { TransactionList } from '../transactions/TransactionList';
import { BalanceSummary } from './BalanceSummary';
import { useBankAccount } from './queries';

export function AccountScreen({ route, navigation }: ScreenProps<'BankAccount'>): ReactNode {
  const { bankAccountId } = route.params;
  const { t } = useTranslation();
  const canWrite = useHasAccess({ treasury: 'write' });
  const [filter, setFilter] = useState<TransactionFilter>({ bankAccountId });
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const exportAction = useExportAction({ report: 'transactions', filter });
  const accountQuery = useBankAccount(bankAccountId);
  const transactionsQuery = useTransactions(filter);
  // Starts the request of `StatementRow`, which renders only once the account has loaded.
  useReconciliation(bankAccountId);
  const account = getVisibleData(accountQuery);

  if (!account) {
    return (
      <Screen title={t('treasury.accounts.account')}>
        <QueryView query={accountQuery}>{() => null}</QueryView>
      </Screen>
    );
  }

  const summary = (
    <Section>
      <BalanceSummary
        label={t('treasury.accounts.balance')}
        currency={account.currency}
        accounts={[account]}
      />
      <Row title={t('treasury.accounts.clabe')} value={account.clabe} />
      <StatementRow bankAccount={account} />
    </Section>
  );

  return (
    <Screen
      title={formatAccountName(account)}
      actions={
        <>
          {exportAction}
          <IconButton
            icon="pencil-outline"
            label={t('treasury.accounts.edit')}
            isDisabled={!canWrite}
            onPress={() => navigation.navigate('BankAccountForm', { bankAccount: account })}
          />
        </>
      }
      footer={
        canWrite &&
        !filter.search && (
          <Button label={t('treasury.operations.new')} onPress={() => setIsSheetOpen(true)} />
        )
      }
    >
      <TransactionFilterBar filter={filter} onChange={setFilter} />
      <TransactionList
        // A pull refreshes the balance too.
        query={{
          ...transactionsQuery,
          refetch: () => accountQuery.refetch().then(() => transactionsQuery.refetch()),
        }}
        filter={filter}
        // With the keyboard open, there is room only for the results.
        header={!filter.search && summary}
      />
      {isSheetOpen && (
        <OperationSheet bankAccountId={bankAccountId} onClose={() => setIsSheetOpen(false)} />
      )}
    </Screen>
  );
}
