import { signedUrlSchema } from '@workforce/domain/files/schemas';
import { exportQuerySchema } from '@workforce/domain/payroll/exports/parts';
import { recordParamsSchema, type Api } from '../../../http/api';
import type { Services } from '../../../services';
import { exportPayslips, exportRegister } from './service';

// The lines are those of the period that was read, also if it is recalculated meanwhile.
const config = { access: { payroll: 'read' }, isolationLevel: 'repeatable read' } as const;

const schema = {
  params: recordParamsSchema,
  querystring: exportQuerySchema,
  response: { 200: signedUrlSchema },
};

export function registerExportRoutes(api: Api, services: Services): void {
  api.post('/companies/:companyId/payroll-periods/:id/exports/register', {
    config,
    schema,
    handler: ({ context, params, query }) => exportRegister(services, context, params.id, query),
  });

  api.post('/companies/:companyId/payroll-periods/:id/exports/payslips', {
    config,
    schema,
    handler: ({ context, params, query }) => exportPayslips(services, context, params.id, query),
  });
}
