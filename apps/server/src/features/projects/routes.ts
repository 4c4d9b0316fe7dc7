import { plantReadRule } from '@workforce/domain/entities';
import { createPageSchema } from '@workforce/domain/pagination';
import {
  newProjectSchema,
  projectChangesSchema,
  projectQuerySchema,
  projectSchema,
} from '@workforce/domain/projects/schemas';
import { companyParamsSchema, recordParamsSchema, type Api } from '../../http/api';
import { registerAssignmentRoutes } from './assignments/routes';
import { getProject, insertProject, listProjects, updateProject } from './repository';

export function registerProjectRoutes(api: Api): void {
  api.get('/companies/:companyId/projects', {
    config: { access: plantReadRule },
    schema: {
      params: companyParamsSchema,
      querystring: projectQuerySchema,
      response: { 200: createPageSchema(projectSchema) },
    },
    handler: ({ context, query }) => listProjects(context, query),
  });

  api.post('/companies/:companyId/projects', {
    config: { access: { projects: 'write' } },
    schema: {
      params: companyParamsSchema,
      body: newProjectSchema,
      response: { 201: projectSchema },
    },
    handler: ({ context, body }) => insertProject(context, body),
  });

  api.get('/companies/:companyId/projects/:id', {
    config: { access: plantReadRule },
    schema: { params: recordParamsSchema, response: { 200: projectSchema } },
    handler: ({ context, params }) => getProject(context, params.id),
  });

  api.patch('/companies/:companyId/projects/:id', {
    config: { access: { projects: 'write' } },
    schema: {
      params: recordParamsSchema,
      body: projectChangesSchema,
      response: { 200: projectSchema },
    },
    handler: ({ context, params, body }) => updateProject(context, params.id, body),
  });

  registerAssignmentRoutes(api);
}
