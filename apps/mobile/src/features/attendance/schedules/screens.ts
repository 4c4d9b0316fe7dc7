import type { ScheduleAssignment } from '@workforce/domain/attendance/schedules/assignmentSchemas';
import type { ShiftPattern } from '@workforce/domain/attendance/schedules/patternSchemas';
import type { ShiftTemplate } from '@workforce/domain/attendance/schedules/templateSchemas';
import type { Plant } from '@workforce/domain/projects/plantSchemas';
import { EditScheduleScreen } from './assignments/EditScheduleScreen';
import { NewScheduleScreen } from './assignments/NewScheduleScreen';
import { ScheduleAssignmentScreen } from './assignments/ScheduleAssignmentScreen';
import { ScheduleMembersScreen } from './members/ScheduleMembersScreen';
import { PatternFormScreen } from './patterns/PatternFormScreen';
import { OverlapsScreen } from './runs/OverlapsScreen';
import { SchedulesScreen } from './SchedulesScreen';
import { TemplateFormScreen } from './templates/TemplateFormScreen';

declare module '../../../navigation/screenParams' {
  interface ScreenParams {
    Schedules: undefined;
    ScheduleAssignment: { assignmentId: string };
    ScheduleAssignmentEdit: { assignment: ScheduleAssignment };
    ScheduleAssignmentForm: { plant: Plant | null };
    ScheduleMembers: { assignment: ScheduleAssignment; crewIndex: number };
    ScheduleOverlaps: undefined;
    ShiftPatternForm: { pattern?: ShiftPattern };
    ShiftTemplateForm: { template?: ShiftTemplate };
  }
}

export const scheduleScreens = {
  Schedules: SchedulesScreen,
  ScheduleAssignment: ScheduleAssignmentScreen,
  ScheduleAssignmentEdit: EditScheduleScreen,
  ScheduleAssignmentForm: NewScheduleScreen,
  ScheduleMembers: ScheduleMembersScreen,
  ScheduleOverlaps: OverlapsScreen,
  ShiftPatternForm: PatternFormScreen,
  ShiftTemplateForm: TemplateFormScreen,
};
