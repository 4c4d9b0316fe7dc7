import type { InvoiceFields } from '@workforce/domain/invoices/inputSchemas';
import { Decimal, serializeMoney } from '@workforce/domain/money';

/** The part of `withheldTax` that is not VAT. It includes the rare withheld IEPS. */
export function calculateWithheldIsr({ withheldTax, withheldVat }: InvoiceFields): string {
  return serializeMoney(Decimal.sub(withheldTax, withheldVat));
}
