import { parseDiotLine } from '../../../../packages/domain/test/diot';
import { getBody } from '../client';

/** Of December 2026. Each line is its non-empty fields, by number. */
export async function fetchDiotLines(company) {
  const bytes = await getBody(company.owner.get('/diot-returns/2026-12/file'));
  return bytes.toString().split('\r\n').slice(0, -1).map(parseDiotLine);
}

export function fetchDiotSuppliers(company, query = {}) {
  return getBody(
    company.owner.get(`/diot-returns/2026-12/suppliers?${new URLSearchParams(query)}`),
  );
}

export function sendDiotSettings(client, supplier, changes) {
  return client.patch(`/diot-suppliers/${supplier.id}`, changes);
}
