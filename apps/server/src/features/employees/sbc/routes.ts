import { requireReadInAny } from '@workforce/domain/access';
import { sbcResponseSchema, variableWageSchema } from '@workforce/domain/employees/sbcSchemas';
import { createPageSchema, pageQuerySchema } from '@workforce/domain/pagination';
import {
  imssProfileSchema,
  imssProfileWriteRule,
} from '@workforce/domain/payroll/imss/profileSchemas';
import { z } from 'zod';
import { emptyResponseSchema, recordParamsSchema, type Api } from '../../../http/api';
import {
  deleteVariableWage,
  listVariableWages,
  upsertImssProfile,
  upsertVariableWage,
} from './repository';
import { getSbc } from './service';

const wageParamsSchema = recordParamsSchema.extend({
  bimesterStart: variableWageSchema.shape.bimesterStart,
});
const wageResponseSchema = z.object({ bimesterStart: z.string(), dailyAmount: z.string() });

export function registerSbcRoutes(api: Api): void {
  api.get('/companies/:companyId/employees/:id/sbc', {
    config: { access: requireReadInAny('employees', 'payroll') },
    schema: { params: recordParamsSchema, response: { 200: sbcResponseSchema } },
    handler: ({ context, params }) => getSbc(context, params.id),
  });

  api.put('/companies/:companyId/employees/:id/imss-profile', {
    config: { access: imssProfileWriteRule },
    schema: {
      params: recordParamsSchema,
      body: imssProfileSchema,
      response: { 200: imssProfileSchema },
    },
    handler: ({ context, params, body }) => upsertImssProfile(context, params.id, body),
  });

  api.get('/companies/:companyId/employees/:id/variable-wages', {
    config: { access: { payroll: 'read' } },
    schema: {
      params: recordParamsSchema,
      querystring: pageQuerySchema,
      response: { 200: createPageSchema(wageResponseSchema) },
    },
    handler: ({ context, params, query }) => listVariableWages(context, params.id, query),
  });

  api.put('/companies/:companyId/employees/:id/variable-wages/:bimesterStart', {
    config: { access: { payroll: 'write' } },
    schema: {
      params: wageParamsSchema,
      body: variableWageSchema.pick({ dailyAmount: true }),
      response: { 200: wageResponseSchema },
    },
    handler: ({ context, params: { id, bimesterStart }, body }) =>
      upsertVariableWage(context, id, { ...body, bimesterStart }),
  });

  api.delete('/companies/:companyId/employees/:id/variable-wages/:bimesterStart', {
    config: { access: { payroll: 'write' } },
    schema: { params: wageParamsSchema, response: { 204: emptyResponseSchema } },
    handler: ({ context, params }) => deleteVariableWage(context, params.id, params.bimesterStart),
  });
}
