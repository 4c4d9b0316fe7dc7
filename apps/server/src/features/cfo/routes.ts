import {
  accountQuerySchema,
  figureAccountSchema,
  figureFilterSchema,
  figureInvoiceSchema,
  figureQuerySchema,
  figureTransactionSchema,
  flowQuerySchema,
} from '@workforce/domain/cfo/listSchemas';
import {
  cfoDashboardSchema,
  dashboardScopeSchema,
  invoicedRankingsSchema,
  invoiceTotalSchema,
} from '@workforce/domain/cfo/schemas';
import { createPageSchema } from '@workforce/domain/pagination';
import type { Api } from '../../http/api';
import { listFigureAccounts, listFigureTransactions } from './cash/listRepository';
import { registerForecastRoutes } from './forecast/routes';
import { listFigureInvoices, sumFigureInvoices } from './invoices/listRepository';
import { registerRateRoutes } from './rates/routes';
import { resolveScope } from './scope';
import { getCfoDashboard, getInvoicedRankings } from './service';

/** The dashboard spans companies, so `resolveScope` checks the `cfo` level. */
export function registerCfoRoutes(api: Api): void {
  api.get('/cfo-dashboard', {
    config: { access: 'user', isolationLevel: 'repeatable read' },
    schema: { querystring: dashboardScopeSchema, response: { 200: cfoDashboardSchema } },
    handler: async ({ userContext, query }) =>
      getCfoDashboard(await resolveScope(userContext, query)),
  });

  api.get('/cfo-dashboard/invoiced-rankings', {
    config: { access: 'user' },
    schema: { querystring: dashboardScopeSchema, response: { 200: invoicedRankingsSchema } },
    handler: async ({ userContext, query }) =>
      getInvoicedRankings(await resolveScope(userContext, query)),
  });

  api.get('/cfo-dashboard/invoices', {
    config: { access: 'user' },
    schema: {
      querystring: figureQuerySchema,
      response: { 200: createPageSchema(figureInvoiceSchema) },
    },
    handler: async ({ userContext, query }) =>
      listFigureInvoices(await resolveScope(userContext, query), query),
  });

  api.get('/cfo-dashboard/invoice-total', {
    config: { access: 'user' },
    schema: { querystring: figureFilterSchema, response: { 200: invoiceTotalSchema } },
    handler: async ({ userContext, query }) =>
      sumFigureInvoices(await resolveScope(userContext, query), query),
  });

  api.get('/cfo-dashboard/bank-accounts', {
    config: { access: 'user' },
    schema: {
      querystring: accountQuerySchema,
      response: { 200: createPageSchema(figureAccountSchema) },
    },
    handler: async ({ userContext, query }) =>
      listFigureAccounts(await resolveScope(userContext, query), query),
  });

  api.get('/cfo-dashboard/transactions', {
    config: { access: 'user' },
    schema: {
      querystring: flowQuerySchema,
      response: { 200: createPageSchema(figureTransactionSchema) },
    },
    handler: async ({ userContext, query }) =>
      listFigureTransactions(await resolveScope(userContext, query), query),
  });

  registerForecastRoutes(api);
  registerRateRoutes(api);
}
