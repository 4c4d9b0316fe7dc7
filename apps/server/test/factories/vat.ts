import { getBody } from '../client';
import { createInvoice, createSupplierInvoice, sendInvoiceAction } from './invoices';

/** 1,000 with VAT at 8%. */
export const borderAmounts = { subtotal: '1000.00', tax: '80.00', total: '1080.00' };

/** 10,000 with 1,600 of VAT, of which the customer withholds 400. */
export const freightAmounts = {
  subtotal: '10000.00',
  tax: '1600.00',
  withheldTax: '400.00',
  withheldVat: '400.00',
  total: '11200.00',
};

/** USD 1,000 at 17, with 19% of the supplier's own country's tax. */
export const foreignSupplierFields = {
  counterpartyRfc: 'XEXX010101000',
  counterpartyName: 'Müller GmbH',
  currency: 'USD',
  exchangeRate: '17',
  subtotal: '1000.00',
  tax: '190.00',
  total: '1190.00',
};

export function markPaid(company, invoice, date = '2026-12-15') {
  return getBody(sendInvoiceAction(company.owner, invoice, 'mark-paid', { date }));
}

/** Collected in December 2026, unless `paidDate` is given. */
export async function createPaidInvoice(company, { paidDate = undefined, ...fields } = {}) {
  return markPaid(company, await createInvoice(company, fields), paidDate);
}

/** Paid in December 2026, unless `paidDate` is given. */
export async function createPaidSupplierInvoice(company, { paidDate = undefined, ...fields } = {}) {
  return markPaid(company, await createSupplierInvoice(company, fields), paidDate);
}

export function fetchVatReturn(company, month = '2026-12') {
  return getBody(company.owner.get(`/vat-returns/${month}`));
}

export async function fetchVatFigures(company, month = '2026-12') {
  return (await fetchVatReturn(company, month)).figures;
}

export function fetchVatPayments(company, query) {
  return getBody(company.owner.get(`/vat-returns/2026-12/payments?${new URLSearchParams(query)}`));
}

export function sendPriorCredit(client, month, amount) {
  return client.put(`/vat-returns/${month}/prior-credit`, { amount });
}
