import type { LocalDate } from '@workforce/domain/calendar';
import type { Plant } from '@workforce/domain/projects/plantSchemas';

declare module '../../../navigation/screenParams' {
  interface ScreenParams {
    Week: { plant: Plant | null; date: LocalDate };
  }
}

export const weekScreens = {
  Week: (): null => null,
};
