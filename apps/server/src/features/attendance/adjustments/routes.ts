import {
  adjustmentSchema,
  newAdjustmentSchema,
  newDayAdjustmentSchema,
} from '@workforce/domain/attendance/adjustmentSchemas';
import { createPageSchema, pageQuerySchema } from '@workforce/domain/pagination';
import { companyParamsSchema, recordParamsSchema, type Api } from '../../../http/api';
import { attendanceReadRule } from '../access';
import { getShift } from '../shifts/attendanceRepository';
import { listAdjustments } from './repository';
import { adjustDay, adjustShift } from './service';

export function registerAdjustmentRoutes(api: Api): void {
  api.get('/companies/:companyId/shifts/:id/adjustments', {
    config: { access: attendanceReadRule },
    schema: {
      params: recordParamsSchema,
      querystring: pageQuerySchema,
      response: { 200: createPageSchema(adjustmentSchema) },
    },
    async handler({ context, params, query }) {
      const shift = await getShift(context, params.id);
      return listAdjustments(context, shift.id, query);
    },
  });

  api.post('/companies/:companyId/shifts/:id/adjustments', {
    config: { access: { attendance: 'write' } },
    schema: {
      params: recordParamsSchema,
      body: newAdjustmentSchema,
      response: { 201: adjustmentSchema },
    },
    handler: ({ context, params, body }) => adjustShift(context, params.id, body),
  });

  api.post('/companies/:companyId/day-adjustments', {
    config: { access: { attendance: 'write' } },
    schema: {
      params: companyParamsSchema,
      body: newDayAdjustmentSchema,
      response: { 201: adjustmentSchema },
    },
    handler: ({ context, body }) => adjustDay(context, body),
  });
}
