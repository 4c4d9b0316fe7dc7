import { createPageSchema } from '@workforce/domain/pagination';
import {
  annualIsrApplicationSchema,
  annualIsrNoticeSchema,
  annualIsrQuerySchema,
  annualIsrSchema,
  annualIsrSummarySchema,
} from '@workforce/domain/payroll/annualIsr/schemas';
import { emptyResponseSchema, type Api } from '../../../http/api';
import { yearEmployeeParamsSchema, yearParamsSchema } from '../yearlyRuns/yearScope';
import { getAnnualIsr, listAnnualIsr } from './repository';
import { applyAnnualIsr, saveOwnReturnNotice, summarizeAnnualIsr, undoAnnualIsr } from './service';

const employeeSchema = { params: yearEmployeeParamsSchema, response: { 200: annualIsrSchema } };
const actionSchema = { params: yearParamsSchema, response: { 204: emptyResponseSchema } };

export function registerAnnualIsrRoutes(api: Api): void {
  api.get('/companies/:companyId/annual-isr/:year', {
    config: { access: { payroll: 'read' } },
    schema: { params: yearParamsSchema, response: { 200: annualIsrSummarySchema } },
    handler: ({ context, params }) => summarizeAnnualIsr(context, params.year),
  });

  api.get('/companies/:companyId/annual-isr/:year/employees', {
    config: { access: { payroll: 'read' } },
    schema: {
      params: yearParamsSchema,
      querystring: annualIsrQuerySchema,
      response: { 200: createPageSchema(annualIsrSchema) },
    },
    handler: ({ context, params, query }) => listAnnualIsr(context, params.year, query),
  });

  api.get('/companies/:companyId/annual-isr/:year/employees/:id', {
    config: { access: { payroll: 'read' } },
    schema: employeeSchema,
    handler: ({ context, params }) => getAnnualIsr(context, params.year, params.id),
  });

  api.patch('/companies/:companyId/annual-isr/:year/employees/:id', {
    config: { access: { payroll: 'write' } },
    schema: { ...employeeSchema, body: annualIsrNoticeSchema },
    handler: ({ context, params, body }) =>
      saveOwnReturnNotice(context, params.year, params.id, body.filesOwnReturn),
  });

  api.post('/companies/:companyId/annual-isr/:year/apply', {
    config: { access: { payroll: 'approve' } },
    schema: { ...actionSchema, body: annualIsrApplicationSchema },
    handler: ({ context, params, body }) => applyAnnualIsr(context, params.year, body),
  });

  api.post('/companies/:companyId/annual-isr/:year/undo', {
    config: { access: { payroll: 'approve' } },
    schema: actionSchema,
    handler: ({ context, params }) => undoAnnualIsr(context, params.year),
  });
}
