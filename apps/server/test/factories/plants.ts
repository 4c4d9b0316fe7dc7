import { getBody } from '../client';

export function createPlant(company, fields = {}) {
  return getBody(
    company.owner.post('/plants', {
      name: 'Planta Apodaca',
      lat: 25.78,
      lng: -100.18,
      radiusM: 200,
      ...fields,
    }),
  );
}
