import {
  paymentRequestSchema,
  periodPaymentSchema,
} from '@workforce/domain/payroll/payments/schemas';
import { recordParamsSchema, type Api } from '../../../http/api';
import type { Services } from '../../../services';
import { registerPayingAccountRoutes } from './accounts/routes';
import { registerDispersalRoutes } from './dispersal/routes';
import { getPeriodPayment, requestPayment } from './service';

const paymentRouteSchema = { params: recordParamsSchema, response: { 200: periodPaymentSchema } };

export function registerPaymentRoutes(api: Api, services: Services): void {
  registerPayingAccountRoutes(api);
  registerDispersalRoutes(api, services);

  api.get('/companies/:companyId/payroll-periods/:id/payment', {
    config: { access: { payroll: 'read' } },
    schema: paymentRouteSchema,
    handler: ({ context, params }) => getPeriodPayment(context, params.id),
  });

  api.post('/companies/:companyId/payroll-periods/:id/request-payment', {
    config: { access: { payroll: 'write' } },
    schema: { ...paymentRouteSchema, querystring: paymentRequestSchema },
    handler: ({ context, params, query }) => requestPayment(context, params.id, query),
  });
}
