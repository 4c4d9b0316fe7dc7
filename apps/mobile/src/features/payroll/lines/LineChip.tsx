import type { LineFilter } from '@workforce/domain/payroll/lineSchemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusChip, type StatusStyle } from '../../../ui/StatusChip';

export const lineFilterStyles: Record<LineFilter, StatusStyle> = {
  belowMinimumWage: { tone: 'critical', icon: 'alert-circle-outline' },
  shortfall: { tone: 'warning', icon: 'alert-outline' },
  entered: { tone: 'info', icon: 'pencil-outline' },
};

export function LineChip({ filter }: { filter: LineFilter }): ReactNode {
  const { t } = useTranslation();
  return <StatusChip {...lineFilterStyles[filter]} label={t(`payroll.lines.filters.${filter}`)} />;
}
