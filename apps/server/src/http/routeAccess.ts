import { assertAccessRule, type AccessRule } from '@workforce/domain/access';
import { UnauthorizedError } from '@workforce/domain/errors';
import { parseInput } from '@workforce/domain/validation';
import type { FastifyReply, FastifyRequest, RouteOptions } from 'fastify';
import { z } from 'zod';
import type { Caller, CompanyContext, UserContext } from '../database/context';
import type { TransactionOptions } from '../database/transactions';
import { verifyAccessToken } from '../features/auth/accessTokens';
import type { Services } from '../services';
import { companyParamsSchema, type Api } from './api';

declare module 'fastify' {
  interface FastifyContextConfig extends TransactionOptions {
    /** `user` is anyone signed in. An `AccessRule` applies to the company in the path. */
    access?: 'public' | 'user' | AccessRule;
    /** For long work under an `AccessRule`: the handler runs after the check, with no `context`. */
    runsOwnTransactions?: boolean;
  }

  interface FastifyRequest {
    caller: Caller;
    /** Set on routes whose access is `user`. */
    userContext: UserContext;
    /** Set on routes whose access is an `AccessRule`. */
    context: CompanyContext;
  }
}

const compiledParamsSchema = z.compile(companyParamsSchema);

async function authenticateRequest(services: Services, request: FastifyRequest): Promise<void> {
  const accessToken = /^Bearer (.+)$/i.exec(request.headers.authorization ?? '')?.[1];
  if (!accessToken) {
    throw new UnauthorizedError('NOT_SIGNED_IN', 'the Authorization header has no bearer token');
  }
  request.caller = verifyAccessToken(services, accessToken);
}

function protectRoute(api: Api, services: Services, route: RouteOptions): void {
  const { access, isolationLevel, reusesPlans, runsOwnTransactions } = route.config ?? {};
  if (!access) throw new Error(`route ${route.method} ${route.url} has no config.access`);
  if (access === 'public') return;

  // The token is checked before the body is read. Input errors wait until access is checked.
  route.onRequest = (request) => authenticateRequest(services, request);
  route.attachValidation = true;

  const routeHandler = route.handler;
  async function runHandler(request: FastifyRequest, reply: FastifyReply): Promise<unknown> {
    if (request.validationError) throw request.validationError;
    return routeHandler.call(api, request, reply);
  }

  // A handler returns its result and never calls `reply.send`, so the response follows the commit.
  route.handler = async (request, reply) => {
    const isReadOnly = request.method === 'GET';
    const userScope = { ...request.caller, isolationLevel, reusesPlans, isReadOnly };
    if (access === 'user') {
      return services.transactions.runAsUser(userScope, (context) => {
        request.userContext = context;
        return runHandler(request, reply);
      });
    }

    const { companyId } = parseInput(compiledParamsSchema, request.params);
    const scope = { ...userScope, companyId };
    if (runsOwnTransactions) {
      await services.transactions.runAsMember(scope, async ({ member }) =>
        assertAccessRule(member, access),
      );
      return runHandler(request, reply);
    }
    return services.transactions.runAsMember(scope, (context) => {
      assertAccessRule(context.member, access);
      request.context = context;
      return runHandler(request, reply);
    });
  };
}

/**
 * Every route must declare `config.access`. Unless that is `public`, its handler runs in one
 * transaction under row-level security.
 */
export function enforceRouteAccess(api: Api, services: Services): void {
  api.decorateRequest('caller');
  api.decorateRequest('userContext');
  api.decorateRequest('context');
  api.addHook('onRoute', (route) => protectRoute(api, services, route));
}
