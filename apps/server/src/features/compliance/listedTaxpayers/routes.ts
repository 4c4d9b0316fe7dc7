import type { Api } from '../../../http/api';

export function registerListedTaxpayerRoutes(_api: Api): void {}
