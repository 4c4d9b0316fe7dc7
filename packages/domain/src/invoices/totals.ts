import { Decimal } from '../money';

const TOTAL_TOLERANCE = '0.01';

export interface InvoiceTerms {
  subtotal: string;
  discount: string;
  tax: string;
  withheldTax: string;
  localTax: string;
  localWithheldTax: string;
}

export function calculateTotal(terms: InvoiceTerms): Decimal {
  return new Decimal(terms.subtotal)
    .minus(terms.discount)
    .plus(terms.tax)
    .minus(terms.withheldTax)
    .plus(terms.localTax)
    .minus(terms.localWithheldTax);
}

export function hasConsistentTotal(invoice: InvoiceTerms & { total: string }): boolean {
  return calculateTotal(invoice).minus(invoice.total).abs().lessThanOrEqualTo(TOTAL_TOLERANCE);
}
