import {
  auditEntryIdSchema,
  auditEntrySchema,
  auditPageQuerySchema,
  auditQuerySchema,
  auditRecordSchema,
  auditUserSchema,
} from '@workforce/domain/audit/schemas';
import { createPageSchema, searchQuerySchema } from '@workforce/domain/pagination';
import { companyParamsSchema, type Api } from '../../http/api';
import { listAuditEntries, listEntryRecords } from './service';
import { listAuditUsers } from './userRepository';

export function registerAuditRoutes(api: Api): void {
  api.get('/companies/:companyId/audit-log', {
    config: { access: 'owner' },
    schema: {
      params: companyParamsSchema,
      querystring: auditQuerySchema,
      response: { 200: createPageSchema(auditEntrySchema) },
    },
    handler: ({ context, query }) => listAuditEntries(context, query),
  });

  api.get('/companies/:companyId/audit-log/:id/records', {
    config: { access: 'owner' },
    schema: {
      params: companyParamsSchema.extend({ id: auditEntryIdSchema }),
      querystring: auditPageQuerySchema,
      response: { 200: createPageSchema(auditRecordSchema) },
    },
    handler: ({ context, params, query }) => listEntryRecords(context, params.id, query),
  });

  api.get('/companies/:companyId/audit-users', {
    config: { access: 'owner' },
    schema: {
      params: companyParamsSchema,
      querystring: searchQuerySchema,
      response: { 200: createPageSchema(auditUserSchema) },
    },
    handler: ({ context, query }) => listAuditUsers(context, query),
  });
}
