import {
  companyChangesSchema,
  companySchema,
  newCompanySchema,
} from '@workforce/domain/companies/schemas';
import { createPageSchema, pageQuerySchema } from '@workforce/domain/pagination';
import { companyParamsSchema, type Api } from '../../http/api';
import { getCompany, insertCompany, listCompanies, updateCompany } from './repository';

export function registerCompanyRoutes(api: Api): void {
  api.get('/companies', {
    config: { access: 'user' },
    schema: { querystring: pageQuerySchema, response: { 200: createPageSchema(companySchema) } },
    handler: ({ userContext, query }) => listCompanies(userContext, query),
  });

  api.post('/companies', {
    config: { access: 'user' },
    schema: { body: newCompanySchema, response: { 201: companySchema } },
    handler: ({ userContext, body }) => insertCompany(userContext, body),
  });

  api.get('/companies/:companyId', {
    config: { access: 'member' },
    schema: { params: companyParamsSchema, response: { 200: companySchema } },
    handler: ({ context }) => getCompany(context, context.companyId),
  });

  api.patch('/companies/:companyId', {
    config: { access: 'owner' },
    schema: {
      params: companyParamsSchema,
      body: companyChangesSchema,
      response: { 200: companySchema },
    },
    handler: ({ context, body }) => updateCompany(context, body),
  });
}
