import {
  attendanceDaySchema,
  dayResultQuerySchema,
} from '@workforce/domain/attendance/results/schemas';
import { createPageSchema } from '@workforce/domain/pagination';
import { companyParamsSchema, type Api } from '../../../http/api';
import { attendanceReadRule } from '../access';
import { listAttendanceDays } from './service';

export function registerResultRoutes(api: Api): void {
  api.get('/companies/:companyId/attendance-days', {
    config: { access: attendanceReadRule },
    schema: {
      params: companyParamsSchema,
      querystring: dayResultQuerySchema,
      response: { 200: createPageSchema(attendanceDaySchema) },
    },
    async handler({ context, query: { employeeId, ...range } }) {
      return { items: await listAttendanceDays(context, employeeId, range), nextCursor: null };
    },
  });
}
