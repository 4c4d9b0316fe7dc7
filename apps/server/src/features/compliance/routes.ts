import type { Api } from '../../http/api';
import type { Services } from '../../services';
import { registerCalendarRoutes } from './calendar/routes';
import { registerListedTaxpayerRoutes } from './listedTaxpayers/routes';

export function registerComplianceRoutes(api: Api, services: Services): void {
  registerCalendarRoutes(api, services);
  registerListedTaxpayerRoutes(api);
}
