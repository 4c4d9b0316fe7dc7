import { useNavigation } from '@react-navigation/native';
import { isActiveDisbursement } from '@workforce/domain/payroll/payments/paymentStatus';
import type { PeriodPayment } from '@workforce/domain/payroll/payments/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../i18n/useFormatter';
import { Button } from '../../../ui/Button';
import { useFeedback } from '../../../ui/feedback/feedbackContext';
import { useHasAccess } from '../../companies/companyContext';
import { useRequestPayment } from './queries';

interface RequestPaymentButtonProps {
  periodId: string;
  payment: PeriodPayment;
}

/** Leads on to the bank file, or first to the choice of a default account. */
export function RequestPaymentButton({ periodId, payment }: RequestPaymentButtonProps): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const navigation = useNavigation();
  const { requestConfirmation } = useFeedback();
  const canWrite = useHasAccess({ payroll: 'write' });
  const requestPayment = useRequestPayment(periodId);

  async function handlePress(): Promise<void> {
    if (!payment.hasDefaultAccount) return navigation.navigate('PayingAccounts');

    const isConfirmed = await requestConfirmation({
      title: t('payrollPayments.requestTitle'),
      message: t('payrollPayments.requestMessage', {
        amount: formatMoney(payment.unrequestedAmount),
      }),
      confirmLabel: t('payrollPayments.confirmRequest'),
    });
    if (!isConfirmed) return;

    const { disbursements } = await requestPayment.mutateAsync(payment.unrequestedAmount);
    const [disbursement, ...otherDisbursements] = disbursements.filter(isActiveDisbursement);
    if (disbursement?.hasLines && otherDisbursements.length === 0) {
      navigation.navigate('PayrollDispersal', { disbursementId: disbursement.id });
    } else navigation.navigate('PayrollPayment', { periodId });
  }

  return (
    <Button
      label={t('payrollPayments.request')}
      isDisabled={!canWrite}
      requiresConnection
      onPress={handlePress}
    />
  );
}
