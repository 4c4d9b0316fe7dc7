import { rfcSchema } from '@workforce/domain/identifiers';
import { CfdiFieldError, InvoiceFileError } from '@workforce/domain/invoices/cfdi/errors';
import type { Cfdi, CfdiParty, CfdiTax, CfdiType } from '@workforce/domain/invoices/cfdi/types';
import type { Element } from '@xmldom/xmldom';
import {
  findDecimal,
  findText,
  getDecimal,
  getText,
  listChildren,
  listComplements,
  SAT_NAMESPACE_PREFIX,
  selectElements,
} from './elements';
import { parseXml } from './parseXml';
import { readPayments } from './readPayments';

const CFDI_TYPES: CfdiType[] = ['I', 'E', 'P', 'N', 'T'];

const versionsByNamespace = new Map<string | null, string>([
  [`${SAT_NAMESPACE_PREFIX}cfd/4`, '4.0'],
  [`${SAT_NAMESPACE_PREFIX}cfd/3`, '3.3'],
]);

function readVersion(root: Element): string {
  const version = versionsByNamespace.get(root.namespaceURI);
  if (!version || root.localName !== 'Comprobante') {
    const detail = `the root element is ${root.localName} in namespace ${root.namespaceURI}`;
    throw new InvoiceFileError('NOT_A_CFDI', detail);
  }
  // CFDI 3.0 and 3.2 share the namespace of 3.3.
  if (findText(root, 'Version') !== version) {
    throw new InvoiceFileError('UNSUPPORTED_CFDI_VERSION', `Version is not ${version}`);
  }
  return version;
}

function readType(root: Element): CfdiType {
  const text = getText(root, 'TipoDeComprobante');
  const type = CFDI_TYPES.find((candidate) => candidate === text);
  if (!type) throw new CfdiFieldError('TipoDeComprobante', `must be one of ${CFDI_TYPES}`);
  return type;
}

function readParty(element: Element | undefined): CfdiParty {
  const text = getText(element, 'Rfc');
  const rfc = rfcSchema.safeParse(text).data;
  if (!rfc) throw new CfdiFieldError('Rfc', `must have 12 or 13 letters and digits, not ${text}`);
  return { rfc, name: findText(element, 'Nombre') };
}

function readTax(element: Element): CfdiTax {
  const taxCode = getText(element, 'Impuesto');
  if (!/^00[123]$/.test(taxCode)) throw new CfdiFieldError('Impuesto', 'must be 001, 002 or 003');

  const isExempt = findText(element, 'TipoFactor') === 'Exento';
  const hasRate = element.localName === 'Traslado' && !isExempt;
  return {
    taxCode,
    rate: hasRate ? getDecimal(element, 'TasaOCuota') : null,
    base: findDecimal(element, 'Base'),
    amount: findDecimal(element, 'Importe'),
  };
}

function readRelations(group: Element): Cfdi['relations'] {
  const relationType = getText(group, 'TipoRelacion');
  return listChildren(group, 'CfdiRelacionado').map((element) => ({
    relationType,
    uuid: getText(element, 'UUID').toUpperCase(),
  }));
}

/**
 * Reads a CFDI 4.0 or 3.3 of any type, or throws an `InvoiceFileError`. `mapCfdiToInvoice` turns the
 * result into a company's invoice. No seal is verified.
 */
export function parseCfdi(bytes: Buffer): Cfdi {
  const root = parseXml(bytes);
  const [issuer] = listChildren(root, 'Emisor');
  const [receiver] = listChildren(root, 'Receptor');
  const [taxes] = listChildren(root, 'Impuestos');
  const [firstLine] = selectElements(root, 'Conceptos/Concepto');
  const [stamp] = listComplements(root, 'TimbreFiscalDigital', 'TimbreFiscalDigital');
  const [localTaxes] = listComplements(root, 'implocal', 'ImpuestosLocales');

  return {
    version: readVersion(root),
    type: readType(root),
    uuid: stamp ? getText(stamp, 'UUID').toUpperCase() : null,
    series: findText(root, 'Serie'),
    folio: findText(root, 'Folio'),
    dateTime: getText(root, 'Fecha'),
    issuer: readParty(issuer),
    receiver: readParty(receiver),
    cfdiUse: findText(receiver, 'UsoCFDI'),
    paymentMethod: findText(root, 'MetodoPago'),
    paymentForm: findText(root, 'FormaPago'),
    currency: getText(root, 'Moneda').toUpperCase(),
    exchangeRate: findDecimal(root, 'TipoCambio'),
    subtotal: getDecimal(root, 'SubTotal'),
    discount: findDecimal(root, 'Descuento'),
    tax: findDecimal(taxes, 'TotalImpuestosTrasladados'),
    withheldTax: findDecimal(taxes, 'TotalImpuestosRetenidos'),
    localTax: findDecimal(localTaxes, 'TotaldeTraslados'),
    localWithheldTax: findDecimal(localTaxes, 'TotaldeRetenciones'),
    total: getDecimal(root, 'Total'),
    description: findText(firstLine, 'Descripcion'),
    headerTaxes: selectElements(root, 'Impuestos/Traslados/Traslado').map(readTax),
    lineTaxes: selectElements(root, 'Conceptos/Concepto/Impuestos/Traslados/Traslado').map(readTax),
    withholdings: selectElements(root, 'Impuestos/Retenciones/Retencion').map(readTax),
    relations: listChildren(root, 'CfdiRelacionados').flatMap(readRelations),
    payments: readPayments(root),
  };
}
