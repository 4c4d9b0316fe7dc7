import { isFinalStatus } from '@workforce/domain/payroll/periodSchemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../../navigation/screenParams';
import { Screen } from '../../../ui/layout/Screen';
import { ScrollContent } from '../../../ui/layout/ScrollContent';
import { Section } from '../../../ui/layout/Section';
import { getVisibleData, QueryView } from '../../../ui/query/QueryView';
import { EmployerCostRow } from '../employerCost/EmployerCostRow';
import { ExportRows } from '../exports/ExportRows';
import { PeriodParametersRow } from '../parameters/PeriodParametersRow';
import { PaymentRow } from '../payments/PaymentRow';
import { PeriodManagement } from './PeriodManagement';
import { usePeriod } from './queries';
import { usePeriodTitle } from './usePeriodTitle';

export function PayrollPeriodToolsScreen({ route }: ScreenProps<'PayrollPeriodTools'>): ReactNode {
  const { t } = useTranslation();
  const formatTitle = usePeriodTitle();
  const periodQuery = usePeriod(route.params.periodId);
  const visiblePeriod = getVisibleData(periodQuery);

  return (
    <Screen
      title={t('payroll.periods.tools.title')}
      subtitle={visiblePeriod && formatTitle(visiblePeriod)}
    >
      <QueryView query={periodQuery}>
        {(period) => (
          <ScrollContent>
            {period.status !== 'draft' && (
              <Section title={t('payroll.periods.tools.reports')}>
                <ExportRows period={period} name="register" />
                {isFinalStatus(period.status) && <ExportRows period={period} name="payslips" />}
                <PeriodParametersRow period={period} />
                <EmployerCostRow period={period} />
              </Section>
            )}
            {isFinalStatus(period.status) && (
              <Section>
                <PaymentRow periodId={period.id} />
              </Section>
            )}
            <PeriodManagement period={period} />
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}
