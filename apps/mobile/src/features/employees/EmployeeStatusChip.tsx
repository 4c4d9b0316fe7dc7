import type { EmployeeStatus } from '@workforce/domain/employees/directorySchemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusChip, type StatusStyle } from '../../ui/StatusChip';

const statusStyles: Record<EmployeeStatus, StatusStyle> = {
  onboarding: { tone: 'warning', icon: 'progress-clock' },
  active: { tone: 'success', icon: 'check-circle-outline' },
  terminated: { tone: 'neutral', icon: 'account-off-outline' },
};

export function EmployeeStatusChip({ status }: { status: EmployeeStatus }): ReactNode {
  const { t } = useTranslation();
  return <StatusChip {...statusStyles[status]} label={t(`employees.statuses.${status}`)} />;
}
