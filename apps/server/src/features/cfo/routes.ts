import type { Api } from '../../http/api';
import { registerForecastRoutes } from './forecast/routes';

export function registerCfoRoutes(api: Api): void {
  registerForecastRoutes(api);
}
