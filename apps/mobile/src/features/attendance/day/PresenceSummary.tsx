import type { PlantAttendance } from '@workforce/domain/attendance/day/schemas';
import type { ShiftPhase } from '@workforce/domain/attendance/day/shiftPhase';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ProgressBar } from 'react-native-paper';
import { AppText } from '../../../ui/AppText';
import { StatusChip } from '../../../ui/StatusChip';
import { spacing } from '../../../ui/theme';
import { checkInIcons, shiftStatusStyles } from '../statusStyles';

interface PresenceSummaryProps {
  plantShift: PlantAttendance;
  phase: ShiftPhase;
}

/** Present against scheduled, and what needs the supervisor in this phase. */
export function PresenceSummary({ plantShift, phase }: PresenceSummaryProps): ReactNode {
  const { t } = useTranslation();
  const { presentCount, scheduledCount, missingCount, insideCount } = plantShift;
  const isInProgress = phase === 'inProgress';
  const isFinished = phase === 'finished';

  return (
    <View style={styles.summary}>
      <View style={styles.line}>
        <AppText variant={isInProgress ? 'title' : 'strong'}>
          {t('attendance.day.present', { presentCount, scheduledCount })}
        </AppText>
        {isInProgress && missingCount > 0 && (
          <StatusChip
            {...shiftStatusStyles.missing}
            label={t('attendance.day.missing', { count: missingCount })}
          />
        )}
        {isFinished && missingCount > 0 && (
          <StatusChip
            {...shiftStatusStyles.absent}
            label={t('attendanceDay.absent', { count: missingCount })}
          />
        )}
        {isFinished && insideCount > 0 && (
          <StatusChip
            tone="info"
            icon={checkInIcons.out}
            label={t('attendanceDay.withoutExit', { count: insideCount })}
          />
        )}
      </View>
      {isInProgress && scheduledCount > 0 && (
        <View aria-hidden>
          <ProgressBar progress={presentCount / scheduledCount} style={styles.bar} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.sm, paddingBottom: spacing.xs },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  bar: { height: 6, borderRadius: 3 },
});
