import type { EmployeeWeek, WeekHours } from '@workforce/domain/attendance/week/schemas';
import type { LocalDate } from '@workforce/domain/calendar';
import type { Plant } from '@workforce/domain/projects/plantSchemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../ui/AppText';
import { spacing } from '../../../ui/theme';
import { useCellDescriber } from './useCellDescriber';
import { WeekCell } from './WeekCell';

interface WeekRowProps {
  week: EmployeeWeek;
  /** Monday to Sunday. */
  dates: LocalDate[];
  plant: Plant | null;
  today: LocalDate;
}

function getTotalMinutes({ ordinaryMinutes, overtimeMinutes }: WeekHours): number {
  return ordinaryMinutes + overtimeMinutes;
}

export function WeekRow({ week, dates, plant, today }: WeekRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatHours } = useCellDescriber();
  const { id, name, days, worked, planned } = week;

  /** One figure once nothing is left to work, and both until then. */
  function describeHours(
    figure: 'total' | 'overtime',
    workedMinutes: number,
    plannedMinutes: number,
  ): string {
    const values = { worked: formatHours(workedMinutes), planned: formatHours(plannedMinutes) };
    if (workedMinutes === plannedMinutes) return t(`week.${figure}.worked`, values);
    return t(`week.${figure}.${workedMinutes === 0 ? 'planned' : 'both'}`, values);
  }

  return (
    <View style={styles.row}>
      <View style={styles.heading}>
        <AppText numberOfLines={1}>{name}</AppText>
        <View style={styles.hours}>
          <AppText variant="caption">
            {describeHours('total', getTotalMinutes(worked), getTotalMinutes(planned))}
          </AppText>
          {planned.overtimeMinutes > 0 && (
            <AppText variant="label" tone="warning">
              {describeHours('overtime', worked.overtimeMinutes, planned.overtimeMinutes)}
            </AppText>
          )}
        </View>
      </View>
      <View style={styles.cells}>
        {dates.map((date, index) => {
          const day = days.find((candidate) => candidate.date === date);
          return day ? (
            <WeekCell key={index} employee={{ id, name }} day={day} plant={plant} today={today} />
          ) : (
            <View key={index} style={styles.unemployedDay} />
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingTop: spacing.sm, paddingBottom: spacing.xs, gap: 2 },
  heading: { paddingHorizontal: spacing.sm },
  hours: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  cells: { flexDirection: 'row' },
  unemployedDay: { flex: 1 },
});
