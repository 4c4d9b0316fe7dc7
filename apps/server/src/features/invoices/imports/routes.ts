import { randomUUID } from 'node:crypto';
import { assertAccessRule } from '@workforce/domain/access';
import {
  importProgressSchema,
  invoiceImportQuerySchema,
  invoiceImportSchema,
} from '@workforce/domain/invoices/imports/schemas';
import { createPageSchema, pageQuerySchema } from '@workforce/domain/pagination';
import { z } from 'zod';
import type { Caller } from '../../../database/context';
import { companyParamsSchema, recordParamsSchema, type Api } from '../../../http/api';
import type { Services } from '../../../services';
import { getCompany } from '../../companies/repository';
import type { ImportRun } from './batches';
import { getImport, listImports } from './repository';
import { importUploads } from './service';
import { withUploads } from './uploads';

const access = { invoices: 'write' } as const;

/** Only describes the body, which the handler reads as a stream. */
const uploadSchema = z.object({ file: z.array(z.unknown().meta({ format: 'binary' })) }).nullish();

async function createImportRun(
  { transactions, fileStore }: Services,
  scope: Caller & { companyId: string },
  id: string = randomUUID(),
): Promise<ImportRun> {
  const runTransaction: ImportRun['runTransaction'] = (work) =>
    transactions.runAsMember(scope, (context) => {
      assertAccessRule(context.member, access);
      return work(context);
    });
  const company = await runTransaction((context) => getCompany(context, scope.companyId));
  return { id, company, fileStore, runTransaction };
}

export function registerInvoiceImportRoutes(api: Api, services: Services): void {
  api.post('/companies/:companyId/invoice-imports', {
    config: { access, runsOwnTransactions: true },
    schema: {
      consumes: ['multipart/form-data'],
      params: companyParamsSchema,
      querystring: invoiceImportQuerySchema,
      body: uploadSchema,
      response: { 200: invoiceImportSchema },
    },
    handler: (request) =>
      withUploads(request, async (uploads) => {
        const { caller, params, query } = request;
        const run = await createImportRun(services, { ...caller, ...params }, query.id);
        return importUploads(run, uploads, query);
      }),
  });

  api.get('/companies/:companyId/invoice-imports', {
    config: { access },
    schema: {
      params: companyParamsSchema,
      querystring: pageQuerySchema,
      response: { 200: createPageSchema(importProgressSchema) },
    },
    handler: ({ context, query }) => listImports(context, query),
  });

  api.get('/companies/:companyId/invoice-imports/:id', {
    config: { access },
    schema: { params: recordParamsSchema, response: { 200: invoiceImportSchema } },
    handler: ({ context, params }) => getImport(context, params.id),
  });
}
