import {
  missingComplementQuerySchema,
  missingComplementSchema,
} from '@workforce/domain/compliance/complements/schemas';
import { createPageSchema } from '@workforce/domain/pagination';
import { companyParamsSchema, type Api } from '../../../http/api';
import { listMissingComplements } from './repository';

export function registerComplementRoutes(api: Api): void {
  api.get('/companies/:companyId/missing-complements', {
    config: { access: { invoices: 'read' } },
    schema: {
      params: companyParamsSchema,
      querystring: missingComplementQuerySchema,
      response: { 200: createPageSchema(missingComplementSchema) },
    },
    handler: ({ context, query }) => listMissingComplements(context, query),
  });
}
