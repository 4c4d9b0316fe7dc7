import {
  forecastInvoiceQuerySchema,
  forecastQuerySchema,
  forecastSchema,
} from '@workforce/domain/cfo/forecast/schemas';
import { figureInvoiceSchema } from '@workforce/domain/cfo/listSchemas';
import { createPageSchema } from '@workforce/domain/pagination';
import type { Api } from '../../../http/api';
import { resolveScope } from '../scope';
import { listForecastInvoices } from './repository';
import { getForecast } from './service';

export function registerForecastRoutes(api: Api): void {
  api.get('/cash-forecast', {
    config: { access: 'user', isolationLevel: 'repeatable read' },
    schema: { querystring: forecastQuerySchema, response: { 200: forecastSchema } },
    handler: async ({ userContext, query }) => getForecast(await resolveScope(userContext, query)),
  });

  api.get('/cash-forecast/invoices', {
    config: { access: 'user' },
    schema: {
      querystring: forecastInvoiceQuerySchema,
      response: { 200: createPageSchema(figureInvoiceSchema) },
    },
    handler: async ({ userContext, query }) =>
      listForecastInvoices(await resolveScope(userContext, query), query),
  });
}
