import type { AttendanceDay } from '@workforce/domain/attendance/results/schemas';
import { listDueShifts } from '@workforce/domain/attendance/week/upcomingShifts';
import { parseLocalDate, type LocalDate } from '@workforce/domain/calendar';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../ui/AppText';
import { StatusChip } from '../../../ui/StatusChip';
import { spacing } from '../../../ui/theme';
import { dayStatusStyles } from '../history/dayStyles';
import { cellStyles } from './cellStyles';
import { useOwnShiftTexts } from './useOwnShiftTexts';

export function UpcomingDayRow({
  day,
  today,
}: {
  day: AttendanceDay;
  today: LocalDate;
}): ReactNode {
  const { t } = useTranslation();
  const { findRelativeName, listShiftDetails } = useOwnShiftTexts();
  const { date, status, leaveType, isHoliday } = day;
  const weekdayNames = t('attendance.schedule.weekdayNames', { returnObjects: true });
  const { weekday, day: dayOfMonth } = parseLocalDate(date);
  const shifts = listDueShifts(day);

  return (
    <View accessible style={styles.row}>
      <AppText style={styles.date}>
        {findRelativeName(date, today) ?? `${weekdayNames[weekday - 1]} ${dayOfMonth}`}
      </AppText>
      <View style={styles.details}>
        {shifts.map((shift) => (
          <View key={shift.id}>
            <AppText variant="strong">{`${shift.start}–${shift.end}`}</AppText>
            <AppText variant="secondary">
              {[shift.plantName, ...listShiftDetails(shift)].join('\n')}
            </AppText>
          </View>
        ))}
        {leaveType && (
          <StatusChip {...cellStyles[leaveType]} label={t(`attendance.leaveTypes.${leaveType}`)} />
        )}
        {!leaveType && shifts.length === 0 && (
          <StatusChip
            {...dayStatusStyles[status]}
            label={t(`attendanceHistory.statuses.${status}`)}
          />
        )}
        {isHoliday && status !== 'holiday' && (
          <StatusChip
            {...dayStatusStyles.holiday}
            label={t('attendanceHistory.statuses.holiday')}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  date: { width: '38%' },
  details: { flex: 1, gap: spacing.xs },
});
