import type { Api } from '../../../http/api';

export function registerApprovalRoutes(_api: Api): void {}
