import { isFinalStatus } from '@workforce/domain/payroll/periodSchemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../../navigation/screenParams';
import { IconButton } from '../../../ui/IconButton';
import { Screen } from '../../../ui/layout/Screen';
import { Section } from '../../../ui/layout/Section';
import { EmptyState } from '../../../ui/query/EmptyState';
import { PagedList } from '../../../ui/query/PagedList';
import { getVisibleData, QueryView } from '../../../ui/query/QueryView';
import { useHasAccess } from '../../companies/companyContext';
import { LineRow } from '../lines/LineRow';
import { useLines } from '../lines/queries';
import { PaymentRow } from '../payments/PaymentRow';
import { useRefreshReview } from '../review/queries';
import { SettlementOptionsSection } from '../settlements/SettlementOptionsSection';
import { SupplementSection } from '../settlements/SupplementSection';
import { YearlyRunSummary } from '../yearlyRuns/YearlyRunSummary';
import { PeriodActions } from './PeriodActions';
import { PeriodNotices } from './PeriodNotices';
import { PeriodSummary } from './PeriodSummary';
import { usePeriod } from './queries';
import { usePeriodTitle } from './usePeriodTitle';

export function PeriodScreen({ route, navigation }: ScreenProps<'PayrollPeriod'>): ReactNode {
  const { periodId } = route.params;
  const { t } = useTranslation();
  const formatTitle = usePeriodTitle();
  const canAddEmployee = useHasAccess({ employees: 'write' });
  const periodQuery = usePeriod(periodId);
  const linesQuery = useLines(periodId);
  const refreshReview = useRefreshReview(periodId);
  const period = getVisibleData(periodQuery);

  if (!period) {
    return (
      <Screen title={t('common.sections.Payroll')}>
        <QueryView query={periodQuery}>{() => null}</QueryView>
      </Screen>
    );
  }

  return (
    <Screen
      title={formatTitle(period)}
      footer={period.status !== 'closed' && <PeriodActions period={period} />}
      actions={
        <>
          <IconButton
            icon="magnify"
            label={t('payroll.lines.search')}
            onPress={() => navigation.navigate('PayrollLineSearch', { periodId })}
          />
          <IconButton
            icon="dots-vertical"
            label={t('payroll.periods.tools.title')}
            onPress={() => navigation.navigate('PayrollPeriodTools', { periodId })}
          />
        </>
      }
    >
      <PagedList
        // A pull refreshes the totals and the review too.
        query={{
          ...linesQuery,
          refetch: () =>
            Promise.all([periodQuery.refetch(), refreshReview()]).then(() => linesQuery.refetch()),
        }}
        renderRow={(line) => <LineRow line={line} status={period.status} />}
        header={
          <>
            <PeriodSummary period={period} />
            <YearlyRunSummary period={period} />
            {period.kind === 'settlement' && <SettlementOptionsSection period={period} />}
            {isFinalStatus(period.status) && (
              <Section>
                <PaymentRow periodId={periodId} />
              </Section>
            )}
            {period.status === 'calculated' && <PeriodNotices period={period} />}
          </>
        }
        footer={
          period.kind === 'settlement' &&
          isFinalStatus(period.status) && <SupplementSection settlementId={periodId} />
        }
        emptyState={
          <EmptyState
            icon="account-group-outline"
            title={t('payroll.lines.emptyTitle')}
            message={t('payroll.lines.emptyMessage')}
            action={{
              label: t('payroll.lines.addEmployee'),
              variant: 'tonal',
              isDisabled: !canAddEmployee,
              onPress: () => navigation.navigate('EmployeeForm', {}),
            }}
          />
        }
      />
    </Screen>
  );
}
