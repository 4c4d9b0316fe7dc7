import {
  memberChangesSchema,
  memberQuerySchema,
  memberSchema,
} from '@workforce/domain/members/schemas';
import { createPageSchema } from '@workforce/domain/pagination';
import {
  companyParamsSchema,
  emptyResponseSchema,
  recordParamsSchema,
  type Api,
} from '../../http/api';
import { getMember, listMembers } from './repository';
import { removeMember, updateMember } from './service';

export function registerMemberRoutes(api: Api): void {
  api.get('/companies/:companyId/members', {
    config: { access: 'owner' },
    schema: {
      params: companyParamsSchema,
      querystring: memberQuerySchema,
      response: { 200: createPageSchema(memberSchema) },
    },
    handler: ({ context, query }) => listMembers(context, query),
  });

  api.get('/companies/:companyId/members/:id', {
    config: { access: 'owner' },
    schema: { params: recordParamsSchema, response: { 200: memberSchema } },
    handler: ({ context, params }) => getMember(context, params.id),
  });

  api.patch('/companies/:companyId/members/:id', {
    config: { access: 'owner' },
    schema: {
      params: recordParamsSchema,
      body: memberChangesSchema,
      response: { 200: memberSchema },
    },
    handler: ({ context, params, body }) => updateMember(context, params.id, body),
  });

  api.delete('/companies/:companyId/members/:id', {
    config: { access: 'owner' },
    schema: { params: recordParamsSchema, response: { 204: emptyResponseSchema } },
    handler: ({ context, params }) => removeMember(context, params.id),
  });
}
