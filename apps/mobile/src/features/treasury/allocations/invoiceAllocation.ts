import type { InvoiceSummary } from '@workforce/domain/invoices/schemas';
import { getPayableAmount } from '@workforce/domain/treasury/allocation';
import type { Allocation } from '@workforce/domain/treasury/allocationSchemas';

/** An allocation in a form. `amount` is typed text, and `allocationSchema` drops `invoice`. */
export interface InvoiceAllocation extends Allocation {
  invoice: InvoiceSummary;
}

export function createFullAllocation(invoice: InvoiceSummary): InvoiceAllocation {
  return { invoiceId: invoice.id, amount: getPayableAmount(invoice), invoice };
}
