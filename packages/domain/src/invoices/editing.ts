import { BusinessRuleError } from '../errors';
import { Decimal } from '../money';
import type { InvoiceChanges } from './inputSchemas';
import type { Invoice } from './schemas';
import { isFinalInvoice } from './statuses';

type Field = keyof InvoiceChanges;

const nonFiscalFields: Field[] = ['dueDate', 'description', 'status'];

/** No payment or credit depends on these. */
const descriptiveFields: Field[] = ['folio', 'counterpartyName', 'paymentMethod', 'exchangeRate'];

/** Whether a payment, a credit or an approved disbursement depends on the invoice. */
export function hasPayments({ settledAmount, reservedAmount }: Invoice): boolean {
  return !Decimal.add(settledAmount, reservedAmount).isZero();
}

/** Such an invoice is in no MXN figure, so it takes its rate even when it is otherwise locked. */
export function lacksExchangeRate({ type, exchangeRate }: Invoice): boolean {
  return exchangeRate === null && type !== 'paymentComplement';
}

/** The error code that a change to `field` gets, or undefined if the field is editable. */
export function findFieldLock(invoice: Invoice, field: Field): string | undefined {
  if (field === 'exchangeRate' && lacksExchangeRate(invoice)) return undefined;
  if (isFinalInvoice(invoice)) return 'RECORD_IS_FINAL';
  if (nonFiscalFields.includes(field)) return undefined;
  if (invoice.isFromStampedXml || invoice.type === 'paymentComplement') return 'FIELD_IS_FROM_XML';
  if (hasPayments(invoice) && !descriptiveFields.includes(field)) return 'INVOICE_HAS_PAYMENTS';
  return undefined;
}

export function listChangedFields(invoice: Invoice, changes: InvoiceChanges): Field[] {
  return (Object.keys(changes) as Field[]).filter((field) => changes[field] !== invoice[field]);
}

export function assertFieldsAreEditable(invoice: Invoice, fields: Field[]): void {
  for (const field of fields) {
    const code = findFieldLock(invoice, field);
    if (code) {
      throw new BusinessRuleError(
        code,
        `${field} of ${invoice.status} invoice ${invoice.id} is locked`,
      );
    }
  }
}
