import type { Api } from '../../http/api';
import { registerAdjustmentRoutes } from './adjustments/routes';
import { registerAlertRoutes } from './alerts/routes';
import { registerCheckInRoutes } from './checkIns/routes';
import { registerShiftRoutes } from './shifts/routes';

export function registerAttendanceRoutes(api: Api): void {
  registerAdjustmentRoutes(api);
  registerAlertRoutes(api);
  registerCheckInRoutes(api);
  registerShiftRoutes(api);
}
