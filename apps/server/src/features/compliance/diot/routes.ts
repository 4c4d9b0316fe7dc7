import {
  diotReturnSchema,
  diotSettingsChangesSchema,
  diotSettingsSchema,
  diotSupplierQuerySchema,
  diotSupplierSchema,
} from '@workforce/domain/compliance/diot/schemas';
import { createPageSchema } from '@workforce/domain/pagination';
import { recordParamsSchema, type Api } from '../../../http/api';
import { monthParamsSchema, snapshotReadConfig } from '../routeOptions';
import { changeDiotSettings, getDiotReturn, listDiotSuppliers, writeDiotFile } from './service';

export function registerDiotRoutes(api: Api): void {
  api.get('/companies/:companyId/diot-returns/:month', {
    config: snapshotReadConfig,
    schema: { params: monthParamsSchema, response: { 200: diotReturnSchema } },
    handler: ({ context, params }) => getDiotReturn(context, params.month),
  });

  api.get('/companies/:companyId/diot-returns/:month/suppliers', {
    config: snapshotReadConfig,
    schema: {
      params: monthParamsSchema,
      querystring: diotSupplierQuerySchema,
      response: { 200: createPageSchema(diotSupplierSchema) },
    },
    handler: ({ context, params, query }) => listDiotSuppliers(context, params.month, query),
  });

  api.get('/companies/:companyId/diot-returns/:month/file', {
    config: snapshotReadConfig,
    schema: { params: monthParamsSchema },
    async handler({ context, params }, reply) {
      const content = await writeDiotFile(context, params.month);
      reply.headers({
        'content-type': 'text/plain; charset=utf-8',
        'content-disposition': `attachment; filename="diot-${params.month}.txt"`,
      });
      return content;
    },
  });

  api.patch('/companies/:companyId/diot-suppliers/:id', {
    config: { access: { invoices: 'write' } },
    schema: {
      params: recordParamsSchema,
      body: diotSettingsChangesSchema,
      response: { 200: diotSettingsSchema },
    },
    handler: ({ context, params, body }) => changeDiotSettings(context, params.id, body),
  });
}
