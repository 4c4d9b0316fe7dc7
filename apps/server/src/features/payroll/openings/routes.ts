import {
  openingImportQuerySchema,
  openingImportSchema,
  openingSchema,
  openingTemplateQuerySchema,
} from '@workforce/domain/payroll/openings/schemas';
import { describeOpening } from '@workforce/domain/payroll/openings/summary';
import { z } from 'zod';
import { companyParamsSchema, recordParamsSchema, type Api } from '../../../http/api';
import { readUploadedFile } from '../../../http/requestBodies';
import { uploadSchema } from '../../../http/uploadSchema';
import { setSpreadsheetHeaders } from '../../../spreadsheets/responseHeaders';
import { importOpenings } from './importService';
import { getOpenings } from './repository';
import { createOpeningTemplate } from './templateService';

export function registerOpeningRoutes(api: Api): void {
  api.post('/companies/:companyId/payroll-opening-imports', {
    config: { access: { payroll: 'write' } },
    schema: {
      consumes: ['multipart/form-data'],
      params: companyParamsSchema,
      querystring: openingImportQuerySchema,
      body: uploadSchema,
      response: { 200: openingImportSchema },
    },
    preValidation: readUploadedFile,
    handler: ({ context, body, query }) => importOpenings(context, body.file, query),
  });

  api.get('/companies/:companyId/payroll-opening-template', {
    config: { access: { payroll: 'read' } },
    schema: { params: companyParamsSchema, querystring: openingTemplateQuerySchema },
    async handler({ context, query }, reply) {
      const content = await createOpeningTemplate(context, query);
      setSpreadsheetHeaders(reply, 'opening-figures', query.format);
      return content;
    },
  });

  api.get('/companies/:companyId/employees/:id/payroll-opening', {
    config: { access: { payroll: 'read' } },
    schema: {
      params: recordParamsSchema,
      response: { 200: z.object({ opening: openingSchema.nullable() }) },
    },
    async handler({ context, params: { id } }) {
      const opening = (await getOpenings(context, id)).get(id);
      return { opening: opening ? describeOpening(opening) : null };
    },
  });
}
