import type { Api } from '../../../http/api';

export function registerStatementRoutes(_api: Api): void {}
