import type { Rotation } from '@workforce/domain/attendance/schedules/cycle';
import { previewRotation } from '@workforce/domain/attendance/schedules/previewRotation';
import type { ReactNode } from 'react';
import { useToday } from '../../companies/useToday';
import { WeekPreviewNotice } from '../shifts/WeekPreviewNotice';

type RotationPreviewProps = Partial<Rotation> & Pick<Rotation, 'cycle'>;

/** The hours and overtime of each distinct week. By default, for one crew from today. */
export function RotationPreview(props: RotationPreviewProps): ReactNode {
  const today = useToday();
  const { cycle, startDate = today, crewCount = 1 } = props;
  const fromDate = startDate > today ? startDate : today;
  return <WeekPreviewNotice weeks={previewRotation({ cycle, startDate, crewCount }, fromDate)} />;
}
