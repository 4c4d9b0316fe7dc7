import type { EmployeeProfile } from '@workforce/domain/employees/schemas';
import type { ReactNode } from 'react';

export function OnboardingRow({ employee }: { employee: EmployeeProfile }): ReactNode {
  return void employee;
}
