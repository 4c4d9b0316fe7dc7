import { getBody } from '../client';
import { createPlant } from './plants';

/** Without `plant`, the project gets a new one. */
export async function createProject(company, { plant = undefined, ...fields } = {}) {
  const { id: plantId } = plant ?? (await createPlant(company));
  return getBody(
    company.owner.post('/projects', { name: 'Línea de ensamble', plantId, ...fields }),
  );
}
