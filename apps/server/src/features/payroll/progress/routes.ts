import { progressResponseSchema } from '@workforce/domain/payroll/progress/schemas';
import { recordParamsSchema, type Api } from '../../../http/api';
import type { Services } from '../../../services';
import { getProgress } from './service';

export function registerProgressRoutes(api: Api, services: Services): void {
  api.get('/companies/:companyId/payroll-periods/:id/progress', {
    config: { access: { payroll: 'read' } },
    schema: { params: recordParamsSchema, response: { 200: progressResponseSchema } },
    handler: ({ context, params }) => getProgress(services, context, params.id),
  });
}
