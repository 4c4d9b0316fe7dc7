import { signedUrlSchema } from '@workforce/domain/files/schemas';
import {
  attachmentFormatSchema,
  expectedFilesSchema,
  uploadEntitiesByFormat,
  xmlInvoiceOptionsSchema,
  xmlPreviewSchema,
} from '@workforce/domain/invoices/attachments/schemas';
import { invoiceReadRule, invoiceSchema } from '@workforce/domain/invoices/schemas';
import {
  companyParamsSchema,
  emptyResponseSchema,
  recordParamsSchema,
  type Api,
} from '../../../http/api';
import { readUploadedFile } from '../../../http/requestBodies';
import { uploadSchema } from '../../../http/uploadSchema';
import type { Services } from '../../../services';
import { createRecordDownloadUrl } from '../../files/service';
import { createUploadUrl } from '../../files/uploadService';
import { deleteExpectedFile, insertExpectedFile, listExpectedFiles } from './repository';
import { createInvoiceFromXml, previewXml } from './xmlService';

const formatParamsSchema = recordParamsSchema.extend({ format: attachmentFormatSchema });

export function registerAttachmentRoutes(api: Api, services: Services): void {
  api.post('/companies/:companyId/invoices/parse-xml', {
    config: { access: { invoices: 'write' } },
    schema: {
      consumes: ['multipart/form-data'],
      params: companyParamsSchema,
      body: uploadSchema,
      response: { 200: xmlPreviewSchema },
    },
    preValidation: readUploadedFile,
    handler: ({ context, body }) => previewXml(context, body.file),
  });

  api.post('/companies/:companyId/invoices/from-xml', {
    config: { access: { invoices: 'write' } },
    schema: {
      consumes: ['multipart/form-data'],
      params: companyParamsSchema,
      querystring: xmlInvoiceOptionsSchema,
      body: uploadSchema,
      response: { 201: invoiceSchema },
    },
    preValidation: readUploadedFile,
    handler: ({ context, body, query }) =>
      createInvoiceFromXml(services, context, body.file, query),
  });

  for (const [format, entity] of Object.entries(uploadEntitiesByFormat)) {
    api.get(`/companies/:companyId/invoices/:id/${format}/upload-url`, {
      config: { access: { invoices: 'write' } },
      schema: { params: recordParamsSchema, response: { 200: signedUrlSchema } },
      handler: ({ context, caller, params }) =>
        createUploadUrl(services, context, caller, { ...params, entity }),
    });

    api.get(`/companies/:companyId/invoices/:id/${format}/download-url`, {
      config: { access: invoiceReadRule },
      schema: { params: recordParamsSchema, response: { 200: signedUrlSchema } },
      handler: ({ context, params }) =>
        createRecordDownloadUrl(services, context, { ...params, entity }),
    });
  }

  api.get('/companies/:companyId/invoices/:id/expected-files', {
    config: { access: invoiceReadRule },
    schema: { params: recordParamsSchema, response: { 200: expectedFilesSchema } },
    handler: ({ context, params }) => listExpectedFiles(context, params.id),
  });

  api.put('/companies/:companyId/invoices/:id/expected-files/:format', {
    config: { access: { invoices: 'write' } },
    schema: { params: formatParamsSchema, response: { 204: emptyResponseSchema } },
    handler: ({ context, params }) => insertExpectedFile(context, params.id, params.format),
  });

  api.delete('/companies/:companyId/invoices/:id/expected-files/:format', {
    config: { access: { invoices: 'write' } },
    schema: { params: formatParamsSchema, response: { 204: emptyResponseSchema } },
    handler: ({ context, params }) => deleteExpectedFile(context, params.id, params.format),
  });
}
