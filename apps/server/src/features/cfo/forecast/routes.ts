import type { Api } from '../../../http/api';

export function registerForecastRoutes(_api: Api): void {}
