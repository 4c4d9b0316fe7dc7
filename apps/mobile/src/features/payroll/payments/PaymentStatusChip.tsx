import type { PeriodDisbursement, PeriodPayment } from '@workforce/domain/payroll/payments/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusChip, type StatusStyle } from '../../../ui/StatusChip';
import { disbursementStatusStyles } from '../../treasury/disbursements/DisbursementStatusChip';
import { reversalStyle } from '../../treasury/transactions/ReversalChip';

type PaymentStatus = PeriodPayment['status'] | PeriodDisbursement['status'];

const statusStyles: Record<PaymentStatus, StatusStyle> = {
  ...disbursementStatusStyles,
  reversed: reversalStyle,
  unrequested: { tone: 'neutral', icon: 'minus-circle-outline' },
};

export function PaymentStatusChip({ status }: { status: PaymentStatus }): ReactNode {
  const { t } = useTranslation();
  return <StatusChip {...statusStyles[status]} label={t(`payrollPayments.statuses.${status}`)} />;
}
