import {
  activationInputSchema,
  activationResultSchema,
  employeeLinkSchema,
} from '@workforce/domain/auth/activationSchemas';
import {
  acceptInviteSchema,
  codeDetailsSchema,
  codeInputSchema,
  codeRequestSchema,
  loginRequestSchema,
  refreshTokenInputSchema,
  resetPasswordSchema,
  signInResultSchema,
  tokensSchema,
} from '@workforce/domain/auth/schemas';
import type { FastifyRequest } from 'fastify';
import { emptyResponseSchema, type Api } from '../../http/api';
import type { Services } from '../../services';
import { registerAccountRoutes } from './account/routes';
import { activateAccount, linkOwnAccount } from './activation/service';
import { renderLinkPage } from './codes/linkPage';
import { acceptInvite, inspectCode, requestCode, resetPassword } from './codes/service';
import { refreshSession, signIn, signOut } from './sessions/service';

export function registerAuthRoutes(api: Api, services: Services): void {
  function limitByIp(request: FastifyRequest): Promise<void> {
    return services.rateLimiter.consumePoint('accountRequestsPerIp', request.ip);
  }

  registerAccountRoutes(api, services);

  api.post('/auth/sign-up', {
    config: { access: 'public' },
    onRequest: limitByIp,
    schema: { body: codeRequestSchema, response: { 204: emptyResponseSchema } },
    handler: ({ body }) => requestCode(services, { ...body, requestedPurpose: 'signUp' }),
  });

  api.post('/auth/request-password-reset', {
    config: { access: 'public' },
    onRequest: limitByIp,
    schema: { body: codeRequestSchema, response: { 204: emptyResponseSchema } },
    handler: ({ body }) => requestCode(services, { ...body, requestedPurpose: 'passwordReset' }),
  });

  api.get('/auth/open', {
    config: { access: 'public' },
    schema: { querystring: codeInputSchema },
    async handler({ query, headers }, reply) {
      const language = headers['accept-language']?.startsWith('en') ? 'en' : 'es';
      reply.type('text/html; charset=utf-8');
      return renderLinkPage(services.appUrl, query.code, language);
    },
  });

  api.post('/auth/inspect-code', {
    config: { access: 'public' },
    onRequest: limitByIp,
    schema: { body: codeInputSchema, response: { 200: codeDetailsSchema } },
    handler: ({ body }) => inspectCode(services, body.code),
  });

  api.post('/auth/accept-invite', {
    config: { access: 'public' },
    onRequest: limitByIp,
    schema: { body: acceptInviteSchema, response: { 200: signInResultSchema } },
    handler: ({ body }) => acceptInvite(services, body),
  });

  api.post('/auth/activate', {
    config: { access: 'public' },
    onRequest: limitByIp,
    schema: { body: activationInputSchema, response: { 200: activationResultSchema } },
    handler: ({ body }) => activateAccount(services, body),
  });

  api.post('/auth/link-employee', {
    config: { access: 'user' },
    preHandler: limitByIp,
    schema: { body: codeInputSchema, response: { 200: employeeLinkSchema } },
    handler: ({ userContext, body }) => linkOwnAccount(userContext, body.code),
  });

  api.post('/auth/reset-password', {
    config: { access: 'public' },
    onRequest: limitByIp,
    schema: { body: resetPasswordSchema, response: { 200: signInResultSchema } },
    handler: ({ body }) => resetPassword(services, body),
  });

  api.post('/auth/login', {
    config: { access: 'public' },
    onRequest: limitByIp,
    schema: { body: loginRequestSchema, response: { 200: signInResultSchema } },
    handler: ({ body }) => signIn(services, body),
  });

  api.post('/auth/refresh', {
    config: { access: 'public' },
    schema: { body: refreshTokenInputSchema, response: { 200: tokensSchema } },
    handler: ({ body }) => refreshSession(services, body.refreshToken),
  });

  api.post('/auth/logout', {
    config: { access: 'public' },
    schema: { body: refreshTokenInputSchema, response: { 204: emptyResponseSchema } },
    handler: ({ body }) => signOut(services, body.refreshToken),
  });
}
