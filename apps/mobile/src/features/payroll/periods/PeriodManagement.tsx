import { useNavigation } from '@react-navigation/native';
import { isFinalStatus, reopenTransitions, type PayrollPeriod } from '@workforce/domain/payroll/periodSchemas';
import { canTransition } from '@workforce/domain/transitions';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../ui/Button';
import { Row } from '../../../ui/layout/Row';
import { Section } from '../../../ui/layout/Section';
import { useHasAccess } from '../../companies/companyContext';
import { DeletePeriodButton } from './DeletePeriodButton';
import { usePeriodSchedule } from './usePeriodSchedule';

/** Edits or deletes an open period, and reopens an approved one. */
export function PeriodManagement({ period }: { period: PayrollPeriod }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canApprove = useHasAccess({ payroll: 'approve' });
  const schedule = usePeriodSchedule(period);

  if (canTransition(reopenTransitions, period.status, 'calculated')) {
    return (
      <Button
        variant="text"
        icon="lock-open-variant-outline"
        label={t('payroll.periods.reopen')}
        isDisabled={!canApprove}
        onPress={() => navigation.navigate('PayrollPeriodReopen', { period })}
      />
    );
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
