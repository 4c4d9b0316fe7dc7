import type { AlertFilter, AlertGroup } from '@workforce/domain/attendance/alertSchemas';
import type { CheckInKind } from '@workforce/domain/attendance/checkInSchemas';
import type { PlantAttendance, PlantShiftKey } from '@workforce/domain/attendance/day/schemas';
import { AlertSelectionScreen } from '../alerts/AlertSelectionScreen';
import { ResolveAlertScreen, type ResolvableAlert } from '../alerts/ResolveAlertScreen';
import { ResolveAlertsScreen } from '../alerts/ResolveAlertsScreen';
import { PlantShiftScreen } from './PlantShiftScreen';
import { RollCallFormScreen } from './rollCall/RollCallFormScreen';
import { RollCallScreen } from './rollCall/RollCallScreen';

declare module '../../../navigation/screenParams' {
  interface ScreenParams {
    AlertSelection: { filter: AlertFilter; plantName?: string };
    PlantShift: PlantShiftKey;
    ResolveAlert: { alert: ResolvableAlert };
    /** `groups` has only the selected alerts. `isWholeList`: none was left unselected. */
    ResolveAlerts: { groups: AlertGroup[]; isWholeList: boolean };
    RollCall: { plantShift: PlantAttendance };
    RollCallForm: { plantShift: PlantAttendance; kind: CheckInKind; shiftIds: string[] };
  }
}

export const dayScreens = {
  AlertSelection: AlertSelectionScreen,
  PlantShift: PlantShiftScreen,
  ResolveAlert: ResolveAlertScreen,
  ResolveAlerts: ResolveAlertsScreen,
  RollCall: RollCallScreen,
  RollCallForm: RollCallFormScreen,
};
