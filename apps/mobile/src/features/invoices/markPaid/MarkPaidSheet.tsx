import type { Invoice } from '@workforce/domain/invoices/schemas';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../companies/useToday';
import { ConfirmationSheet } from './ConfirmationSheet';
import { PaymentDateField } from './PaymentDateField';
import { useMarkInvoicePaid } from './queries';

interface MarkPaidSheetProps {
  invoice: Invoice;
  onClose: () => void;
}

export function MarkPaidSheet({ invoice, onClose }: MarkPaidSheetProps): ReactNode {
  const { t } = useTranslation();
  const markInvoicePaid = useMarkInvoicePaid(invoice.id);
  const [date, setDate] = useState(useToday());
  return (
    <ConfirmationSheet
      title={t(
        `invoices.detail.actions.${invoice.type === 'invoice' ? 'markPaid' : 'markRefunded'}`,
      )}
      subject={invoice.counterpartyName}
      totals={[{ amount: invoice.openAmount, currency: invoice.currency }]}
      onConfirm={() => markInvoicePaid.mutateAsync(date).then(onClose)}
      onClose={onClose}
    >
      <PaymentDateField date={date} onChange={setDate} />
    </ConfirmationSheet>
  );
}
