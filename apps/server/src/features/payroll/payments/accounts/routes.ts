import { createPageSchema } from '@workforce/domain/pagination';
import {
  payingAccountSchema,
  payingAccountSettingsSchema,
} from '@workforce/domain/payroll/payments/payingAccounts';
import { companyParamsSchema, recordParamsSchema, type Api } from '../../../../http/api';
import { listPayingAccounts } from './repository';
import { setPayingAccount } from './service';

export function registerPayingAccountRoutes(api: Api): void {
  api.get('/companies/:companyId/paying-accounts', {
    config: { access: { payroll: 'read' } },
    schema: {
      params: companyParamsSchema,
      response: { 200: createPageSchema(payingAccountSchema) },
    },
    handler: async ({ context }) => ({
      items: await listPayingAccounts(context),
      nextCursor: null,
    }),
  });

  api.put('/companies/:companyId/paying-accounts/:id', {
    config: { access: { payroll: 'write' } },
    schema: {
      params: recordParamsSchema,
      body: payingAccountSettingsSchema,
      response: { 200: payingAccountSchema },
    },
    handler: ({ context, params, body }) => setPayingAccount(context, params.id, body),
  });
}
