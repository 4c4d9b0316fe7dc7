import type { Shift } from '@workforce/domain/attendance/shiftSchemas';
import { getLocalDate } from '@workforce/domain/calendar';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../i18n/useFormatter';

interface AttendanceFormatter {
  /** `Fri, Jan 15, 06:00–14:00` */
  formatShift(shift: Pick<Shift, 'date' | 'start' | 'end'>): string;
  /** `Fri, Jan 15, 06:05`, in `timeZone`. */
  formatInstant(instant: string, timeZone: string): string;
  /** `7 h 30 min`, `8 h` or `45 min` */
  formatDuration(minuteCount: number): string;
  /** `500 m` or `1.25 km` */
  formatDistance(distanceM: number): string;
}

export function useAttendanceFormatter(): AttendanceFormatter {
  const { t } = useTranslation();
  const { formatNumber, formatTime, formatWeekdayDate } = useFormatter();
  return {
    formatShift: ({ date, start, end }) => `${formatWeekdayDate(date)}, ${start}–${end}`,
    formatInstant(instant, timeZone) {
      const date = getLocalDate(new Date(instant), timeZone);
      return `${formatWeekdayDate(date)}, ${formatTime(instant, timeZone)}`;
    },
    formatDuration(minuteCount) {
      const hoursText = t('attendance.duration.hours', { hours: Math.floor(minuteCount / 60) });
      const minutesText = t('attendance.duration.minutes', { minutes: minuteCount % 60 });
      if (minuteCount % 60 === 0) return hoursText;
      return minuteCount < 60 ? minutesText : `${hoursText} ${minutesText}`;
    },
    formatDistance: (distanceM) =>
      distanceM < 1000
        ? `${Math.ceil(distanceM)}\u00a0m`
        : `${formatNumber(distanceM / 1000)}\u00a0km`,
  };
}
