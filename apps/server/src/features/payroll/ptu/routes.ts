import { createPageSchema, searchQuerySchema } from '@workforce/domain/pagination';
import { ptuParticipantSchema, ptuSettingsSchema } from '@workforce/domain/payroll/ptu/schemas';
import type { Api } from '../../../http/api';
import { yearEmployeeParamsSchema, yearParamsSchema } from '../yearlyRuns/yearScope';
import { listParticipants } from './participantRepository';
import { savePtuSettings } from './service';

export function registerPtuRoutes(api: Api): void {
  api.get('/companies/:companyId/ptu/:year/participants', {
    config: { access: { payroll: 'read' } },
    schema: {
      params: yearParamsSchema,
      querystring: searchQuerySchema,
      response: { 200: createPageSchema(ptuParticipantSchema) },
    },
    handler: ({ context, params, query }) => listParticipants(context, params.year, query),
  });

  api.put('/companies/:companyId/ptu/:year/participants/:id', {
    config: { access: { payroll: 'write' } },
    schema: {
      params: yearEmployeeParamsSchema,
      body: ptuSettingsSchema,
      response: { 200: ptuParticipantSchema },
    },
    handler: ({ context, params, body }) => savePtuSettings(context, params.year, params.id, body),
  });
}
