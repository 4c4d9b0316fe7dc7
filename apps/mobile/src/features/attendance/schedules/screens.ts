import type { Plant } from '@workforce/domain/projects/plantSchemas';

declare module '../../../navigation/screenParams' {
  interface ScreenParams {
    Schedules: undefined;
    ScheduleAssignmentForm: { plant: Plant | null };
  }
}

export const scheduleScreens = {
  Schedules: (): null => null,
  ScheduleAssignmentForm: (): null => null,
};
