import type { DayHeadcount } from '@workforce/domain/attendance/week/schemas';
import type { LocalDate } from '@workforce/domain/calendar';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from 'react-native-paper';
import { useFormatter } from '../../../i18n/useFormatter';
import { AppText } from '../../../ui/AppText';
import { spacing, useAppTheme } from '../../../ui/theme';
import { MAX_GRID_FONT_SCALE } from './CellFace';
import { cellStyles } from './cellStyles';

interface DayHeaderProps {
  /** Monday to Sunday. */
  dates: LocalDate[];
  today: LocalDate;
  /** Undefined until they load. */
  headcounts: DayHeadcount[] | undefined;
}

/** The grid's column headings, with the number of employees scheduled on each day. */
export function DayHeader({ dates, today, headcounts }: DayHeaderProps): ReactNode {
  const { t } = useTranslation();
  const { tones } = useAppTheme();
  const { formatNumber, formatWeekdayDate } = useFormatter();
  const weekdayInitials = t('week.weekdayInitials', { returnObjects: true });

  return (
    <View style={styles.header}>
      {dates.map((date, index) => {
        const headcount = headcounts?.[index];
        const tone = date === today ? 'info' : 'neutral';
        const label = [
          formatWeekdayDate(date),
          headcount?.isHoliday && t('week.kinds.holiday'),
          headcount && t('week.scheduled', { count: headcount.scheduledCount }),
        ];
        return (
          <View
            key={date}
            accessible
            aria-label={label.filter(Boolean).join(', ')}
            style={[styles.day, date === today && { backgroundColor: tones.info.background }]}
          >
            <AppText
              variant="label"
              tone={tone}
              maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
              style={styles.date}
            >
              {`${weekdayInitials[index]} ${Number(date.slice(-2))}`}
            </AppText>
            <View style={styles.count}>
              <Icon
                source={headcount?.isHoliday ? cellStyles.holiday.icon : 'account'}
                size={12}
                color={tones[headcount?.isHoliday ? 'info' : tone].foreground}
              />
              <AppText
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
                style={styles.countText}
              >
                {headcount ? formatNumber(headcount.scheduledCount) : '–'}
              </AppText>
            </View>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', paddingHorizontal: spacing.lg },
  day: { flex: 1, alignItems: 'center', paddingVertical: spacing.xs, borderRadius: 6 },
  date: { fontSize: 12 },
  count: { flexDirection: 'row', alignItems: 'center', maxWidth: '100%' },
  countText: { flexShrink: 1, fontSize: 12, lineHeight: 16, fontWeight: '600' },
});
