import type { FieldErrors } from '../errors';
import { Decimal, serializeMoney } from '../money';
import type { Invoice } from './schemas';
import { calculateTotal, hasConsistentTotal, type InvoiceTerms } from './totals';

type CheckedFields = InvoiceTerms &
  Pick<Invoice, 'total' | 'withheldVat' | 'currency'> &
  Partial<Pick<Invoice, 'uuid' | 'status' | 'exchangeRate'>>;

/** The rules that involve several fields of one invoice. */
export function findInvoiceErrors(invoice: CheckedFields): FieldErrors {
  const { currency, status = 'draft' } = invoice;
  const errors: FieldErrors = {};

  if (!hasConsistentTotal(invoice)) {
    const expectedTotal = serializeMoney(calculateTotal(invoice));
    errors.total = {
      code: 'TOTAL_MISMATCH',
      detail: `${invoice.total} differs by more than 0.01 from the sum of its terms, ${expectedTotal}`,
      parameters: { expectedTotal, currency },
    };
  }
  if (new Decimal(invoice.discount).greaterThan(invoice.subtotal)) {
    errors.discount = { code: 'DISCOUNT_EXCEEDS_SUBTOTAL', detail: 'must not exceed subtotal' };
  }
  if (new Decimal(invoice.withheldVat).greaterThan(invoice.withheldTax)) {
    errors.withheldVat = { code: 'WITHHELD_VAT_TOO_BIG', detail: 'must not exceed withheldTax' };
  }
  if (currency === 'MXN' && !new Decimal(invoice.exchangeRate ?? 1).equals(1)) {
    errors.exchangeRate = { code: 'INVALID_VALUE', detail: 'must be 1 when currency is MXN' };
  }
  if (!invoice.uuid && status !== 'draft') {
    errors.uuid = { code: 'UUID_REQUIRED', detail: `is required when status is ${status}` };
  }
  return errors;
}
