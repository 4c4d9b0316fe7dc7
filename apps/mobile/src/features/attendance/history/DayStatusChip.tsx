import type { AttendanceDay } from '@workforce/domain/attendance/results/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusChip } from '../../../ui/StatusChip';
import { dayStatusStyles } from './dayStyles';

export function DayStatusChip({ day: { status, leaveType } }: { day: AttendanceDay }): ReactNode {
  const { t } = useTranslation();
  const label = leaveType
    ? t(`attendance.leaveTypes.${leaveType}`)
    : t(`attendanceHistory.statuses.${status}`);
  return <StatusChip {...dayStatusStyles[status]} label={label} />;
}
