import type { EmployeeProfile } from '@workforce/domain/employees/schemas';
import type { Plant } from '@workforce/domain/projects/plantSchemas';
import type { Project } from '@workforce/domain/projects/schemas';
import { AssignmentFormScreen } from './assignments/AssignmentFormScreen';
import { AssignmentHistoryScreen } from './assignments/AssignmentHistoryScreen';
import { BulkAssignmentFormScreen } from './assignments/BulkAssignmentFormScreen';
import type { AssignmentAction } from './assignments/queries';
import { PlantFormScreen } from './plants/PlantFormScreen';
import { ProjectFormScreen } from './ProjectFormScreen';
import { ProjectScreen } from './ProjectScreen';

declare module '../../navigation/screenParams' {
  interface ScreenParams {
    AssignmentForm: { employee: EmployeeProfile };
    AssignmentHistory: { employee: EmployeeProfile };
    BulkAssignmentForm: { project: Project; action: AssignmentAction; employeeIds: string[] };
    PlantForm: { plant?: Plant };
    Project: { projectId: string };
    ProjectForm: { project?: Project };
  }
}

export const projectScreens = {
  AssignmentForm: AssignmentFormScreen,
  AssignmentHistory: AssignmentHistoryScreen,
  BulkAssignmentForm: BulkAssignmentFormScreen,
  PlantForm: PlantFormScreen,
  Project: ProjectScreen,
  ProjectForm: ProjectFormScreen,
};
