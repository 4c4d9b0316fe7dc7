import type { Invoice } from '@workforce/domain/invoices/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '../../../ui/layout/Section';
import { FieldRow } from '../FieldRow';

export function InvoiceDetails({ invoice }: { invoice: Invoice }): ReactNode {
  const { t } = useTranslation();
  const { type, currency } = invoice;
  return (
    <Section title={t('invoices.detail.details')}>
      <FieldRow invoice={invoice} name="issueDate" />
      {type === 'invoice' && <FieldRow invoice={invoice} name="dueDate" />}
      {invoice.paymentMethod && <FieldRow invoice={invoice} name="paymentMethod" />}
      {currency !== 'MXN' && type !== 'paymentComplement' && (
        <FieldRow invoice={invoice} name="exchangeRate" />
      )}
      {invoice.folio && <FieldRow invoice={invoice} name="folio" />}
      <FieldRow invoice={invoice} name="uuid" />
      {invoice.description && <FieldRow invoice={invoice} name="description" />}
    </Section>
  );
}
