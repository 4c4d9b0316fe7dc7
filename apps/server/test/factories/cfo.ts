import { createClient, getBody } from '../client';

export function createRate(company, fields) {
  return getBody(company.owner.post('/exchange-rates', fields));
}

/** `path` starts after `/cfo-dashboard`. */
export function sendCfoRequest(client, path, query = {}) {
  const parameters = Object.entries(query).filter(([, value]) => value !== undefined);
  return createClient(client.account).get(
    `/cfo-dashboard${path}?${new URLSearchParams(parameters)}`,
  );
}

export function fetchCfoDashboard(company, query = {}) {
  return getBody(sendCfoRequest(company.owner, '', { companyId: company.id, ...query }));
}

/** The items of every page. */
export async function fetchCfoList(client, path, query) {
  const { items, nextCursor } = await getBody(sendCfoRequest(client, path, query));
  if (!nextCursor) return items;
  return [...items, ...(await fetchCfoList(client, path, { ...query, cursor: nextCursor }))];
}
