import { calculateCheckDigit } from '@workforce/domain/identifiers';
import { anonymousClient, getBody } from '../client';
import { createTestCompany } from './companies';
import { createEmployee } from './employees';

/** A company whose movements are followed from `startDate`, and whose main registration can file. */
export async function createImssCompany({ startDate = '2027-01-02', ...fields } = {}) {
  const company = await createTestCompany({ employerReg: 'Y5412345108', ...fields });
  await getBody(company.owner.patch('/imss-settings', { startDate }));
  await getBody(
    company.owner.patch(`/employer-registrations/${company.id}`, { guideNumber: '03400' }),
  );
  return company;
}

/** With valid identifiers, which differ for each `serialNumber` from 0 to 9. */
export function createInsuredEmployee(company, { serialNumber = 0, ...fields } = {}) {
  const nssPayload = `123456789${serialNumber}`;
  const curpPayload = `TESS900427MNLRLF${serialNumber}`;
  return createEmployee(company, {
    nss: nssPayload + calculateCheckDigit('nss', nssPayload),
    curp: curpPayload + calculateCheckDigit('curp', curpPayload),
    rfc: 'TESS900427AB1',
    ...fields,
  });
}

export async function fetchMovementGroups(company) {
  return (await getBody(company.owner.get('/idse-movement-groups'))).items;
}

/** Those of every group, each with its `type` and `registrationId`, by date. */
export async function fetchPendingMovements(company) {
  const movements = [];
  for (const { registrationId, type } of await fetchMovementGroups(company)) {
    const query = new URLSearchParams({ registrationId, type });
    const { items } = await getBody(company.owner.get(`/idse-pending-movements?${query}`));
    movements.push(...items.map((item) => ({ ...item, registrationId, type })));
  }
  return movements.sort((left, right) => left.date.localeCompare(right.date));
}

/** For the main registration, unless `fields` name another. */
export function sendBatch(company, type, fields = {}) {
  return company.owner.post('/idse-batches', { registrationId: company.id, type, ...fields });
}

export async function createFiledBatch(company, type, fields = {}) {
  const batch = await getBody(sendBatch(company, type, fields));
  return getBody(company.owner.post(`/idse-batches/${batch.id}/confirm`));
}

export async function downloadBatch(company, batch) {
  const { url } = await getBody(company.owner.get(`/idse-batches/${batch.id}/download-url`));
  return (await getBody(anonymousClient.get(url))).toString();
}
