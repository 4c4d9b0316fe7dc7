import {
  plantAttendanceQuerySchema,
  plantAttendanceSchema,
} from '@workforce/domain/attendance/day/schemas';
import { createPageSchema } from '@workforce/domain/pagination';
import { companyParamsSchema, type Api } from '../../../http/api';
import { listPlantAttendance } from '../shifts/attendanceRepository';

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
}
