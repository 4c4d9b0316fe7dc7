import type { Api } from '../../http/api';
import { registerBankAccountRoutes } from './accounts/routes';
import { registerDisbursementRoutes } from './disbursements/routes';
import { registerStatementRoutes } from './statements/routes';
import { registerTransactionRoutes } from './transactions/routes';

export function registerTreasuryRoutes(api: Api): void {
  registerBankAccountRoutes(api);
  registerDisbursementRoutes(api);
  registerStatementRoutes(api);
  registerTransactionRoutes(api);
}
