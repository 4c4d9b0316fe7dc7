import {
  listedSupplierSchema,
  listUploadQuerySchema,
  listUploadResultSchema,
  taxpayerListStatusSchema,
} from '@workforce/domain/compliance/listedTaxpayers/schemas';
import { invoiceReadRule } from '@workforce/domain/invoices/schemas';
import { createPageSchema, pageQuerySchema } from '@workforce/domain/pagination';
import { companyParamsSchema, type Api } from '../../../http/api';
import { readUploadedFile } from '../../../http/requestBodies';
import { uploadSchema } from '../../../http/uploadSchema';
import { uploadTaxpayerList } from './service';
import { getTaxpayerListStatus, listListedSuppliers } from './supplierRepository';

export function registerListedTaxpayerRoutes(api: Api): void {
  api.get('/companies/:companyId/taxpayer-list', {
    config: { access: invoiceReadRule },
    schema: { params: companyParamsSchema, response: { 200: taxpayerListStatusSchema } },
    handler: ({ context }) => getTaxpayerListStatus(context),
  });

  api.post('/companies/:companyId/taxpayer-list', {
    config: { access: { invoices: 'write' } },
    schema: {
      consumes: ['multipart/form-data'],
      params: companyParamsSchema,
      querystring: listUploadQuerySchema,
      body: uploadSchema,
      response: { 200: listUploadResultSchema },
    },
    preValidation: readUploadedFile,
    handler: ({ context, body, query }) => uploadTaxpayerList(context, body.file, query),
  });

  api.get('/companies/:companyId/listed-suppliers', {
    config: { access: invoiceReadRule },
    schema: {
      params: companyParamsSchema,
      querystring: pageQuerySchema,
      response: { 200: createPageSchema(listedSupplierSchema) },
    },
    handler: ({ context, query }) => listListedSuppliers(context, query),
  });
}
