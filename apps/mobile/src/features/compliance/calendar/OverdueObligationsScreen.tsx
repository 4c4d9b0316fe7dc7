import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../../ui/layout/Screen';
import { EmptyState } from '../../../ui/query/EmptyState';
import { PagedList } from '../../../ui/query/PagedList';
import { ObligationRow } from './ObligationRow';
import { useOverdueObligations } from './queries';

export function OverdueObligationsScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('taxCalendar.overdue')}>
      <PagedList
        query={useOverdueObligations()}
        renderRow={(obligation) => <ObligationRow obligation={obligation} />}
        getGroup={({ dueDate }) => ({ key: dueDate.slice(0, 4), title: dueDate.slice(0, 4) })}
        emptyState={
          <EmptyState icon="calendar-check-outline" title={t('taxCalendar.noneOverdue')} />
        }
      />
    </Screen>
  );
}
