import type { Api } from '../../http/api';
import { registerEntryRoutes } from './entries/routes';
import { registerLineRoutes } from './lines/routes';
import { registerParameterRoutes } from './parameters/routes';
import { registerPayGroupRoutes } from './payGroups/routes';
import { registerPeriodRoutes } from './periods/routes';
import { registerRegistrationRoutes } from './registrations/routes';
import { registerPayrollReviewRoutes } from './review/routes';
import { registerSettlementRoutes } from './settlements/routes';

export function registerPayrollRoutes(api: Api): void {
  registerEntryRoutes(api);
  registerLineRoutes(api);
  registerParameterRoutes(api);
  registerPayGroupRoutes(api);
  registerPayrollReviewRoutes(api);
  registerPeriodRoutes(api);
  registerRegistrationRoutes(api);
  registerSettlementRoutes(api);
}
