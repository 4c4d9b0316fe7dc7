import type { Api } from '../../../http/api';

export function registerDayRoutes(_api: Api): void {}
