import type { WeekPreview } from '@workforce/domain/attendance/results/previewWeeks';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../ui/Notice';
import { useAttendanceFormatter } from '../useAttendanceFormatter';

/** The hours of a schedule that is not saved yet, with its overtime. */
export function WeekPreviewNotice({ weeks }: { weeks: WeekPreview[] }): ReactNode {
  const { t } = useTranslation();
  const { formatDuration } = useAttendanceFormatter();
  if (weeks.length === 0) return null;

  function formatRange(getMinutes: (week: WeekPreview) => number): string {
    const min = formatDuration(Math.min(...weeks.map(getMinutes)));
    const max = formatDuration(Math.max(...weeks.map(getMinutes)));
    return min === max ? min : t('attendance.preview.range', { min, max });
  }

  const hasOvertime = weeks.some((week) => week.overtimeMinutes > 0);
  const exceedsMaximum = weeks.some((week) => week.exceedsMaximum);
  const lacksRestDay = weeks.some((week) => !week.hasRestDay);
  const limit = formatDuration(Math.min(...weeks.map((week) => week.weeklyLimitMinutes)));
  const lines = [
    t(hasOvertime ? 'attendance.preview.overtime' : 'attendance.preview.ordinary', {
      total: formatRange((week) => week.ordinaryMinutes + week.overtimeMinutes),
      overtime: formatRange((week) => week.overtimeMinutes),
    }),
    hasOvertime && t('attendance.preview.limits', { limit }),
    lacksRestDay && t('attendance.preview.noRestDay'),
    exceedsMaximum && t('attendance.preview.exceedsMaximum'),
  ];
  const legalTone = hasOvertime || lacksRestDay ? 'warning' : 'neutral';
  return (
    <Notice
      tone={exceedsMaximum ? 'critical' : legalTone}
      message={lines.filter(Boolean).join('\n')}
    />
  );
}
