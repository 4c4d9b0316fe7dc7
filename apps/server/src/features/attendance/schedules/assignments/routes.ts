import {
  scheduleAssignmentChangesSchema,
  scheduleAssignmentSchema,
  newScheduleAssignmentSchema,
} from '@workforce/domain/attendance/schedules/assignmentSchemas';
import { createPageSchema, pageQuerySchema } from '@workforce/domain/pagination';
import {
  companyParamsSchema,
  emptyResponseSchema,
  recordParamsSchema,
  type Api,
} from '../../../../http/api';
import { getScheduleAssignment, listScheduleAssignments } from './repository';
import {
  createScheduleAssignment,
  editScheduleAssignment,
  removeScheduleAssignment,
} from './service';

export function registerScheduleAssignmentRoutes(api: Api): void {
  api.get('/companies/:companyId/schedule-assignments', {
    config: { access: { attendance: 'read' } },
    schema: {
      params: companyParamsSchema,
      querystring: pageQuerySchema,
      response: { 200: createPageSchema(scheduleAssignmentSchema) },
    },
    handler: ({ context, query }) => listScheduleAssignments(context, query),
  });

  api.post('/companies/:companyId/schedule-assignments', {
    config: { access: { attendance: 'write' } },
    schema: {
      params: companyParamsSchema,
      body: newScheduleAssignmentSchema,
      response: { 201: scheduleAssignmentSchema },
    },
    handler: ({ context, body }) => createScheduleAssignment(context, body),
  });

  api.get('/companies/:companyId/schedule-assignments/:id', {
    config: { access: { attendance: 'read' } },
    schema: { params: recordParamsSchema, response: { 200: scheduleAssignmentSchema } },
    handler: ({ context, params }) => getScheduleAssignment(context, params.id),
  });

  api.patch('/companies/:companyId/schedule-assignments/:id', {
    config: { access: { attendance: 'write' } },
    schema: {
      params: recordParamsSchema,
      body: scheduleAssignmentChangesSchema,
      response: { 200: scheduleAssignmentSchema },
    },
    handler: ({ context, params, body }) => editScheduleAssignment(context, params.id, body),
  });

  api.delete('/companies/:companyId/schedule-assignments/:id', {
    config: { access: { attendance: 'write' } },
    schema: { params: recordParamsSchema, response: { 204: emptyResponseSchema } },
    handler: ({ context, params }) => removeScheduleAssignment(context, params.id),
  });
}
