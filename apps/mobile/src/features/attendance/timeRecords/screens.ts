import type { LocalDate } from '@workforce/domain/calendar';
import type { Plant } from '@workforce/domain/projects/plantSchemas';

declare module '../../../navigation/screenParams' {
  interface ScreenParams {
    /** With `employee`, it exports that employee's days at every plant. */
    TimeRecordExport: {
      plant?: Plant | null;
      employee?: { id: string; name: string };
      startDate?: LocalDate;
      endDate?: LocalDate;
    };
  }
}

export const timeRecordScreens = {
  TimeRecordExport: (): null => null,
};
