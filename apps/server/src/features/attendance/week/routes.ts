import type { Api } from '../../../http/api';

export function registerWeekRoutes(_api: Api): void {}
