import { requireReadInAny, satisfiesAccessRule, type AccessRule } from '@workforce/domain/access';
import type { EmployeeProfile } from '@workforce/domain/employees/schemas';
import { useState, type ComponentType, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TabBar } from '../../../ui/TabBar';
import { useCompany } from '../../companies/companyContext';
import { ContractsTab } from '../contracts/ContractsTab';
import { DocumentsTab } from '../documents/DocumentsTab';
import { AttendanceTab } from './AttendanceTab';
import { ImssTab } from './ImssTab';
import { PayrollTab } from './PayrollTab';
import { ProfileTab } from './ProfileTab';

interface EmployeeTab {
  name: 'profile' | 'documents' | 'contracts' | 'imss' | 'attendance' | 'payroll';
  access: AccessRule;
  Content: ComponentType<{ employee: EmployeeProfile }>;
}

const profileTab: EmployeeTab = { name: 'profile', access: 'member', Content: ProfileTab };

const tabs: EmployeeTab[] = [
  profileTab,
  { name: 'documents', access: { employees: 'read' }, Content: DocumentsTab },
  { name: 'contracts', access: { employees: 'read' }, Content: ContractsTab },
  { name: 'imss', access: requireReadInAny('employees', 'payroll'), Content: ImssTab },
  { name: 'attendance', access: { attendance: 'read' }, Content: AttendanceTab },
  { name: 'payroll', access: { payroll: 'read' }, Content: PayrollTab },
];

/** The tabs of an employee's record that the user's levels open. */
export function EmployeeTabs({ employee }: { employee: EmployeeProfile }): ReactNode {
  const { t } = useTranslation();
  const company = useCompany();
  const [selectedName, setSelectedName] = useState(profileTab.name);
  const permittedTabs = tabs.filter(({ access }) => satisfiesAccessRule(company, access));
  const selectedTab = permittedTabs.find(({ name }) => name === selectedName) ?? profileTab;

  return (
    <>
      {permittedTabs.length > 1 && (
        <TabBar
          options={permittedTabs.map(({ name }) => ({
            value: name,
            label: t(`employees.tabs.${name}`),
          }))}
          value={selectedTab.name}
          onChange={setSelectedName}
        />
      )}
      <selectedTab.Content employee={employee} />
    </>
  );
}
