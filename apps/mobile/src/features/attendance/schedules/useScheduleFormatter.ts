import { getCrewLetter } from '@workforce/domain/attendance/schedules/crews';
import type { ShiftPattern } from '@workforce/domain/attendance/schedules/patternSchemas';
import type { ShiftTemplate } from '@workforce/domain/attendance/schedules/templateSchemas';
import type { LocalDate } from '@workforce/domain/calendar';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../i18n/useFormatter';
import type { Option } from '../../../ui/SegmentedControl';

interface ScheduleFormatter {
  /** `06:00–14:00` */
  formatHours(template: ShiftTemplate): string;
  /** `Works 5 of 7 days · 06:00–14:00` */
  formatPattern(pattern: ShiftPattern): string;
  /** `Crew A` */
  formatCrew(crewIndex: number): string;
  /** Each value is a crew's index. */
  listCrewOptions(crewCount: number): Option<string>[];
  /** `From Jan 13, 2027`, or the range if it ends. */
  formatValidity(dates: { startDate: LocalDate; endDate: LocalDate | null }): string;
  /** `Monday` for 0. */
  formatWeekday(weekdayIndex: number): string;
}

function formatHours({ start, end }: ShiftTemplate): string {
  return `${start}–${end}`;
}

export function useScheduleFormatter(): ScheduleFormatter {
  const { t } = useTranslation();
  const { formatDate, formatDateRange } = useFormatter();

  function formatCrew(crewIndex: number): string {
    return t('schedules.crews.name', { letter: getCrewLetter(crewIndex) });
  }

  return {
    formatHours,
    formatPattern: ({ templateIds, templates }) =>
      t('schedules.patterns.summary', {
        workdayCount: templateIds.filter(Boolean).length,
        dayCount: templateIds.length,
        hours: templates.map(formatHours).join(', '),
      }),
    formatCrew,
    listCrewOptions: (crewCount) =>
      Array.from({ length: crewCount }, (_, index) => ({
        value: String(index),
        label: formatCrew(index),
      })),
    formatValidity: ({ startDate, endDate }) =>
      endDate
        ? formatDateRange(startDate, endDate)
        : t('schedules.assignments.from', { date: formatDate(startDate) }),
    formatWeekday: (weekdayIndex) =>
      t('attendance.schedule.weekdayNames', { returnObjects: true })[weekdayIndex] ?? '',
  };
}
