import {
  documentReadRule,
  documentSchema,
  newDocumentSchema,
} from '@workforce/domain/employees/documents/schemas';
import { signedUrlSchema } from '@workforce/domain/files/schemas';
import { createPageSchema, pageQuerySchema } from '@workforce/domain/pagination';
import { emptyResponseSchema, recordParamsSchema, type Api } from '../../../http/api';
import type { Services } from '../../../services';
import { createRecordDownloadUrl } from '../../files/service';
import { createUploadUrl } from '../../files/uploadService';
import { assertDocumentsAreReadable } from './access';
import { deleteDocument, getDocument, listDocuments } from './repository';
import { createDocument } from './service';

export function registerDocumentRoutes(api: Api, services: Services): void {
  api.get('/companies/:companyId/employees/:id/documents', {
    config: { access: documentReadRule },
    schema: {
      params: recordParamsSchema,
      querystring: pageQuerySchema,
      response: { 200: createPageSchema(documentSchema) },
    },
    async handler({ context, params, query }) {
      await assertDocumentsAreReadable(context, params.id);
      return listDocuments(context, params.id, query);
    },
  });

  api.post('/companies/:companyId/employees/:id/documents', {
    config: { access: { employees: 'write' } },
    schema: {
      params: recordParamsSchema,
      body: newDocumentSchema,
      response: { 201: documentSchema },
    },
    handler: ({ context, params, body }) => createDocument(context, params.id, body),
  });

  api.get('/companies/:companyId/documents/:id', {
    config: { access: documentReadRule },
    schema: { params: recordParamsSchema, response: { 200: documentSchema } },
    handler: ({ context, params }) => getDocument(context, params.id),
  });

  api.delete('/companies/:companyId/documents/:id', {
    config: { access: { employees: 'write' } },
    schema: { params: recordParamsSchema, response: { 204: emptyResponseSchema } },
    handler: ({ context, params }) => deleteDocument(context, params.id),
  });

  api.get('/companies/:companyId/documents/:id/upload-url', {
    config: { access: { employees: 'write' } },
    schema: { params: recordParamsSchema, response: { 200: signedUrlSchema } },
    handler: ({ context, caller, params }) =>
      createUploadUrl(services, context, caller, { ...params, entity: 'documents' }),
  });

  api.get('/companies/:companyId/documents/:id/download-url', {
    config: { access: documentReadRule },
    schema: { params: recordParamsSchema, response: { 200: signedUrlSchema } },
    handler: ({ context, params }) =>
      createRecordDownloadUrl(services, context, { ...params, entity: 'documents' }),
  });
}
