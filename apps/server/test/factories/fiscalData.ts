// What only an uploaded file sets, written without that file.
import { testServer } from '../testServer';
import { createInvoice } from './invoices';

/** `fields` takes `cfdiUse`, `paymentForm` and the VAT breakdown. */
export async function setXmlFields(invoice, fields) {
  await testServer.db.updateTable('invoices').set(fields).where('id', '=', invoice.id).execute();
  return invoice;
}

export async function createExemptInvoice(company, total, fields = {}) {
  const invoice = await createInvoice(company, { subtotal: total, tax: '0', total, ...fields });
  return setXmlFields(invoice, { zeroRatedBase: '0', exemptBase: total });
}

export async function insertListedTaxpayer(company, rfc, status) {
  await testServer.db
    .insertInto('listedTaxpayers')
    .values({ companyId: company.id, rfc, name: rfc, status })
    .execute();
}
