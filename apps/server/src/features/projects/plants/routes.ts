import { plantReadRule } from '@workforce/domain/entities';
import { createPageSchema, searchQuerySchema } from '@workforce/domain/pagination';
import {
  newPlantSchema,
  plantChangesSchema,
  plantSchema,
} from '@workforce/domain/projects/plantSchemas';
import { companyParamsSchema, recordParamsSchema, type Api } from '../../../http/api';
import { getPlant, insertPlant, listPlants, updatePlant } from './repository';

export function registerPlantRoutes(api: Api): void {
  api.get('/companies/:companyId/plants', {
    config: { access: plantReadRule },
    schema: {
      params: companyParamsSchema,
      querystring: searchQuerySchema,
      response: { 200: createPageSchema(plantSchema) },
    },
    handler: ({ context, query }) => listPlants(context, query),
  });

  api.post('/companies/:companyId/plants', {
    config: { access: { projects: 'write' } },
    schema: { params: companyParamsSchema, body: newPlantSchema, response: { 201: plantSchema } },
    handler: ({ context, body }) => insertPlant(context, body),
  });

  api.get('/companies/:companyId/plants/:id', {
    config: { access: plantReadRule },
    schema: { params: recordParamsSchema, response: { 200: plantSchema } },
    handler: ({ context, params }) => getPlant(context, params.id),
  });

  api.patch('/companies/:companyId/plants/:id', {
    config: { access: { projects: 'write' } },
    schema: {
      params: recordParamsSchema,
      body: plantChangesSchema,
      response: { 200: plantSchema },
    },
    handler: ({ context, params, body }) => updatePlant(context, params.id, body),
  });
}
