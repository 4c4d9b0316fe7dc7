import type { ComponentType, ReactNode } from 'react';
import { AttendanceScreen } from '../features/attendance/AttendanceScreen';
import { CheckInScreen } from '../features/attendance/checkIn/CheckInScreen';
import { CfoScreen } from '../features/cfo/CfoScreen';
import { ComplianceScreen } from '../features/compliance/ComplianceScreen';
import { HomeScreen } from '../features/dashboard/HomeScreen';
import { EmployeesScreen } from '../features/employees/EmployeesScreen';
import { InvoicesScreen } from '../features/invoices/InvoicesScreen';
import { PayrollScreen } from '../features/payroll/PayrollScreen';
import { OwnAttendanceScreen } from '../features/portal/OwnAttendanceScreen';
import { OwnDocumentsScreen } from '../features/portal/OwnDocumentsScreen';
import { OwnLeavesScreen } from '../features/portal/OwnLeavesScreen';
import { OwnShiftsScreen } from '../features/portal/OwnShiftsScreen';
import { PayslipsScreen } from '../features/portal/PayslipsScreen';
import { ProjectsScreen } from '../features/projects/ProjectsScreen';
import { RecruitmentScreen } from '../features/recruitment/RecruitmentScreen';
import { TreasuryScreen } from '../features/treasury/TreasuryScreen';
import type { ScreenProps, SectionName } from './screenParams';

export const sectionComponents: Record<SectionName, ComponentType> = {
  Home: HomeScreen,
  CheckIn: CheckInScreen,
  Attendance: AttendanceScreen,
  Employees: EmployeesScreen,
  Payroll: PayrollScreen,
  Finance: CfoScreen,
  Treasury: TreasuryScreen,
  Invoices: InvoicesScreen,
  Compliance: ComplianceScreen,
  Recruitment: RecruitmentScreen,
  Projects: ProjectsScreen,
  OwnShifts: OwnShiftsScreen,
  Payslips: PayslipsScreen,
  OwnAttendance: OwnAttendanceScreen,
  OwnLeaves: OwnLeavesScreen,
  OwnDocuments: OwnDocumentsScreen,
};

export function SectionScreen({ route }: ScreenProps<'Section'>): ReactNode {
  const Component = sectionComponents[route.params.name];
  return <Component />;
}
