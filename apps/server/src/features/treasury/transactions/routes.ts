import { createPageSchema } from '@workforce/domain/pagination';
import { treasuryReadRule } from '@workforce/domain/treasury/accountSchemas';
import {
  bankTransactionSchema,
  newFeeSchema,
  newReceiptSchema,
  newTransferSchema,
  reversalSchema,
  transactionQuerySchema,
  transactionSummarySchema,
} from '@workforce/domain/treasury/transactionSchemas';
import { companyParamsSchema, recordParamsSchema, type Api } from '../../../http/api';
import { getTransaction, listTransactions } from './repository';
import { recordFee, recordPayment, recordTransfer, reverseTransaction } from './service';

export function registerTransactionRoutes(api: Api): void {
  api.get('/companies/:companyId/bank-transactions', {
    config: { access: treasuryReadRule, reusesPlans: true },
    schema: {
      params: companyParamsSchema,
      querystring: transactionQuerySchema,
      response: { 200: createPageSchema(transactionSummarySchema) },
    },
    handler: ({ context, query }) => listTransactions(context, query),
  });

  api.get('/companies/:companyId/bank-transactions/:id', {
    config: { access: treasuryReadRule },
    schema: { params: recordParamsSchema, response: { 200: bankTransactionSchema } },
    handler: ({ context, params }) => getTransaction(context, params.id),
  });

  api.post('/companies/:companyId/bank-transactions/:id/reverse', {
    config: { access: { treasury: 'write' } },
    schema: {
      params: recordParamsSchema,
      body: reversalSchema,
      response: { 201: bankTransactionSchema },
    },
    handler: ({ context, params, body }) => reverseTransaction(context, params.id, body.reason),
  });

  api.get('/companies/:companyId/receipts', {
    config: { access: treasuryReadRule },
    schema: {
      params: companyParamsSchema,
      querystring: transactionQuerySchema.omit({ kind: true }),
      response: { 200: createPageSchema(transactionSummarySchema) },
    },
    handler: ({ context, query }) => listTransactions(context, { ...query, kind: 'receipt' }),
  });

  api.post('/companies/:companyId/receipts', {
    config: { access: { treasury: 'write' } },
    schema: {
      params: companyParamsSchema,
      body: newReceiptSchema,
      response: { 201: bankTransactionSchema },
    },
    handler: ({ context, body }) => recordPayment(context, 'receipt', body),
  });

  api.post('/companies/:companyId/fees', {
    config: { access: { treasury: 'write' } },
    schema: {
      params: companyParamsSchema,
      body: newFeeSchema,
      response: { 201: bankTransactionSchema },
    },
    handler: ({ context, body }) => recordFee(context, body),
  });

  api.post('/companies/:companyId/transfers', {
    config: { access: { treasury: 'write' } },
    schema: {
      params: companyParamsSchema,
      body: newTransferSchema,
      response: { 201: bankTransactionSchema },
    },
    handler: ({ context, body }) => recordTransfer(context, body),
  });
}
