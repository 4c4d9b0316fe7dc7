import { createPageSchema } from '@workforce/domain/pagination';
import {
  arrivalQuerySchema,
  boardSchema,
  candidateFilterSchema,
  candidateSchema,
} from '@workforce/domain/recruitment/schemas';
import { companyParamsSchema, type Api } from '../../../http/api';
import { getBoard, listArrivals } from './repository';

export function registerBoardRoutes(api: Api): void {
  api.get('/companies/:companyId/candidate-board', {
    // One snapshot, so that the counts agree with the items.
    config: { access: { recruit: 'read' }, isolationLevel: 'repeatable read', reusesPlans: true },
    schema: {
      params: companyParamsSchema,
      querystring: candidateFilterSchema,
      response: { 200: boardSchema },
    },
    handler: ({ context, query }) => getBoard(context, query),
  });

  api.get('/companies/:companyId/candidate-arrivals', {
    config: { access: { recruit: 'read' } },
    schema: {
      params: companyParamsSchema,
      querystring: arrivalQuerySchema,
      response: { 200: createPageSchema(candidateSchema) },
    },
    handler: ({ context, query }) => listArrivals(context, query),
  });
}
