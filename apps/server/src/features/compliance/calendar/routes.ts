import {
  calendarMonthSchema,
  obligationKeySchema,
  obligationSchema,
  upcomingObligationsSchema,
} from '@workforce/domain/compliance/calendar/schemas';
import {
  calendarSettingsChangesSchema,
  calendarSettingsSchema,
} from '@workforce/domain/compliance/calendar/settings';
import {
  getCalendarMonth,
  getUpcomingObligations,
  listOverdueObligations,
} from '@workforce/domain/compliance/calendar/views';
import { monthSchema } from '@workforce/domain/compliance/months';
import { createPageSchema, pageQuerySchema } from '@workforce/domain/pagination';
import { z } from 'zod';
import { companyParamsSchema, type Api } from '../../../http/api';
import type { Services } from '../../../services';
import { getCompany } from '../../companies/repository';
import { registerFilingRoutes } from './filingRoutes';
import { editCalendarSettings, getObligation, getTaxCalendar } from './service';
import { getCalendarSettings } from './settingsRepository';

export function registerCalendarRoutes(api: Api, services: Services): void {
  registerFilingRoutes(api, services);

  api.get('/companies/:companyId/tax-calendar', {
    config: { access: { invoices: 'read' } },
    schema: {
      params: companyParamsSchema,
      querystring: z.object({ month: monthSchema }),
      response: { 200: calendarMonthSchema },
    },
    handler: async ({ context, query }) =>
      getCalendarMonth(await getTaxCalendar(context), query.month),
  });

  api.get('/companies/:companyId/upcoming-obligations', {
    config: { access: { invoices: 'read' } },
    schema: { params: companyParamsSchema, response: { 200: upcomingObligationsSchema } },
    handler: async ({ context }) => getUpcomingObligations(await getTaxCalendar(context)),
  });

  api.get('/companies/:companyId/overdue-obligations', {
    config: { access: { invoices: 'read' } },
    schema: {
      params: companyParamsSchema,
      querystring: pageQuerySchema,
      response: { 200: createPageSchema(obligationSchema) },
    },
    handler: async ({ context, query }) =>
      listOverdueObligations(await getTaxCalendar(context), query),
  });

  api.get('/companies/:companyId/obligations/:kind/:periodStart', {
    config: { access: { invoices: 'read' } },
    schema: {
      params: companyParamsSchema.extend(obligationKeySchema.shape),
      response: { 200: obligationSchema },
    },
    handler: ({ context, params }) => getObligation(context, params),
  });

  api.get('/companies/:companyId/compliance-settings', {
    config: { access: { invoices: 'read' } },
    schema: { params: companyParamsSchema, response: { 200: calendarSettingsSchema } },
    handler: async ({ context }) =>
      getCalendarSettings(context, await getCompany(context, context.companyId)),
  });

  api.patch('/companies/:companyId/compliance-settings', {
    config: { access: { invoices: 'write' } },
    schema: {
      params: companyParamsSchema,
      body: calendarSettingsChangesSchema,
      response: { 200: calendarSettingsSchema },
    },
    handler: ({ context, body }) => editCalendarSettings(context, body),
  });
}
