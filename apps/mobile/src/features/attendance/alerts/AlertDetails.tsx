import type { Alert } from '@workforce/domain/attendance/alertSchemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../i18n/useFormatter';
import { ChipLine } from '../../../ui/ChipLine';
import { AlertChip } from './AlertChip';

interface AlertDetailsProps {
  alert: Pick<Alert, 'type' | 'severity' | 'checkInAt' | 'timeZone'>;
}

/** The alert's type, and whether the employee has arrived. */
export function AlertDetails({ alert }: AlertDetailsProps): ReactNode {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  const { type, checkInAt, timeZone } = alert;

  function describeArrival(): string {
    if (checkInAt) {
      return t('attendance.shifts.checkInTime', { time: formatTime(checkInAt, timeZone) });
    }
    return type === 'late' ? t('attendance.shifts.statuses.missing') : '';
  }

  return <ChipLine chip={<AlertChip alert={alert} />} text={describeArrival()} />;
}
