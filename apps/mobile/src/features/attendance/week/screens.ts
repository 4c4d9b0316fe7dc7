import type { LocalDate } from '@workforce/domain/calendar';
import type { Plant } from '@workforce/domain/projects/plantSchemas';
import { WeekScreen } from './WeekScreen';

declare module '../../../navigation/screenParams' {
  interface ScreenParams {
    /** `date` is any day of the week. Without `plant`, it shows every plant. */
    Week: { plant: Plant | null; date: LocalDate };
  }
}

export const weekScreens = { Week: WeekScreen };
