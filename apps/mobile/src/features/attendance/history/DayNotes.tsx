import type { AttendanceDay } from '@workforce/domain/attendance/results/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../ui/AppText';
import { useAttendanceFormatter } from '../useAttendanceFormatter';
import { useDayFormatter } from './useDayFormatter';

/** One line for what adds to the day's pay, and one for what needs attention. */
export function DayNotes({ day }: { day: AttendanceDay }): ReactNode {
  const { t } = useTranslation();
  const { formatDuration } = useAttendanceFormatter();
  const { listPremiums } = useDayFormatter();
  const { overtimeMinutes, proposal, incidents } = day;

  const payNotes = listPremiums(day);
  if (overtimeMinutes > 0) {
    payNotes.unshift(
      t('attendanceHistory.overtime', { duration: formatDuration(overtimeMinutes) }),
    );
  }
  const warnings: string[] = incidents.map((item) => t(`attendanceHistory.incidents.${item}`));
  if (proposal?.status === 'pending') {
    const duration = formatDuration(proposal.minutes - proposal.approvedMinutes);
    warnings.push(t('attendanceHistory.pending', { duration }));
  }

  return (
    <>
      {payNotes.length > 0 && (
        <AppText variant="caption" tone="info">
          {payNotes.join(' · ')}
        </AppText>
      )}
      {warnings.length > 0 && (
        <AppText variant="caption" tone="warning">
          {warnings.join(' · ')}
        </AppText>
      )}
    </>
  );
}
