import { hasConfidentialFields, type EmployeeProfile } from '@workforce/domain/employees/schemas';
import type { ReactNode } from 'react';
import { ScrollContent } from '../../../ui/layout/ScrollContent';
import { useHasAccess } from '../../companies/companyContext';
import { EmployeeSettlementsSection } from '../../payroll/settlements/EmployeeSettlementsSection';
import { EmploymentActions } from '../employment/EmploymentActions';
import { PastEmploymentsSection } from '../employment/PastEmploymentsSection';
import { TerminationSection } from '../employment/TerminationSection';
import { OnboardingRow } from '../onboarding/OnboardingRow';
import { useEmployee } from '../queries';
import { AppAccessSection } from './AppAccessSection';
import { EmploymentSection } from './EmploymentSection';
import { IdentifiersSection } from './IdentifiersSection';
import { PaySection } from './PaySection';

export function ProfileTab({ employee }: { employee: EmployeeProfile }): ReactNode {
  const canReadEmployees = useHasAccess({ employees: 'read' });
  const canReadPayroll = useHasAccess({ payroll: 'read' });
  return (
    <ScrollContent onRefresh={useEmployee(employee.id).refetch}>
      {canReadEmployees && employee.status === 'onboarding' && (
        <OnboardingRow employee={employee} />
      )}
      <TerminationSection employee={employee} />
      {canReadPayroll && employee.terminationDate && (
        <EmployeeSettlementsSection employeeId={employee.id} />
      )}
      <EmploymentSection employee={employee} />
      {hasConfidentialFields(employee) && (
        <>
          <PaySection employee={employee} />
          <AppAccessSection employee={employee} />
          <IdentifiersSection employee={employee} />
          <PastEmploymentsSection employments={employee.pastEmployments} />
          {canReadEmployees && <EmploymentActions employee={employee} />}
        </>
      )}
    </ScrollContent>
  );
}
