import { useNavigation } from '@react-navigation/native';
import {
  isFinalStatus,
  reopenTransitions,
  type PayrollPeriod,
} from '@workforce/domain/payroll/periodSchemas';
import { canTransition } from '@workforce/domain/transitions';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '../../../ui/layout/Row';
import { Section } from '../../../ui/layout/Section';
import { DeletePeriodButton } from './DeletePeriodButton';
import { ReopenPeriodButton } from './ReopenPeriodButton';
import { usePeriodSchedule } from './usePeriodSchedule';

/** Edits or deletes an open period, and reopens an approved one. */
export function PeriodManagement({ period }: { period: PayrollPeriod }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const schedule = usePeriodSchedule(period);

  if (canTransition(reopenTransitions, period.status, 'calculated')) {
    return <ReopenPeriodButton period={period} />;
  }
  if (isFinalStatus(period.status)) return null;

  return (
    <>
      <Section>
        <Row
          icon="calendar-edit"
          title={t('payroll.periods.editDates')}
          subtitle={schedule}
          onPress={() => navigation.navigate('PayrollPeriodEdit', { period })}
        />
      </Section>
      <DeletePeriodButton period={period} />
    </>
  );
}
