import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../../i18n/useFormatter';
import { Row } from '../../../../ui/layout/Row';
import { EmptyState } from '../../../../ui/query/EmptyState';
import { PagedList } from '../../../../ui/query/PagedList';
import { useCompany } from '../../../companies/companyContext';
import { useVacationAdjustments } from './queries';

export function VacationAdjustmentList({ employeeId }: { employeeId: string }): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatter();
  const { timeZone } = useCompany();
  return (
    <PagedList
      query={useVacationAdjustments(employeeId)}
      emptyState={
        <EmptyState
          icon="plus-minus-variant"
          title={t('leaves.adjustments.emptyTitle')}
          message={t('leaves.adjustments.emptyMessage')}
        />
      }
      renderRow={({ dayCount, reason, authorName, createdAt }) => (
        <Row
          title={reason}
          subtitle={`${authorName} · ${formatDateTime(createdAt, timeZone)}`}
          value={`${dayCount > 0 ? '+' : '−'}${Math.abs(dayCount)}`}
        />
      )}
    />
  );
}
