import { createPageSchema, pageQuerySchema } from '@workforce/domain/pagination';
import {
  employeeIssues,
  reviewedEmployeeSchema,
  reviewSchema,
} from '@workforce/domain/payroll/review/schemas';
import { z } from 'zod';
import { recordParamsSchema, type Api } from '../../../http/api';
import { getReview, listReviewedEmployees } from './service';

export function registerPayrollReviewRoutes(api: Api): void {
  api.get('/companies/:companyId/payroll-periods/:id/review', {
    config: { access: { payroll: 'read' } },
    schema: { params: recordParamsSchema, response: { 200: reviewSchema } },
    handler: ({ context, params }) => getReview(context, params.id),
  });

  api.get('/companies/:companyId/payroll-periods/:id/review/:issue', {
    config: { access: { payroll: 'read' } },
    schema: {
      params: recordParamsSchema.extend({ issue: z.enum(employeeIssues) }),
      querystring: pageQuerySchema,
      response: { 200: createPageSchema(reviewedEmployeeSchema) },
    },
    handler: ({ context, params, query }) => listReviewedEmployees(context, params, query),
  });
}
