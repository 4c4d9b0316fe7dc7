import {
  dayHeadcountSchema,
  employeeWeekQuerySchema,
  employeeWeekSchema,
  weekFilterSchema,
} from '@workforce/domain/attendance/week/schemas';
import { createPageSchema } from '@workforce/domain/pagination';
import { companyParamsSchema, type Api } from '../../../http/api';
import { listDayHeadcounts, listEmployeeWeeks } from './service';

export function registerWeekRoutes(api: Api): void {
  api.get('/companies/:companyId/employee-weeks', {
    config: { access: { attendance: 'read' } },
    schema: {
      params: companyParamsSchema,
      querystring: employeeWeekQuerySchema,
      response: { 200: createPageSchema(employeeWeekSchema) },
    },
    handler: ({ context, query }) => listEmployeeWeeks(context, query),
  });

  api.get('/companies/:companyId/week-headcounts', {
    config: { access: { attendance: 'read' } },
    schema: {
      params: companyParamsSchema,
      querystring: weekFilterSchema,
      response: { 200: createPageSchema(dayHeadcountSchema) },
    },
    async handler({ context, query }) {
      return { items: await listDayHeadcounts(context, query), nextCursor: null };
    },
  });
}
