import { getBody } from '../client';

/** The first page of the company's audit log, the latest first. */
export async function fetchAuditEntries(company, query = {}) {
  return (await getBody(company.owner.get(`/audit-log?${new URLSearchParams(query)}`))).items;
}

export function fetchAuditRecords(company, entry, query = {}) {
  return getBody(company.owner.get(`/audit-log/${entry.id}/records?${new URLSearchParams(query)}`));
}
