import type { AgingBucket } from '@workforce/domain/cfo/aging';
import type { InvoiceDirection, InvoiceType } from '@workforce/domain/invoices/schemas';
import type { InvoiceStatus } from '@workforce/domain/invoices/statuses';
import type { TransactionKind } from '@workforce/domain/treasury/transactionSchemas';
import type { Label } from './writeReport';

export const directions: Record<InvoiceDirection, Label> = {
  issued: { en: 'Issued', es: 'Emitida' },
  received: { en: 'Supplier', es: 'Recibida' },
};

export const invoiceTypes: Record<InvoiceType, Label> = {
  invoice: { en: 'Invoice', es: 'Factura' },
  creditNote: { en: 'Credit note', es: 'Nota de crédito' },
  paymentComplement: { en: 'Payment complement', es: 'Complemento de pago' },
};

export const statuses: Record<InvoiceStatus, Label> = {
  draft: { en: 'Draft', es: 'Borrador' },
  stamped: { en: 'Stamped', es: 'Timbrada' },
  sent: { en: 'Sent', es: 'Enviada' },
  paid: { en: 'Paid', es: 'Pagada' },
  cancelled: { en: 'Cancelled', es: 'Cancelada' },
};

export const ledgers: Record<InvoiceDirection, Label> = {
  issued: { en: 'Receivable', es: 'Por cobrar' },
  received: { en: 'Payable', es: 'Por pagar' },
};

export const agingBuckets: Record<AgingBucket, Label> = {
  notDue: { en: 'Not yet due', es: 'Por vencer' },
  days0To30: { en: '0–30 days', es: '0–30 días' },
  days31To60: { en: '31–60 days', es: '31–60 días' },
  days61To90: { en: '61–90 days', es: '61–90 días' },
  over90Days: { en: 'Over 90 days', es: 'Más de 90 días' },
};

export const transactionKinds: Record<TransactionKind, Label> = {
  opening: { en: 'Opening balance', es: 'Saldo inicial' },
  receipt: { en: 'Receipt', es: 'Cobro' },
  disbursement: { en: 'Disbursement', es: 'Pago' },
  withdrawal: { en: 'Withdrawal', es: 'Cargo' },
  transfer: { en: 'Transfer', es: 'Traspaso' },
  fee: { en: 'Fee', es: 'Comisión' },
};

export const reversals = {
  reversed: { en: 'Reversed', es: 'Revertido' },
  reversing: { en: 'Reversing entry', es: 'Reversa' },
};
