import { Decimal, serializeMoney } from '../money';
import type { InvoiceTerms } from './totals';

/** LIVA 1, and the decrees for the border regions. */
export const STANDARD_VAT_RATE = '0.16';
export const BORDER_VAT_RATE = '0.08';

/** A CFDI rounds the VAT of each line, so its sum can differ from base × rate by some centavos. */
const ROUNDING_TOLERANCE = '0.10';

/** What the VAT return and the DIOT need of an invoice. */
export interface VatBreakdown {
  standardVatBase: string;
  standardVat: string;
  borderVatBase: string;
  borderVat: string;
  zeroRatedBase: string;
  exemptBase: string;
}

export const emptyVatBreakdown: VatBreakdown = {
  standardVatBase: '0.00',
  standardVat: '0.00',
  borderVatBase: '0.00',
  borderVat: '0.00',
  zeroRatedBase: '0.00',
  exemptBase: '0.00',
};

function isTaxedAtRate(base: Decimal, tax: string, rate: string): boolean {
  return base.times(rate).minus(tax).abs().lessThanOrEqualTo(ROUNDING_TOLERANCE);
}

/** For a typed invoice, which states one tax amount and no rates. */
export function inferVatBreakdown({
  subtotal,
  discount,
  tax,
}: Pick<InvoiceTerms, 'subtotal' | 'discount' | 'tax'>): VatBreakdown {
  const base = new Decimal(subtotal).minus(discount);
  if (isTaxedAtRate(base, tax, STANDARD_VAT_RATE)) {
    return { ...emptyVatBreakdown, standardVatBase: serializeMoney(base), standardVat: tax };
  }
  if (isTaxedAtRate(base, tax, BORDER_VAT_RATE)) {
    return { ...emptyVatBreakdown, borderVatBase: serializeMoney(base), borderVat: tax };
  }

  const taxedBase = serializeMoney(new Decimal(tax).dividedBy(STANDARD_VAT_RATE));
  if (base.greaterThan(taxedBase)) {
    const zeroRatedBase = serializeMoney(base.minus(taxedBase));
    return { ...emptyVatBreakdown, standardVatBase: taxedBase, standardVat: tax, zeroRatedBase };
  }

  // Tax above 16% includes IEPS, which is part of the VAT's base (LIVA 12).
  const grossAmount = base.plus(tax);
  const standardVatBase = serializeMoney(grossAmount.dividedBy(Decimal.add(1, STANDARD_VAT_RATE)));
  const standardVat = serializeMoney(grossAmount.minus(standardVatBase));
  return { ...emptyVatBreakdown, standardVatBase, standardVat };
}
