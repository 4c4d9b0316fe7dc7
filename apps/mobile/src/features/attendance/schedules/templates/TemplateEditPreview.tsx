import { getCycle } from '@workforce/domain/attendance/schedules/cycle';
import { previewRotation } from '@workforce/domain/attendance/schedules/previewRotation';
import type { ShiftTemplate } from '@workforce/domain/attendance/schedules/templateSchemas';
import type { ReactNode } from 'react';
import { useToday } from '../../../companies/useToday';
import { WeekPreviewNotice } from '../../shifts/WeekPreviewNotice';
import { usePatterns } from '../patterns/queries';

/** The weeks of every pattern that uses the template, with its edited hours. */
export function TemplateEditPreview({ template }: { template: ShiftTemplate }): ReactNode {
  const today = useToday();
  const patterns = usePatterns().data ?? [];
  const weeks = patterns
    .filter(({ templateIds }) => templateIds.includes(template.id))
    .flatMap(({ templateIds, templates }) => {
      const cycle = getCycle({ templateIds, templates: [template, ...templates] });
      return previewRotation({ cycle, startDate: today, crewCount: 1 }, today);
    });
  return <WeekPreviewNotice weeks={weeks} />;
}
