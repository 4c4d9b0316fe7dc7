import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../i18n/useFormatter';
import { Avatar } from '../../../ui/Avatar';
import { Row } from '../../../ui/layout/Row';
import { Screen } from '../../../ui/layout/Screen';
import { EmptyState } from '../../../ui/query/EmptyState';
import { PagedList } from '../../../ui/query/PagedList';
import { usePendingSettlements } from './queries';
import { useOpenSettlement } from './useOpenSettlement';

export function PendingSettlementsScreen(): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const openSettlement = useOpenSettlement();
  const query = usePendingSettlements();

  return (
    <Screen title={t('payrollSettlements.pending')}>
      <PagedList
        query={query}
        renderRow={(employment) => (
          <Row
            leading={<Avatar name={employment.employeeName} />}
            title={employment.employeeName}
            subtitle={[
              formatDate(employment.terminationDate),
              t(`employment.causes.${employment.terminationCause}`),
            ].join(' · ')}
            onPress={() => openSettlement(employment)}
          />
        )}
        emptyState={
          <EmptyState
            icon="account-check-outline"
            title={t('payrollSettlements.emptyTitle')}
            message={t('payrollSettlements.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
