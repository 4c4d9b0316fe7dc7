import { randomUUID } from 'node:crypto';
import type { ServerOptions as TlsOptions } from 'node:https';
import multipart from '@fastify/multipart';
import swagger from '@fastify/swagger';
import websocket from '@fastify/websocket';
import { MAX_FILE_BYTES } from '@workforce/domain/files/schemas';
import Fastify, { type FastifyBaseLogger } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import { registerEventRoutes } from './events/routes';
import type { Api } from './http/api';
import { openApiOptions } from './http/openApi';
import { handleError, handleUnknownRoute } from './http/problems';
import { registerJsonParser } from './http/requestBodies';
import { enforceRouteAccess } from './http/routeAccess';
import { registerRoutes } from './http/routes';
import { compileSerializer, compileValidator } from './http/schemaCompilers';
import { applyDeclaredStatus } from './http/successStatus';
import { startJobRunner } from './jobs/jobRunner';
import { jobs } from './jobs/jobs';
import { createServices, type ServiceOptions, type Services } from './services';

const MAX_JSON_BYTES = 1024 * 1024;
const MAX_SOCKET_MESSAGE_BYTES = 4096;

export interface ServerOptions extends ServiceOptions {
  tls?: TlsOptions;
  /** The addresses or CIDR ranges of the proxies that terminate TLS, separated by commas. */
  trustedProxy?: string;
}

export interface Server {
  /** Not yet listening. Closing it also stops the jobs and closes the database connections. */
  api: Api;
  services: Services;
}

export async function createServer(options: ServerOptions): Promise<Server> {
  const services = createServices(options);
  const jobRunner = await startJobRunner(services, jobs);

  const api: Api = Fastify({
    https: options.tls ?? null,
    trustProxy: options.trustedProxy,
    loggerInstance: options.logger as FastifyBaseLogger,
    genReqId: () => randomUUID(),
    bodyLimit: MAX_JSON_BYTES,
    exposeHeadRoutes: false,
    frameworkErrors: handleError,
  }).withTypeProvider<ZodTypeProvider>();

  api.addHook('onClose', async () => {
    await jobRunner.stop();
    await services.close();
  });
  // A phone's HTTP cache is not encrypted, and outlives a sign-out.
  api.addHook('onRequest', (_request, reply, done) => {
    reply.header('cache-control', 'no-store');
    done();
  });
  api.setErrorHandler(handleError);
  api.setNotFoundHandler(handleUnknownRoute);
  api.setValidatorCompiler(compileValidator);
  api.setSerializerCompiler(compileSerializer);
  registerJsonParser(api);

  await api.register(swagger, openApiOptions);
  await api.register(websocket, { options: { maxPayload: MAX_SOCKET_MESSAGE_BYTES } });
  await api.register(multipart, {
    limits: { fileSize: MAX_FILE_BYTES, files: 1, fields: 10 },
  });
  await api.register(async (routeScope) => {
    enforceRouteAccess(routeScope, services);
    applyDeclaredStatus(routeScope);
    registerRoutes(routeScope, services);
    await registerEventRoutes(routeScope, services, options.databaseUrl);
  });

  return { api, services };
}
