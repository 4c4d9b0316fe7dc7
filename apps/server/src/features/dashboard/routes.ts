import { dashboardCardSchema } from '@workforce/domain/dashboard/schemas';
import { createPageSchema, pageQuerySchema } from '@workforce/domain/pagination';
import type { Api } from '../../http/api';
import { listDashboardCards } from './repository';

export function registerDashboardRoutes(api: Api): void {
  api.get('/dashboard', {
    config: { access: 'user' },
    schema: {
      querystring: pageQuerySchema,
      response: { 200: createPageSchema(dashboardCardSchema) },
    },
    handler: ({ userContext, query }) => listDashboardCards(userContext, query),
  });
}
