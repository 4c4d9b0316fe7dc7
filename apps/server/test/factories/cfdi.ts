import { zipSync } from 'fflate';
import { generateCfdi } from '../../dev/generateCfdi';
import { getBody } from '../client';
import { fetchInvoice } from './invoices';

/** The options of `generateCfdi` for a document that a test company received. */
export const receivedParties = {
  issuer: { rfc: 'H&E951128469', name: 'HERRERÍA & ELÉCTRICOS' },
  receiver: { rfc: 'EKU9003173C9', name: 'ACEROS DEL NORTE' },
};

/** `files` maps names to text or bytes. A list of them is named `0.xml`, `1.xml` and so on. */
function listNamedFiles(files) {
  const suffix = Array.isArray(files) ? '.xml' : '';
  return Object.entries(files).map(([name, content]) => [name + suffix, Buffer.from(content)]);
}

export function createZip(files, options = {}) {
  return Buffer.from(zipSync(Object.fromEntries(listNamedFiles(files)), options));
}

export function sendImport(client, files, query = {}) {
  const form = new FormData();
  for (const [name, content] of listNamedFiles(files))
    form.append('file', new Blob([content]), name);
  return client.post(`/invoice-imports?${new URLSearchParams(query)}`, form);
}

export function importFiles(company, files, query = {}) {
  return getBody(sendImport(company.owner, files, query));
}

/** The result of one file. */
export async function importFile(company, content) {
  return (await importFiles(company, [content])).files[0];
}

/** Imports a generated CFDI, and returns its invoice. */
export async function importCfdi(company, options = {}) {
  const { invoiceId, detail } = await importFile(company, generateCfdi(options));
  if (!invoiceId) throw new Error(`the import failed: ${detail}`);
  return fetchInvoice(company, { id: invoiceId });
}

export async function listInvoices(company) {
  return (await getBody(company.owner.get('/invoices?limit=200'))).items;
}
