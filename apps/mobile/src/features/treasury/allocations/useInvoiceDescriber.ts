import type { InvoiceSummary } from '@workforce/domain/invoices/schemas';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../i18n/useFormatter';
import { formatFolio } from '../../invoices/formatFolio';

type DescribedInvoice = Pick<InvoiceSummary, 'folio' | 'uuid' | 'dueDate'>;

/** `A-1042 · Due Nov 20, 2026` */
export function useInvoiceDescriber(): (invoice: DescribedInvoice) => string {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  return (invoice) =>
    t('treasury.allocations.description', {
      reference: formatFolio(invoice),
      date: formatDate(invoice.dueDate),
    });
}
