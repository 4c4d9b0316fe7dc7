import type { LocalDate } from '@workforce/domain/calendar';
import type { Plant } from '@workforce/domain/projects/plantSchemas';

declare module '../../../navigation/screenParams' {
  interface ScreenParams {
    TimeRecordExport: { plant: Plant | null; startDate?: LocalDate; endDate?: LocalDate };
  }
}

export const timeRecordScreens = {
  TimeRecordExport: (): null => null,
};
