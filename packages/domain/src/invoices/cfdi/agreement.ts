import type { Invoice } from '../schemas';
import { InvoiceFileError } from './errors';

/** Payments, credits and reports depend on these, so an XML never changes them. */
const attributeNamesByField = {
  uuid: 'UUID',
  type: 'TipoDeComprobante',
  direction: 'Emisor',
  counterpartyRfc: 'RFC',
  currency: 'Moneda',
  total: 'Total',
};

type IdentifyingField = keyof typeof attributeNamesByField;
export type IdentifyingFields = Pick<Invoice, IdentifyingField>;

/** Why an XML with `xmlFields` is not that of `invoice`. A draft without a uuid accepts any. */
export function findXmlMismatch(
  invoice: IdentifyingFields,
  xmlFields: IdentifyingFields,
): InvoiceFileError | undefined {
  const fields = Object.keys(attributeNamesByField) as IdentifyingField[];
  const field = fields.find((candidate) => invoice[candidate] !== xmlFields[candidate]);
  if (!field || !invoice.uuid) return undefined;

  const detail = `${field} is ${xmlFields[field]} in the XML and ${invoice[field]} in the invoice`;
  return new InvoiceFileError('CFDI_INVOICE_MISMATCH', detail, {
    field: attributeNamesByField[field],
  });
}
