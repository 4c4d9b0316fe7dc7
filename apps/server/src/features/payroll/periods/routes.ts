import { createPageSchema } from '@workforce/domain/pagination';
import {
  approvalQuerySchema,
  listedPeriodSchema,
  newPeriodSchema,
  periodChangesSchema,
  periodQuerySchema,
  periodSchema,
  reopeningSchema,
} from '@workforce/domain/payroll/periodSchemas';
import { conceptTotalsSchema } from '@workforce/domain/payroll/periodTotals';
import {
  companyParamsSchema,
  emptyResponseSchema,
  recordParamsSchema,
  type Api,
} from '../../../http/api';
import type { Services } from '../../../services';
import { withProgress } from '../progress/service';
import { getConceptTotals } from './conceptTotalRepository';
import { editPeriod } from './editService';
import { deletePeriod, insertPeriod } from './repository';
import {
  approvePeriod,
  calculatePeriod,
  closePeriod,
  getPeriodDetail,
  listPeriodDetails,
  reopenPeriod,
} from './service';

const periodRouteSchema = { params: recordParamsSchema, response: { 200: periodSchema } };

export function registerPeriodRoutes(api: Api, services: Services): void {
  api.get('/companies/:companyId/payroll-periods', {
    config: { access: { payroll: 'read' } },
    schema: {
      params: companyParamsSchema,
      querystring: periodQuerySchema,
      response: { 200: createPageSchema(listedPeriodSchema) },
    },
    handler: ({ context, query }) => listPeriodDetails(context, query),
  });

  api.post('/companies/:companyId/payroll-periods', {
    config: { access: { payroll: 'write' } },
    schema: { params: companyParamsSchema, body: newPeriodSchema, response: { 201: periodSchema } },
    handler: ({ context, body }) => insertPeriod(context, body),
  });

  api.get('/companies/:companyId/payroll-periods/:id', {
    config: { access: { payroll: 'read' } },
    schema: periodRouteSchema,
    handler: ({ context, params }) => getPeriodDetail(context, params.id),
  });

  api.get('/companies/:companyId/payroll-periods/:id/concept-totals', {
    config: { access: { payroll: 'read' } },
    schema: { params: recordParamsSchema, response: { 200: conceptTotalsSchema } },
    handler: ({ context, params }) => getConceptTotals(context, params.id),
  });

  api.patch('/companies/:companyId/payroll-periods/:id', {
    config: { access: { payroll: 'write' } },
    schema: { ...periodRouteSchema, body: periodChangesSchema },
    handler: ({ context, params, body }) => editPeriod(context, params.id, body),
  });

  api.delete('/companies/:companyId/payroll-periods/:id', {
    config: { access: { payroll: 'write' } },
    schema: { params: recordParamsSchema, response: { 204: emptyResponseSchema } },
    handler: ({ context, params }) => deletePeriod(context, params.id),
  });

  api.post('/companies/:companyId/payroll-periods/:id/calculate', {
    config: { access: { payroll: 'write' } },
    schema: periodRouteSchema,
    handler: ({ context, params }) =>
      withProgress(services, context, params.id, (reportProgress) =>
        calculatePeriod(context, params.id, reportProgress),
      ),
  });

  api.post('/companies/:companyId/payroll-periods/:id/approve', {
    config: { access: { payroll: 'approve' }, isolationLevel: 'repeatable read' },
    schema: { ...periodRouteSchema, querystring: approvalQuerySchema },
    handler: ({ context, params, query }) =>
      withProgress(services, context, params.id, (reportProgress) =>
        approvePeriod(context, params.id, query, reportProgress),
      ),
  });

  api.post('/companies/:companyId/payroll-periods/:id/reopen', {
    config: { access: { payroll: 'approve' } },
    schema: { ...periodRouteSchema, body: reopeningSchema },
    handler: ({ context, params, body }) => reopenPeriod(context, params.id, body),
  });

  api.post('/companies/:companyId/payroll-periods/:id/close', {
    config: { access: { payroll: 'approve' } },
    schema: periodRouteSchema,
    handler: ({ context, params }) => closePeriod(context, params.id),
  });
}
