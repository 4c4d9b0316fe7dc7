import type { LocalDate } from '@workforce/domain/calendar';
import type { SettlementOptions } from '@workforce/domain/payroll/settlements/schemas';
import { NewSettlementScreen } from './NewSettlementScreen';
import { PendingSettlementsScreen } from './PendingSettlementsScreen';
import { SettlementOptionsScreen } from './SettlementOptionsScreen';
import type { SettlementValues } from './useSettlementForm';

declare module '../../../navigation/screenParams' {
  interface ScreenParams {
    NewSettlement: {
      employeeId: string;
      employeeName: string;
      terminationDate: LocalDate;
      values: SettlementValues;
    };
    PendingSettlements: undefined;
    SettlementOptions: { periodId: string; options: SettlementOptions };
  }
}

export const settlementScreens = {
  NewSettlement: NewSettlementScreen,
  PendingSettlements: PendingSettlementsScreen,
  SettlementOptions: SettlementOptionsScreen,
};
