import { getBody } from '../client';

/** A one-time bonus on 10 January 2027, unless `fields` say otherwise. They give the amount. */
export function sendEntry(client, employee, fields) {
  return client.post('/payroll-entries', {
    employeeId: employee.id,
    concept: 'bonus',
    startDate: '2027-01-10',
    ...fields,
  });
}

/**
 * Such as `{ amount }`, `{ recurrence: 'recurring', percent }`, or
 * `{ concept: 'loan', totalAmount, installmentCount }`.
 */
export function createEntry(company, employee, fields) {
  return getBody(sendEntry(company.owner, employee, fields));
}

export function fetchEntry(company, entry) {
  return getBody(company.owner.get(`/payroll-entries/${entry.id}`));
}

export async function fetchEntries(company, query = {}) {
  return (await getBody(company.owner.get(`/payroll-entries?${new URLSearchParams(query)}`))).items;
}
