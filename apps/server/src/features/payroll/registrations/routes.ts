import { dateSchema } from '@workforce/domain/calendar';
import { createPageSchema } from '@workforce/domain/pagination';
import {
  employerRegistrationSchema,
  newRegistrationSchema,
  ratePercentsSchema,
  registrationChangesSchema,
  registrationMoveSchema,
} from '@workforce/domain/payroll/registrations/schemas';
import {
  companyParamsSchema,
  emptyResponseSchema,
  recordParamsSchema,
  type Api,
} from '../../../http/api';
import { deleteRates, getRegistration, listRegistrations } from './repository';
import {
  changeRegistration,
  createRegistration,
  moveEmployees,
  removeRegistration,
  setRates,
} from './service';

const rateParamsSchema = recordParamsSchema.extend({ validFrom: dateSchema });
const response = { 200: employerRegistrationSchema };

export function registerRegistrationRoutes(api: Api): void {
  // Always one page: a company has a few.
  api.get('/companies/:companyId/employer-registrations', {
    config: { access: { payroll: 'read' } },
    schema: {
      params: companyParamsSchema,
      response: { 200: createPageSchema(employerRegistrationSchema) },
    },
    handler: async ({ context }) => ({ items: await listRegistrations(context), nextCursor: null }),
  });

  api.post('/companies/:companyId/employer-registrations', {
    config: { access: { payroll: 'write' } },
    schema: {
      params: companyParamsSchema,
      body: newRegistrationSchema,
      response: { 201: employerRegistrationSchema },
    },
    handler: ({ context, body }) => createRegistration(context, body),
  });

  api.get('/companies/:companyId/employer-registrations/:id', {
    config: { access: { payroll: 'read' } },
    schema: { params: recordParamsSchema, response },
    handler: ({ context, params }) => getRegistration(context, params.id),
  });

  api.patch('/companies/:companyId/employer-registrations/:id', {
    config: { access: { payroll: 'write' } },
    schema: { params: recordParamsSchema, body: registrationChangesSchema, response },
    handler: ({ context, params, body }) => changeRegistration(context, params.id, body),
  });

  api.delete('/companies/:companyId/employer-registrations/:id', {
    config: { access: { payroll: 'write' } },
    schema: { params: recordParamsSchema, response: { 204: emptyResponseSchema } },
    handler: ({ context, params }) => removeRegistration(context, params.id),
  });

  api.put('/companies/:companyId/employer-registrations/:id/rates/:validFrom', {
    config: { access: { payroll: 'write' } },
    schema: { params: rateParamsSchema, body: ratePercentsSchema, response },
    handler: ({ context, params: { id, validFrom }, body }) =>
      setRates(context, id, { ...body, validFrom }),
  });

  api.delete('/companies/:companyId/employer-registrations/:id/rates/:validFrom', {
    config: { access: { payroll: 'write' } },
    schema: { params: rateParamsSchema, response: { 204: emptyResponseSchema } },
    handler: ({ context, params }) => deleteRates(context, params.id, params.validFrom),
  });

  api.post('/companies/:companyId/employer-registrations/:id/move-employees', {
    config: { access: { payroll: 'write' } },
    schema: { params: recordParamsSchema, body: registrationMoveSchema, response },
    handler: ({ context, params, body }) => moveEmployees(context, params.id, body),
  });
}
