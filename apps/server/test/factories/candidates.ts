import { getBody } from '../client';

export function sendMove(client, candidate, stage, fields = {}) {
  return client.post(`/candidates/${candidate.id}/move`, { stage, ...fields });
}

export function sendConversion(client, candidate, body?) {
  return client.post(`/candidates/${candidate.id}/convert`, body);
}

export function fetchCandidate(company, candidate) {
  return getBody(company.owner.get(`/candidates/${candidate.id}`));
}

/** `stage` may be any stage. */
export async function createCandidate(
  company,
  { stage = 'applied', rejectReason = 'No se presentó', ...fields } = {},
) {
  const requiresMove = stage === 'arrived' || stage === 'rejected';
  const candidate = await getBody(
    company.owner.post('/candidates', {
      name: 'Luis Ángel Peña Garza',
      phone: '81 1234 5678',
      stage: requiresMove ? 'hired' : stage,
      ...fields,
    }),
  );
  if (!requiresMove) return candidate;
  return getBody(sendMove(company.owner, candidate, stage, { rejectReason }));
}

export async function createConvertedCandidate(company, fields = {}) {
  const candidate = await createCandidate(company, { ...fields, stage: 'arrived' });
  const employee = await getBody(sendConversion(company.owner, candidate));
  return { candidate, employee };
}
