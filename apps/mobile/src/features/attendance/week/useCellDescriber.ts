import type { WeekDay } from '@workforce/domain/attendance/week/schemas';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../i18n/useFormatter';
import { useAttendanceFormatter } from '../useAttendanceFormatter';
import type { CellContent } from './CellFace';
import { cellStyles, type CellKind } from './cellStyles';

type CellFigures = Pick<WeekDay, 'ordinaryMinutes' | 'overtimeMinutes'> & {
  shifts: { start: string; end: string }[];
};

interface CellDescriber {
  /** `7.5`, to a tenth of an hour. */
  formatHours(minuteCount: number): string;
  getContent(kind: CellKind, figures: CellFigures): CellContent;
  /** The cell in full words. */
  describeDay(kind: CellKind, day: WeekDay): string;
}

export function useCellDescriber(): CellDescriber {
  const { t } = useTranslation();
  const { formatNumber, formatWeekdayDate } = useFormatter();
  const { formatDuration } = useAttendanceFormatter();

  function formatHours(minuteCount: number): string {
    return formatNumber(Math.round(minuteCount / 6) / 10);
  }

  function getContent(kind: CellKind, figures: CellFigures): CellContent {
    const { shifts, ordinaryMinutes, overtimeMinutes } = figures;
    const hoursText = `${formatHours(ordinaryMinutes + overtimeMinutes)}\u00a0h`;
    switch (kind) {
      case 'scheduled':
        return shifts.length > 1
          ? { lines: [shifts[0]?.start ?? '', `×${shifts.length}`] }
          : { lines: shifts.flatMap(({ start, end }) => [start, end]) };
      case 'worked':
      case 'incident':
        return { ...cellStyles[kind], lines: [hoursText] };
      case 'unscheduled':
        return { ...cellStyles[kind], lines: [] };
      default:
        return { ...cellStyles[kind], lines: [t(`week.abbreviations.${kind}`)] };
    }
  }

  function describeDay(kind: CellKind, day: WeekDay): string {
    const workedMinutes = day.ordinaryMinutes + day.overtimeMinutes;
    return [
      formatWeekdayDate(day.date),
      t(`week.kinds.${kind}`),
      ...day.shifts.map(({ start, end }) => `${start}–${end}`),
      ...(workedMinutes > 0 ? [formatDuration(workedMinutes)] : []),
      ...day.incidents.map((incident) => t(`attendanceHistory.incidents.${incident}`)),
    ].join(', ');
  }

  return { formatHours, getContent, describeDay };
}
