import {
  newVacationAdjustmentSchema,
  vacationAdjustmentSchema,
  vacationBalanceSchema,
} from '@workforce/domain/attendance/leaves/balanceSchemas';
import { leaveReadRule } from '@workforce/domain/attendance/leaves/schemas';
import { calculateVacationBalance } from '@workforce/domain/attendance/leaves/vacationBalance';
import { createPageSchema, pageQuerySchema } from '@workforce/domain/pagination';
import { recordParamsSchema, type Api } from '../../../http/api';
import { listVacationAdjustments } from './balanceRepository';
import { adjustVacationBalance, getVisibleVacationRecords } from './balanceService';

export function registerVacationBalanceRoutes(api: Api): void {
  api.get('/companies/:companyId/employees/:id/vacation-balance', {
    config: { access: leaveReadRule },
    schema: { params: recordParamsSchema, response: { 200: vacationBalanceSchema } },
    async handler({ context, params }) {
      const records = await getVisibleVacationRecords(context, params.id);
      return calculateVacationBalance(records, records.today);
    },
  });

  api.get('/companies/:companyId/employees/:id/vacation-adjustments', {
    config: { access: leaveReadRule },
    schema: {
      params: recordParamsSchema,
      querystring: pageQuerySchema,
      response: { 200: createPageSchema(vacationAdjustmentSchema) },
    },
    async handler({ context, params, query }) {
      const { employeeId } = await getVisibleVacationRecords(context, params.id);
      return listVacationAdjustments(context, employeeId, query);
    },
  });

  api.post('/companies/:companyId/employees/:id/vacation-adjustments', {
    config: { access: { attendance: 'approve' } },
    schema: {
      params: recordParamsSchema,
      body: newVacationAdjustmentSchema,
      response: { 201: vacationAdjustmentSchema },
    },
    handler: ({ context, params, body }) => adjustVacationBalance(context, params.id, body),
  });
}
