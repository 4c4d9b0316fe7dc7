import {
  newTemplateSchema,
  templateChangesSchema,
  templateSchema,
} from '@workforce/domain/attendance/schedules/templateSchemas';
import { createPageSchema, pageQuerySchema } from '@workforce/domain/pagination';
import {
  companyParamsSchema,
  emptyResponseSchema,
  recordParamsSchema,
  type Api,
} from '../../../../http/api';
import { listTemplates } from './repository';
import { createTemplate, editTemplate, removeTemplate } from './service';

export function registerTemplateRoutes(api: Api): void {
  api.get('/companies/:companyId/shift-templates', {
    config: { access: { attendance: 'read' } },
    schema: {
      params: companyParamsSchema,
      querystring: pageQuerySchema,
      response: { 200: createPageSchema(templateSchema) },
    },
    handler: ({ context, query }) => listTemplates(context, query),
  });

  api.post('/companies/:companyId/shift-templates', {
    config: { access: { attendance: 'write' } },
    schema: {
      params: companyParamsSchema,
      body: newTemplateSchema,
      response: { 201: templateSchema },
    },
    handler: ({ context, body }) => createTemplate(context, body),
  });

  api.patch('/companies/:companyId/shift-templates/:id', {
    config: { access: { attendance: 'write' } },
    schema: {
      params: recordParamsSchema,
      body: templateChangesSchema,
      response: { 200: templateSchema },
    },
    handler: ({ context, params, body }) => editTemplate(context, params.id, body),
  });

  api.delete('/companies/:companyId/shift-templates/:id', {
    config: { access: { attendance: 'write' } },
    schema: { params: recordParamsSchema, response: { 204: emptyResponseSchema } },
    handler: ({ context, params }) => removeTemplate(context, params.id),
  });
}
