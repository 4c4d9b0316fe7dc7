import { addDays } from '@workforce/domain/calendar';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../../../i18n/useFormatter';
import { AppText } from '../../../ui/AppText';
import { spacing } from '../../../ui/theme';
import { useAttendanceFormatter } from '../useAttendanceFormatter';
import type { HistoryItem } from './queries';

export function WeekRow({ week }: Pick<HistoryItem, 'week'>): ReactNode {
  const { t } = useTranslation();
  const { formatDateRange } = useFormatter();
  const { formatDuration } = useAttendanceFormatter();
  return (
    <View accessible role="heading" style={styles.row}>
      <AppText variant="strong">
        {formatDateRange(week.startDate, addDays(week.startDate, 6))}
      </AppText>
      <AppText variant="secondary">
        {t('attendanceHistory.weekTotals', {
          ordinary: formatDuration(week.ordinaryMinutes),
          overtime: formatDuration(week.overtimeMinutes),
        })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: 2, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
