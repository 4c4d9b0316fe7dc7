import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '../../../ui/layout/Row';
import { getVisibleData } from '../../../ui/query/QueryView';
import { PaymentStatusChip } from './PaymentStatusChip';
import { usePeriodPayment } from './queries';

/** Shows how far an approved or closed period's payment has come, and opens it. */
export function PaymentRow({ periodId }: { periodId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const payment = getVisibleData(usePeriodPayment(periodId));
  return (
    <Row
      icon="bank-transfer-out"
      title={t('payrollPayments.title')}
      trailing={payment && <PaymentStatusChip status={payment.status} />}
      onPress={() => navigation.navigate('PayrollPayment', { periodId })}
    />
  );
}
