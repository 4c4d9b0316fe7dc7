import {
  companyHolidaySchema,
  holidayQuerySchema,
  holidaySchema,
  newHolidaySchema,
} from '@workforce/domain/attendance/holidays/schemas';
import { createPageSchema } from '@workforce/domain/pagination';
import {
  companyParamsSchema,
  emptyResponseSchema,
  recordParamsSchema,
  type Api,
} from '../../../http/api';
import { attendanceReadRule } from '../access';
import { createHoliday, listHolidays, removeHoliday } from './service';

export function registerHolidayRoutes(api: Api): void {
  api.get('/companies/:companyId/holidays', {
    config: { access: attendanceReadRule },
    schema: {
      params: companyParamsSchema,
      querystring: holidayQuerySchema,
      response: { 200: createPageSchema(holidaySchema) },
    },
    async handler({ context, query: { year } }) {
      const range = { startDate: `${year}-01-01`, endDate: `${year}-12-31` };
      return { items: await listHolidays(context, range), nextCursor: null };
    },
  });

  api.post('/companies/:companyId/holidays', {
    config: { access: { attendance: 'approve' } },
    schema: {
      params: companyParamsSchema,
      body: newHolidaySchema,
      response: { 201: companyHolidaySchema },
    },
    handler: ({ context, body }) => createHoliday(context, body),
  });

  api.delete('/companies/:companyId/holidays/:id', {
    config: { access: { attendance: 'approve' } },
    schema: { params: recordParamsSchema, response: { 204: emptyResponseSchema } },
    handler: ({ context, params }) => removeHoliday(context, params.id),
  });
}
