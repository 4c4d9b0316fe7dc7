import type { ShiftHours } from '@workforce/domain/attendance/breaks';
import { addDays, type LocalDate } from '@workforce/domain/calendar';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../i18n/useFormatter';

interface OwnShiftTexts {
  /** `Today`, `Tomorrow` or `Fri, Jan 15` */
  formatRelativeDate(date: LocalDate, today: LocalDate): string;
  /** One line for each break, and one if the shift ends on the next day. */
  listShiftDetails(shift: ShiftHours): string[];
}

export function useOwnShiftTexts(): OwnShiftTexts {
  const { t } = useTranslation();
  const { formatWeekdayDate } = useFormatter();
  return {
    formatRelativeDate(date, today) {
      if (date === today) return t('week.own.today');
      return date === addDays(today, 1) ? t('week.own.tomorrow') : formatWeekdayDate(date);
    },
    listShiftDetails: ({ start, end, breaks }) => [
      ...(end < start ? [t('week.own.endsNextDay')] : []),
      ...breaks.map((item) => t(item.isPaid ? 'week.own.break' : 'week.own.unpaidBreak', item)),
    ],
  };
}
