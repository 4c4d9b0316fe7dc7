import type { InvoiceFilter } from '../../invoices/schemas';
import { getMonthEnd, getMonthStart, type Month } from '../months';

/** SAT presumes that a PUE invoice is paid in its month of issue. */
export function createUnpaidPueFilter(month: Month): InvoiceFilter & { isOpen: true } {
  return {
    type: 'invoice',
    paymentMethod: 'PUE',
    issuedFrom: getMonthStart(month),
    issuedThrough: getMonthEnd(month),
    isOpen: true,
  };
}
