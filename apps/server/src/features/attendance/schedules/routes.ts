import type { Api } from '../../../http/api';
import type { Services } from '../../../services';

export function registerScheduleRoutes(_api: Api, _services: Services): void {}
