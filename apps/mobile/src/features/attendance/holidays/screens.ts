import { HolidayFormScreen } from './HolidayFormScreen';
import { HolidaysScreen } from './HolidaysScreen';

declare module '../../../navigation/screenParams' {
  interface ScreenParams {
    HolidayForm: undefined;
    Holidays: undefined;
  }
}

export const holidayScreens = { HolidayForm: HolidayFormScreen, Holidays: HolidaysScreen };
