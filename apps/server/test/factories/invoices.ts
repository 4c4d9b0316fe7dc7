import { randomUUID } from 'node:crypto';
import { Decimal, serializeMoney } from '@workforce/domain/money';
import { getBody } from '../client';

/** A stamped, issued invoice. `subtotal` and `tax` follow from `total` at 16%, unless given. */
export function createInvoiceFields({ total = '1160.00', ...fields } = {}) {
  const subtotal = serializeMoney(Decimal.div(total, '1.16'));
  return {
    direction: 'issued',
    uuid: randomUUID(),
    counterpartyRfc: 'XIA190128J61',
    counterpartyName: 'Xenon Industrial Articles',
    issueDate: '2026-10-21',
    dueDate: '2026-11-20',
    currency: 'MXN',
    subtotal,
    tax: serializeMoney(Decimal.sub(total, subtotal)),
    total,
    ...fields,
  };
}

export function createInvoice(company, fields = {}) {
  return getBody(company.owner.post('/invoices', createInvoiceFields(fields)));
}

export function createSupplierInvoice(company, fields = {}) {
  return createInvoice(company, {
    direction: 'received',
    counterpartyRfc: 'H&E951128469',
    counterpartyName: 'Herrería & Eléctricos',
    ...fields,
  });
}

/** A credit note between the parties of `invoices`, which reduces them in order. */
export function createCreditNote(company, invoices, fields = {}) {
  const [{ direction, counterpartyRfc, counterpartyName, currency }] = invoices;
  return createInvoice(company, {
    type: 'creditNote',
    direction,
    counterpartyRfc,
    counterpartyName,
    currency,
    relatedUuids: invoices.map(({ uuid }) => uuid),
    ...fields,
  });
}

export function fetchInvoice(company, invoice) {
  return getBody(company.owner.get(`/invoices/${invoice.id}`));
}

/** `action` is `mark-sent`, `mark-paid`, `cancel` or `apply-credit`. */
export function sendInvoiceAction(client, invoice, action, body = undefined) {
  return client.post(`/invoices/${invoice.id}/${action}`, body);
}
