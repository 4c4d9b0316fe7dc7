import { mimeTypesByExtension } from '@workforce/domain/files/schemas';
import {
  issuedActivationCodeSchema,
  newActivationCodeSchema,
  newActivationSheetSchema,
  pendingActivationCodeSchema,
} from '@workforce/domain/members/activationCodeSchemas';
import { employeeInvitationRule, invitationQuerySchema } from '@workforce/domain/members/schemas';
import { createPageSchema } from '@workforce/domain/pagination';
import type { FastifyRequest } from 'fastify';
import {
  companyParamsSchema,
  emptyResponseSchema,
  recordParamsSchema,
  type Api,
} from '../../../http/api';
import type { Services } from '../../../services';
import { deleteActivationCode, listActivationCodes } from './repository';
import { issueActivationCode, issueActivationSheet } from './service';

export function registerActivationCodeRoutes(api: Api, services: Services): void {
  function limitByUser({ caller }: FastifyRequest): Promise<void> {
    return services.rateLimiter.consumePoint('invitationsPerUser', caller.userId);
  }

  api.post('/companies/:companyId/activation-codes', {
    config: { access: employeeInvitationRule },
    preHandler: limitByUser,
    schema: {
      params: companyParamsSchema,
      body: newActivationCodeSchema,
      response: { 201: issuedActivationCodeSchema },
    },
    handler: ({ context, body }) => issueActivationCode(services, context, body.employeeId),
  });

  api.post('/companies/:companyId/activation-sheets', {
    config: { access: employeeInvitationRule },
    preHandler: limitByUser,
    schema: { params: companyParamsSchema, body: newActivationSheetSchema },
    async handler({ context, body }, reply) {
      const pdf = await issueActivationSheet(services, context, body.employeeIds);
      reply.headers({
        'content-type': mimeTypesByExtension.pdf,
        'content-disposition': 'attachment; filename="activation-codes.pdf"',
      });
      return pdf;
    },
  });

  api.get('/companies/:companyId/activation-codes', {
    config: { access: employeeInvitationRule },
    schema: {
      params: companyParamsSchema,
      querystring: invitationQuerySchema,
      response: { 200: createPageSchema(pendingActivationCodeSchema) },
    },
    handler: ({ context, query }) => listActivationCodes(context, query),
  });

  api.delete('/companies/:companyId/activation-codes/:id', {
    config: { access: employeeInvitationRule },
    schema: { params: recordParamsSchema, response: { 204: emptyResponseSchema } },
    handler: ({ context, params }) => deleteActivationCode(context, params.id),
  });
}
