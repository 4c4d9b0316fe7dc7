import { isWeeklyCycle, type Cycle } from '@workforce/domain/attendance/schedules/cycle';
import { DAYS_PER_WEEK } from '@workforce/domain/calendar';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { spacing } from '../../../../ui/theme';
import { DayCell } from '../DayCell';
import { useScheduleFormatter } from '../useScheduleFormatter';

interface CycleGridProps {
  cycle: Cycle;
  onPressDay: (dayIndex: number) => void;
}

/** Seven days to a row. They have weekday names if the cycle is whole weeks, and else numbers. */
export function CycleGrid({ cycle, onPressDay }: CycleGridProps): ReactNode {
  const { t } = useTranslation();
  const { formatWeekday } = useScheduleFormatter();

  return (
    <View style={styles.grid}>
      {cycle.map((template, index) => {
        const weekday = isWeeklyCycle(cycle) ? formatWeekday(index % DAYS_PER_WEEK) : undefined;
        const labels = [t('schedules.patterns.day', { number: index + 1 }), weekday];
        return (
          <Pressable
            key={index}
            role="button"
            aria-label={`${labels.filter(Boolean).join(', ')}: ${template?.name ?? t('schedules.restDay')}`}
            onPress={() => onPressDay(index)}
            style={({ pressed }) => [styles.day, pressed && styles.pressed]}
          >
            <DayCell caption={weekday?.slice(0, 3) ?? String(index + 1)} template={template} />
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', padding: spacing.xs },
  // Just under a seventh, so that rounding never wraps the last day.
  day: { flexDirection: 'row', width: '14.28%' },
  pressed: { opacity: 0.6 },
});
