import { signedUrlSchema } from '@workforce/domain/files/schemas';
import {
  costExportSchema,
  costScopeSchema,
  costSummarySchema,
  lineCostSchema,
} from '@workforce/domain/payroll/employerCost/schemas';
import { idSchema } from '@workforce/domain/text';
import { companyParamsSchema, recordParamsSchema, type Api } from '../../../http/api';
import type { Services } from '../../../services';
import { exportCosts } from './costReport';
import { getCostSummary, getLineCost } from './service';

export function registerEmployerCostRoutes(api: Api, services: Services): void {
  api.get('/companies/:companyId/employer-costs', {
    config: { access: { payroll: 'read' } },
    schema: {
      params: companyParamsSchema,
      querystring: costScopeSchema,
      response: { 200: costSummarySchema },
    },
    handler: ({ context, query }) => getCostSummary(context, query),
  });

  api.post('/companies/:companyId/exports/employer-costs', {
    config: { access: { payroll: 'read' } },
    schema: {
      params: companyParamsSchema,
      body: costExportSchema,
      response: { 200: signedUrlSchema },
    },
    handler: ({ context, body }) => exportCosts(services, context, body),
  });

  api.get('/companies/:companyId/payroll-periods/:periodId/lines/:id/employer-cost', {
    // The line and its period's rules are of one calculation.
    config: { access: { payroll: 'read' }, isolationLevel: 'repeatable read' },
    schema: {
      params: recordParamsSchema.extend({ periodId: idSchema }),
      response: { 200: lineCostSchema },
    },
    handler: ({ context, params }) => getLineCost(context, params.periodId, params.id),
  });
}
