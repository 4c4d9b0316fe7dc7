import type { Plant } from '@workforce/domain/projects/plantSchemas';
import type { Project } from '@workforce/domain/projects/schemas';
import { PlantFormScreen } from './plants/PlantFormScreen';
import { ProjectFormScreen } from './ProjectFormScreen';
import { ProjectScreen } from './ProjectScreen';

declare module '../../navigation/screenParams' {
  interface ScreenParams {
    PlantForm: { plant?: Plant };
    Project: { projectId: string };
    ProjectForm: { project?: Project };
  }
}

export const projectScreens = {
  PlantForm: PlantFormScreen,
  Project: ProjectScreen,
  ProjectForm: ProjectFormScreen,
};
