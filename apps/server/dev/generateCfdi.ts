import { randomBytes, randomUUID } from 'node:crypto';
import type { CfdiParty, CfdiType } from '@workforce/domain/invoices/cfdi/types';
import { Decimal, serializeMoney, sumValues } from '@workforce/domain/money';
import { SAT_NAMESPACE_PREFIX } from '../src/features/invoices/cfdi/elements';

type Attributes = Record<string, string | null | undefined>;

export interface CfdiOptions {
  version?: '4.0' | '3.3';
  type?: CfdiType;
  /** Null for an unstamped file. Random by default. */
  uuid?: string | null;
  folio?: string;
  date?: string;
  issuer?: CfdiParty;
  receiver?: CfdiParty;
  /** One line for each, with 16% VAT. */
  lineAmounts?: string[];
  description?: string;
  relations?: { relationType: string; uuid: string }[];
  /** For type P: one payment in MXN for each. */
  payments?: { uuid: string; date: string; amount: string; installmentNumber?: number }[];
  /** Adds or replaces attributes of the root element. */
  attributes?: Attributes;
}

function formatElement(name: string, attributes: Attributes, children: string[] = []): string {
  const attributeText = Object.entries(attributes)
    .flatMap(([key, value]) =>
      value ? ` ${key}="${value.replace(/[&<"]/g, (text) => `&#${text.charCodeAt(0)};`)}"` : [],
    )
    .join('');
  return `<${name}${attributeText}${children.length > 0 ? `>${children.join('')}</${name}>` : '/>'}`;
}

function generateBase64(byteCount: number): string {
  return randomBytes(byteCount).toString('base64');
}

function calculateVat(base: string): string {
  return serializeMoney(Decimal.mul(base, '0.16'));
}

function formatTaxes(totals: Attributes, vatRow: Attributes): string {
  const attributes = { ...vatRow, Impuesto: '002', TipoFactor: 'Tasa', TasaOCuota: '0.160000' };
  return formatElement('cfdi:Impuestos', totals, [
    formatElement('cfdi:Traslados', {}, [formatElement('cfdi:Traslado', attributes)]),
  ]);
}

function formatLine(description: string, amount: string): string {
  const item = { ClaveProdServ: '80111600', Cantidad: '1', ClaveUnidad: 'E48' };
  const attributes = { ...item, Descripcion: description, ValorUnitario: amount, Importe: amount };
  const taxes = formatTaxes({}, { Base: amount, Importe: calculateVat(amount) });
  return formatElement('cfdi:Concepto', attributes, amount === '0' ? [] : [taxes]);
}

function formatPayments({ version, payments = [] }: CfdiOptions): string {
  const namespace = SAT_NAMESPACE_PREFIX + (version === '3.3' ? 'Pagos' : 'Pagos20');
  const elements = payments.map(({ uuid, date, amount, installmentNumber = 1 }) =>
    formatElement(
      'pago:Pago',
      { FechaPago: `${date}T12:00:00`, FormaDePagoP: '03', MonedaP: 'MXN', Monto: amount },
      [
        formatElement('pago:DoctoRelacionado', {
          IdDocumento: uuid,
          MonedaDR: 'MXN',
          NumParcialidad: String(installmentNumber),
          ImpPagado: amount,
        }),
      ],
    ),
  );
  return formatElement('pago:Pagos', { 'xmlns:pago': namespace }, elements);
}

function formatStamp(uuid: string, date: string, seal: string): string {
  return formatElement('tfd:TimbreFiscalDigital', {
    'xmlns:tfd': `${SAT_NAMESPACE_PREFIX}TimbreFiscalDigital`,
    Version: '1.1',
    UUID: uuid,
    FechaTimbrado: `${date}T10:31:00`,
    RfcProvCertif: 'SAT970701NN3',
    SelloCFD: seal,
    NoCertificadoSAT: '30001000000500003456',
    SelloSAT: generateBase64(256),
  });
}

/** A fictitious CFDI of real size. Its seals are random bytes. By default its total is 1160.00. */
export function generateCfdi(options: CfdiOptions = {}): string {
  const { version = '4.0', type = 'I', uuid = randomUUID(), date = '2026-10-21' } = options;
  const { issuer = { rfc: 'EKU9003173C9', name: 'ACEROS DEL NORTE' }, relations = [] } = options;
  const { receiver = { rfc: 'XIA190128J61', name: 'XENON INDUSTRIAL ARTICLES' } } = options;
  const isPayment = type === 'P';
  const { description = isPayment ? 'Pago' : 'Servicio de producción' } = options;
  const lineAmounts = isPayment ? ['0'] : (options.lineAmounts ?? ['1000.00']);
  const subtotal = serializeMoney(sumValues(lineAmounts));
  const tax = serializeMoney(sumValues(lineAmounts.map(calculateVat)));
  const seal = generateBase64(256);

  const attributes = {
    'xmlns:cfdi': `${SAT_NAMESPACE_PREFIX}cfd/${version.charAt(0)}`,
    Version: version,
    Serie: 'A',
    Folio: options.folio ?? '101',
    Fecha: `${date}T10:30:00`,
    Sello: seal,
    NoCertificado: '30001000000500003416',
    Certificado: generateBase64(1500),
    SubTotal: subtotal,
    Moneda: isPayment ? 'XXX' : 'MXN',
    Total: serializeMoney(Decimal.add(subtotal, tax)),
    TipoDeComprobante: type,
    ...(!isPayment && { MetodoPago: 'PPD', FormaPago: '99' }),
    LugarExpedicion: '64000',
    ...options.attributes,
  };
  const headerVatRow = { Base: version === '4.0' ? subtotal : null, Importe: tax };
  const root = formatElement('cfdi:Comprobante', attributes, [
    ...relations.map((relation) =>
      formatElement('cfdi:CfdiRelacionados', { TipoRelacion: relation.relationType }, [
        formatElement('cfdi:CfdiRelacionado', { UUID: relation.uuid }),
      ]),
    ),
    formatElement('cfdi:Emisor', { Rfc: issuer.rfc, Nombre: issuer.name, RegimenFiscal: '601' }),
    formatElement('cfdi:Receptor', { Rfc: receiver.rfc, Nombre: receiver.name, UsoCFDI: 'G03' }),
    formatElement(
      'cfdi:Conceptos',
      {},
      lineAmounts.map((amount) => formatLine(description, amount)),
    ),
    isPayment ? '' : formatTaxes({ TotalImpuestosTrasladados: tax }, headerVatRow),
    formatElement('cfdi:Complemento', {}, [
      isPayment ? formatPayments(options) : '',
      uuid ? formatStamp(uuid, date, seal) : '',
    ]),
  ]);
  return `<?xml version="1.0" encoding="UTF-8"?>\n${root}`;
}
