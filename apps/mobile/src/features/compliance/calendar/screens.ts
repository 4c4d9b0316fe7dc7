import type { Obligation, ObligationKey } from '@workforce/domain/compliance/calendar/schemas';
import { FilingFormScreen } from './filing/FilingFormScreen';
import { FilingReceiptScreen } from './filing/FilingReceiptScreen';
import { ObligationScreen } from './ObligationScreen';
import { OverdueObligationsScreen } from './OverdueObligationsScreen';
import { CalendarSettingsScreen } from './settings/CalendarSettingsScreen';
import { TaxCalendarScreen } from './TaxCalendarScreen';

declare module '../../../navigation/screenParams' {
  interface ScreenParams {
    CalendarSettings: undefined;
    FilingForm: { obligation: Obligation };
    FilingReceipt: ObligationKey;
    Obligation: ObligationKey;
    OverdueObligations: undefined;
    TaxCalendar: undefined;
  }
}

export const taxCalendarScreens = {
  CalendarSettings: CalendarSettingsScreen,
  FilingForm: FilingFormScreen,
  FilingReceipt: FilingReceiptScreen,
  Obligation: ObligationScreen,
  OverdueObligations: OverdueObligationsScreen,
  TaxCalendar: TaxCalendarScreen,
};
