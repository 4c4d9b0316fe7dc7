import type { Api } from '../../http/api';
import { registerForecastRoutes } from './forecast/routes';
import { registerRateRoutes } from './rates/routes';

export function registerCfoRoutes(api: Api): void {
  registerForecastRoutes(api);
  registerRateRoutes(api);
}
