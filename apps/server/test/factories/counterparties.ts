import { getBody } from '../client';

/** By default, the customer of `createInvoice`. */
export function sendCounterparty(client, fields = {}) {
  return client.post('/counterparties', {
    direction: 'issued',
    rfc: 'XIA190128J61',
    name: 'Xenon Industrial Articles',
    paymentTermDays: 45,
    ...fields,
  });
}

export function createCounterparty(company, fields = {}) {
  return getBody(sendCounterparty(company.owner, fields));
}

export async function fetchCounterparties(company, query = '') {
  return (await getBody(company.owner.get(`/counterparties?${query}`))).items;
}
