import type { EmployeeProfile } from '@workforce/domain/employees/schemas';
import type { ReactNode } from 'react';

export function DocumentsTab({ employee }: { employee: EmployeeProfile }): ReactNode {
  return void employee;
}
