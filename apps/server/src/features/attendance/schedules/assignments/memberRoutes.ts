import {
  scheduleAssignmentSchema,
  crewMoveSchema,
  scheduleMemberQuerySchema,
  scheduleMemberSchema,
  memberSelectionSchema,
} from '@workforce/domain/attendance/schedules/assignmentSchemas';
import { createPageSchema } from '@workforce/domain/pagination';
import { recordParamsSchema, type Api } from '../../../../http/api';
import { listScheduleMembers } from './memberRepository';
import { addScheduleMembers, moveScheduleMembers, removeScheduleMembers } from './memberService';

const selectionRouteSchema = {
  params: recordParamsSchema,
  body: memberSelectionSchema,
  response: { 200: scheduleAssignmentSchema },
};

export function registerScheduleMemberRoutes(api: Api): void {
  api.get('/companies/:companyId/schedule-assignments/:id/members', {
    config: { access: { attendance: 'read' } },
    schema: {
      params: recordParamsSchema,
      querystring: scheduleMemberQuerySchema,
      response: { 200: createPageSchema(scheduleMemberSchema) },
    },
    handler: ({ context, params, query }) => listScheduleMembers(context, params.id, query),
  });

  api.post('/companies/:companyId/schedule-assignments/:id/add-members', {
    config: { access: { attendance: 'write' } },
    schema: selectionRouteSchema,
    handler: ({ context, params, body }) =>
      addScheduleMembers(context, params.id, body.employeeIds),
  });

  api.post('/companies/:companyId/schedule-assignments/:id/remove-members', {
    config: { access: { attendance: 'write' } },
    schema: selectionRouteSchema,
    handler: ({ context, params, body }) =>
      removeScheduleMembers(context, params.id, body.employeeIds),
  });

  api.post('/companies/:companyId/schedule-assignments/:id/move-members', {
    config: { access: { attendance: 'write' } },
    schema: { ...selectionRouteSchema, body: crewMoveSchema },
    handler: ({ context, params, body }) => moveScheduleMembers(context, params.id, body),
  });
}
