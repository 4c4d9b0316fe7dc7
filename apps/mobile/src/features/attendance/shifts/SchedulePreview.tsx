import { schedulePreviewRequestSchema } from '@workforce/domain/attendance/shiftSchemas';
import type { ReactNode } from 'react';
import { useSchedulePreview } from './queries';
import { WeekPreviewNotice } from './WeekPreviewNotice';

/** The hours that a form's shifts would give, with those already scheduled, once `values` is valid. */
export function SchedulePreview({ values }: { values: unknown }): ReactNode {
  const { data: weeks } = useSchedulePreview(schedulePreviewRequestSchema.safeParse(values).data);
  return weeks && <WeekPreviewNotice weeks={weeks} />;
}
