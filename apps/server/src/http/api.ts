import type { IncomingMessage, Server, ServerResponse } from 'node:http';
import { idSchema } from '@workforce/domain/text';
import type { FastifyBaseLogger, FastifyInstance } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import { z } from 'zod';

/** A Fastify instance whose handlers are typed by their routes' zod schemas. */
export type Api = FastifyInstance<
  Server,
  IncomingMessage,
  ServerResponse,
  FastifyBaseLogger,
  ZodTypeProvider
>;

export const companyParamsSchema = z.object({ companyId: idSchema });
export const recordParamsSchema = companyParamsSchema.extend({ id: idSchema });

/** The response schema of a 204. */
export const emptyResponseSchema = z.void();
