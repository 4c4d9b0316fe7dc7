import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../../navigation/screenParams';
import { Screen } from '../../../ui/layout/Screen';
import { useExportAction } from '../../compliance/exports/useExportAction';
import { useBankAccounts } from '../accounts/queries';
import { useTransactions, type TransactionFilter } from './queries';
import { TransactionFilterBar } from './TransactionFilterBar';
import { TransactionList } from './TransactionList';

export function TransactionsScreen({ route }: ScreenProps<'BankTransactions'>): ReactNode {
  const { t } = useTranslation();
  const [filter, setFilter] = useState<TransactionFilter>(route.params);
  const exportAction = useExportAction({ report: 'transactions', filter });
  const accounts = useBankAccounts().data;
  return (
    <Screen title={t('treasury.transactions.title')} actions={exportAction}>
      <TransactionFilterBar filter={filter} hasAccountFilter onChange={setFilter} />
      <TransactionList
        query={useTransactions(filter)}
        filter={filter}
        accounts={filter.bankAccountId ? undefined : accounts}
      />
    </Screen>
  );
}
