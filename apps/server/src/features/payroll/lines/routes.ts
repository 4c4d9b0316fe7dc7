import { createPageSchema } from '@workforce/domain/pagination';
import {
  lineChangesSchema,
  lineQuerySchema,
  lineSchema,
} from '@workforce/domain/payroll/lineSchemas';
import { idSchema } from '@workforce/domain/text';
import { recordParamsSchema, type Api } from '../../../http/api';
import { getLine, listLines, updateLine } from './service';

const lineParamsSchema = recordParamsSchema.extend({ lineId: idSchema });

export function registerLineRoutes(api: Api): void {
  api.get('/companies/:companyId/payroll-periods/:id/lines', {
    config: { access: { payroll: 'read' } },
    schema: {
      params: recordParamsSchema,
      querystring: lineQuerySchema,
      response: { 200: createPageSchema(lineSchema) },
    },
    handler: ({ context, params, query }) => listLines(context, params.id, query),
  });

  api.get('/companies/:companyId/payroll-periods/:id/lines/:lineId', {
    config: { access: { payroll: 'read' } },
    schema: { params: lineParamsSchema, response: { 200: lineSchema } },
    handler: ({ context, params }) => getLine(context, params.id, params.lineId),
  });

  api.patch('/companies/:companyId/payroll-periods/:id/lines/:lineId', {
    config: { access: { payroll: 'write' } },
    schema: { params: lineParamsSchema, body: lineChangesSchema, response: { 200: lineSchema } },
    handler: ({ context, params, body }) => updateLine(context, params.id, params.lineId, body),
  });
}
