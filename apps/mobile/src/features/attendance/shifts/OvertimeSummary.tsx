import type { WeekPreview } from '@workforce/domain/attendance/results/previewWeeks';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../ui/AppText';
import { useAttendanceFormatter } from '../useAttendanceFormatter';

/** One line for above a save button, where it shows also if the full preview is scrolled away. */
export function OvertimeSummary({ weeks }: { weeks: WeekPreview[] }): ReactNode {
  const { t } = useTranslation();
  const { formatDuration } = useAttendanceFormatter();
  const minutes = Math.max(0, ...weeks.map(({ overtimeMinutes }) => overtimeMinutes));
  return (
    minutes > 0 && (
      <AppText variant="secondary" tone="warning" aria-live="polite">
        {t('attendance.preview.summary', { overtime: formatDuration(minutes) })}
      </AppText>
    )
  );
}
