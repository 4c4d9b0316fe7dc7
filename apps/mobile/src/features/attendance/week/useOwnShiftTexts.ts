import type { ShiftHours } from '@workforce/domain/attendance/breaks';
import { addDays, type LocalDate } from '@workforce/domain/calendar';
import { useTranslation } from 'react-i18next';

interface OwnShiftTexts {
  /** `Today` or `Tomorrow`. */
  findRelativeName(date: LocalDate, today: LocalDate): string | undefined;
  /** One line for each break, and one if the shift ends on the next day. */
  listShiftDetails(shift: ShiftHours): string[];
}

export function useOwnShiftTexts(): OwnShiftTexts {
  const { t } = useTranslation();
  return {
    findRelativeName(date, today) {
      if (date === today) return t('week.own.today');
      return date === addDays(today, 1) ? t('week.own.tomorrow') : undefined;
    },
    listShiftDetails: ({ start, end, breaks }) => [
      ...(end < start ? [t('week.own.endsNextDay')] : []),
      ...breaks.map((item) => t(item.isPaid ? 'week.own.break' : 'week.own.unpaidBreak', item)),
    ],
  };
}
