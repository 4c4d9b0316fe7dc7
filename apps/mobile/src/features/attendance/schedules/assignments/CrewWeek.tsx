import { listCrewDays, type Rotation } from '@workforce/domain/attendance/schedules/cycle';
import { DAYS_PER_WEEK, parseLocalDate } from '@workforce/domain/calendar';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../../ui/theme';
import { useToday } from '../../../companies/useToday';
import { DayCell } from '../DayCell';
import { useScheduleFormatter } from '../useScheduleFormatter';

/** A crew's next seven days: from today, or from the start date if that is later. */
export function CrewWeek({
  rotation,
  crewIndex,
}: {
  rotation: Rotation;
  crewIndex: number;
}): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const { formatWeekday } = useScheduleFormatter();
  const firstDate = rotation.startDate > today ? rotation.startDate : today;
  const firstWeekdayIndex = parseLocalDate(firstDate).weekday - 1;
  const days = listCrewDays(rotation, crewIndex, firstDate, DAYS_PER_WEEK).map(
    (template, index) => ({
      template,
      weekday: formatWeekday((firstWeekdayIndex + index) % DAYS_PER_WEEK),
    }),
  );
  const label = days
    .map(({ weekday, template }) => `${weekday}: ${template?.name ?? t('schedules.restDay')}`)
    .join(', ');

  return (
    <View accessible aria-label={label} style={styles.week}>
      {days.map(({ weekday, template }) => (
        <DayCell key={weekday} caption={weekday.slice(0, 3)} template={template} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  week: { flexDirection: 'row', paddingHorizontal: spacing.xs, paddingBottom: spacing.sm },
});
