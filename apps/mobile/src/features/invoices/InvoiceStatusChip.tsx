import type { InvoiceStatus } from '@workforce/domain/invoices/statuses';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusChip, type StatusStyle } from '../../ui/StatusChip';

export const invoiceStatusStyles: Record<InvoiceStatus, StatusStyle> = {
  draft: { tone: 'neutral', icon: 'pencil-outline' },
  stamped: { tone: 'info', icon: 'check-decagram-outline' },
  sent: { tone: 'info', icon: 'send-outline' },
  paid: { tone: 'success', icon: 'check-circle-outline' },
  cancelled: { tone: 'neutral', icon: 'cancel' },
};

export function InvoiceStatusChip({ status }: { status: InvoiceStatus }): ReactNode {
  const { t } = useTranslation();
  return <StatusChip {...invoiceStatusStyles[status]} label={t(`invoices.statuses.${status}`)} />;
}
