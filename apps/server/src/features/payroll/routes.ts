import type { Api } from '../../http/api';
import type { Services } from '../../services';
import { registerEntryImportRoutes } from './entries/import/routes';
import { registerAnnualIsrRoutes } from './annualIsr/routes';
import { registerEmployerCostRoutes } from './employerCost/routes';
import { registerEntryRoutes } from './entries/routes';
import { registerExportRoutes } from './exports/routes';
import { registerLineRoutes } from './lines/routes';
import { registerOpeningRoutes } from './openings/routes';
import { registerParameterRoutes } from './parameters/routes';
import { registerPayGroupRoutes } from './payGroups/routes';
import { registerPaymentRoutes } from './payments/routes';
import { registerPeriodRoutes } from './periods/routes';
import { registerProgressRoutes } from './progress/routes';
import { registerPtuRoutes } from './ptu/routes';
import { registerRegistrationRoutes } from './registrations/routes';
import { registerPayrollReviewRoutes } from './review/routes';
import { registerSettlementRoutes } from './settlements/routes';
import { registerYearlyRunRoutes } from './yearlyRuns/routes';

export function registerPayrollRoutes(api: Api, services: Services): void {
  registerEntryImportRoutes(api);
  registerAnnualIsrRoutes(api);
  registerEntryRoutes(api);
  registerExportRoutes(api, services);
  registerLineRoutes(api);
  registerOpeningRoutes(api);
  registerParameterRoutes(api);
  registerPayGroupRoutes(api);
  registerPayrollReviewRoutes(api);
  registerEmployerCostRoutes(api, services);
  registerPaymentRoutes(api, services);
  registerPeriodRoutes(api, services);
  registerProgressRoutes(api, services);
  registerPtuRoutes(api);
  registerRegistrationRoutes(api);
  registerSettlementRoutes(api);
  registerYearlyRunRoutes(api);
}
