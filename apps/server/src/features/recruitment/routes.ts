import { createPageSchema } from '@workforce/domain/pagination';
import {
  candidateChangesSchema,
  candidateQuerySchema,
  candidateSchema,
  newCandidateSchema,
  reorderingSchema,
  stageChangeSchema,
} from '@workforce/domain/recruitment/schemas';
import {
  companyParamsSchema,
  emptyResponseSchema,
  recordParamsSchema,
  type Api,
} from '../../http/api';
import { registerBoardRoutes } from './board/routes';
import { registerConversionRoutes } from './conversion/routes';
import { getCandidate, insertCandidate, listCandidates } from './repository';
import { editCandidate, moveCandidate, reorderCandidate } from './service';

export function registerRecruitmentRoutes(api: Api): void {
  api.get('/companies/:companyId/candidates', {
    config: { access: { recruit: 'read' }, reusesPlans: true },
    schema: {
      params: companyParamsSchema,
      querystring: candidateQuerySchema,
      response: { 200: createPageSchema(candidateSchema) },
    },
    handler: ({ context, query }) => listCandidates(context, query),
  });

  api.post('/companies/:companyId/candidates', {
    config: { access: { recruit: 'write' } },
    schema: {
      params: companyParamsSchema,
      body: newCandidateSchema,
      response: { 201: candidateSchema },
    },
    handler: ({ context, body }) => insertCandidate(context, body),
  });

  api.get('/companies/:companyId/candidates/:id', {
    config: { access: { recruit: 'read' } },
    schema: { params: recordParamsSchema, response: { 200: candidateSchema } },
    handler: ({ context, params }) => getCandidate(context, params.id),
  });

  api.patch('/companies/:companyId/candidates/:id', {
    config: { access: { recruit: 'write' } },
    schema: {
      params: recordParamsSchema,
      body: candidateChangesSchema,
      response: { 200: candidateSchema },
    },
    handler: ({ context, params, body }) => editCandidate(context, params.id, body),
  });

  api.post('/companies/:companyId/candidates/:id/move', {
    config: { access: { recruit: 'write' }, reusesPlans: true },
    schema: {
      params: recordParamsSchema,
      body: stageChangeSchema,
      response: { 200: candidateSchema },
    },
    handler: ({ context, params, body }) => moveCandidate(context, params.id, body),
  });

  api.post('/companies/:companyId/candidates/:id/reorder', {
    config: { access: { recruit: 'write' } },
    schema: {
      params: recordParamsSchema,
      body: reorderingSchema.nullish(),
      response: { 204: emptyResponseSchema },
    },
    handler: ({ context, params, body }) => reorderCandidate(context, params.id, body ?? {}),
  });

  api.post('/companies/:companyId/candidates/:id/confirm-arrival', {
    config: { access: { recruit: 'write' } },
    schema: { params: recordParamsSchema, response: { 200: candidateSchema } },
    handler: ({ context, params }) => moveCandidate(context, params.id, { stage: 'arrived' }),
  });

  registerBoardRoutes(api);
  registerConversionRoutes(api);
}
