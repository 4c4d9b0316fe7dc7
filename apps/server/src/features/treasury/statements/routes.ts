import { createPageSchema, pageQuerySchema } from '@workforce/domain/pagination';
import { importQuerySchema } from '@workforce/domain/spreadsheets/schemas';
import { treasuryReadRule } from '@workforce/domain/treasury/accountSchemas';
import {
  confirmationResultSchema,
  confirmationsSchema,
  matchSchema,
  suggestionSchema,
  sureMatchesSchema,
} from '@workforce/domain/treasury/statements/matchSchemas';
import {
  lineQuerySchema,
  reconciliationSchema,
  statementImportSchema,
  statementLineSchema,
  statementReportSchema,
} from '@workforce/domain/treasury/statements/schemas';
import { z } from 'zod';
import {
  companyParamsSchema,
  emptyResponseSchema,
  recordParamsSchema,
  type Api,
} from '../../../http/api';
import { readUploadedFile } from '../../../http/requestBodies';
import { uploadSchema } from '../../../http/uploadSchema';
import { listImports } from './importRepository';
import { importStatement, undoImport } from './importService';
import { getLine } from './lineRepository';
import { confirmLine, confirmLines, ignoreLine, undoLine } from './matchService';
import { getReconciliation } from './reconciliationService';
import { listCandidates, listLinesWithSuggestions, listSureMatches } from './suggestionService';

/** Suggestions come from several queries, which must see one state of the ledger. */
const snapshotConfig = { access: treasuryReadRule, isolationLevel: 'repeatable read' } as const;

function registerAccountRoutes(api: Api): void {
  api.post('/companies/:companyId/bank-accounts/:id/statement-imports', {
    config: { access: { treasury: 'write' } },
    schema: {
      consumes: ['multipart/form-data'],
      params: recordParamsSchema,
      querystring: importQuerySchema,
      body: uploadSchema,
      response: { 200: statementReportSchema },
    },
    preValidation: readUploadedFile,
    handler: ({ context, params, body, query }) =>
      importStatement(context, params.id, body.file, query),
  });

  api.get('/companies/:companyId/bank-accounts/:id/statement-imports', {
    config: { access: treasuryReadRule },
    schema: {
      params: recordParamsSchema,
      querystring: pageQuerySchema,
      response: { 200: createPageSchema(statementImportSchema) },
    },
    handler: ({ context, params, query }) => listImports(context, params.id, query),
  });

  api.delete('/companies/:companyId/statement-imports/:id', {
    config: { access: { treasury: 'write' } },
    schema: { params: recordParamsSchema, response: { 204: emptyResponseSchema } },
    handler: ({ context, params }) => undoImport(context, params.id),
  });

  api.get('/companies/:companyId/bank-accounts/:id/reconciliation', {
    config: { access: treasuryReadRule },
    schema: { params: recordParamsSchema, response: { 200: reconciliationSchema } },
    handler: ({ context, params }) => getReconciliation(context, params.id),
  });

  api.get('/companies/:companyId/bank-accounts/:id/statement-lines', {
    config: snapshotConfig,
    schema: {
      params: recordParamsSchema,
      querystring: lineQuerySchema,
      response: { 200: createPageSchema(statementLineSchema) },
    },
    handler: ({ context, params, query }) => listLinesWithSuggestions(context, params.id, query),
  });

  api.get('/companies/:companyId/bank-accounts/:id/sure-matches', {
    config: snapshotConfig,
    schema: { params: recordParamsSchema, response: { 200: sureMatchesSchema } },
    handler: ({ context, params }) => listSureMatches(context, params.id),
  });
}

function registerLineRoutes(api: Api): void {
  api.get('/companies/:companyId/statement-lines/:id', {
    config: { access: treasuryReadRule },
    schema: { params: recordParamsSchema, response: { 200: statementLineSchema } },
    handler: ({ context, params }) => getLine(context, params.id),
  });

  api.get('/companies/:companyId/statement-lines/:id/candidates', {
    config: { access: treasuryReadRule },
    schema: {
      params: recordParamsSchema,
      response: { 200: z.object({ items: z.array(suggestionSchema) }) },
    },
    handler: ({ context, params }) => listCandidates(context, params.id),
  });

  api.post('/companies/:companyId/statement-lines/:id/confirm', {
    config: { access: { treasury: 'write' } },
    schema: {
      params: recordParamsSchema,
      body: matchSchema,
      response: { 200: statementLineSchema },
    },
    handler: ({ context, params, body }) => confirmLine(context, params.id, body),
  });

  api.post('/companies/:companyId/statement-lines/confirm', {
    config: { access: { treasury: 'write' } },
    schema: {
      params: companyParamsSchema,
      body: confirmationsSchema,
      response: { 200: confirmationResultSchema },
    },
    handler: ({ context, body }) => confirmLines(context, body),
  });

  api.post('/companies/:companyId/statement-lines/:id/ignore', {
    config: { access: { treasury: 'write' } },
    schema: { params: recordParamsSchema, response: { 200: statementLineSchema } },
    handler: ({ context, params }) => ignoreLine(context, params.id),
  });

  api.post('/companies/:companyId/statement-lines/:id/undo', {
    config: { access: { treasury: 'write' } },
    schema: { params: recordParamsSchema, response: { 200: statementLineSchema } },
    handler: ({ context, params }) => undoLine(context, params.id),
  });
}

export function registerStatementRoutes(api: Api): void {
  registerAccountRoutes(api);
  registerLineRoutes(api);
}
