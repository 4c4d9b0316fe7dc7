import { createPageSchema, pageQuerySchema } from '@workforce/domain/pagination';
import { periodSchema } from '@workforce/domain/payroll/periodSchemas';
import {
  endedEmploymentSchema,
  newSettlementSchema,
  settlementOptionsSchema,
  settlementPreviewSchema,
  settlementQuerySchema,
  storedOptionsSchema,
} from '@workforce/domain/payroll/settlements/schemas';
import { companyParamsSchema, recordParamsSchema, type Api } from '../../../http/api';
import { listEmployeeSettlements, listPendingSettlements } from './employmentRepository';
import { getSettlementTerms } from './repository';
import { createSettlement, previewSettlement, updateSettlement } from './service';
import { prepareSupplement } from './supplements/service';

const employmentListSchema = {
  querystring: pageQuerySchema,
  response: { 200: createPageSchema(endedEmploymentSchema) },
};

export function registerSettlementRoutes(api: Api): void {
  api.get('/companies/:companyId/pending-settlements', {
    config: { access: { payroll: 'read' } },
    schema: { params: companyParamsSchema, ...employmentListSchema },
    handler: ({ context, query }) => listPendingSettlements(context, query),
  });

  api.get('/companies/:companyId/employees/:id/settlements', {
    config: { access: { payroll: 'read' } },
    schema: { params: recordParamsSchema, ...employmentListSchema },
    handler: ({ context, params, query }) => listEmployeeSettlements(context, params.id, query),
  });

  api.get('/companies/:companyId/employees/:id/settlement-preview', {
    config: { access: { payroll: 'read' } },
    schema: {
      params: recordParamsSchema,
      querystring: settlementQuerySchema,
      response: { 200: settlementPreviewSchema },
    },
    handler: ({ context, params, query }) => previewSettlement(context, params.id, query),
  });

  api.post('/companies/:companyId/employees/:id/settlements', {
    config: { access: { payroll: 'write' } },
    schema: {
      params: recordParamsSchema,
      body: newSettlementSchema,
      response: { 201: periodSchema },
    },
    handler: ({ context, params, body }) => createSettlement(context, params.id, body),
  });

  api.get('/companies/:companyId/payroll-periods/:id/settlement', {
    config: { access: { payroll: 'read' } },
    schema: { params: recordParamsSchema, response: { 200: storedOptionsSchema } },
    handler: ({ context, params }) => getSettlementTerms(context, params.id),
  });

  api.put('/companies/:companyId/payroll-periods/:id/settlement', {
    config: { access: { payroll: 'write' } },
    schema: {
      params: recordParamsSchema,
      body: settlementOptionsSchema,
      response: { 200: periodSchema },
    },
    handler: ({ context, params, body }) => updateSettlement(context, params.id, body),
  });

  api.post('/companies/:companyId/payroll-periods/:id/prepare-supplement', {
    config: { access: { payroll: 'write' } },
    schema: { params: recordParamsSchema, response: { 200: periodSchema } },
    handler: ({ context, params }) => prepareSupplement(context, params.id),
  });
}
