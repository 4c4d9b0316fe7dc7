import { createPageSchema, searchQuerySchema } from '@workforce/domain/pagination';
import {
  bankAccountChangesSchema,
  bankAccountSchema,
  newBankAccountSchema,
  treasuryReadRule,
} from '@workforce/domain/treasury/accountSchemas';
import { companyParamsSchema, recordParamsSchema, type Api } from '../../../http/api';
import { getBankAccount, listBankAccounts } from './repository';
import { createBankAccount, editBankAccount } from './service';

export function registerBankAccountRoutes(api: Api): void {
  api.get('/companies/:companyId/bank-accounts', {
    config: { access: treasuryReadRule, reusesPlans: true },
    schema: {
      params: companyParamsSchema,
      querystring: searchQuerySchema,
      response: { 200: createPageSchema(bankAccountSchema) },
    },
    handler: ({ context, query }) => listBankAccounts(context, query),
  });

  api.post('/companies/:companyId/bank-accounts', {
    config: { access: { treasury: 'write' } },
    schema: {
      params: companyParamsSchema,
      body: newBankAccountSchema,
      response: { 201: bankAccountSchema },
    },
    handler: ({ context, body }) => createBankAccount(context, body),
  });

  api.get('/companies/:companyId/bank-accounts/:id', {
    config: { access: treasuryReadRule },
    schema: { params: recordParamsSchema, response: { 200: bankAccountSchema } },
    handler: ({ context, params }) => getBankAccount(context, params.id),
  });

  api.patch('/companies/:companyId/bank-accounts/:id', {
    config: { access: { treasury: 'write' } },
    schema: {
      params: recordParamsSchema,
      body: bankAccountChangesSchema,
      response: { 200: bankAccountSchema },
    },
    handler: ({ context, params, body }) => editBankAccount(context, params.id, body),
  });
}
