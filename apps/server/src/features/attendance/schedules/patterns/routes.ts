import {
  newPatternSchema,
  patternChangesSchema,
  patternSchema,
  presetRequestSchema,
} from '@workforce/domain/attendance/schedules/patternSchemas';
import { createPageSchema, pageQuerySchema } from '@workforce/domain/pagination';
import {
  companyParamsSchema,
  emptyResponseSchema,
  recordParamsSchema,
  type Api,
} from '../../../../http/api';
import { createPresetPattern } from './presets';
import { listPatterns } from './repository';
import { createPattern, editPattern, removePattern } from './service';

export function registerPatternRoutes(api: Api): void {
  api.get('/companies/:companyId/shift-patterns', {
    config: { access: { attendance: 'read' } },
    schema: {
      params: companyParamsSchema,
      querystring: pageQuerySchema,
      response: { 200: createPageSchema(patternSchema) },
    },
    handler: ({ context, query }) => listPatterns(context, query),
  });

  api.post('/companies/:companyId/shift-patterns', {
    config: { access: { attendance: 'write' } },
    schema: {
      params: companyParamsSchema,
      body: newPatternSchema,
      response: { 201: patternSchema },
    },
    handler: ({ context, body }) => createPattern(context, body),
  });

  api.post('/companies/:companyId/shift-patterns/from-preset', {
    config: { access: { attendance: 'write' } },
    schema: {
      params: companyParamsSchema,
      body: presetRequestSchema,
      response: { 201: patternSchema },
    },
    handler: ({ context, body }) => createPresetPattern(context, body),
  });

  api.patch('/companies/:companyId/shift-patterns/:id', {
    config: { access: { attendance: 'write' } },
    schema: {
      params: recordParamsSchema,
      body: patternChangesSchema,
      response: { 200: patternSchema },
    },
    handler: ({ context, params, body }) => editPattern(context, params.id, body),
  });

  api.delete('/companies/:companyId/shift-patterns/:id', {
    config: { access: { attendance: 'write' } },
    schema: { params: recordParamsSchema, response: { 204: emptyResponseSchema } },
    handler: ({ context, params }) => removePattern(context, params.id),
  });
}
