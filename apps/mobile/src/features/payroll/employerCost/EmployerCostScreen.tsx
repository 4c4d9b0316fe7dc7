import { getMonth } from '@workforce/domain/compliance/months';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../i18n/useFormatter';
import type { ScreenProps } from '../../../navigation/screenParams';
import { Button } from '../../../ui/Button';
import { Screen } from '../../../ui/layout/Screen';
import { ScrollContent } from '../../../ui/layout/ScrollContent';
import { Toolbar } from '../../../ui/layout/Toolbar';
import { Notice } from '../../../ui/Notice';
import { QueryView } from '../../../ui/query/QueryView';
import { SegmentedControl } from '../../../ui/SegmentedControl';
import { useCompany } from '../../companies/companyContext';
import { useShareFile } from '../../files/viewing/useShareFile';
import { usePeriodTitle } from '../periods/usePeriodTitle';
import { CostSummarySections } from './CostSummarySections';
import { useCostSummary, useFetchCostExportUrl } from './queries';

const ranges = ['period', 'month'] as const;

export function EmployerCostScreen({ route }: ScreenProps<'EmployerCost'>): ReactNode {
  const { period } = route.params;
  const { t } = useTranslation();
  const { formatMonth } = useFormatter();
  const formatTitle = usePeriodTitle();
  const { rfc } = useCompany();
  const [range, setRange] = useState<(typeof ranges)[number]>('period');
  const isMonth = range === 'month';
  const month = getMonth(period.paymentDate);
  const scope = isMonth ? { month } : { periodId: period.id };
  const query = useCostSummary(scope);
  const shareWorkbook = useShareFile({
    title: `costo-patronal-${rfc}-${isMonth ? month : `${period.start}-${period.end}`}`,
    extension: 'xlsx',
    fetchDownloadUrl: useFetchCostExportUrl(scope),
  });

  return (
    <Screen
      title={t('employerCost.totals.employerCost')}
      subtitle={isMonth ? formatMonth(period.paymentDate) : formatTitle(period)}
      footer={
        <Button
          label={t('employerCost.export')}
          icon="share-variant-outline"
          requiresConnection
          onPress={shareWorkbook}
        />
      }
    >
      <Toolbar>
        <SegmentedControl
          options={ranges.map((value) => ({ value, label: t(`employerCost.ranges.${value}`) }))}
          value={range}
          onChange={setRange}
        />
      </Toolbar>
      <QueryView query={query}>
        {(summary) => (
          <ScrollContent onRefresh={query.refetch}>
            {isMonth && <Notice tone="neutral" message={t('employerCost.monthNote')} />}
            <CostSummarySections summary={summary} />
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}
