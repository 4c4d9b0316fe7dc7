import {
  rosterExportQuerySchema,
  rosterImportQuerySchema,
  rosterImportSchema,
} from '@workforce/domain/employees/roster/schemas';
import { companyParamsSchema, type Api } from '../../../http/api';
import { readUploadedFile } from '../../../http/requestBodies';
import { uploadSchema } from '../../../http/uploadSchema';
import { setSpreadsheetHeaders } from '../../../spreadsheets/responseHeaders';
import { exportRoster } from './exportService';
import { importRoster } from './importService';

export function registerRosterRoutes(api: Api): void {
  api.post('/companies/:companyId/employee-imports', {
    config: { access: { employees: 'write' } },
    schema: {
      consumes: ['multipart/form-data'],
      params: companyParamsSchema,
      querystring: rosterImportQuerySchema,
      body: uploadSchema,
      response: { 200: rosterImportSchema },
    },
    preValidation: readUploadedFile,
    handler: ({ context, body, query }) => importRoster(context, body.file, query),
  });

  api.get('/companies/:companyId/employee-export', {
    config: { access: { employees: 'read' } },
    schema: { params: companyParamsSchema, querystring: rosterExportQuerySchema },
    async handler({ context, query }, reply) {
      const content = await exportRoster(context, query);
      setSpreadsheetHeaders(reply, 'employees', query.format);
      return content;
    },
  });
}
