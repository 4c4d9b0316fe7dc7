import { isFinalStatus } from '@workforce/domain/payroll/periodSchemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../../navigation/screenParams';
import { Button } from '../../../ui/Button';
import { Screen } from '../../../ui/layout/Screen';
import { ScrollContent } from '../../../ui/layout/ScrollContent';
import { Notice } from '../../../ui/Notice';
import { getVisibleData, QueryView } from '../../../ui/query/QueryView';
import { useHasAccess } from '../../companies/companyContext';
import { PayslipPdfButton } from '../../portal/PayslipPdfButton';
import { AddEntryButton } from '../entries/AddEntryButton';
import { LineCostSection } from '../employerCost/LineCostSection';
import { usePeriod } from '../periods/queries';
import { LineBreakdown } from './LineBreakdown';
import { MinimumWageNotice } from './MinimumWageNotice';
import { useLine } from './queries';

export function LineScreen({ route, navigation }: ScreenProps<'PayrollLine'>): ReactNode {
  const { periodId, employeeName } = route.params.line;
  const { t } = useTranslation();
  const canWrite = useHasAccess({ payroll: 'write' });
  const periodQuery = usePeriod(periodId);
  const lineQuery = useLine(route.params.line);
  const period = getVisibleData(periodQuery);
  const line = getVisibleData(lineQuery);

  if (!period || !line) {
    return (
      <Screen title={employeeName}>
        <QueryView<unknown> query={period ? lineQuery : periodQuery}>{() => null}</QueryView>
      </Screen>
    );
  }

  return (
    <Screen
      title={line.employeeName}
      actions={<AddEntryButton line={line} period={period} />}
      footer={
        isFinalStatus(period.status) ? (
          <PayslipPdfButton line={line} period={period} />
        ) : (
          <Button
            label={t('payroll.lines.enterValues')}
            isDisabled={!canWrite}
            onPress={() => navigation.navigate('PayrollLineForm', { line })}
          />
        )
      }
    >
      <ScrollContent onRefresh={lineQuery.refetch}>
        {period.status === 'draft' && (
          <Notice tone="neutral" message={t('payroll.lines.preview')} />
        )}
        <MinimumWageNotice line={line} />
        {line.entered.waivesAdjustment && (
          <Notice tone="info" message={t('payroll.lines.adjustmentWaived')} />
        )}
        <LineBreakdown line={line} period={period} />
        {period.status !== 'draft' && <LineCostSection line={line} />}
      </ScrollContent>
    </Screen>
  );
}
