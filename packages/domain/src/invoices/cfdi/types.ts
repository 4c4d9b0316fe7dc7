import type { InvoiceFields } from '../inputSchemas';
import type { InvoiceType } from '../schemas';
import type { VatBreakdown } from '../vatBreakdown';

/** Invoice, credit note, payment complement, payroll and transfer of goods. */
export type CfdiType = 'I' | 'E' | 'P' | 'N' | 'T';

export interface CfdiParty {
  rfc: string;
  /** Optional in CFDI 3.3. */
  name: string | null;
}

/** A `Traslado` or `Retencion`. */
export interface CfdiTax {
  /** 001 ISR, 002 VAT, 003 IEPS. */
  taxCode: string;
  /** Null in an exempt row, and in a withholding of the header. */
  rate: string | null;
  base: string | null;
  amount: string | null;
}

/** A `DoctoRelacionado`. Its amounts are in its own currency. */
export interface CfdiPaidDocument {
  uuid: string;
  currency: string;
  /** Units of `currency` for one unit of the payment's currency. */
  equivalence: string | null;
  installmentNumber: string | null;
  previousBalance: string | null;
  paidAmount: string | null;
  remainingBalance: string | null;
}

export interface CfdiPayment {
  dateTime: string;
  paymentForm: string | null;
  currency: string;
  exchangeRate: string | null;
  amount: string;
  documents: CfdiPaidDocument[];
}

/** A CFDI's values as written, with RFCs and UUIDs normalized. Null means absent. */
export interface Cfdi {
  version: string;
  type: CfdiType;
  uuid: string | null;
  series: string | null;
  folio: string | null;
  /** Local time at the place of issue. */
  dateTime: string;
  issuer: CfdiParty;
  receiver: CfdiParty;
  cfdiUse: string | null;
  paymentMethod: string | null;
  paymentForm: string | null;
  currency: string;
  exchangeRate: string | null;
  subtotal: string;
  discount: string | null;
  tax: string | null;
  withheldTax: string | null;
  localTax: string | null;
  localWithheldTax: string | null;
  total: string;
  /** Of the first line. */
  description: string | null;
  headerTaxes: CfdiTax[];
  lineTaxes: CfdiTax[];
  withholdings: CfdiTax[];
  relations: { relationType: string; uuid: string }[];
  payments: CfdiPayment[];
}

/** The columns of `invoices` that a CFDI decides. */
export interface CfdiInvoiceFields extends Omit<InvoiceFields, 'dueDate'>, VatBreakdown {
  type: InvoiceType;
  status: 'draft' | 'stamped';
  paymentForm: string | null;
  cfdiUse: string | null;
  isFromStampedXml: boolean;
}

/** A row of `invoice_relations`. That of a credit note has only `invoiceUuid`. */
export interface InvoiceRelation {
  invoiceUuid: string;
  date?: string;
  amount?: string;
  currency?: string;
  exchangeRate?: string | null;
  installmentNumber?: number | null;
  previousBalance?: string | null;
  paymentForm?: string | null;
}

export interface CfdiInvoice {
  fields: CfdiInvoiceFields;
  relations: InvoiceRelation[];
  /** The documents that this one substitutes (TipoRelacion 04). */
  replacedUuids: string[];
}
