import type { IdentifyingFields } from '@workforce/domain/invoices/cfdi/agreement';
import type { Invoice } from '@workforce/domain/invoices/schemas';
import type { ImportDocument } from './documents';

export interface IndexedInvoice
  extends
    IdentifyingFields,
    Pick<Invoice, 'id' | 'status' | 'folio' | 'isFromStampedXml' | 'xmlKey' | 'pdfKey'> {
  contentHash: string | null;
}

/** Finds the invoice that a document is, among saved ones and those of earlier documents. */
export interface InvoiceIndex {
  hasInvoice(id: string): boolean;
  setInvoice(invoice: IndexedInvoice): void;
  findInvoice(document: ImportDocument): IndexedInvoice | undefined;
}

/** Stamping can change a draft's date, and with it the content hash, but keeps these. */
function getFolioKey(invoice: IdentifyingFields & Pick<Invoice, 'folio'>): string | null {
  const { type, direction, counterpartyRfc, currency, total, folio } = invoice;
  return folio && [type, direction, counterpartyRfc, currency, total, folio].join(' ');
}

export function createInvoiceIndex(): InvoiceIndex {
  const invoicesById = new Map<string | undefined, IndexedInvoice>();
  const idsByUuid = new Map<string, string>();
  const idsByContentHash = new Map<string, string>();
  /** By content hash and by folio key. */
  const draftIdsByKey = new Map<string | null, string>();

  function setInvoice(invoice: IndexedInvoice): void {
    const { id, uuid, contentHash } = invoice;
    invoicesById.set(id, invoice);
    if (contentHash) idsByContentHash.set(contentHash, id);
    if (uuid) idsByUuid.set(uuid, id);
    else for (const key of [contentHash, getFolioKey(invoice)]) if (key) draftIdsByKey.set(key, id);
  }

  function findUnstampedDraft(key: string | null): IndexedInvoice | undefined {
    const invoice = invoicesById.get(draftIdsByKey.get(key));
    return invoice?.uuid ? undefined : invoice;
  }

  function findInvoice({ fields, contentHash }: ImportDocument): IndexedInvoice | undefined {
    if (!fields.uuid) return invoicesById.get(idsByContentHash.get(contentHash));
    return (
      invoicesById.get(idsByUuid.get(fields.uuid)) ??
      findUnstampedDraft(contentHash) ??
      findUnstampedDraft(getFolioKey(fields))
    );
  }

  return { hasInvoice: (id) => invoicesById.has(id), setInvoice, findInvoice };
}
