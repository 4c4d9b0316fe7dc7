import { rosterExportQuerySchema } from '@workforce/domain/employees/roster/schemas';
import {
  entryExportQuerySchema,
  entryImportSchema,
} from '@workforce/domain/payroll/entries/import/schemas';
import { importQuerySchema } from '@workforce/domain/spreadsheets/schemas';
import { companyParamsSchema, type Api } from '../../../../http/api';
import { readUploadedFile } from '../../../../http/requestBodies';
import { uploadSchema } from '../../../../http/uploadSchema';
import { setSpreadsheetHeaders } from '../../../../spreadsheets/responseHeaders';
import { createEntryTemplate, exportEntries } from './exportService';
import { importEntries } from './importService';

export function registerEntryImportRoutes(api: Api): void {
  api.post('/companies/:companyId/payroll-entry-imports', {
    config: { access: { payroll: 'write' } },
    schema: {
      consumes: ['multipart/form-data'],
      params: companyParamsSchema,
      querystring: importQuerySchema,
      body: uploadSchema,
      response: { 200: entryImportSchema },
    },
    preValidation: readUploadedFile,
    handler: ({ context, body, query }) => importEntries(context, body.file, query.dryRun),
  });

  api.get('/companies/:companyId/payroll-entry-export', {
    config: { access: { payroll: 'read' } },
    schema: { params: companyParamsSchema, querystring: entryExportQuerySchema },
    async handler({ context, query }, reply) {
      const content = await exportEntries(context, query);
      setSpreadsheetHeaders(reply, 'entries', query.format);
      return content;
    },
  });

  api.get('/companies/:companyId/payroll-entry-template', {
    config: { access: { payroll: 'read' } },
    schema: { params: companyParamsSchema, querystring: rosterExportQuerySchema },
    async handler({ context, query }, reply) {
      const content = await createEntryTemplate(context, query);
      setSpreadsheetHeaders(reply, 'entries', query.format);
      return content;
    },
  });
}
