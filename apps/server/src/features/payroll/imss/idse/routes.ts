import { signedUrlSchema } from '@workforce/domain/files/schemas';
import { createPageSchema, pageQuerySchema } from '@workforce/domain/pagination';
import {
  batchMovementChangesSchema,
  batchMovementSchema,
  batchSchema,
  movementGroupSchema,
  movementQuerySchema,
  newBatchSchema,
  pendingMovementSchema,
} from '@workforce/domain/payroll/imss/schemas';
import { z } from 'zod';
import {
  companyParamsSchema,
  emptyResponseSchema,
  recordParamsSchema,
  type Api,
} from '../../../../http/api';
import type { Services } from '../../../../services';
import { getBatch, listBatches } from './batchRepository';
import { confirmFiling, discardBatch, exportBatchFile, undoFiling } from './batchService';
import { createBatch } from './createBatch';
import { listBatchMovements, updateRejection } from './movementRepository';
import { listMovementGroups, listPendingMovements } from './pendingService';

const readConfig = { access: { payroll: 'read' } } as const;
const writeConfig = { access: { payroll: 'write' } } as const;
const batchRouteSchema = { params: recordParamsSchema, response: { 200: batchSchema } };

function registerPendingRoutes(api: Api): void {
  // Always one page: a registration has at most four groups.
  api.get('/companies/:companyId/idse-movement-groups', {
    config: readConfig,
    schema: {
      params: companyParamsSchema,
      response: { 200: createPageSchema(movementGroupSchema) },
    },
    handler: async ({ context }) => ({
      items: await listMovementGroups(context),
      nextCursor: null,
    }),
  });

  api.get('/companies/:companyId/idse-pending-movements', {
    config: readConfig,
    schema: {
      params: companyParamsSchema,
      querystring: movementQuerySchema,
      response: { 200: createPageSchema(pendingMovementSchema) },
    },
    handler: ({ context, query }) => listPendingMovements(context, query),
  });
}

function registerBatchRoutes(api: Api): void {
  api.get('/companies/:companyId/idse-batches', {
    config: readConfig,
    schema: {
      params: companyParamsSchema,
      querystring: pageQuerySchema.extend({ isFiled: z.stringbool() }),
      response: { 200: createPageSchema(batchSchema) },
    },
    handler: ({ context, query }) => listBatches(context, query),
  });

  api.post('/companies/:companyId/idse-batches', {
    config: writeConfig,
    schema: { params: companyParamsSchema, body: newBatchSchema, response: { 201: batchSchema } },
    handler: ({ context, body }) => createBatch(context, body),
  });

  api.get('/companies/:companyId/idse-batches/:id', {
    config: readConfig,
    schema: batchRouteSchema,
    handler: ({ context, params }) => getBatch(context, params.id),
  });

  api.delete('/companies/:companyId/idse-batches/:id', {
    config: writeConfig,
    schema: { params: recordParamsSchema, response: { 204: emptyResponseSchema } },
    handler: ({ context, params }) => discardBatch(context, params.id),
  });

  api.post('/companies/:companyId/idse-batches/:id/confirm', {
    config: writeConfig,
    schema: batchRouteSchema,
    handler: ({ context, params }) => confirmFiling(context, params.id),
  });

  api.post('/companies/:companyId/idse-batches/:id/undo', {
    config: writeConfig,
    schema: batchRouteSchema,
    handler: ({ context, params }) => undoFiling(context, params.id),
  });
}

export function registerIdseRoutes(api: Api, services: Services): void {
  registerPendingRoutes(api);
  registerBatchRoutes(api);

  api.get('/companies/:companyId/idse-batches/:id/download-url', {
    // The control record counts the records that the same snapshot gives.
    config: { ...readConfig, isolationLevel: 'repeatable read' },
    schema: { params: recordParamsSchema, response: { 200: signedUrlSchema } },
    handler: ({ context, params }) => exportBatchFile(services, context, params.id),
  });

  api.get('/companies/:companyId/idse-batches/:id/movements', {
    config: readConfig,
    schema: {
      params: recordParamsSchema,
      querystring: pageQuerySchema,
      response: { 200: createPageSchema(batchMovementSchema) },
    },
    handler: ({ context, params, query }) => listBatchMovements(context, params.id, query),
  });

  api.patch('/companies/:companyId/idse-movements/:id', {
    config: writeConfig,
    schema: {
      params: recordParamsSchema,
      body: batchMovementChangesSchema,
      response: { 204: emptyResponseSchema },
    },
    handler: ({ context, params, body }) => updateRejection(context, params.id, body.isRejected),
  });
}
