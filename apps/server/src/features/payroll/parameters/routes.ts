import { createPageSchema } from '@workforce/domain/pagination';
import {
  newParameterEntrySchema,
  parameterEntrySchema,
  payrollSettingsSchema,
  periodParametersSchema,
} from '@workforce/domain/payroll/parameters/schemas';
import {
  companyParamsSchema,
  emptyResponseSchema,
  recordParamsSchema,
  type Api,
} from '../../../http/api';
import { getPayrollSettings, listParameterEntries, upsertPayrollSettings } from './repository';
import { getPeriodParameters, removeParameterEntry, saveParameterEntry } from './service';

export function registerParameterRoutes(api: Api): void {
  // Always one page: which entry applies on a date depends on all the others.
  api.get('/companies/:companyId/payroll-parameters', {
    config: { access: { payroll: 'read' } },
    schema: {
      params: companyParamsSchema,
      response: { 200: createPageSchema(parameterEntrySchema) },
    },
    handler: async ({ context }) => ({
      items: await listParameterEntries(context),
      nextCursor: null,
    }),
  });

  api.post('/companies/:companyId/payroll-parameters', {
    config: { access: { payroll: 'approve' } },
    schema: {
      params: companyParamsSchema,
      body: newParameterEntrySchema,
      response: { 201: parameterEntrySchema },
    },
    handler: ({ context, body }) => saveParameterEntry(context, body),
  });

  api.delete('/companies/:companyId/payroll-parameters/:id', {
    config: { access: { payroll: 'approve' } },
    schema: { params: recordParamsSchema, response: { 204: emptyResponseSchema } },
    handler: ({ context, params }) => removeParameterEntry(context, params.id),
  });

  api.get('/companies/:companyId/payroll-periods/:id/parameters', {
    config: { access: { payroll: 'read' } },
    schema: { params: recordParamsSchema, response: { 200: periodParametersSchema } },
    handler: ({ context, params }) => getPeriodParameters(context, params.id),
  });

  api.get('/companies/:companyId/payroll-settings', {
    config: { access: { payroll: 'read' } },
    schema: { params: companyParamsSchema, response: { 200: payrollSettingsSchema } },
    handler: ({ context }) => getPayrollSettings(context),
  });

  api.patch('/companies/:companyId/payroll-settings', {
    config: { access: { payroll: 'write' } },
    schema: {
      params: companyParamsSchema,
      body: payrollSettingsSchema,
      response: { 200: payrollSettingsSchema },
    },
    handler: ({ context, body }) => upsertPayrollSettings(context, body),
  });
}
