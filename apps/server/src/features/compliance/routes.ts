import type { Api } from '../../http/api';
import type { Services } from '../../services';
import { registerCalendarRoutes } from './calendar/routes';
import { registerExportRoutes } from './exports/routes';
import { registerListedTaxpayerRoutes } from './listedTaxpayers/routes';

export function registerComplianceRoutes(api: Api, services: Services): void {
  registerCalendarRoutes(api, services);
  registerExportRoutes(api);
  registerListedTaxpayerRoutes(api);
}
