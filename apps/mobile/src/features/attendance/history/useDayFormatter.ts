import type { AttendanceDay } from '@workforce/domain/attendance/results/schemas';
import type { WorkedTimes } from '@workforce/domain/attendance/workedTimes';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../i18n/useFormatter';

interface DayFormatter {
  /** `In 05:58 · Out 14:03`, without a time that is null. */
  formatWorkedTimes(times: WorkedTimes & { timeZone: string }): string;
  /** What makes a worked day's pay differ: Sunday, rest day or holiday. */
  listPremiums(day: AttendanceDay): string[];
}

export function useDayFormatter(): DayFormatter {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  return {
    formatWorkedTimes: ({ checkInAt, checkOutAt, timeZone }) =>
      [
        checkInAt && t('attendance.shifts.checkInTime', { time: formatTime(checkInAt, timeZone) }),
        checkOutAt &&
          t('attendance.shifts.checkOutTime', { time: formatTime(checkOutAt, timeZone) }),
      ]
        .filter(Boolean)
        .join(' · '),
    listPremiums: (day) =>
      (['isSunday', 'isRestDay', 'isHoliday'] as const)
        .filter((flag) => day.status === 'worked' && day[flag])
        .map((flag) => t(`attendanceHistory.premiums.${flag}`)),
  };
}
