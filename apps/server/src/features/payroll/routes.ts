import type { Api } from '../../http/api';
import { registerLineRoutes } from './lines/routes';
import { registerParameterRoutes } from './parameters/routes';
import { registerPeriodRoutes } from './periods/routes';

export function registerPayrollRoutes(api: Api): void {
  registerLineRoutes(api);
  registerParameterRoutes(api);
  registerPeriodRoutes(api);
}
