import { directoryReadRule } from '@workforce/domain/entities';
import { createPageSchema, pageQuerySchema } from '@workforce/domain/pagination';
import {
  assignmentFieldsSchema,
  assignmentSchema,
  assignmentWriteRule,
  bulkAssignmentSchema,
} from '@workforce/domain/projects/assignmentSchemas';
import { projectSchema } from '@workforce/domain/projects/schemas';
import { emptyResponseSchema, recordParamsSchema, type Api } from '../../../http/api';
import { deleteAssignment, listAssignments } from './repository';
import { assignEmployees, setAssignment, unassignEmployees } from './service';

const assignmentParamsSchema = recordParamsSchema.extend({
  validFrom: assignmentFieldsSchema.shape.validFrom,
});

const bulkRouteSchema = {
  params: recordParamsSchema,
  body: bulkAssignmentSchema,
  response: { 200: projectSchema },
};

export function registerAssignmentRoutes(api: Api): void {
  api.post('/companies/:companyId/projects/:id/assign', {
    config: { access: { projects: 'write' } },
    schema: bulkRouteSchema,
    handler: ({ context, params, body }) => assignEmployees(context, params.id, body),
  });

  api.post('/companies/:companyId/projects/:id/unassign', {
    config: { access: { projects: 'write' } },
    schema: bulkRouteSchema,
    handler: ({ context, params, body }) => unassignEmployees(context, params.id, body),
  });

  api.get('/companies/:companyId/employees/:id/assignments', {
    config: { access: directoryReadRule },
    schema: {
      params: recordParamsSchema,
      querystring: pageQuerySchema,
      response: { 200: createPageSchema(assignmentSchema) },
    },
    handler: ({ context, params, query }) => listAssignments(context, params.id, query),
  });

  api.put('/companies/:companyId/employees/:id/assignments/:validFrom', {
    config: { access: assignmentWriteRule },
    schema: {
      params: assignmentParamsSchema,
      body: assignmentFieldsSchema.pick({ projectId: true }),
      response: { 204: emptyResponseSchema },
    },
    handler: ({ context, params: { id, validFrom }, body }) =>
      setAssignment(context, id, { validFrom, ...body }),
  });

  api.delete('/companies/:companyId/employees/:id/assignments/:validFrom', {
    config: { access: assignmentWriteRule },
    schema: { params: assignmentParamsSchema, response: { 204: emptyResponseSchema } },
    handler: ({ context, params }) => deleteAssignment(context, params.id, params.validFrom),
  });
}
