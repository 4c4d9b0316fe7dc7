import { addDays, parseLocalDate, type LocalDate } from '@workforce/domain/calendar';
import { getObligationStatus } from '@workforce/domain/compliance/calendar/obligations';
import type { CalendarMonth } from '@workforce/domain/compliance/calendar/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from 'react-native-paper';
import { AppText } from '../../../ui/AppText';
import { spacing, useAppTheme } from '../../../ui/theme';
import { useToday } from '../../companies/useToday';
import { obligationStatusStyles } from './ObligationStatusLine';

const STATUSES_BY_URGENCY = ['overdue', 'pending', 'filed'] as const;

/** From Monday to Sunday. A day of another month is undefined. */
function listWeeks(monthStart: LocalDate): (LocalDate | undefined)[][] {
  const { weekday, daysInMonth = 0 } = parseLocalDate(monthStart);
  return Array.from({ length: Math.ceil((weekday - 1 + daysInMonth) / 7) }, (_, weekIndex) =>
    Array.from({ length: 7 }, (_, weekdayIndex) => {
      const dayIndex = weekIndex * 7 + weekdayIndex - (weekday - 1);
      return dayIndex >= 0 && dayIndex < daysInMonth ? addDays(monthStart, dayIndex) : undefined;
    }),
  );
}

interface DayCellProps {
  date: LocalDate;
  today: LocalDate;
  month: CalendarMonth | undefined;
}

function DayCell({ date, today, month }: DayCellProps): ReactNode {
  const { colors, tones } = useAppTheme();
  const statuses = month?.obligations
    .filter(({ dueDate }) => dueDate === date)
    .map((obligation) => getObligationStatus(obligation, today));
  const status = STATUSES_BY_URGENCY.find((candidate) => statuses?.includes(candidate));
  const statusStyle = status && obligationStatusStyles[status];
  const isBusinessDay = !month?.nonBusinessDays.includes(date);

  return (
    <View
      style={[
        styles.cell,
        statusStyle && { backgroundColor: tones[statusStyle.tone].background },
        date === today && { borderColor: colors.primary },
      ]}
    >
      <AppText
        variant={statusStyle ? 'strong' : isBusinessDay ? 'body' : 'caption'}
        tone={statusStyle?.tone}
      >
        {parseLocalDate(date).day}
      </AppText>
      {statusStyle && (
        <Icon source={statusStyle.icon} size={12} color={tones[statusStyle.tone].foreground} />
      )}
    </View>
  );
}

interface MonthGridProps {
  monthStart: LocalDate;
  month: CalendarMonth | undefined;
}

/** Hidden from screen readers, which read the same dates in the list below it. */
export function MonthGrid({ monthStart, month }: MonthGridProps): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  return (
    <View aria-hidden style={styles.grid}>
      <View style={styles.week}>
        {[...t('taxCalendar.weekdayInitials')].map((initial, index) => (
          <AppText key={index} variant="label" style={styles.initial}>
            {initial}
          </AppText>
        ))}
      </View>
      {listWeeks(monthStart).map((dates, weekIndex) => (
        <View key={weekIndex} style={styles.week}>
          {dates.map((date, index) =>
            date ? (
              <DayCell key={index} date={date} today={today} month={month} />
            ) : (
              <View key={index} style={styles.cell} />
            ),
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { padding: spacing.sm },
  week: { flexDirection: 'row', gap: 2 },
  initial: { flex: 1, textAlign: 'center', paddingVertical: spacing.xs },
  cell: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: 40,
    borderRadius: spacing.sm,
    borderWidth: 1.5,
    borderColor: 'transparent',
  },
});
