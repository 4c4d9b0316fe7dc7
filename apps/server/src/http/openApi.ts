import type { FastifyDynamicSwaggerOptions } from '@fastify/swagger';
import { problemSchema } from '@workforce/domain/errors';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { z } from 'zod';

const problemResponse = {
  description: 'Error',
  content: { 'application/problem+json': { schema: { $ref: '#/components/schemas/Problem' } } },
};

/** Each operation also states its `config.access` as `x-access`. */
export const openApiOptions: FastifyDynamicSwaggerOptions = {
  openapi: {
    openapi: '3.1.0',
    info: { title: 'Workforce ERP', version: '1' },
    components: {
      schemas: { Problem: z.toJSONSchema(problemSchema) as object },
      securitySchemes: { accessToken: { type: 'http', scheme: 'bearer' } },
    },
  },
  transform(document) {
    const { schema, url } = jsonSchemaTransform(document);
    const access = document.route.config?.access;
    const operation = {
      ...schema,
      response: { ...(schema?.response as object | undefined), default: problemResponse },
      security: access === 'public' ? [] : [{ accessToken: [] }],
      'x-access': access,
    };
    return { url, schema: operation };
  },
};
