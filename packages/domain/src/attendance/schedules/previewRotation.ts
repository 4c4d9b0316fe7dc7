import { DAYS_PER_WEEK, addDays, getWeekStart, type LocalDate } from '../../calendar';
import { previewWeeks, type WeekPreview } from '../results/previewWeeks';
import { isWeeklyCycle, listCrewDays, type Cycle, type Rotation } from './cycle';

function previewWeek(startDate: LocalDate, days: Cycle): WeekPreview[] {
  return previewWeeks(
    days.flatMap((template, index) =>
      template ? { ...template, date: addDays(startDate, index) } : [],
    ),
  );
}

/** The hours of each distinct week that a crew can work, from the week of `fromDate` on. */
export function previewRotation(rotation: Rotation, fromDate: LocalDate): WeekPreview[] {
  const { cycle, crewCount } = rotation;
  // Any other cycle starts on every weekday before it repeats, so one crew meets all of its weeks.
  const weekCount = isWeeklyCycle(cycle) ? cycle.length / DAYS_PER_WEEK : cycle.length;
  const distinctCrewCount = isWeeklyCycle(cycle) ? crewCount : 1;
  const previewsByDays = new Map<string, WeekPreview[]>();

  for (let crewIndex = 0; crewIndex < distinctCrewCount; crewIndex++) {
    for (let weekIndex = 0; weekIndex < weekCount; weekIndex++) {
      const startDate = addDays(getWeekStart(fromDate), DAYS_PER_WEEK * weekIndex);
      const days = listCrewDays(rotation, crewIndex, startDate, DAYS_PER_WEEK);
      const key = days.map((template) => template?.id).join();
      if (!previewsByDays.has(key)) previewsByDays.set(key, previewWeek(startDate, days));
    }
  }
  return [...previewsByDays.values()].flat();
}
