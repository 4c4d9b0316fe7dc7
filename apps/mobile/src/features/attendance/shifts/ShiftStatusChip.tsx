import type { ShiftStatus } from '@workforce/domain/attendance/shiftSchemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusChip } from '../../../ui/StatusChip';
import { shiftStatusStyles } from '../statusStyles';

export function ShiftStatusChip({ status }: { status: ShiftStatus }): ReactNode {
  const { t } = useTranslation();
  return (
    <StatusChip {...shiftStatusStyles[status]} label={t(`attendance.shifts.statuses.${status}`)} />
  );
}
