import { satisfiesAccessRule, type MemberAccess } from '@workforce/domain/access';
import type { Invoice } from '@workforce/domain/invoices/schemas';
import { invoiceTransitions, type InvoiceStatus } from '@workforce/domain/invoices/statuses';
import { Decimal } from '@workforce/domain/money';
import { canTransition } from '@workforce/domain/transitions';

export type InvoiceAction =
  | 'recordReceipt'
  | 'requestPayment'
  | 'markStamped'
  | 'applyCredit'
  | 'markPaid'
  | 'markRefunded'
  | 'markSent'
  | 'addCreditNote';

/** The actions to show to `member`, the likeliest next step first. */
export function listInvoiceActions(invoice: Invoice, member: MemberAccess): InvoiceAction[] {
  const { type, direction, status, openAmount, reservedAmount } = invoice;
  const canBecome = (newStatus: InvoiceStatus): boolean =>
    canTransition(invoiceTransitions, status, newStatus);
  const isOpen = openAmount !== '0.00';
  const actions: InvoiceAction[] = [];

  const isPayable = type === 'invoice' && new Decimal(openAmount).greaterThan(reservedAmount);
  if (isPayable && satisfiesAccessRule(member, { treasury: 'write' })) {
    actions.push(direction === 'issued' ? 'recordReceipt' : 'requestPayment');
  }
  if (!satisfiesAccessRule(member, { invoices: 'read' })) return actions;

  if (canBecome('stamped')) actions.push('markStamped');
  if (type === 'creditNote' && isOpen) actions.push('applyCredit', 'markRefunded');
  if (type === 'invoice' && canBecome('paid') && reservedAmount === '0.00')
    actions.push('markPaid');
  if (direction === 'issued' && canBecome('sent')) actions.push('markSent');
  if (type === 'invoice' && isOpen) actions.push('addCreditNote');
  return actions;
}
