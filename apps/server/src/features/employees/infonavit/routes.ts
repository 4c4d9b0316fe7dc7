import { suspensionSchema } from '@workforce/domain/employees/infonavitCredit';
import { emptyResponseSchema, recordParamsSchema, type Api } from '../../../http/api';
import { setSuspension } from './service';

export function registerInfonavitRoutes(api: Api): void {
  api.put('/companies/:companyId/employees/:id/infonavit-suspension', {
    config: { access: { employees: 'write' } },
    schema: {
      params: recordParamsSchema,
      body: suspensionSchema,
      response: { 204: emptyResponseSchema },
    },
    handler: ({ context, params, body }) => setSuspension(context, params.id, body.date),
  });

  api.delete('/companies/:companyId/employees/:id/infonavit-suspension', {
    config: { access: { employees: 'write' } },
    schema: { params: recordParamsSchema, response: { 204: emptyResponseSchema } },
    handler: ({ context, params }) => setSuspension(context, params.id, null),
  });
}
