import {
  attendeeQuerySchema,
  attendeeSchema,
  plantAttendanceQuerySchema,
  plantAttendanceSchema,
} from '@workforce/domain/attendance/day/schemas';
import { createPageSchema } from '@workforce/domain/pagination';
import { companyParamsSchema, type Api } from '../../../http/api';
import { listAttendees, listPlantAttendance } from './repository';
import { registerRollCallRoutes } from './rollCall/routes';

export function registerDayRoutes(api: Api): void {
  api.get('/companies/:companyId/plant-attendance', {
    config: { access: { attendance: 'read' } },
    schema: {
      params: companyParamsSchema,
      querystring: plantAttendanceQuerySchema,
      response: { 200: createPageSchema(plantAttendanceSchema) },
    },
    handler: ({ context, query }) => listPlantAttendance(context, query),
  });

  api.get('/companies/:companyId/shift-attendees', {
    config: { access: { attendance: 'read' } },
    schema: {
      params: companyParamsSchema,
      querystring: attendeeQuerySchema,
      response: { 200: createPageSchema(attendeeSchema) },
    },
    handler: ({ context, query }) => listAttendees(context, query),
  });

  registerRollCallRoutes(api);
}
