import { z } from 'zod';
import { dateSchema } from '../../calendar';
import type { UploadEntity } from '../../files/schemas';
import { createOptionalTextSchema, idSchema } from '../../text';
import { invoiceChangesSchema } from '../inputSchemas';
import { invoiceSchema } from '../schemas';

export const attachmentFormatSchema = z.enum(['xml', 'pdf']);
export type AttachmentFormat = z.infer<typeof attachmentFormatSchema>;

export const uploadEntitiesByFormat = {
  xml: 'invoiceXml',
  pdf: 'invoicePdf',
} as const satisfies Record<AttachmentFormat, UploadEntity>;

/** The files that someone began to attach. One is missing while the invoice has no key for it. */
export const expectedFilesSchema = z.object({ formats: z.array(attachmentFormatSchema) });
export type ExpectedFiles = z.infer<typeof expectedFilesSchema>;

/** The invoice that an XML would be. */
export const xmlPreviewSchema = invoiceSchema
  .pick({
    direction: true,
    uuid: true,
    folio: true,
    description: true,
    counterpartyRfc: true,
    counterpartyName: true,
    issueDate: true,
    dueDate: true,
    paymentMethod: true,
    currency: true,
    exchangeRate: true,
    subtotal: true,
    discount: true,
    tax: true,
    withheldTax: true,
    withheldVat: true,
    localTax: true,
    localWithheldTax: true,
    total: true,
    relatedUuids: true,
    isFromStampedXml: true,
  })
  .extend({
    type: z.enum(['invoice', 'creditNote']),
    /** The saved invoice with the same uuid. */
    existingInvoiceId: z.string().nullable(),
  });
export type XmlPreview = z.infer<typeof xmlPreviewSchema>;

/** What the user adds to an XML. An empty `description` clears the XML's. */
export const xmlInvoiceOptionsSchema = z
  .object({
    id: idSchema,
    dueDate: dateSchema,
    description: createOptionalTextSchema(1000),
    status: invoiceChangesSchema.shape.status,
  })
  .partial();
export type XmlInvoiceOptions = z.infer<typeof xmlInvoiceOptionsSchema>;
