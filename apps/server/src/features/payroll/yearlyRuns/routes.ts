import { createPageSchema } from '@workforce/domain/pagination';
import { periodSchema } from '@workforce/domain/payroll/periodSchemas';
import { progressResponseSchema } from '@workforce/domain/payroll/progress/schemas';
import {
  newAguinaldoRunSchema,
  newPtuRunSchema,
  yearlyKinds,
  yearlyRunSchema,
} from '@workforce/domain/payroll/yearlyRuns/schemas';
import { z } from 'zod';
import { companyParamsSchema, recordParamsSchema, type Api } from '../../../http/api';
import type { Services } from '../../../services';
import { getTaskProgress } from '../progress/service';
import { getYearlyRun, listYearlyPeriods } from './repository';
import { createAguinaldoRun, createPtuRun } from './service';
import { yearParamsSchema } from './yearScope';

const creationSchema = { params: companyParamsSchema, response: { 201: periodSchema } };

export function registerYearlyRunRoutes(api: Api, services: Services): void {
  api.post('/companies/:companyId/aguinaldo-runs', {
    config: { access: { payroll: 'write' } },
    schema: { ...creationSchema, body: newAguinaldoRunSchema },
    handler: ({ context, body }) => createAguinaldoRun(services, context, body),
  });

  api.post('/companies/:companyId/ptu-runs', {
    config: { access: { payroll: 'write' } },
    schema: { ...creationSchema, body: newPtuRunSchema },
    handler: ({ context, body }) => createPtuRun(services, context, body),
  });

  // The period of a run that is being created is not visible yet, so its own route would give 404.
  api.get('/companies/:companyId/yearly-run-progress/:id', {
    config: { access: { payroll: 'read' } },
    schema: { params: recordParamsSchema, response: { 200: progressResponseSchema } },
    handler: ({ context, params }) => getTaskProgress(services, context, params.id),
  });

  api.get('/companies/:companyId/yearly-runs/:year', {
    config: { access: { payroll: 'read' } },
    schema: {
      params: yearParamsSchema,
      querystring: z.object({ kind: z.enum(yearlyKinds) }),
      response: { 200: createPageSchema(periodSchema) },
    },
    handler: async ({ context, params, query }) => ({
      items: await listYearlyPeriods(context, { ...params, ...query }),
      nextCursor: null,
    }),
  });

  api.get('/companies/:companyId/payroll-periods/:id/yearly-run', {
    config: { access: { payroll: 'read' } },
    schema: { params: recordParamsSchema, response: { 200: yearlyRunSchema } },
    handler: ({ context, params }) => getYearlyRun(context, params.id),
  });
}
