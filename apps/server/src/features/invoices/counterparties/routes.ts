import type { Api } from '../../../http/api';

export function registerCounterpartyRoutes(_api: Api): void {}
