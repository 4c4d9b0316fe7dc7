import type { InvoiceSummary } from '@workforce/domain/invoices/schemas';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../i18n/useFormatter';

type DescribedInvoice = Pick<InvoiceSummary, 'folio' | 'uuid' | 'dueDate'>;

/** `A-1042 · Due Nov 20, 2026` */
export function useInvoiceDescriber(): (invoice: DescribedInvoice) => string {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  return ({ folio, uuid, dueDate }) =>
    t('treasury.allocations.description', {
      reference: folio ?? uuid?.slice(0, 8),
      date: formatDate(dueDate),
    });
}
