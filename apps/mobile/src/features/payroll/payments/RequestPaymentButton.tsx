import { useNavigation } from '@react-navigation/native';
import type { PeriodPayment } from '@workforce/domain/payroll/payments/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../i18n/useFormatter';
import { Button } from '../../../ui/Button';
import { useFeedback } from '../../../ui/feedback/feedbackContext';
import { useHasAccess } from '../../companies/companyContext';
import { useRequestPayment } from './queries';
import { useOpenBankFile } from './useOpenBankFile';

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
  const openBankFile = useOpenBankFile(periodId);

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

    openBankFile(await requestPayment.mutateAsync(payment.unrequestedAmount));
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
