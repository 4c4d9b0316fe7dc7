import type { FigureFilter, FigureInvoice } from '@workforce/domain/cfo/listSchemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../i18n/useFormatter';
import { useOpenInCompany } from '../../companies/useOpenInCompany';
import { formatFolio } from '../../invoices/formatFolio';
import { RecordRow } from './RecordRow';

interface FigureInvoiceRowProps {
  filter: FigureFilter;
  invoice: FigureInvoice;
}

export function FigureInvoiceRow({ filter, invoice }: FigureInvoiceRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const openInCompany = useOpenInCompany();
  const { type, issueDate, daysPastDue } = invoice;

  function describeDate(): string {
    if (type === 'creditNote')
      return `${t('invoices.types.creditNote')} · ${formatDate(issueDate)}`;
    if (filter.basis === 'invoiced') return formatDate(issueDate);
    if (daysPastDue > 0) return t('invoices.overdue', { count: daysPastDue });
    return t('cfo.dueOn', { date: formatDate(invoice.dueDate) });
  }

  return (
    <RecordRow
      scope={filter}
      record={invoice}
      title={invoice.counterpartyName}
      subtitle={`${formatFolio(invoice)} · ${describeDate()}`}
      onPress={() => openInCompany(invoice.companyId, 'Invoice', { invoiceId: invoice.id })}
    />
  );
}
