import type { Api } from '../../../http/api';

export function registerOvertimeRoutes(_api: Api): void {}
