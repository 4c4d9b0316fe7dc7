import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmployeeLeaves } from '../attendance/leaves/EmployeeLeaves';
import { useSession } from '../auth/session/sessionContext';
import { useCompany } from '../companies/companyContext';

export function OwnLeavesScreen(): ReactNode {
  const { t } = useTranslation();
  const { employeeId } = useCompany();
  const { user } = useSession();
  if (!employeeId) return null;

  const employee = { id: employeeId, name: user.displayName };
  return <EmployeeLeaves title={t('common.sections.OwnLeaves')} employee={employee} />;
}
