import type { Transitions } from '../transitions';

export const invoiceStatuses = ['draft', 'stamped', 'sent', 'paid', 'cancelled'] as const;
export type InvoiceStatus = (typeof invoiceStatuses)[number];

/** A draft is deleted, not cancelled. */
export const invoiceTransitions: Transitions<InvoiceStatus> = {
  draft: ['stamped'],
  stamped: ['sent', 'paid', 'cancelled'],
  sent: ['paid', 'cancelled'],
  paid: [],
  cancelled: [],
};

export function isFinalInvoice({ status }: { status: InvoiceStatus }): boolean {
  return invoiceTransitions[status].length === 0;
}
