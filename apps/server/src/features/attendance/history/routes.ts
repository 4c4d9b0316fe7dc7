import {
  dayRecordSchema,
  historyQuerySchema,
  historyWeekSchema,
} from '@workforce/domain/attendance/history/schemas';
import { dateSchema } from '@workforce/domain/calendar';
import { createPageSchema } from '@workforce/domain/pagination';
import { companyParamsSchema, type Api } from '../../../http/api';
import { attendanceReadRule } from '../access';
import { getDayRecord } from './dayRecordService';
import { listHistoryWeeks } from './service';

export function registerHistoryRoutes(api: Api): void {
  api.get('/companies/:companyId/attendance-history', {
    config: { access: attendanceReadRule },
    schema: {
      params: companyParamsSchema,
      querystring: historyQuerySchema,
      response: { 200: createPageSchema(historyWeekSchema) },
    },
    handler: ({ context, query }) => listHistoryWeeks(context, query),
  });

  api.get('/companies/:companyId/attendance-history/:date', {
    config: { access: attendanceReadRule },
    schema: {
      params: companyParamsSchema.extend({ date: dateSchema }),
      querystring: historyQuerySchema.pick({ employeeId: true }),
      response: { 200: dayRecordSchema },
    },
    handler: ({ context, params, query }) => getDayRecord(context, query.employeeId, params.date),
  });
}
