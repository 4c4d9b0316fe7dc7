import type { Api } from '../../http/api';
import type { Services } from '../../services';
import { registerAdjustmentRoutes } from './adjustments/routes';
import { registerAlertRoutes } from './alerts/routes';
import { registerApprovalRoutes } from './approvals/routes';
import { registerCheckInRoutes } from './checkIns/routes';
import { registerCorrectionRoutes } from './corrections/routes';
import { registerDayRoutes } from './day/routes';
import { registerHistoryRoutes } from './history/routes';
import { registerHolidayRoutes } from './holidays/routes';
import { registerLeaveRoutes } from './leaves/routes';
import { registerOvertimeRoutes } from './overtime/routes';
import { registerResultRoutes } from './results/routes';
import { registerReviewRoutes } from './reviews/routes';
import { registerScheduleRoutes } from './schedules/routes';
import { registerShiftRoutes } from './shifts/routes';
import { registerTimeClockRoutes } from './timeClocks/routes';
import { registerTimeRecordRoutes } from './timeRecords/routes';
import { registerWeekRoutes } from './week/routes';

export function registerAttendanceRoutes(api: Api, services: Services): void {
  registerAdjustmentRoutes(api);
  registerAlertRoutes(api);
  registerApprovalRoutes(api);
  registerCheckInRoutes(api);
  registerCorrectionRoutes(api);
  registerDayRoutes(api);
  registerHistoryRoutes(api);
  registerHolidayRoutes(api);
  registerLeaveRoutes(api, services);
  registerOvertimeRoutes(api);
  registerResultRoutes(api);
  registerReviewRoutes(api);
  registerScheduleRoutes(api);
  registerShiftRoutes(api);
  registerTimeClockRoutes(api);
  registerTimeRecordRoutes(api, services);
  registerWeekRoutes(api);
}
