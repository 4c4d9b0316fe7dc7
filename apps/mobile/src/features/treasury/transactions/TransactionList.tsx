import { useNavigation } from '@react-navigation/native';
import type { BankAccount } from '@workforce/domain/treasury/accountSchemas';
import type { TransactionSummary } from '@workforce/domain/treasury/transactionSchemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { PagedQuery } from '../../../api/pagedQuery';
import { useFormatter } from '../../../i18n/useFormatter';
import { EmptyState, NoResults } from '../../../ui/query/EmptyState';
import { PagedList } from '../../../ui/query/PagedList';
import { useHasAccess } from '../../companies/companyContext';
import type { TransactionFilter } from './queries';
import { TransactionRow } from './TransactionRow';

interface TransactionListProps {
  query: PagedQuery<TransactionSummary>;
  filter: TransactionFilter;
  /** Makes each row name its account. */
  accounts?: BankAccount[];
  header?: ReactNode;
}

/** Transactions by day, the latest first. */
export function TransactionList(props: TransactionListProps): ReactNode {
  const { query, filter, accounts, header } = props;
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const navigation = useNavigation();
  const canWrite = useHasAccess({ treasury: 'write' });
  const { bankAccountId, search, startDate } = filter;

  return (
    <PagedList
      // Another filter starts at the top.
      key={JSON.stringify(filter)}
      query={query}
      header={header}
      getGroup={({ date }) => ({ key: date, title: formatDate(date) })}
      renderRow={(transaction) => <TransactionRow transaction={transaction} accounts={accounts} />}
      emptyState={
        search || startDate ? (
          <NoResults />
        ) : (
          <EmptyState
            icon="swap-vertical"
            title={t('treasury.transactions.emptyTitle')}
            action={{
              label: t('treasury.operations.receipt.submit'),
              variant: 'tonal',
              isDisabled: !canWrite,
              onPress: () => navigation.navigate('ReceiptForm', { bankAccountId }),
            }}
          />
        )
      }
    />
  );
}
