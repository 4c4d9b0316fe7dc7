import { weekPreviewSchema } from '@workforce/domain/attendance/results/previewWeeks';
import {
  newShiftSchema,
  schedulePreviewRequestSchema,
  scheduleResultSchema,
  scheduleSchema,
  shiftChangesSchema,
  shiftQuerySchema,
  shiftSchema,
} from '@workforce/domain/attendance/shiftSchemas';
import { createPageSchema } from '@workforce/domain/pagination';
import { z } from 'zod';
import {
  companyParamsSchema,
  emptyResponseSchema,
  recordParamsSchema,
  type Api,
} from '../../../http/api';
import { attendanceReadRule } from '../access';
import { getShift, listShifts } from './attendanceRepository';
import { previewSchedule } from './preview';
import { createShift, editShift, removeShift, scheduleShifts } from './service';

export function registerShiftRoutes(api: Api): void {
  api.get('/companies/:companyId/shifts', {
    config: { access: attendanceReadRule },
    schema: {
      params: companyParamsSchema,
      querystring: shiftQuerySchema,
      response: { 200: createPageSchema(shiftSchema) },
    },
    handler: ({ context, query }) => listShifts(context, query),
  });

  api.post('/companies/:companyId/shifts', {
    config: { access: { attendance: 'write' } },
    schema: { params: companyParamsSchema, body: newShiftSchema, response: { 201: shiftSchema } },
    handler: ({ context, body }) => createShift(context, body),
  });

  api.get('/companies/:companyId/shifts/:id', {
    config: { access: attendanceReadRule },
    schema: { params: recordParamsSchema, response: { 200: shiftSchema } },
    handler: ({ context, params }) => getShift(context, params.id),
  });

  api.patch('/companies/:companyId/shifts/:id', {
    config: { access: { attendance: 'write' } },
    schema: {
      params: recordParamsSchema,
      body: shiftChangesSchema,
      response: { 200: shiftSchema },
    },
    handler: ({ context, params, body }) => editShift(context, params.id, body),
  });

  api.delete('/companies/:companyId/shifts/:id', {
    config: { access: { attendance: 'write' } },
    schema: { params: recordParamsSchema, response: { 204: emptyResponseSchema } },
    handler: ({ context, params }) => removeShift(context, params.id),
  });

  api.post('/companies/:companyId/shift-schedules', {
    config: { access: { attendance: 'write' } },
    schema: {
      params: companyParamsSchema,
      body: scheduleSchema,
      response: { 201: scheduleResultSchema },
    },
    handler: ({ context, body }) => scheduleShifts(context, body),
  });

  api.post('/companies/:companyId/shift-schedules/preview', {
    config: { access: { attendance: 'write' } },
    schema: {
      params: companyParamsSchema,
      body: schedulePreviewRequestSchema,
      response: { 200: z.object({ weeks: z.array(weekPreviewSchema) }) },
    },
    handler: async ({ context, body }) => ({ weeks: await previewSchedule(context, body) }),
  });
}
