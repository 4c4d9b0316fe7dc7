import { getBody } from '../client';

/** A weekly group, unless `frequency` is given. */
export function createPayGroup(company, fields = {}) {
  return getBody(
    company.owner.post('/pay-groups', { name: 'Operadores', frequency: 'weekly', ...fields }),
  );
}

/** The company stands for its main group, which has its id. */
export function sendMove(client, group, employees, validFrom = undefined) {
  const employeeIds = employees.map(({ id }) => id);
  return client.post(`/pay-groups/${group.id}/members`, { employeeIds, validFrom });
}

export function moveToPayGroup(company, group, employees, validFrom = undefined) {
  return getBody(sendMove(company.owner, group, employees, validFrom));
}

export async function fetchPayGroup(company, group) {
  const { items } = await getBody(company.owner.get('/pay-groups'));
  return items.find(({ id }) => id === group.id);
}

export function fetchMembership(company, employee) {
  return getBody(company.owner.get(`/employees/${employee.id}/pay-group`));
}

export function sendReopening(client, period, reason = 'Faltó un bono') {
  return client.post(`/payroll-periods/${period.id}/reopen`, { reason });
}
