import type { PeriodStatus } from '@workforce/domain/payroll/periodSchemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusChip, type StatusStyle } from '../../../ui/StatusChip';

const statusStyles: Record<PeriodStatus, StatusStyle> = {
  draft: { tone: 'neutral', icon: 'pencil-outline' },
  calculated: { tone: 'info', icon: 'calculator-variant-outline' },
  approved: { tone: 'success', icon: 'check-circle-outline' },
  closed: { tone: 'neutral', icon: 'lock-outline' },
};

export function PeriodStatusChip({ status }: { status: PeriodStatus }): ReactNode {
  const { t } = useTranslation();
  return <StatusChip {...statusStyles[status]} label={t(`payroll.periods.statuses.${status}`)} />;
}
