import {
  contractChangesSchema,
  contractSchema,
  endingContractCountsSchema,
  newContractSchema,
} from '@workforce/domain/employees/contracts/schemas';
import { documentReadRule } from '@workforce/domain/employees/documents/schemas';
import { signedUrlSchema } from '@workforce/domain/files/schemas';
import { createPageSchema, pageQuerySchema } from '@workforce/domain/pagination';
import {
  companyParamsSchema,
  emptyResponseSchema,
  recordParamsSchema,
  type Api,
} from '../../../http/api';
import type { Services } from '../../../services';
import { createRecordDownloadUrl } from '../../files/service';
import { createUploadUrl } from '../../files/uploadService';
import { assertDocumentsAreReadable } from '../documents/access';
import { countEndingContracts, listEndingContracts } from './endingRepository';
import { deleteContract, getContract, listContracts } from './repository';
import { createContract, updateContract } from './service';

export function registerContractRoutes(api: Api, services: Services): void {
  api.get('/companies/:companyId/employees/:id/contracts', {
    config: { access: documentReadRule },
    schema: {
      params: recordParamsSchema,
      querystring: pageQuerySchema,
      response: { 200: createPageSchema(contractSchema) },
    },
    async handler({ context, params, query }) {
      await assertDocumentsAreReadable(context, params.id);
      return listContracts(context, params.id, query);
    },
  });

  api.post('/companies/:companyId/employees/:id/contracts', {
    config: { access: { employees: 'write' } },
    schema: {
      params: recordParamsSchema,
      body: newContractSchema,
      response: { 201: contractSchema },
    },
    handler: ({ context, params, body }) => createContract(context, params.id, body),
  });

  api.get('/companies/:companyId/contracts/:id', {
    config: { access: documentReadRule },
    schema: { params: recordParamsSchema, response: { 200: contractSchema } },
    handler: ({ context, params }) => getContract(context, params.id),
  });

  api.patch('/companies/:companyId/contracts/:id', {
    config: { access: { employees: 'write' } },
    schema: {
      params: recordParamsSchema,
      body: contractChangesSchema,
      response: { 200: contractSchema },
    },
    handler: ({ context, params, body }) => updateContract(context, params.id, body),
  });

  api.delete('/companies/:companyId/contracts/:id', {
    config: { access: { employees: 'write' } },
    schema: { params: recordParamsSchema, response: { 204: emptyResponseSchema } },
    handler: ({ context, params }) => deleteContract(context, params.id),
  });

  api.get('/companies/:companyId/contracts/:id/upload-url', {
    config: { access: { employees: 'write' } },
    schema: { params: recordParamsSchema, response: { 200: signedUrlSchema } },
    handler: ({ context, caller, params }) =>
      createUploadUrl(services, context, caller, { ...params, entity: 'contracts' }),
  });

  api.get('/companies/:companyId/contracts/:id/download-url', {
    config: { access: documentReadRule },
    schema: { params: recordParamsSchema, response: { 200: signedUrlSchema } },
    handler: ({ context, params }) =>
      createRecordDownloadUrl(services, context, { ...params, entity: 'contracts' }),
  });

  api.get('/companies/:companyId/ending-contracts', {
    config: { access: { employees: 'read' } },
    schema: {
      params: companyParamsSchema,
      querystring: pageQuerySchema,
      response: { 200: createPageSchema(contractSchema) },
    },
    handler: ({ context, query }) => listEndingContracts(context, query),
  });

  api.get('/companies/:companyId/ending-contract-counts', {
    config: { access: { employees: 'read' } },
    schema: { params: companyParamsSchema, response: { 200: endingContractCountsSchema } },
    handler: ({ context }) => countEndingContracts(context),
  });
}
