import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../i18n/useFormatter';
import { Row } from '../../../ui/layout/Row';
import { Section } from '../../../ui/layout/Section';
import { QueryView } from '../../../ui/query/QueryView';
import { StatusChip } from '../../../ui/StatusChip';
import { PeriodStatusChip } from '../periods/PeriodStatusChip';
import { useEmployeeSettlements } from './queries';
import { useOpenSettlement } from './useOpenSettlement';

/** One row for each ended employment. The user must be able to read payroll. */
export function EmployeeSettlementsSection({ employeeId }: { employeeId: string }): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatMoney } = useFormatter();
  const openSettlement = useOpenSettlement();
  const query = useEmployeeSettlements(employeeId);

  return (
    <QueryView query={query}>
      {(employments) => (
        <Section>
          {employments.map((employment) => (
            <Row
              key={employment.id}
              title={t('payrollSettlements.title')}
              subtitle={employments.length > 1 ? formatDate(employment.terminationDate) : undefined}
              value={
                employment.settlement ? formatMoney(employment.settlement.netTotal) : undefined
              }
              onPress={() => openSettlement(employment)}
            >
              {employment.settlement ? (
                <PeriodStatusChip status={employment.settlement.status} />
              ) : (
                <StatusChip
                  tone="warning"
                  icon="clock-outline"
                  label={t('payrollSettlements.notPrepared')}
                />
              )}
            </Row>
          ))}
        </Section>
      )}
    </QueryView>
  );
}
