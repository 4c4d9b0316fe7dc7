import type {
  LineQuery,
  Reconciliation,
  StatementLine,
} from '@workforce/domain/treasury/statements/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { PagedQuery } from '../../../api/pagedQuery';
import { useFormatter } from '../../../i18n/useFormatter';
import type { ButtonProps } from '../../../ui/Button';
import { EmptyState } from '../../../ui/query/EmptyState';
import { PagedList } from '../../../ui/query/PagedList';
import { SegmentedControl } from '../../../ui/SegmentedControl';
import { BalanceComparison } from './BalanceComparison';
import { LineRow } from './LineRow';

interface LineListProps {
  reconciliation: Reconciliation;
  query: PagedQuery<StatementLine>;
  status: LineQuery['status'];
  importAction: ButtonProps;
  onChangeStatus: (status: LineQuery['status']) => void;
}

export function LineList({
  reconciliation,
  query,
  status,
  importAction,
  onChangeStatus,
}: LineListProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  return (
    <PagedList
      query={query}
      header={
        <>
          <BalanceComparison reconciliation={reconciliation} />
          <SegmentedControl
            value={status}
            options={[
              {
                value: 'pending',
                label: t('statements.tabs.pending', { count: reconciliation.pendingCount }),
              },
              { value: 'done', label: t('statements.tabs.done') },
            ]}
            onChange={onChangeStatus}
          />
        </>
      }
      getGroup={({ date }) => ({ key: date, title: formatDate(date) })}
      renderRow={(line) => <LineRow line={line} currency={reconciliation.bankAccount.currency} />}
      emptyState={
        status === 'pending' ? (
          <EmptyState
            icon="check-all"
            title={t('statements.empty.pending')}
            action={{ ...importAction, variant: 'tonal' }}
          />
        ) : (
          <EmptyState icon="bank-check" message={t('statements.empty.done')} />
        )
      }
    />
  );
}
