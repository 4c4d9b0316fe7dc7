import { createPageSchema, pageQuerySchema } from '@workforce/domain/pagination';
import {
  entryBatchSchema,
  entryChangesSchema,
  entryPaymentSchema,
  entryQuerySchema,
  entrySchema,
  newEntrySchema,
} from '@workforce/domain/payroll/entries/schemas';
import {
  companyParamsSchema,
  emptyResponseSchema,
  recordParamsSchema,
  type Api,
} from '../../../http/api';
import { getEntry, listEntries, listEntryPayments } from './repository';
import { createEntries, createEntry, deleteEntry, endEntry, updateEntry } from './service';

const entryRouteSchema = { params: recordParamsSchema, response: { 200: entrySchema } };

export function registerEntryRoutes(api: Api): void {
  api.get('/companies/:companyId/payroll-entries', {
    config: { access: { payroll: 'read' } },
    schema: {
      params: companyParamsSchema,
      querystring: entryQuerySchema,
      response: { 200: createPageSchema(entrySchema) },
    },
    handler: ({ context, query }) => listEntries(context, query),
  });

  api.post('/companies/:companyId/payroll-entries', {
    config: { access: { payroll: 'write' } },
    schema: { params: companyParamsSchema, body: newEntrySchema, response: { 201: entrySchema } },
    handler: ({ context, body }) => createEntry(context, body),
  });

  api.post('/companies/:companyId/payroll-entry-batches', {
    config: { access: { payroll: 'write' } },
    schema: { params: companyParamsSchema, body: entryBatchSchema, response: { 201: entrySchema } },
    handler: ({ context, body }) => createEntries(context, body),
  });

  api.get('/companies/:companyId/payroll-entries/:id', {
    config: { access: { payroll: 'read' } },
    schema: entryRouteSchema,
    handler: ({ context, params }) => getEntry(context, params.id),
  });

  api.patch('/companies/:companyId/payroll-entries/:id', {
    config: { access: { payroll: 'write' } },
    schema: { ...entryRouteSchema, body: entryChangesSchema },
    handler: ({ context, params, body }) => updateEntry(context, params.id, body),
  });

  api.delete('/companies/:companyId/payroll-entries/:id', {
    config: { access: { payroll: 'write' } },
    schema: { params: recordParamsSchema, response: { 204: emptyResponseSchema } },
    handler: ({ context, params }) => deleteEntry(context, params.id),
  });

  api.post('/companies/:companyId/payroll-entries/:id/end', {
    config: { access: { payroll: 'write' } },
    schema: entryRouteSchema,
    handler: ({ context, params }) => endEntry(context, params.id),
  });

  api.get('/companies/:companyId/payroll-entries/:id/payments', {
    config: { access: { payroll: 'read' } },
    schema: {
      params: recordParamsSchema,
      querystring: pageQuerySchema,
      response: { 200: createPageSchema(entryPaymentSchema) },
    },
    handler: ({ context, params, query }) => listEntryPayments(context, params.id, query),
  });
}
