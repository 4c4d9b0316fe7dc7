import {
  employeeInvitationRule,
  invitationQuerySchema,
  invitationSchema,
  newInvitationSchema,
} from '@workforce/domain/members/schemas';
import { createPageSchema } from '@workforce/domain/pagination';
import {
  companyParamsSchema,
  emptyResponseSchema,
  recordParamsSchema,
  type Api,
} from '../../../http/api';
import type { Services } from '../../../services';
import { registerActivationCodeRoutes } from '../activationCodes/routes';
import { deleteInvitation, listInvitations } from './repository';
import { createInvitation } from './service';

export function registerInvitationRoutes(api: Api, services: Services): void {
  registerActivationCodeRoutes(api, services);

  // The company is in the body, and the required access depends on the grant: the service checks it.
  api.post('/auth/invite', {
    config: { access: 'user' },
    preHandler: async ({ caller }) =>
      services.rateLimiter.consumePoint('invitationsPerUser', caller.userId),
    schema: { body: newInvitationSchema, response: { 201: invitationSchema } },
    handler: ({ userContext, body }) => createInvitation(userContext, body),
  });

  api.get('/companies/:companyId/invitations', {
    config: { access: employeeInvitationRule },
    schema: {
      params: companyParamsSchema,
      querystring: invitationQuerySchema,
      response: { 200: createPageSchema(invitationSchema) },
    },
    handler: ({ context, query }) => listInvitations(context, query),
  });

  api.delete('/companies/:companyId/invitations/:id', {
    config: { access: employeeInvitationRule },
    schema: { params: recordParamsSchema, response: { 204: emptyResponseSchema } },
    async handler({ context, params }) {
      await deleteInvitation(context, { companyId: context.companyId, invitationId: params.id });
    },
  });
}
