import { createPageSchema, pageQuerySchema } from '@workforce/domain/pagination';
import { treasuryReadRule } from '@workforce/domain/treasury/accountSchemas';
import {
  disbursementPaymentSchema,
  disbursementQuerySchema,
  disbursementSchema,
  disbursementSummarySchema,
  newDisbursementSchema,
  payrollPayableSchema,
  pendingApprovalSchema,
  rejectionSchema,
} from '@workforce/domain/treasury/disbursementSchemas';
import { companyParamsSchema, recordParamsSchema, type Api } from '../../../http/api';
import { listPayrollPayables } from './payrollRepository';
import { getDisbursement, listDisbursements, listPendingApprovals } from './repository';
import {
  approveDisbursement,
  payDisbursement,
  rejectDisbursement,
  requestDisbursement,
} from './service';

export function registerDisbursementRoutes(api: Api): void {
  api.get('/pending-approvals', {
    config: { access: 'user' },
    schema: {
      querystring: pageQuerySchema,
      response: { 200: createPageSchema(pendingApprovalSchema) },
    },
    handler: ({ userContext, query }) => listPendingApprovals(userContext, query),
  });

  api.get('/companies/:companyId/payroll-payables', {
    config: { access: treasuryReadRule },
    schema: {
      params: companyParamsSchema,
      querystring: pageQuerySchema,
      response: { 200: createPageSchema(payrollPayableSchema) },
    },
    handler: ({ context, query }) => listPayrollPayables(context, query),
  });

  api.get('/companies/:companyId/disbursements', {
    config: { access: treasuryReadRule, reusesPlans: true },
    schema: {
      params: companyParamsSchema,
      querystring: disbursementQuerySchema,
      response: { 200: createPageSchema(disbursementSummarySchema) },
    },
    handler: ({ context, query }) => listDisbursements(context, query),
  });

  api.post('/companies/:companyId/disbursements', {
    config: { access: { treasury: 'write' } },
    schema: {
      params: companyParamsSchema,
      body: newDisbursementSchema,
      response: { 201: disbursementSchema },
    },
    handler: ({ context, body }) => requestDisbursement(context, body),
  });

  api.get('/companies/:companyId/disbursements/:id', {
    config: { access: treasuryReadRule },
    schema: { params: recordParamsSchema, response: { 200: disbursementSchema } },
    handler: ({ context, params }) => getDisbursement(context, params.id),
  });

  api.post('/companies/:companyId/disbursements/:id/approve', {
    config: { access: { treasury: 'approve' } },
    schema: { params: recordParamsSchema, response: { 200: disbursementSchema } },
    handler: ({ context, params }) => approveDisbursement(context, params.id),
  });

  api.post('/companies/:companyId/disbursements/:id/reject', {
    config: { access: { treasury: 'approve' } },
    schema: {
      params: recordParamsSchema,
      body: rejectionSchema.nullish(),
      response: { 200: disbursementSchema },
    },
    handler: ({ context, params, body }) => rejectDisbursement(context, params.id, body?.reason),
  });

  api.post('/companies/:companyId/disbursements/:id/pay', {
    config: { access: { treasury: 'write' } },
    schema: {
      params: recordParamsSchema,
      body: disbursementPaymentSchema.nullish(),
      response: { 200: disbursementSchema },
    },
    handler: ({ context, params, body }) => payDisbursement(context, params.id, body ?? {}),
  });
}
