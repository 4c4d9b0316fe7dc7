import {
  checkInQuerySchema,
  checkInSchema,
  listedCheckInSchema,
  newCheckInSchema,
} from '@workforce/domain/attendance/checkInSchemas';
import { createPageSchema } from '@workforce/domain/pagination';
import { companyParamsSchema, type Api } from '../../../http/api';
import { attendanceReadRule } from '../access';
import { listCheckIns } from './repository';
import { recordCheckIn } from './service';

export function registerCheckInRoutes(api: Api): void {
  api.get('/companies/:companyId/check-ins', {
    config: { access: attendanceReadRule },
    schema: {
      params: companyParamsSchema,
      querystring: checkInQuerySchema,
      response: { 200: createPageSchema(listedCheckInSchema) },
    },
    handler: ({ context, query }) => listCheckIns(context, query),
  });

  api.post('/companies/:companyId/check-ins', {
    config: { access: 'employee', reusesPlans: true },
    schema: {
      params: companyParamsSchema,
      body: newCheckInSchema,
      response: { 201: checkInSchema },
    },
    handler: ({ context, body }) => recordCheckIn(context, body),
  });
}
