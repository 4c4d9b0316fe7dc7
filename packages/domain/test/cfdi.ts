import { mapCfdiToInvoice } from '../src/invoices/cfdi/mapCfdiToInvoice';

export const company = { rfc: 'EKU9003173C9', name: 'ACEROS DEL NORTE' };
export const customer = { rfc: 'XIA190128J61', name: 'XENON INDUSTRIAL ARTICLES' };

export function createVatRow(rate, base, amount = null) {
  return { taxCode: '002', rate, base, amount };
}

/** Maps a stamped invoice of 1,000 plus VAT that `company` issued, with `values` replaced. */
export function mapCfdi(values = {}) {
  const cfdi = {
    version: '4.0',
    type: 'I',
    uuid: '6D7434A6-E3F2-47AD-9E4C-08849946AFA0',
    series: 'A',
    folio: '101',
    dateTime: '2026-10-21T23:30:00',
    issuer: company,
    receiver: customer,
    cfdiUse: 'G03',
    paymentMethod: 'PPD',
    paymentForm: '99',
    currency: 'MXN',
    exchangeRate: null,
    subtotal: '1000',
    discount: null,
    tax: '160',
    withheldTax: null,
    localTax: null,
    localWithheldTax: null,
    total: '1160',
    description: 'Maquila',
    headerTaxes: [createVatRow('0.160000', '1000', '160')],
    lineTaxes: [],
    withholdings: [],
    relations: [],
    payments: [],
    ...values,
  };
  return mapCfdiToInvoice(cfdi, company.rfc);
}

/** The description of the error that mapping throws. */
export function findMappingError(values) {
  try {
    mapCfdi(values);
  } catch (error) {
    return error.description;
  }
}
