import { createClient, getBody } from '../client';

function fetchForCompanies(client, path, company, query = {}) {
  const parameters = new URLSearchParams({ ...query, ...(company && { companyId: company.id }) });
  return getBody(createClient(client.account).get(`${path}?${parameters}`));
}

/** Without `company`, of all the user's companies. */
export function fetchForecast(client, company = undefined) {
  return fetchForCompanies(client, '/cash-forecast', company);
}

export async function listForecastItems(company) {
  return (await fetchForecast(company.owner, company)).weeks.flatMap(({ items }) => items);
}

/** The supplier invoices that are due through 8 March 2027. */
export async function fetchForecastInvoices(client, company = undefined) {
  const query = { direction: 'received', dueThrough: '2027-03-08' };
  return (await fetchForCompanies(client, '/cash-forecast/invoices', company, query)).items;
}
