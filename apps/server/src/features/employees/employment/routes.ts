import { rehireSchema, terminationSchema } from '@workforce/domain/employees/employment';
import { employeeResponseSchema } from '@workforce/domain/employees/schemas';
import { emptyResponseSchema, recordParamsSchema, type Api } from '../../../http/api';
import {
  cancelRehire,
  cancelTermination,
  deleteEmployee,
  rehireEmployee,
  terminateEmployee,
} from './service';

export function registerEmploymentRoutes(api: Api): void {
  api.post('/companies/:companyId/employees/:id/terminate', {
    config: { access: { employees: 'write' } },
    schema: {
      params: recordParamsSchema,
      body: terminationSchema,
      response: { 200: employeeResponseSchema },
    },
    handler: ({ context, params, body }) => terminateEmployee(context, params.id, body),
  });

  api.post('/companies/:companyId/employees/:id/cancel-termination', {
    config: { access: { employees: 'write' } },
    schema: { params: recordParamsSchema, response: { 200: employeeResponseSchema } },
    handler: ({ context, params }) => cancelTermination(context, params.id),
  });

  api.post('/companies/:companyId/employees/:id/rehire', {
    config: { access: { employees: 'write' } },
    schema: {
      params: recordParamsSchema,
      body: rehireSchema,
      response: { 200: employeeResponseSchema },
    },
    handler: ({ context, params, body }) => rehireEmployee(context, params.id, body),
  });

  api.post('/companies/:companyId/employees/:id/cancel-rehire', {
    config: { access: { employees: 'write' } },
    schema: { params: recordParamsSchema, response: { 200: employeeResponseSchema } },
    handler: ({ context, params }) => cancelRehire(context, params.id),
  });

  api.delete('/companies/:companyId/employees/:id', {
    config: { access: { employees: 'write' } },
    schema: { params: recordParamsSchema, response: { 204: emptyResponseSchema } },
    handler: ({ context, params }) => deleteEmployee(context, params.id),
  });
}
