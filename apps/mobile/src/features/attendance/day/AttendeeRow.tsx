import { useNavigation } from '@react-navigation/native';
import type { Attendee } from '@workforce/domain/attendance/day/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../i18n/useFormatter';
import { AppText } from '../../../ui/AppText';
import { ChipLine } from '../../../ui/ChipLine';
import { ShiftStatusChip } from '../shifts/ShiftStatusChip';
import { CallableRow } from './CallableRow';

interface AttendeeRowProps {
  attendee: Attendee;
  /** False in a list where every row has the same status. */
  hasStatus: boolean;
}

/** Opens the employee's open alert, or else their shift. */
export function AttendeeRow({ attendee, hasStatus }: AttendeeRowProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatTime } = useFormatter();
  const { id: shiftId, alert, phone, checkInAt, checkOutAt, timeZone } = attendee;
  const details = [
    checkInAt && t('attendance.shifts.checkInTime', { time: formatTime(checkInAt, timeZone) }),
    checkOutAt && t('attendance.shifts.checkOutTime', { time: formatTime(checkOutAt, timeZone) }),
    !checkInAt && attendee.position,
    !checkInAt && !phone && t('attendanceDay.noPhone'),
  ];
  const detailText = details.filter(Boolean).join(' · ');

  function openAttendee(): void {
    if (alert?.status !== 'open') navigation.navigate('Shift', { shiftId });
    else navigation.navigate('ResolveAlert', { alert: { ...attendee, ...alert, shiftId } });
  }

  return (
    <CallableRow
      name={attendee.employeeName}
      subtitle={hasStatus ? undefined : detailText || undefined}
      phone={phone}
      onPress={openAttendee}
    >
      {hasStatus && (
        <ChipLine chip={<ShiftStatusChip status={attendee.status} />} text={detailText} />
      )}
      {alert?.note && (
        <AppText variant="secondary" tone="info" numberOfLines={2}>
          {t('attendanceDay.note', { note: alert.note })}
        </AppText>
      )}
    </CallableRow>
  );
}
