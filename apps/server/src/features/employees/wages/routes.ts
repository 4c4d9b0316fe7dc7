import { requireReadInAny } from '@workforce/domain/access';
import { wageFieldsSchema, wageSchema } from '@workforce/domain/employees/wages';
import { createPageSchema, pageQuerySchema } from '@workforce/domain/pagination';
import { emptyResponseSchema, recordParamsSchema, type Api } from '../../../http/api';
import { getWageHistory, removeWage, setWage } from './service';

// The date identifies a wage, so a repeated PUT changes nothing.
const wageParamsSchema = recordParamsSchema.extend({ validFrom: wageFieldsSchema.shape.validFrom });

export function registerWageRoutes(api: Api): void {
  api.get('/companies/:companyId/employees/:id/wages', {
    config: { access: { anyOf: [requireReadInAny('employees', 'payroll'), 'employee'] } },
    schema: {
      params: recordParamsSchema,
      querystring: pageQuerySchema,
      response: { 200: createPageSchema(wageSchema) },
    },
    handler: ({ context, params, query }) => getWageHistory(context, params.id, query),
  });

  api.put('/companies/:companyId/employees/:id/wages/:validFrom', {
    config: { access: { employees: 'write' } },
    schema: {
      params: wageParamsSchema,
      body: wageFieldsSchema.pick({ dailyWage: true }),
      response: { 200: wageSchema },
    },
    handler: ({ context, params, body }) =>
      setWage(context, params.id, { ...body, validFrom: params.validFrom }),
  });

  api.delete('/companies/:companyId/employees/:id/wages/:validFrom', {
    config: { access: { employees: 'write' } },
    schema: { params: wageParamsSchema, response: { 204: emptyResponseSchema } },
    handler: ({ context, params }) => removeWage(context, params.id, params.validFrom),
  });
}
