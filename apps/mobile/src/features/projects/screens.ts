import type { Plant } from '@workforce/domain/projects/plantSchemas';
import { PlantFormScreen } from './plants/PlantFormScreen';

declare module '../../navigation/screenParams' {
  interface ScreenParams {
    PlantForm: { plant?: Plant };
  }
}

export const projectScreens = { PlantForm: PlantFormScreen };
