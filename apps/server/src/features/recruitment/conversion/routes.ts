import {
  conversionSchema,
  convertedEmployeeSchema,
  phoneMatchesSchema,
  phoneQuerySchema,
} from '@workforce/domain/recruitment/schemas';
import { companyParamsSchema, recordParamsSchema, type Api } from '../../../http/api';
import { findPhoneMatches } from './repository';
import { convertCandidate, linkCandidate } from './service';

export function registerConversionRoutes(api: Api): void {
  api.get('/companies/:companyId/phone-matches', {
    config: { access: { recruit: 'write' } },
    schema: {
      params: companyParamsSchema,
      querystring: phoneQuerySchema,
      response: { 200: phoneMatchesSchema },
    },
    handler: ({ context, query }) => findPhoneMatches(context, query.phone),
  });

  api.post('/companies/:companyId/candidates/:id/convert', {
    config: { access: { recruit: 'write' } },
    schema: {
      params: recordParamsSchema,
      body: conversionSchema.nullish(),
      response: { 201: convertedEmployeeSchema },
    },
    handler: ({ context, params, body }) =>
      body?.employeeId
        ? linkCandidate(context, params.id, body.employeeId)
        : convertCandidate(context, params.id),
  });
}
