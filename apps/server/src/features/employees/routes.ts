import {
  directoryEntrySchema,
  employeeFilterSchema,
  employeeIdListSchema,
  employeeQuerySchema,
} from '@workforce/domain/employees/directorySchemas';
import {
  employeeChangesSchema,
  employeeResponseSchema,
  newEmployeeSchema,
} from '@workforce/domain/employees/schemas';
import { directoryReadRule } from '@workforce/domain/entities';
import { createPageSchema } from '@workforce/domain/pagination';
import { companyParamsSchema, recordParamsSchema, type Api } from '../../http/api';
import { listEmployeeIds, listEmployees } from './directoryRepository';
import { registerEmploymentRoutes } from './employment/routes';
import { registerInfonavitRoutes } from './infonavit/routes';
import { registerSbcRoutes } from './sbc/routes';
import { createEmployee, getEmployee, updateEmployee } from './service';
import { registerWageRoutes } from './wages/routes';

export function registerEmployeeRoutes(api: Api): void {
  api.get('/companies/:companyId/employees', {
    config: { access: directoryReadRule, reusesPlans: true },
    schema: {
      params: companyParamsSchema,
      querystring: employeeQuerySchema,
      response: { 200: createPageSchema(directoryEntrySchema) },
    },
    handler: ({ context, query }) => listEmployees(context, query),
  });

  api.get('/companies/:companyId/employee-ids', {
    config: { access: directoryReadRule },
    schema: {
      params: companyParamsSchema,
      querystring: employeeFilterSchema,
      response: { 200: employeeIdListSchema },
    },
    handler: async ({ context, query }) => ({ ids: await listEmployeeIds(context, query) }),
  });

  api.post('/companies/:companyId/employees', {
    config: { access: { employees: 'write' } },
    schema: {
      params: companyParamsSchema,
      body: newEmployeeSchema,
      response: { 201: employeeResponseSchema },
    },
    handler: ({ context, body }) => createEmployee(context, body),
  });

  api.get('/companies/:companyId/employees/:id', {
    config: { access: { anyOf: [directoryReadRule, 'employee'] } },
    schema: { params: recordParamsSchema, response: { 200: employeeResponseSchema } },
    handler: ({ context, params }) => getEmployee(context, params.id),
  });

  api.patch('/companies/:companyId/employees/:id', {
    config: { access: { employees: 'write' } },
    schema: {
      params: recordParamsSchema,
      body: employeeChangesSchema,
      response: { 200: employeeResponseSchema },
    },
    handler: ({ context, params, body }) => updateEmployee(context, params.id, body),
  });

  registerEmploymentRoutes(api);
  registerInfonavitRoutes(api);
  registerSbcRoutes(api);
  registerWageRoutes(api);
}
