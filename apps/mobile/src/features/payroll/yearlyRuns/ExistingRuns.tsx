import { useNavigation } from '@react-navigation/native';
import type { YearlyKind } from '@workforce/domain/payroll/yearlyRuns/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../i18n/useFormatter';
import { Row } from '../../../ui/layout/Row';
import { Section } from '../../../ui/layout/Section';
import { PeriodStatusChip } from '../periods/PeriodStatusChip';
import { useYearlyPeriods } from './queries';

/** The runs that `year` already has, each one tap away. */
export function ExistingRuns({ kind, year }: { kind: YearlyKind; year: number }): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatMoney } = useFormatter();
  const navigation = useNavigation();
  const periods = useYearlyPeriods(kind, year).data ?? [];
  if (periods.length === 0) return null;

  return (
    <Section title={t('yearlyRuns.existing', { year })} footnote={t(`${kind}.anotherRunHint`)}>
      {periods.map(({ id, paymentDate, netTotal, status }) => (
        <Row
          key={id}
          title={formatDate(paymentDate)}
          value={formatMoney(netTotal)}
          onPress={() => navigation.navigate('PayrollPeriod', { periodId: id })}
        >
          <PeriodStatusChip status={status} />
        </Row>
      ))}
    </Section>
  );
}
