import type { Api } from '../../../http/api';
import { registerScheduleMemberRoutes } from './assignments/memberRoutes';
import { registerScheduleAssignmentRoutes } from './assignments/routes';
import { registerGenerationRoutes } from './generation/routes';
import { registerPatternRoutes } from './patterns/routes';
import { registerTemplateRoutes } from './templates/routes';

export function registerScheduleRoutes(api: Api): void {
  registerTemplateRoutes(api);
  registerPatternRoutes(api);
  registerScheduleAssignmentRoutes(api);
  registerScheduleMemberRoutes(api);
  registerGenerationRoutes(api);
}
