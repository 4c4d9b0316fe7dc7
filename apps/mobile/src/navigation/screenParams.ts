import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type SectionName =
  | 'Home'
  | 'CheckIn'
  | 'Attendance'
  | 'Employees'
  | 'Payroll'
  | 'Finance'
  | 'Treasury'
  | 'Invoices'
  | 'Compliance'
  | 'Recruitment'
  | 'Projects'
  | 'OwnShifts'
  | 'Payslips'
  | 'OwnAttendance'
  | 'OwnLeaves'
  | 'OwnDocuments';

export type TabParamList = Record<SectionName | 'More', undefined>;

/** The params of every stack screen. Each feature's `screens.ts` adds its own. */
export interface ScreenParams {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  /** A section that did not fit in the tab bar. */
  Section: { name: SectionName };
}

// React Navigation needs an object type: an interface has no implicit index signature.
export type StackParamList = { [Name in keyof ScreenParams]: ScreenParams[Name] };

export type ScreenProps<Name extends keyof ScreenParams> = NativeStackScreenProps<
  StackParamList,
  Name
>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- How React Navigation types useNavigation.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends ScreenParams {}
  }
}
