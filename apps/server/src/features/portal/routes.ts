import type { AccessRule } from '@workforce/domain/access';
import { signedUrlSchema } from '@workforce/domain/files/schemas';
import { createPageSchema, pageQuerySchema } from '@workforce/domain/pagination';
import { lineSbcSchema, payslipSchema } from '@workforce/domain/portal/schemas';
import { idSchema } from '@workforce/domain/text';
import { companyParamsSchema, recordParamsSchema, type Api } from '../../http/api';
import type { Services } from '../../services';
import { getPayslip, listPayslips } from './repository';
import { getLineSbc, getPayslipSbc } from './sbc/service';
import { createPayslipPdfUrl } from './service';

const payslipReadRule: AccessRule = { anyOf: ['employee', { payroll: 'read' }] };

export function registerPortalRoutes(api: Api, services: Services): void {
  api.get('/companies/:companyId/payslips', {
    config: { access: 'employee' },
    schema: {
      params: companyParamsSchema,
      querystring: pageQuerySchema,
      response: { 200: createPageSchema(payslipSchema) },
    },
    handler: ({ context, query }) => listPayslips(context, context.member.employeeId, query),
  });

  api.get('/companies/:companyId/employees/:id/payslips', {
    config: { access: { payroll: 'read' } },
    schema: {
      params: recordParamsSchema,
      querystring: pageQuerySchema,
      response: { 200: createPageSchema(payslipSchema) },
    },
    handler: ({ context, params, query }) => listPayslips(context, params.id, query),
  });

  api.get('/companies/:companyId/payslips/:id', {
    config: { access: payslipReadRule },
    schema: { params: recordParamsSchema, response: { 200: payslipSchema } },
    handler: ({ context, params }) => getPayslip(context, params.id),
  });

  api.get('/companies/:companyId/payslips/:id/pdf-url', {
    config: { access: payslipReadRule },
    schema: { params: recordParamsSchema, response: { 200: signedUrlSchema } },
    handler: ({ context, params }) => createPayslipPdfUrl(services, context, params.id),
  });

  api.get('/companies/:companyId/payslips/:id/sbc', {
    config: { access: payslipReadRule },
    schema: { params: recordParamsSchema, response: { 200: lineSbcSchema } },
    handler: ({ context, params }) => getPayslipSbc(context, params.id),
  });

  api.get('/companies/:companyId/payroll-periods/:id/lines/:lineId/sbc', {
    config: { access: { payroll: 'read' } },
    schema: {
      params: recordParamsSchema.extend({ lineId: idSchema }),
      response: { 200: lineSbcSchema },
    },
    handler: ({ context, params }) => getLineSbc(context, params.id, params.lineId),
  });
}
