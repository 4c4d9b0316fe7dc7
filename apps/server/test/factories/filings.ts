import { getBody } from '../client';

/** The IMSS contributions of December 2026, filed on 12 January, unless `fields` says otherwise. */
export function sendFiling(client, fields = {}) {
  return client.post('/tax-filings', {
    kind: 'imss',
    periodStart: '2026-12-01',
    filedDate: '2027-01-12',
    ...fields,
  });
}

export async function createFiling(company, fields = {}) {
  const filing = await getBody(sendFiling(company.owner, fields));
  return { ...filing, path: `/tax-filings/${filing.id}` };
}

export function setCalendarSettings(company, changes) {
  return getBody(company.owner.patch('/compliance-settings', changes));
}
