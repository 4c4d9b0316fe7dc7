import { useNavigation } from '@react-navigation/native';
import { isCommittedDisbursement } from '@workforce/domain/payroll/payments/paymentStatus';
import type { PayrollPeriod } from '@workforce/domain/payroll/periodSchemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../ui/Button';
import { Section } from '../../../ui/layout/Section';
import { getVisibleData } from '../../../ui/query/QueryView';
import { useHasAccess } from '../../companies/companyContext';
import { usePeriodPayment } from '../payments/queries';

export function ReopenPeriodButton({ period }: { period: PayrollPeriod }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canApprove = useHasAccess({ payroll: 'approve' });
  const payment = getVisibleData(usePeriodPayment(period.id));
  const hasPayment = payment?.disbursements.some(isCommittedDisbursement);

  return (
    <Section footnote={hasPayment ? t('payrollPayments.errors.PERIOD_HAS_PAYMENT') : undefined}>
      <Button
        variant="text"
        icon="lock-open-variant-outline"
        label={t('payroll.periods.reopen')}
        isDisabled={!canApprove || hasPayment}
        onPress={() => navigation.navigate('PayrollPeriodReopen', { period })}
      />
    </Section>
  );
}
