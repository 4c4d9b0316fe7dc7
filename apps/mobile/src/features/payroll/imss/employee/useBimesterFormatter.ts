import { addCalendarMonths, addDays, type LocalDate } from '@workforce/domain/calendar';
import { useFormatter } from '../../../../i18n/useFormatter';

export function useBimesterFormatter(): (bimesterStart: LocalDate) => string {
  const { formatDateRange } = useFormatter();
  return (start) => formatDateRange(start, addDays(addCalendarMonths(start, 2), -1));
}
