import { useNavigation } from '@react-navigation/native';
import { satisfiesAccessRule, type AccessRule } from '@workforce/domain/access';
import { useCompany } from '../features/companies/companyContext';
import type { IconName } from '../ui/theme';
import type { SectionName } from './screenParams';

/** The fifth tab is More. */
const MAX_TAB_SECTION_COUNT = 4;

export interface AppSection {
  name: SectionName;
  icon: IconName;
  access: AccessRule;
}

/** In order of priority for the tab bar. */
const sections: AppSection[] = [
  { name: 'Home', icon: 'view-dashboard-outline', access: { dashboard: 'read' } },
  { name: 'CheckIn', icon: 'map-marker-check-outline', access: 'employee' },
  { name: 'Attendance', icon: 'clock-check-outline', access: { attendance: 'read' } },
  { name: 'Employees', icon: 'account-group-outline', access: { employees: 'read' } },
  { name: 'Payroll', icon: 'cash-multiple', access: { payroll: 'read' } },
  { name: 'Finance', icon: 'chart-line', access: { cfo: 'read' } },
  { name: 'Treasury', icon: 'bank-outline', access: { treasury: 'read' } },
  { name: 'Invoices', icon: 'file-document-outline', access: { invoices: 'read' } },
  { name: 'Compliance', icon: 'calendar-check-outline', access: { invoices: 'read' } },
  { name: 'Recruitment', icon: 'account-search-outline', access: { recruit: 'read' } },
  { name: 'Projects', icon: 'factory', access: { projects: 'read' } },
  { name: 'OwnShifts', icon: 'calendar-clock-outline', access: 'employee' },
  { name: 'Payslips', icon: 'receipt-text-outline', access: 'employee' },
  { name: 'OwnAttendance', icon: 'history', access: 'employee' },
  { name: 'OwnLeaves', icon: 'calendar-remove-outline', access: 'employee' },
  { name: 'OwnDocuments', icon: 'folder-account-outline', access: 'employee' },
];

/** The sections that the user may open in the selected company. */
export function useSections(): { tabSections: AppSection[]; overflowSections: AppSection[] } {
  const company = useCompany();
  const permittedSections = sections.filter(({ access }) => satisfiesAccessRule(company, access));
  return {
    tabSections: permittedSections.slice(0, MAX_TAB_SECTION_COUNT),
    overflowSections: permittedSections.slice(MAX_TAB_SECTION_COUNT),
  };
}

export function useOpenSection(): (name: SectionName) => void {
  const navigation = useNavigation();
  const { tabSections } = useSections();
  return (name) => {
    if (tabSections.some((section) => section.name === name))
      navigation.navigate('Tabs', { screen: name }, { pop: true });
    else navigation.navigate('Section', { name });
  };
}
