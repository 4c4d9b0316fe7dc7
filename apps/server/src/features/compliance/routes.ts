import { complianceSummarySchema } from '@workforce/domain/compliance/summarySchemas';
import { companyParamsSchema, type Api } from '../../http/api';
import type { Services } from '../../services';
import { registerCalendarRoutes } from './calendar/routes';
import { registerComplementRoutes } from './complements/routes';
import { registerDiotRoutes } from './diot/routes';
import { registerExportRoutes } from './exports/routes';
import { registerListedTaxpayerRoutes } from './listedTaxpayers/routes';
import { snapshotReadConfig } from './routeOptions';
import { getComplianceSummary } from './summaryService';
import { registerVatRoutes } from './vat/routes';

export function registerComplianceRoutes(api: Api, services: Services): void {
  api.get('/companies/:companyId/compliance-summary', {
    config: snapshotReadConfig,
    schema: { params: companyParamsSchema, response: { 200: complianceSummarySchema } },
    handler: ({ context }) => getComplianceSummary(context),
  });

  registerCalendarRoutes(api, services);
  registerComplementRoutes(api);
  registerDiotRoutes(api);
  registerExportRoutes(api);
  registerListedTaxpayerRoutes(api);
  registerVatRoutes(api);
}
