import type { InvoiceSummary } from '@workforce/domain/invoices/schemas';

/** The folio or, without one, the first group of the UUID. A draft may have neither. */
export function formatFolio({
  folio,
  uuid,
}: Pick<InvoiceSummary, 'folio' | 'uuid'>): string | undefined {
  return folio ?? uuid?.slice(0, 8);
}
