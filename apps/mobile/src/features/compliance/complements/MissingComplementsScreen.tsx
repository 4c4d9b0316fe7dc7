import { directionSchema } from '@workforce/domain/invoices/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../i18n/useFormatter';
import type { ScreenProps } from '../../../navigation/screenParams';
import { Screen } from '../../../ui/layout/Screen';
import { Toolbar } from '../../../ui/layout/Toolbar';
import { Notice } from '../../../ui/Notice';
import { EmptyState } from '../../../ui/query/EmptyState';
import { PagedList } from '../../../ui/query/PagedList';
import { SegmentedControl } from '../../../ui/SegmentedControl';
import { useToday } from '../../companies/useToday';
import { useMissingComplements } from './queries';
import { UnreportedPaymentRow } from './UnreportedPaymentRow';

export function MissingComplementsScreen({
  route,
  navigation,
}: ScreenProps<'MissingComplements'>): ReactNode {
  const { direction } = route.params;
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const today = useToday();
  const query = useMissingComplements(direction);
  const hasPayments = Boolean(query.data?.length);

  return (
    <Screen title={t('compliance.complements.title')}>
      <Toolbar>
        <SegmentedControl
          options={directionSchema.options.map((value) => ({
            value,
            label: t(`compliance.complements.tabs.${value}`),
          }))}
          value={direction}
          onChange={(direction) => navigation.setParams({ direction })}
        />
      </Toolbar>
      <PagedList
        key={direction}
        query={query}
        header={
          hasPayments && (
            <Notice tone="neutral" message={t(`compliance.complements.hints.${direction}`)} />
          )
        }
        getGroup={({ deadline }) => ({
          key: deadline,
          title: t('compliance.complements.deadline', { date: formatDate(deadline) }),
        })}
        renderRow={(payment) => (
          <UnreportedPaymentRow payment={payment} isOverdue={payment.deadline < today} />
        )}
        emptyState={
          <EmptyState icon="check-circle-outline" title={t('compliance.complements.none')} />
        }
      />
    </Screen>
  );
}
