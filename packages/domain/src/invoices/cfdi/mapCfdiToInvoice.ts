import { moneySchema, serializeMoney } from '../../money';
import { createTextSchema } from '../../text';
import { createFieldCheck } from '../../validation';
import { findInvoiceErrors } from '../fieldRules';
import { invoiceFieldsSchema } from '../inputSchemas';
import type { InvoiceDirection, InvoiceType } from '../schemas';
import { CfdiFieldError, InvoiceFileError, parseCfdiFields } from './errors';
import { getDatePart, listInvoiceRelations, listReplacedUuids, serializeRate } from './relations';
import type { Cfdi, CfdiInvoice } from './types';
import { calculateVatBreakdown, sumWithheldVat } from './vat';

const cfdiFieldsSchema = invoiceFieldsSchema
  .omit({ dueDate: true })
  .extend({
    paymentForm: createTextSchema(2).nullable(),
    cfdiUse: createTextSchema(4).nullable(),
    standardVatBase: moneySchema,
    standardVat: moneySchema,
    borderVatBase: moneySchema,
    borderVat: moneySchema,
    zeroRatedBase: moneySchema,
    exemptBase: moneySchema,
  })
  .check(createFieldCheck(findInvoiceErrors));

const attributeNames = {
  uuid: 'UUID',
  folio: 'Folio',
  counterpartyName: 'Nombre',
  issueDate: 'Fecha',
  paymentMethod: 'MetodoPago',
  paymentForm: 'FormaPago',
  cfdiUse: 'UsoCFDI',
  currency: 'Moneda',
  exchangeRate: 'TipoCambio',
  subtotal: 'SubTotal',
  discount: 'Descuento',
  tax: 'TotalImpuestosTrasladados',
  withheldTax: 'TotalImpuestosRetenidos',
  withheldVat: 'Retencion',
  localTax: 'TotaldeTraslados',
  localWithheldTax: 'TotaldeRetenciones',
  total: 'Total',
  standardVatBase: 'Base',
  standardVat: 'Traslado',
  borderVatBase: 'Base',
  borderVat: 'Traslado',
  zeroRatedBase: 'Base',
  exemptBase: 'Base',
};

const invoiceTypesByCfdiType = { I: 'invoice', E: 'creditNote', P: 'paymentComplement' } as const;

function getInvoiceType({ type }: Cfdi): InvoiceType {
  if (type === 'N') throw new InvoiceFileError('CFDI_IS_PAYROLL', 'TipoDeComprobante is N');
  if (type === 'T') throw new InvoiceFileError('CFDI_IS_TRANSFER', 'TipoDeComprobante is T');
  return invoiceTypesByCfdiType[type];
}

function getDirection({ issuer, receiver }: Cfdi, companyRfc: string): InvoiceDirection {
  if (issuer.rfc === companyRfc) return 'issued';
  if (receiver.rfc === companyRfc) return 'received';
  throw new InvoiceFileError(
    'CFDI_RFC_MISMATCH',
    `neither issuer ${issuer.rfc} nor receiver ${receiver.rfc} is the company's RFC ${companyRfc}`,
    { issuerRfc: issuer.rfc, receiverRfc: receiver.rfc, companyRfc },
  );
}

/**
 * The invoice that `cfdi` is for the company with `companyRfc`, valid by the form's rules. Throws an
 * `InvoiceFileError` if it is none. A counterparty without a name is named by its RFC.
 */
export function mapCfdiToInvoice(cfdi: Cfdi, companyRfc: string): CfdiInvoice {
  const direction = getDirection(cfdi, companyRfc);
  const type = getInvoiceType(cfdi);
  const counterparty = direction === 'issued' ? cfdi.receiver : cfdi.issuer;
  const exchangeRate = cfdi.currency === 'MXN' ? '1' : cfdi.exchangeRate;
  const input = {
    direction,
    uuid: cfdi.uuid,
    folio: cfdi.folio && [cfdi.series?.replace(/-$/, ''), cfdi.folio].filter(Boolean).join('-'),
    description: cfdi.description,
    counterpartyRfc: counterparty.rfc,
    counterpartyName: counterparty.name ?? counterparty.rfc,
    issueDate: getDatePart(cfdi.dateTime),
    paymentMethod: cfdi.paymentMethod,
    paymentForm: cfdi.paymentForm,
    cfdiUse: cfdi.cfdiUse,
    currency: cfdi.currency,
    exchangeRate: exchangeRate && serializeRate(exchangeRate),
    subtotal: serializeMoney(cfdi.subtotal),
    discount: serializeMoney(cfdi.discount ?? 0),
    tax: serializeMoney(cfdi.tax ?? 0),
    withheldTax: serializeMoney(cfdi.withheldTax ?? 0),
    withheldVat: sumWithheldVat(cfdi),
    localTax: serializeMoney(cfdi.localTax ?? 0),
    localWithheldTax: serializeMoney(cfdi.localWithheldTax ?? 0),
    total: serializeMoney(cfdi.total),
    ...calculateVatBreakdown(cfdi),
  };
  const fields = parseCfdiFields(cfdiFieldsSchema, input, attributeNames);
  if (type === 'paymentComplement' && fields.total !== '0.00') {
    throw new CfdiFieldError('Total', `must be 0 in type P, not ${fields.total}`);
  }

  const isFromStampedXml = fields.uuid !== null;
  return {
    fields: { ...fields, type, status: isFromStampedXml ? 'stamped' : 'draft', isFromStampedXml },
    relations: listInvoiceRelations(cfdi),
    replacedUuids: listReplacedUuids(cfdi),
  };
}
